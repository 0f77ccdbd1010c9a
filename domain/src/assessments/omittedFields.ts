// A client drops the fields that it does not know, so its next revision of a record lacks them. A
// write must therefore name a field that is newer than release 1.0.0 in order to clear it.
import type { z } from 'zod';
import { assessmentFieldsSchema, type AssessmentFields } from './assessmentFields';
import { listFieldNames, type FieldNameWith } from './fieldTable';
import { serializeFields } from './normalizeFields';

type OmittableName = FieldNameWith<{ since: string }>;
type FieldShape = typeof assessmentFieldsSchema.shape;

const OMITTABLE_NAMES = listFieldNames<OmittableName>(({ since }) => since !== undefined);
const SECOND_CONTACT_NAMES = OMITTABLE_NAMES.filter(name => name.startsWith('secondContact'));

/** Leaves an omitted field undefined. Without `nonoptional`, zod would apply the inner default. */
export const OMITTABLE_FIELDS_SHAPE = Object.fromEntries(
  OMITTABLE_NAMES.map(name => [name, assessmentFieldsSchema.shape[name].nonoptional().optional()]),
) as { [Name in OmittableName]: z.ZodOptional<z.ZodNonOptional<FieldShape[Name]>> };

/** `write`, with the value of `current` for each omitted field that still describes the same contact. */
export function keepOmittedFields(
  write: Partial<AssessmentFields>,
  current: AssessmentFields,
): AssessmentFields {
  return {
    ...current,
    contactRole: write.contactName === current.contactName ? current.contactRole : null,
    contactPhoneExtension:
      write.contactPhone === current.contactPhone ? current.contactPhoneExtension : null,
    ...write,
  };
}

/** Whether storing `write` would change a field of `current`. */
export function hasFieldChanges(
  write: Partial<AssessmentFields>,
  current: AssessmentFields,
): boolean {
  return serializeFields(keepOmittedFields(write, current)) !== serializeFields(current);
}

/**
 * `write` without its empty newer fields, for a sender that never received their stored values.
 * A second contact is sent whole, so that its name is not joined to the stored contact's number.
 */
export function omitEmptyNewerFields<Write extends Partial<AssessmentFields>>(write: Write): Write {
  const hasSecondContact = SECOND_CONTACT_NAMES.some(name => write[name] !== null);
  const result = { ...write };
  for (const name of OMITTABLE_NAMES) {
    if (write[name] === null && !(hasSecondContact && SECOND_CONTACT_NAMES.includes(name)))
      delete result[name];
  }
  return result;
}
