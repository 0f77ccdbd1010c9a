// A reference entity is a small list that every phone holds whole and never edits offline. This
// table drives the pull's schema, the server's query, the phone's storage and the fake API.
import type { z } from 'zod';
import { surveyAreaSchema } from '../coverage/surveyArea';
import { visitRequestSchema } from '../coverage/visitRequest';
import { OVERSIGHT_ROLES } from '../enumValues';
import { createKeyedRecord } from '../groupItems';
import { incidentSchema } from '../incidents/incidentSchemas';
import { municipalitySchema } from '../municipalities/municipalitySchemas';
import type { Actor } from './storedAssessment';

interface ReferenceEntity {
  schema: z.ZodObject;
  /** In PostgreSQL and on the phone. */
  tableName: string;
  /** `null` for an assessor who is not in the row's `privateReaderIds`. */
  privateProperties?: readonly string[];
}

export const REFERENCE_ENTITIES = {
  municipalities: { schema: municipalitySchema, tableName: 'municipalities' },
  incidents: { schema: incidentSchema, tableName: 'incidents' },
  areas: { schema: surveyAreaSchema, tableName: 'survey_areas' },
  visitRequests: {
    schema: visitRequestSchema,
    tableName: 'visit_requests',
    privateProperties: ['note'],
  },
} satisfies Record<string, ReferenceEntity>;

export type ReferenceName = keyof typeof REFERENCE_ENTITIES;
export type ReferenceSchema<Name extends ReferenceName> =
  (typeof REFERENCE_ENTITIES)[Name]['schema'];

export const REFERENCE_NAMES = Object.keys(REFERENCE_ENTITIES) as ReferenceName[];

export type ReferenceChanges = { [Name in ReferenceName]: z.output<ReferenceSchema<Name>>[] } & {
  deletedReferenceIds: string[];
};

/** A row as the server reads it. The two optional properties are never sent. */
export interface StoredReference {
  id: string;
  isDeleted?: boolean;
  privateReaderIds?: string[];
}

export function redactReference(
  { isDeleted, privateReaderIds, ...row }: StoredReference,
  { privateProperties = [] }: ReferenceEntity,
  reader: Actor,
): object {
  if (OVERSIGHT_ROLES.includes(reader.role) || privateReaderIds?.includes(reader.id)) return row;
  return { ...row, ...createKeyedRecord(privateProperties, () => null) };
}

/** Sorts changed rows into the lists of a pull, as `reader` may see them. */
export function partitionReferenceChanges(
  rowsByName: Partial<Record<ReferenceName, StoredReference[]>>,
  reader: Actor,
): ReferenceChanges {
  const deletedRows = Object.values(rowsByName).flatMap(rows => rows.filter(row => row.isDeleted));
  return {
    ...createKeyedRecord(REFERENCE_NAMES, name =>
      (rowsByName[name] ?? [])
        .filter(row => !row.isDeleted)
        .map(row => redactReference(row, REFERENCE_ENTITIES[name], reader)),
    ),
    deletedReferenceIds: deletedRows.map(row => row.id),
  } as ReferenceChanges;
}
