import type { AftermarkClient, RequestInput } from '@aftermark/api-client';
import {
  decodeOutcomes,
  type AddressFilters,
  type AddressOutcome,
  type ListedAddress,
  type OutcomeWrite,
} from '@aftermark/domain';
import { randomUUID } from 'node:crypto';

interface Caller {
  client: AftermarkClient;
}

interface Organization {
  admin: Caller;
  incident: { id: string };
}

/** The id of each of the organization's points, by its street and unit, such as "1 Canal St 2". */
export async function getPointIdsByAddress({ client }: Caller) {
  const pointIdsByAddress = new Map<string, string>();
  for (let since: string | undefined, hasMore = true; hasMore;) {
    const page = await client.pullAddresses({ query: { since } });
    for (const [id, street, unit] of page.points) {
      pointIdsByAddress.set(unit ? `${street} ${unit}` : street, String(id));
    }
    ({ cursor: since, hasMore } = page);
  }
  return pointIdsByAddress;
}

export function createOutcome(addressPointId: string, overrides: Partial<OutcomeWrite> = {}) {
  const recordedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    addressPointId,
    outcome: 'no_damage' as const,
    recordedAt,
    ...overrides,
  };
}

export async function sendOutcomes(
  { client }: Caller,
  { id }: { id: string },
  outcomes: RequestInput<'saveAddressOutcomes'>['body']['outcomes'],
) {
  return (await client.saveAddressOutcomes({ params: { id }, body: { outcomes } })).results;
}

/** Pulls every page after `since`. */
export async function pullOutcomes({ client }: Caller, { id }: { id: string }, since?: string) {
  const outcomes: AddressOutcome[] = [];
  const retractedIds: string[] = [];
  for (let cursor = since; ;) {
    const page = await client.pullAddressOutcomes({ params: { id }, query: { since: cursor } });
    outcomes.push(...decodeOutcomes(page));
    retractedIds.push(...page.retractedIds);
    cursor = page.cursor;
    if (!page.hasMore) return { outcomes, retractedIds, cursor };
  }
}

export function createArea(
  { admin, incident }: Organization,
  name: string,
  addressPointIds: string[],
  assigneeIds: string[] = [],
) {
  return admin.client.createArea({
    params: { id: incident.id },
    body: { id: randomUUID(), name, addressPointIds, assigneeIds },
  });
}

export function requestVisit(
  { admin, incident }: Organization,
  addressPointId: string,
  note?: string,
) {
  return admin.client.createVisitRequest({
    params: { id: incident.id },
    body: { id: randomUUID(), addressPointId, reason: 'resident_call', note },
  });
}

export function fetchCoverage({ admin, incident }: Organization) {
  return admin.client.getCoverage({ params: { id: incident.id } });
}

/** Reads every page. */
export async function listAddresses(
  { admin, incident }: Organization,
  filters: AddressFilters = {},
) {
  const addresses: ListedAddress[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await admin.client.listCoverageAddresses({
      params: { id: incident.id },
      query: { ...filters, cursor },
    });
    addresses.push(...page.addresses);
    cursor = page.cursor;
  }
  return addresses;
}
