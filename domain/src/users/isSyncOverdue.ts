import { differenceInHours } from 'date-fns/differenceInHours';
import { AUTHOR_ROLES } from '../enumValues';
import type { Member } from './userSchemas';

export const OVERDUE_SYNC_HOURS = 4;

/** Considers the most recently synced phone only, because the others may have been replaced. */
export function isSyncOverdue({ active, role, devices: [device] }: Member, nowMs: number): boolean {
  if (!active || !device || !AUTHOR_ROLES.includes(role)) return false;
  return differenceInHours(nowMs, device.lastSyncAt) >= OVERDUE_SYNC_HOURS;
}
