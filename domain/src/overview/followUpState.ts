// A status is stored for the needs of visits, because a property's id and members change. Each need
// has the status of the update that covered it, or is open, and the property has the least advanced
// of those. So only a need that nobody has answered for can reopen it.
import type { Assessment } from '../assessments/assessmentSchemas';
import { getTextKey } from '../properties/mergeContacts';
import { FOLLOW_UP_STATUSES, type FollowUpList, type FollowUpStatus } from './followUp';

export const NEED_FIELD_NAMES = [
  'specialNeedsCategories',
  'specialNeedsNote',
  'utilities',
  'environmentalIssues',
  'environmentalNote',
] as const;
export type NeedFields = Pick<Assessment, (typeof NEED_FIELD_NAMES)[number]>;
export type FollowUpVisit = NeedFields & Pick<Assessment, 'id' | 'supersededById'>;

const NO_POWER_KEY = 'no_power';

export interface StatusCoverage {
  changeSequence: number;
  status: FollowUpStatus;
  needsByVisitId: Record<string, string[]>;
}

/** The visits that a property had when it was merged with another. */
export interface FormerProperty {
  changeSequence: number;
  visitIds: string[];
}

export interface FollowUpState<Update extends StatusCoverage> {
  status: FollowUpStatus;
  /** Whether the property has an update, and a need that none covers. */
  hasNewNeed: boolean;
  /** The one that decides `status` first, then the latest first. */
  updates: Update[];
}

/** A key for each need. A loss of power is one, and so is each distinct note under "Other". */
export function listNeedKeys(list: FollowUpList, fields: NeedFields): string[] {
  const isHousehold = list === 'special_needs';
  const keys: string[] = [
    ...(isHousehold ? fields.specialNeedsCategories : fields.environmentalIssues),
  ];
  const note = isHousehold ? fields.specialNeedsNote : fields.environmentalNote;
  if (note && keys.includes('other')) keys.push(`other:${getTextKey(note)}`);
  if (isHousehold && fields.utilities.includes('electric')) keys.push(NO_POWER_KEY);
  return keys;
}

/**
 * The state of the property that consists of `visits`, superseded ones included. Each of `updates`
 * and `formerProperties` names at least one of them.
 */
export function deriveFollowUpState<Update extends StatusCoverage>(
  list: FollowUpList,
  visits: readonly FollowUpVisit[],
  updates: readonly Update[],
  formerProperties: readonly FormerProperty[],
): FollowUpState<Update> {
  const latestFirst = [...updates].sort(
    (left, right) => right.changeSequence - left.changeSequence,
  );
  const latestOfEachVisit = visits.map(({ id }) =>
    latestFirst.find(update => id in update.needsByVisitId),
  );
  const standingUpdates = latestFirst.filter(update => latestOfEachVisit.includes(update));

  /** Empty for an open need. A later visit that repeats a covered need is covered too. */
  function listCoveringUpdates(needKey: string): Update[] {
    const coveringUpdates = standingUpdates.filter(({ needsByVisitId }) =>
      visits.some(({ id }) => needsByVisitId[id]?.includes(needKey)),
    );
    const wasOpenAtMerge = formerProperties.some(({ changeSequence, visitIds }) => {
      const formerKeys = visits
        .filter(visit => visitIds.includes(visit.id))
        .flatMap(visit => listNeedKeys(list, visit));
      const wasListed = formerKeys.some(key => key !== NO_POWER_KEY);
      const isCovered = coveringUpdates.some(
        update =>
          update.changeSequence > changeSequence ||
          visitIds.some(id => update.needsByVisitId[id]?.includes(needKey)),
      );
      return wasListed && formerKeys.includes(needKey) && !isCovered;
    });
    return wasOpenAtMerge ? [] : coveringUpdates;
  }

  const needKeys = new Set(
    visits.flatMap(visit => (visit.supersededById ? [] : listNeedKeys(list, visit))),
  );
  const updatesByNeed = [...needKeys].map(listCoveringUpdates);
  const hasOpenNeed = updatesByNeed.some(coveringUpdates => coveringUpdates.length === 0);
  const getRank = ({ status }: Update): number => FOLLOW_UP_STATUSES.indexOf(status);
  const [decidingUpdate] = updatesByNeed
    .flat()
    .sort(
      (left, right) => getRank(left) - getRank(right) || right.changeSequence - left.changeSequence,
    );
  if (hasOpenNeed || !decidingUpdate)
    return { status: 'open', hasNewNeed: hasOpenNeed && updates.length > 0, updates: latestFirst };
  return {
    status: decidingUpdate.status,
    hasNewNeed: false,
    updates: [...new Set([decidingUpdate, ...latestFirst])],
  };
}
