import {
  countCoverage,
  DESIGNATIONS,
  getAddressState,
  HOUR_MS,
  locateProperties,
  OUTCOME_KINDS,
  toTeamAssessment,
  type AddressPoint,
} from '@aftermark/domain';
import { expect, test } from 'vitest';
import { getStreetPosition, importRows } from '../../../test/support/api/addressFiles';
import { createWrite, sendReview, sendWrites } from '../../../test/support/api/assessmentWrites';
import {
  createOutcome,
  fetchCoverage,
  listAddresses,
  pullOutcomes,
  requestVisit,
  sendOutcomes,
} from '../../../test/support/api/coverage';
import { sendExclusion } from '../../../test/support/api/properties';
import { createRandomGenerator } from '../../../test/support/data/random';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const BUILDING_COUNT = 30;
const UNIT_LISTS = [[undefined], [undefined, '1', '2'], ['1', '2']];
/** The same addresses exist again this far away, in a town that the organization does not have. */
const OTHER_TOWN_EAST_M = 5_000;

const server = await useTestServer();

async function pullPoints({ assessor, municipality }: TestOrganization) {
  const { points } = await assessor.client.pullAddresses();
  return points.map(([id, street, unit, , town, lat, lng]) => {
    const municipalityId = town === 'Calais' ? null : municipality.id;
    return { addressPointId: String(id), street, unit, municipalityId, lat, lng } as AddressPoint;
  });
}

async function generateIncident(seed: number) {
  const { getFraction, getInteger, pickItem } = createRandomGenerator(seed);
  const organization = await server.createOrganization();
  const { admin, assessor, reviewer, incident, municipality } = organization;
  const otherMunicipality = await admin.client.createMunicipality({
    body: { name: 'Berlin town', county: municipality.county, ...getStreetPosition(0) },
  });
  const buildings = Array.from({ length: BUILDING_COUNT }, (_, index) => ({
    street: `${index + 1} Canal St`,
    eastM: 40 * index,
  }));
  const rows = buildings.flatMap(building =>
    pickItem(UNIT_LISTS).map(unit => ({ ...building, unit })),
  );
  await importRows(organization, [
    ...rows.map(row => ({ ...row, town: municipality.name })),
    ...rows.map(row => ({ ...row, town: 'Calais', eastM: row.eastM + OTHER_TOWN_EAST_M })),
  ]);
  const points = await pullPoints(organization);
  const pickPointId = () => pickItem(points).addressPointId;
  const pickTime = () => new Date(Date.now() - getInteger(0, 3) * HOUR_MS).toISOString();

  const requests = await Promise.all(
    buildings.map(() => requestVisit(organization, pickPointId())),
  );
  const writes = [...buildings, ...buildings].map(() => {
    const { street, eastM } = pickItem(buildings);
    return createWrite(organization, {
      street: pickItem([street, street, `${street}reet`, street.replace('Canal', 'Canall')]),
      unit: pickItem([null, null, null, 'Apt 1', '7']),
      municipalityId: pickItem([municipality, municipality, otherMunicipality]).id,
      ...getStreetPosition(eastM + pickItem([0, 0, 0, 2_000, OTHER_TOWN_EAST_M])),
      dwellingType: pickItem([null, 'multi_family', 'multi_family', 'outbuilding']),
      designation: pickItem(DESIGNATIONS),
      visitedAt: pickTime(),
    });
  });
  for (const visit of await sendWrites(assessor, writes)) {
    if (getFraction() < 0.2) await sendReview(reviewer, visit, 'approve');
    else if (getFraction() < 0.3)
      await sendExclusion(reviewer, visit, pickItem(['no_damage', 'practice']));
  }
  const outcomes = points.map(() => {
    const pointId = pickPointId();
    const seenRequests = requests.filter(
      request => request.addressPointId === pointId && getFraction() < 0.5,
    );
    return createOutcome(pointId, {
      outcome: pickItem(OUTCOME_KINDS),
      recordedAt: pickTime(),
      isRetracted: getFraction() < 0.2,
      seenRequestIds: seenRequests.map(request => request.id),
    });
  });
  await sendOutcomes(assessor, incident, outcomes);
  return { organization, points };
}

test.each([1, 2, 3, 4])('the server and the pure rule agree on incident %i', async seed => {
  const { organization, points } = await generateIncident(seed);
  const { admin, incident } = organization;
  const { assessments, visitRequests } = await admin.client.pullChanges();
  const { outcomes } = await pullOutcomes(admin, incident);
  const propertiesByPointId = locateProperties(points, assessments.map(toTeamAssessment));
  const addresses = await listAddresses(organization);
  const expectedStates = addresses.map(({ addressPointId }) =>
    getAddressState(
      propertiesByPointId.get(addressPointId!) ?? [],
      outcomes.filter(outcome => outcome.addressPointId === addressPointId),
      visitRequests.filter(request => request.addressPointId === addressPointId),
    ),
  );

  expect(addresses).toHaveLength(points.length);
  expect(new Set(addresses.map(address => address.status)).size).toBe(4);
  expectedStates.forEach((state, index) => {
    const address = addresses[index]!;
    expect(address, `${address.street} ${address.unit}`).toMatchObject({
      status: state.status,
      propertyId: state.property?.id ?? null,
      outcome: state.latestOutcome?.outcome ?? null,
      hasDisagreement: state.hasDisagreement,
      hasOpenRequest: state.openRequests.length > 0,
    });
    expect(new Set(address.openRequests)).toEqual(new Set(state.openRequests));
  });
  const locatedIds = new Set([...propertiesByPointId.values()].flat().map(({ id }) => id));
  expect(await fetchCoverage(organization)).toMatchObject({
    ...countCoverage(expectedStates),
    unlistedPropertyCount: assessments.filter(
      ({ id, isCounted }) => isCounted && !locatedIds.has(id),
    ).length,
  });
});
