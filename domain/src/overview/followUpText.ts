import { formatCount, formatDateTime, insertNoBreakSpaces } from '../presentation/format';
import { ENVIRONMENTAL_ISSUE_LABELS, SPECIAL_NEEDS_CATEGORY_LABELS } from '../presentation/labels';
import type { FollowUpList, FollowUpStatus, FollowUpUpdate } from './followUp';
import type { NeedFields } from './followUpState';

export const FOLLOW_UP_LIST_LABELS: Record<FollowUpList, string> = {
  special_needs: 'Special needs',
  environmental_issue: 'Environmental hazards',
};

export const FOLLOW_UP_STATUS_LABELS: Record<FollowUpStatus, string> = {
  open: 'Open',
  contacted: 'Contacted',
  resolved: 'Resolved',
};

export const FOLLOW_UP_STATUS_TONES = {
  open: 'warning',
  contacted: 'info',
  resolved: 'success',
} as const satisfies Record<FollowUpStatus, string>;

export const FOLLOW_UP_NOTE_HINT =
  'Only reviewers and administrators can read it. It is in no export or report.';
export const NEW_NEED_MESSAGE = 'New need since the last update';

export function describeConcern(
  list: FollowUpList,
  fields: NeedFields,
): { title: string; note: string | null } {
  const isHousehold = list === 'special_needs';
  const labels = isHousehold
    ? fields.specialNeedsCategories.map(category => SPECIAL_NEEDS_CATEGORY_LABELS[category])
    : fields.environmentalIssues.map(issue => ENVIRONMENTAL_ISSUE_LABELS[issue]);
  return {
    title: labels.join(', '),
    note: isHousehold ? fields.specialNeedsNote : fields.environmentalNote,
  };
}

export function describeFollowUpUpdate({ status, userName, at }: FollowUpUpdate): string {
  const action = status === 'open' ? 'Marked open' : FOLLOW_UP_STATUS_LABELS[status];
  return `${action} by ${userName}, ${insertNoBreakSpaces(formatDateTime(at))}`;
}

export function formatEntryCount(list: FollowUpList, count: number): string {
  return list === 'special_needs'
    ? formatCount(count, 'household')
    : formatCount(count, 'property', 'properties');
}
