import type { MigrationStep } from '../migrateDatabase';
import { ADDRESS_DETAILS } from './addressDetails';
import { ADDRESS_KEYS } from './addressKeys';
import { ADDRESS_SCHEMA } from './addressSchema';
import { AGGREGATE_INDEXES } from './aggregateIndexes';
import { AREA_SCHEMA } from './areaSchema';
import { ASSESSMENT_SCHEMA } from './assessmentSchema';
import { ATTACHMENT_SCHEMA } from './attachmentSchema';
import { BASE_MAP_SCHEMA } from './baseMapSchema';
import { CORE_SCHEMA } from './coreSchema';
import { DELETION_SCHEMA } from './deletionSchema';
import { MAP_SCHEMA } from './mapSchema';
import { OUTCOME_SCHEMA } from './outcomeSchema';
import { PHOTO_SCHEMA } from './photoSchema';
import { SEARCH_TEXTS } from './searchTexts';
import { TEAM_SUMMARY_SCHEMA } from './teamSummarySchema';

/** The steps at index N upgrade `user_version` N to N + 1. Never edit a released entry. */
export const SCHEMA_MIGRATIONS: readonly (readonly MigrationStep[])[] = [
  [...CORE_SCHEMA, ...ASSESSMENT_SCHEMA, ...PHOTO_SCHEMA, ...MAP_SCHEMA, ...ADDRESS_SCHEMA],
  AGGREGATE_INDEXES,
  ADDRESS_KEYS,
  TEAM_SUMMARY_SCHEMA,
  ADDRESS_DETAILS,
  AREA_SCHEMA,
  SEARCH_TEXTS,
  OUTCOME_SCHEMA,
  BASE_MAP_SCHEMA,
  ATTACHMENT_SCHEMA,
  DELETION_SCHEMA,
];
