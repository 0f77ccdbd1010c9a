import { formatCount } from '../presentation/format';
import { getMemberStatus, MEMBER_STATUS_LABELS } from './memberStatus';
import type { InvitationResult, Member } from './userSchemas';

/** What came of one pasted list. */
export interface InvitationBatch {
  results: InvitationResult[];
  invalidEntries: string[];
}

const TONE_ORDER = ['error', 'warning', 'info', 'success'] as const;

export interface InvitationRow {
  entry: string;
  label: string;
  tone: (typeof TONE_ORDER)[number];
  detail?: string;
}

type RowStatus = Omit<InvitationRow, 'entry'>;

const STATUS_BY_OUTCOME: Record<InvitationResult['outcome'], RowStatus> = {
  invited: { label: 'Sent', tone: 'success' },
  already_invited: { label: 'Already invited', tone: 'info' },
  already_member: { label: 'Already a member', tone: 'info' },
  deactivated: { label: 'Deactivated', tone: 'warning', detail: 'Reactivate them in the list.' },
};

function getRowStatus(
  { outcome }: InvitationResult,
  member: Member | undefined,
  nowMs: number,
): RowStatus {
  const status = member && getMemberStatus(member, nowMs);
  if (member?.invitationFailure && status === 'invitation_failed')
    return { label: MEMBER_STATUS_LABELS[status], tone: 'error', detail: member.invitationFailure };
  return outcome === 'invited' && status !== 'invited' && status !== 'active'
    ? { label: MEMBER_STATUS_LABELS.invitation_queued, tone: 'info' }
    : STATUS_BY_OUTCOME[outcome];
}

/** One row for each entry, problems first. `members` supplies the current state of each mail. */
export function listInvitationRows(
  { results, invalidEntries }: InvitationBatch,
  members: readonly Member[],
  nowMs: number,
): InvitationRow[] {
  const membersByEmail = new Map(members.map(member => [member.email, member]));
  const rows: InvitationRow[] = [
    ...invalidEntries.map(entry => ({ entry, label: 'Not an address', tone: 'error' as const })),
    ...results.map(result => ({
      entry: result.email,
      ...getRowStatus(result, membersByEmail.get(result.email), nowMs),
    })),
  ];
  return TONE_ORDER.flatMap(tone => rows.filter(row => row.tone === tone));
}

export function summarizeInvitationRows(rows: readonly InvitationRow[]): string {
  const countRows = (...tones: InvitationRow['tone'][]): number =>
    rows.filter(({ tone }) => tones.includes(tone)).length;
  const problemCount = countRows('error', 'warning');
  const summary = `${countRows('success')} of ${rows.length} sent.`;
  return problemCount > 0
    ? `${summary} ${formatCount(problemCount, 'needs', 'need')} your attention.`
    : summary;
}
