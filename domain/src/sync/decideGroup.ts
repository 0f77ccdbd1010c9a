// Reviewers' decisions on groups of visits. A decision is never rewritten: a later one overrides it
// and Undo marks it, so the decision before an undone one stands again.
import type { Assessment } from '../assessments/assessmentSchemas';
import type { PairResolution } from '../duplicates/duplicateRoutes';
import type { DecisionEvent, StoredDecision } from '../properties/groupDecision';
import { findUnseenEvent, type GroupEvent, type GroupState } from '../properties/groupState';
import type { DecidedProperty, PropertyDecision } from '../properties/propertyRoutes';
import {
  createRefusal,
  decideRead,
  refuseField,
  type ChangeContext,
  type Refusal,
  type StoredAssessment,
} from './storedAssessment';

/** `decisions` are those that the request made or undid. They are to be stored when `changed`. */
export type GroupChange =
  Refusal | { outcome: 'changed' | 'unchanged'; decisions: StoredDecision[] };

type RecordsById = ReadonlyMap<string, StoredAssessment>;

const EVENT_PHRASES: Record<GroupEvent['action'], string> = {
  submitted: 'has submitted a visit to this property',
  excluded: 'has excluded a visit to this property',
  included: 'has included a visit to this property again',
  decided: 'has already decided on this property',
  undone: 'has undone the decision on this property',
};

function createEvent(
  { actor, now }: ChangeContext,
  groupVersion: string | null = null,
): DecisionEvent {
  return { userId: actor.id, userName: actor.displayName, at: now, groupVersion };
}

function createDecision(
  id: string,
  properties: DecidedProperty[],
  assessments: Assessment[],
  decided: DecisionEvent,
): StoredDecision {
  const assessmentsById = new Map(assessments.map(assessment => [assessment.id, assessment]));
  const visits = properties.flatMap(({ primaryId, visitIds }, propertyIndex) =>
    visitIds.map(visitId => {
      const { street, unit, municipalityId, lat, lng, locationSource } =
        assessmentsById.get(visitId)!;
      const address = { street, unit, municipalityId, lat, lng, locationSource };
      return { id: visitId, propertyIndex, isPrimary: visitId === primaryId, address };
    }),
  );
  return { id, visits, choosesPrimary: true, decided, undone: null };
}

function hasProperties({ visits }: StoredDecision, properties: DecidedProperty[]): boolean {
  return (
    visits.length === properties.flatMap(property => property.visitIds).length &&
    visits.every(({ id, propertyIndex, isPrimary }) => {
      const property = properties[propertyIndex];
      return property?.visitIds.includes(id) && isPrimary === (id === property.primaryId);
    })
  );
}

/** Refuses on `fieldPath` unless the visits are distinct, submitted and of one incident. */
function decideProperties(
  properties: DecidedProperty[],
  recordsById: RecordsById,
  context: ChangeContext,
  { fieldPath, groupVersion }: { fieldPath: string; groupVersion?: string },
): GroupChange {
  const assessments: Assessment[] = [];
  for (const id of properties.flatMap(property => property.visitIds)) {
    const access = decideRead(recordsById.get(id), context.actor);
    if (access.outcome === 'refused') return access;
    const { assessment } = access.record;
    const { incidentId } = assessments[0] ?? assessment;
    if (
      assessment.status === 'draft' ||
      assessment.incidentId !== incidentId ||
      assessments.includes(assessment)
    )
      return refuseField(fieldPath, 'Choose different submitted assessments of the same incident.');
    assessments.push(assessment);
  }
  const decided = createEvent(context, groupVersion);
  return {
    outcome: 'changed',
    decisions: [createDecision(context.createId(), properties, assessments, decided)],
  };
}

function refuseStaleVersion(groupVersion: string, state: GroupState): Refusal {
  const event = findUnseenEvent(groupVersion, state);
  const change = event
    ? `${event.userName} ${EVENT_PHRASES[event.action]}`
    : "This property's visits have changed";
  return createRefusal('version_conflict', `${change}. Look at it again before you decide.`);
}

