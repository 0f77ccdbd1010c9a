import { ADDRESS_SCHEMA } from './addressSchema';
import { ASSESSMENT_SCHEMA } from './assessmentSchema';
import { CORE_SCHEMA } from './coreSchema';
import { MAP_SCHEMA } from './mapSchema';
import { PHOTO_SCHEMA } from './photoSchema';

/** The statements at index N upgrade `user_version` N to N + 1. Never edit a released entry. */
export const SCHEMA_MIGRATIONS: readonly (readonly string[])[] = [
  [...CORE_SCHEMA, ...ASSESSMENT_SCHEMA, ...PHOTO_SCHEMA, ...MAP_SCHEMA, ...ADDRESS_SCHEMA],
];
