import { randomUUID } from 'node:crypto';
import type { AftermarkClient } from '@aftermark/api-client';
import { getDistanceM, MINUTE_MS, offsetPosition, type ListedAddress } from '@aftermark/domain';
import { DEMO_ORIGIN, DEMO_START_POSITION } from './demoPositions';

/** Leaves houses to sweep around the phone's first position. */
const UNSWEPT_RADIUS_M = 220;
const INACCESSIBLE_INTERVAL = 29;
const INACCESSIBLE_REASONS = ['Road under water', 'Gate locked', 'Bridge out'];
const CALL_NOTES = [
  'Water in the basement. Home after 3 PM.',
  'The furnace is out. Use the side door.',
  'Sinkhole in the driveway.',
];

interface AreaPlan {
  name: string;
  /** Each is `[eastM, northM]` from the origin. A later area takes points from an earlier one. */
  corners: [number, number][];
  assessorIndexes: number[];
  /** Of the addresses without a record. */
  sweptFraction: number;
}

// prettier-ignore
const AREA_PLANS: AreaPlan[] = [
  { name: 'North End', corners: [[0, 0], [760, -30], [760, 800], [0, 800]], assessorIndexes: [0, 1], sweptFraction: 0.3 },
  { name: 'West Hill', corners: [[0, 0], [-760, 30], [-760, 800], [0, 800]], assessorIndexes: [2], sweptFraction: 0.75 },
  { name: 'Depot District', corners: [[0, 0], [-760, 30], [-760, -800], [0, -800]], assessorIndexes: [3], sweptFraction: 1 },
  { name: 'South Flats', corners: [[0, 0], [760, -30], [760, -800], [0, -800]], assessorIndexes: [], sweptFraction: 0 },
];

async function listUnvisitedAddresses(
  admin: AftermarkClient,
  params: { id: string },
  areaId: string,
  cursor?: string,
): Promise<ListedAddress[]> {
  const query = { areaId, status: 'unvisited', cursor } as const;
  const page = await admin.listCoverageAddresses({ params, query });
  return page.cursor
    ? page.addresses.concat(await listUnvisitedAddresses(admin, params, areaId, page.cursor))
    : page.addresses;
}

/** Divides Millbrook into areas, sweeps part of each, and adds residents' calls in the remainder. */
export async function seedCoverage(
  incidentId: string,
  admin: AftermarkClient,
  assessors: AftermarkClient[],
): Promise<void> {
  const params = { id: incidentId };
  const sessions = await Promise.all(assessors.map(assessor => assessor.getSession()));
  for (const { name, corners, assessorIndexes, sweptFraction } of AREA_PLANS) {
    const { points } = await admin.selectAddressPoints({
      params,
      body: {
        kind: 'polygon',
        corners: corners.map(corner => offsetPosition(DEMO_ORIGIN, ...corner)),
      },
    });
    const area = await admin.createArea({
      params,
      body: {
        id: randomUUID(),
        name,
        addressPointIds: points.map(point => point.addressPointId),
        assigneeIds: assessorIndexes.map(index => sessions[index]!.user.id),
      },
    });

    const addresses = (await listUnvisitedAddresses(admin, params, area.id)).filter(
      address =>
        getDistanceM(address, DEMO_START_POSITION) > UNSWEPT_RADIUS_M || sweptFraction === 1,
    );
    const sweptAddresses = addresses.splice(0, addresses.length * sweptFraction);
    const outcomes = sweptAddresses.map(({ addressPointId }, index) => {
      const isInaccessible = index % INACCESSIBLE_INTERVAL === INACCESSIBLE_INTERVAL - 1;
      return {
        id: randomUUID(),
        addressPointId: addressPointId!,
        outcome: isInaccessible ? ('inaccessible' as const) : ('no_damage' as const),
        note: isInaccessible ? INACCESSIBLE_REASONS[index % INACCESSIBLE_REASONS.length] : null,
        recordedAt: new Date(
          Date.now() - (sweptAddresses.length + 20 - index) * MINUTE_MS,
        ).toISOString(),
      };
    });
    await assessors[assessorIndexes.at(-1) ?? 0]!.saveAddressOutcomes({
      params,
      body: { outcomes },
    });

    for (const [index, note] of CALL_NOTES.entries()) {
      const addressPointId = addresses[45 * index + 5]?.addressPointId;
      if (!addressPointId) break;
      const body = { id: randomUUID(), addressPointId, reason: 'resident_call', note } as const;
      await admin.createVisitRequest({ params, body });
    }
  }
}