function isRetry(
  event: DecisionEvent | null,
  groupVersion: string,
  { actor }: ChangeContext,
): boolean {
  return event?.userId === actor.id && event.groupVersion === groupVersion;
}

export function decideGroup(
  { groupVersion, properties }: PropertyDecision,
  state: GroupState,
  recordsById: RecordsById,
  context: ChangeContext,
): GroupChange {
  const { group, standingDecision } = state;
  if (
    standingDecision &&
    isRetry(standingDecision.decided, groupVersion, context) &&
    hasProperties(standingDecision, properties)
  ) {
    return { outcome: 'unchanged', decisions: [standingDecision] };
  }
  if (groupVersion !== group.groupVersion) return refuseStaleVersion(groupVersion, state);
  if (!group.visits.some(({ id }) => properties.some(({ visitIds }) => visitIds.includes(id))))
    return refuseField('properties', "Choose at least one of this property's visits.");
  return decideProperties(properties, recordsById, context, {
    fieldPath: 'properties',
    groupVersion,
  });
}

function undoDecisions(decisions: StoredDecision[], undone: DecisionEvent): GroupChange {
  const activeDecisions = decisions.filter(decision => !decision.undone);
  return {
    outcome: activeDecisions.length > 0 ? 'changed' : 'unchanged',
    decisions: activeDecisions.map(decision => ({ ...decision, undone })),
  };
}

export function decideUndo(
  groupVersion: string,
  state: GroupState,
  context: ChangeContext,
): GroupChange {
  const decisions = state.decisions.filter(({ undone }) => isRetry(undone, groupVersion, context));
  if (decisions.length > 0) return { outcome: 'unchanged', decisions };
  if (groupVersion !== state.group.groupVersion) return refuseStaleVersion(groupVersion, state);
  if (!state.standingDecision)
    return createRefusal('validation_failed', 'This property has no decision to undo.');
  return undoDecisions([state.standingDecision], createEvent(context, groupVersion));
}

/** A decision on two visits, without a version. `decisions` are those that name either of them. */
export function decidePair(
  { primaryAssessmentId: primaryId, otherAssessmentId, resolution }: PairResolution,
  decisions: StoredDecision[],
  recordsById: RecordsById,
  context: ChangeContext,
): GroupChange {
  const visitIds = [primaryId, otherAssessmentId];
  const properties =
    resolution === 'separate'
      ? visitIds.map(id => ({ primaryId: id, visitIds: [id] }))
      : [{ primaryId, visitIds }];
  const change = decideProperties(properties, recordsById, context, {
    fieldPath: 'otherAssessmentId',
  });
  if (change.outcome === 'refused') return change;
  if (resolution === 'unresolved') {
    const pairDecisions = decisions.filter(({ visits }) =>
      visitIds.every(id => visits.some(visit => visit.id === id)),
    );
    return undoDecisions(pairDecisions, createEvent(context));
  }
  const latestDecision = decisions.filter(decision => !decision.undone).at(-1);
  return latestDecision?.choosesPrimary && hasProperties(latestDecision, properties)
    ? { outcome: 'unchanged', decisions: [latestDecision] }
    : change;
}

/**
 * "No damage" on a primary also chooses it over the property's present visits, so that only a later
 * one can count. That decision has the id of the exclusion event, and ends with the exclusion.
 * `state` is from before the latest of the `exclusionEvents`.
 */
export function listExclusionDecisions(
  { id, exclusionEvents }: Assessment,
  { group, decisions }: GroupState,
  context: ChangeContext,
): StoredDecision[] {
  const event = exclusionEvents.at(-1)!;
  if (event.reason === 'no_damage' && group.id === id) {
    const property = { primaryId: id, visitIds: group.visits.map(visit => visit.id) };
    return [createDecision(event.id, [property], group.visits, createEvent(context))];
  }
  return decisions
    .filter(decision => decision.id === exclusionEvents.at(-2)?.id && !decision.undone)
    .map(decision => ({ ...decision, undone: createEvent(context) }));
}
