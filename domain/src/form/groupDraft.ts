// A reviewer's decision on a group of visits while it is being edited. A draft keeps the visits and
// the group version that the reviewer saw, so the server refuses it after anyone else's change.
import { getOpenDuplicateLevel } from '../duplicates/openDuplicateLevel';
import type { PropertyDecision, PropertyGroup, RelatedVisit } from '../properties';
import { selectPrimaryVisit } from '../properties/selectPrimaryVisit';
import { listCurrentVisits } from './corrections';
import { getPropertyId } from './duplicateWarning';
import { numberVisits, type NumberedVisit } from './visitDisplay';

export interface GroupDraft {
  group: PropertyGroup;
  /** The property's own visits, then the related ones; each part oldest first. */
  visits: NumberedVisit[];
  /** Visit ids, with one non-empty element for each distinct property. */
  partition: string[][];
  /** Chosen primary visits, the latest choice first. */
  chosenIds: string[];
}

/** Whether a match is part of its group's decision by default, unlike a neighbor or another unit. */
export function isGroupMatch({ level, reason, isSeparated }: RelatedVisit): boolean {
  const openLevel = getOpenDuplicateLevel({
    duplicateLevel: level,
    duplicateReason: reason,
    duplicateResolution: 'unresolved',
  });
  return isSeparated || openLevel !== null;
}

/** The draft that equals what the totals use now. `isIncluded` selects among the related visits. */
export function createGroupDraft(
  group: PropertyGroup,
  isIncluded: (related: RelatedVisit) => boolean = isGroupMatch,
): GroupDraft {
  const includedIds = group.relatedVisits
    .filter(isIncluded)
    .map(related => getPropertyId(related.assessment));
  const otherVisits = group.relatedVisits
    .map(related => related.assessment)
    .filter(visit => includedIds.includes(getPropertyId(visit)));
  const visits = listCurrentVisits([
    ...numberVisits(group.visits),
    ...numberVisits(otherVisits, group.visits.length + 1),
  ]);
  const propertyIds = [...new Set(visits.map(getPropertyId))];
  const partition = propertyIds.map(propertyId =>
    visits.filter(visit => getPropertyId(visit) === propertyId).map(({ id }) => id),
  );
  const chosenIds = propertyIds.filter((_id, index) => partition[index]!.length > 1);
  return { group, visits, partition, chosenIds };
}

/** The draft of the property's own visits, without any related one. */
export function createPropertyDraft(group: PropertyGroup): GroupDraft {
  return createGroupDraft(group, () => false);
}

/** The related visits in `draft` on which no reviewer has decided. */
export function listOpenMatches({ group, visits }: GroupDraft): RelatedVisit[] {
  return group.relatedVisits.filter(
    ({ assessment, isSeparated }) => !isSeparated && visits.some(({ id }) => id === assessment.id),
  );
}

/** The ids of the visits that are one property with `visitId`, itself included. */
export function listPropertyVisitIds({ partition }: GroupDraft, visitId: string): string[] {
  return partition.find(visitIds => visitIds.includes(visitId)) ?? [];
}

/** The primary visit of the property that holds `visitId`. */
export function getDraftPrimary(draft: GroupDraft, visitId: string): NumberedVisit {
  const visitIds = listPropertyVisitIds(draft, visitId);
  const visits = draft.visits.filter(({ id }) => visitIds.includes(id));
  const chosenId = draft.chosenIds.find(id => visitIds.includes(id));
  return visits.find(({ id }) => id === chosenId) ?? selectPrimaryVisit(visits);
}

export function choosePrimary(draft: GroupDraft, visitId: string): GroupDraft {
  return { ...draft, chosenIds: [visitId, ...draft.chosenIds] };
}

/** Moves a visit to the property of the visit `targetId`, or to one of its own when that is `null`. */
export function moveVisit(draft: GroupDraft, visitId: string, targetId: string | null): GroupDraft {
  const partition = draft.partition.map(visitIds => visitIds.filter(id => id !== visitId));
  const target = partition.find(visitIds => targetId !== null && visitIds.includes(targetId));
  if (target) target.push(visitId);
  else partition.push([visitId]);
  return { ...draft, partition: partition.filter(visitIds => visitIds.length > 0) };
}

export function joinAllVisits(draft: GroupDraft): GroupDraft {
  return { ...draft, partition: [draft.visits.map(({ id }) => id)] };
}

export function separateAllVisits(draft: GroupDraft): GroupDraft {
  return { ...draft, partition: draft.visits.map(({ id }) => [id]) };
}

/** Whether a stored decision already says all that `draft` says. */
export function isDraftDecided(draft: GroupDraft): boolean {
  const { decision, needsDecision } = draft.group;
  if (!decision || needsDecision || listOpenMatches(draft).length > 0) return false;
  return draft.visits.every(visit => getDraftPrimary(draft, visit.id).id === visit.propertyId);
}

/** The input of the route `decideProperty`. */
export function toDecisionRequest(draft: GroupDraft): {
  params: { id: string };
  body: PropertyDecision;
} {
  const { id, groupVersion } = draft.group;
  const properties = draft.partition.map(visitIds => ({
    primaryId: getDraftPrimary(draft, visitIds[0]!).id,
    visitIds,
  }));
  return { params: { id }, body: { groupVersion, properties } };
}
