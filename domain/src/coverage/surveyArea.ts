import { z } from 'zod';
import { LIMITS } from '../limits';
import { formatInteger } from '../presentation/format';
import { createRequiredTextSchema, idSchema } from '../primitives';
import { pointIdInputSchema } from './outcomeSchemas';
import { encodePointRuns } from './pointRuns';

export const EMPTY_AREA_MESSAGE = 'This area has no addresses. Draw around some, or pick a street.';
export const LARGE_AREA_MESSAGE = `An area can have up to ${formatInteger(LIMITS.pointsPerArea)} addresses. Make it smaller.`;

/** A set of address points and its assignees. A point is in at most one area of an incident. */
export const surveyAreaSchema = z.object({
  id: idSchema,
  incidentId: idSchema,
  name: createRequiredTextSchema(LIMITS.nameLength, 'Enter a name.'),
  assigneeIds: z.array(idSchema),
  /** In the order of `assigneeIds`. */
  assigneeNames: z.array(z.string()),
  /** See `decodePointRuns`. It may name points that an import has removed. */
  pointRuns: z.array(z.int().min(0)),
  version: z.int32().min(1),
});
export type SurveyArea = z.output<typeof surveyAreaSchema>;

export interface StoredArea extends SurveyArea {
  isDeleted: boolean;
  updatedByName: string;
}

const editablePropertiesSchema = surveyAreaSchema.pick({ name: true }).extend({
  addressPointIds: z
    .array(pointIdInputSchema)
    .min(1, EMPTY_AREA_MESSAGE)
    .max(LIMITS.pointsPerArea, LARGE_AREA_MESSAGE),
  assigneeIds: z
    .array(idSchema)
    .max(LIMITS.idsPerList)
    .overwrite(ids => [...new Set(ids)]),
});

export const areaInputSchema = editablePropertiesSchema.extend({ id: idSchema });

/** `version` is the one that the user saw. An omitted property keeps its value. */
export const areaChangeSchema = editablePropertiesSchema
  .partial()
  .extend({ version: surveyAreaSchema.shape.version });
export type AreaChange = z.output<typeof areaChangeSchema> & { isDeleted?: true };

export type AreaDecision = { kind: 'apply' | 'unchanged' } | { kind: 'conflict'; message: string };

/** A change that the area already has is a retry, and succeeds whatever its version. */
export function decideAreaChange(stored: StoredArea, change: AreaChange): AreaDecision {
  const { name = stored.name, assigneeIds = stored.assigneeIds, addressPointIds } = change;
  const isUnchanged =
    stored.isDeleted === Boolean(change.isDeleted) &&
    stored.name === name &&
    stored.assigneeIds.join() === assigneeIds.join() &&
    (!addressPointIds || stored.pointRuns.join() === encodePointRuns(addressPointIds).join());
  if (isUnchanged) return { kind: 'unchanged' };
  if (stored.version === change.version && !stored.isDeleted) return { kind: 'apply' };
  const action = stored.isDeleted ? 'deleted' : 'changed';
  return { kind: 'conflict', message: `${stored.updatedByName} ${action} this area first.` };
}
