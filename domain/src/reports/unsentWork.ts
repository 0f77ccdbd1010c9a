// The server knows a phone's unsent work only as of its last sync, and not by incident. A phone
// that has been silent since then may hold more, so it is reported too.
import { z } from 'zod';
import { sumNumbers } from '../arithmetic';
import { DAY_MS } from '../durations';
import type { Incident } from '../incidents/incidentSchemas';
import { formatCount } from '../presentation/format';
import { describeUnsentWork, isSyncOverdue, OVERDUE_SYNC_HOURS } from '../users/memberStatus';
import { deviceReportSchema, deviceSchema, type Member } from '../users/userSchemas';

export const unsyncedPhoneSchema = deviceSchema.extend({
  userName: z.string(),
  isOverdue: z.boolean(),
});
export type UnsyncedPhone = z.output<typeof unsyncedPhoneSchema>;

export const unsentWorkSchema = deviceReportSchema.omit({ model: true, appVersion: true }).extend({
  /** Phones that reported unsent work. */
  phoneCount: z.int(),
  overduePhoneCount: z.int(),
});
export type UnsentWorkTotals = z.output<typeof unsentWorkSchema>;

/** Leaves out a phone that last synced over a day before the incident, such as a replaced one. */
export function listUnsyncedPhones(
  members: readonly Member[],
  { startDate, open }: Incident,
  nowMs: number,
): UnsyncedPhone[] {
  return members
    .flatMap(member =>
      member.devices.map((device, index) => ({
        ...device,
        userName: member.displayName,
        isOverdue: open && index === 0 && isSyncOverdue(member, nowMs),
      })),
    )
    .filter(phone => Date.parse(phone.lastSyncAt) >= Date.parse(startDate) - DAY_MS)
    .filter(phone => phone.isOverdue || describeUnsentWork([phone]))
    .sort((left, right) => right.unsentAssessmentCount - left.unsentAssessmentCount);
}

export function sumUnsentWork(phones: readonly UnsyncedPhone[]): UnsentWorkTotals {
  const sumCounts = (name: keyof UnsentWorkTotals & keyof UnsyncedPhone): number =>
    sumNumbers(phones.map(phone => phone[name]));
  return {
    phoneCount: phones.filter(phone => describeUnsentWork([phone])).length,
    overduePhoneCount: phones.filter(phone => phone.isOverdue).length,
    unsentAssessmentCount: sumCounts('unsentAssessmentCount'),
    unsentPhotoCount: sumCounts('unsentPhotoCount'),
    unsentOutcomeCount: sumCounts('unsentOutcomeCount'),
    draftCount: sumCounts('draftCount'),
  };
}

export const UNSENT_WORK_TITLE = 'These figures may be incomplete.';

/** `null` when every phone has sent its work. */
export function describeMissingWork(totals: UnsentWorkTotals): string | null {
  const { phoneCount, overduePhoneCount } = totals;
  const sentences = [
    phoneCount > 0 &&
      `${formatCount(phoneCount, 'phone')} reported unsent work: ${describeUnsentWork([totals])}.`,
    overduePhoneCount > 0 &&
      `${formatCount(overduePhoneCount, 'phone has', 'phones have')} not synced for over ${OVERDUE_SYNC_HOURS} hours.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
