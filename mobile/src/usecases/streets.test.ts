import { formatAddress, getBoundsAround } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  getStreetPosition,
  importRows,
  SPELLED_STREET_ROWS,
  STREET_SEARCHES,
} from '../../../test/support/api/addressFiles';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import {
  createArea,
  createOutcome,
  requestVisit,
  sendOutcomes,
} from '../../../test/support/api/coverage';
import { STREET_ROWS, test } from '../../../test/support/phone/streetFixtures';
import { createFields } from '../../../test/support/phone/testPhone';
import { listMapBuildings } from './listMapBuildings';
import { listRequestedAddresses } from './listRequestedAddresses';
import { listAreaStreets, listNearbyStreets } from './listStreets';
import { openStreet } from './openStreet';
import { reassignArea } from './reassignArea';
import { retractOutcomes } from './retractOutcomes';
import { searchStreets } from './searchStreets';
import { submitSelection } from './submitSelection';
import { withdrawAssessment } from './withdrawAssessment';

const CANAL_ADDRESSES = [
  '1 Canal St',
  '2 Canal St',
  '3 Canal St',
  '9 Canal St, Apt 2',
  '9 Canal St, Apt 10',
  '10 Canal St',
];

function getAddressFields(street: string, unit: string | null = null) {
  const { eastM } = STREET_ROWS.find(row => row.street === street)!;
  return { street, unit, ...getStreetPosition(eastM) };
}

test('lists nearby streets by distance, and one name in two towns as two streets', async ({
  streets: { phone, incidentId },
}) => {
  const query = { incidentId, position: getStreetPosition(0) };
  const streets = await listNearbyStreets(phone.context, query);
  expect(streets.map(({ name, townName, addressCount }) => [name, townName, addressCount])).toEqual(
    [
      ['Canal St', 'Barre city', 6],
      ['N Main St', 'Barre city', 1],
      ['S Main St', 'Barre city', 1],
      ['VT Route 14', 'Barre city', 1],
      ['Canal St', 'Berlin', 1],
    ],
  );
  expect(streets[1]!.distanceM).toBeCloseTo(300, 0);

  const street = await openStreet(phone.context, { incidentId, streetId: streets[0]!.streetId });
  expect(street!.addresses.map(({ point }) => formatAddress(point))).toEqual(CANAL_ADDRESSES);
});

test('finds a street by a part of its name, in any spelling', async ({
  organization,
  streets: { phone, incidentId },
}) => {
  const findNames = async (text: string) =>
    (await searchStreets(phone.context, { incidentId, position: null, text })).map(
      ({ name }) => name,
    );
  for (const text of ['can', 'CANAL STREET', '12 Canal S', 'canal st.'])
    expect(await findNames(text), text).toEqual(['Canal St', 'Canal St']);
  for (const text of ['Sec', '2nd']) expect(await findNames(text), text).toEqual(['Second St']);
  expect(await findNames('main')).toEqual(['N Main St', 'S Main St']);
  for (const text of ['14', 'rt 14']) expect(await findNames(text), text).toEqual(['VT Route 14']);
  for (const text of ["%'", 'Cani']) expect(await findNames(text), text).toEqual([]);

  await importRows(organization, [...STREET_ROWS, ...SPELLED_STREET_ROWS]);
  await phone.runSync();
  for (const [text, name] of STREET_SEARCHES) expect(await findNames(text), text).toEqual([name]);
});

test('the progress of an area follows every kind of change', async ({ organization, streets }) => {
  const { phone, incidentId, getPointIds, markAddresses } = streets;
  const { admin, assessor, reviewer, incident } = organization;
  const readProgress = async () => {
    const area = await listAreaStreets(phone.context, { incidentId, position: null });
    return area.streets[0];
  };
  const expectAfterSync = async (expected: object) => {
    await phone.runSync();
    expect(await readProgress()).toMatchObject(expected);
  };
  expect(await readProgress()).toBeUndefined();
  const pointIds = getPointIds('1 Canal St', '2 Canal St', '3 Canal St', '10 Canal St');
  await createArea(organization, 'North End', pointIds, [assessor.user.id]);
  await expectAfterSync({ addressCount: 4, unvisitedCount: 4, lastTeammateVisit: null });

  phone.network.setConnection({ isConnected: false });
  const outcomeIds = await markAddresses(['1 Canal St']);
  const ownId = await phone.submitAssessment(
    createFields(organization, getAddressFields('2 Canal St')),
  );
  expect(await readProgress()).toMatchObject({ noDamageCount: 1, damagedCount: 1 });
  await retractOutcomes(phone.context, outcomeIds);
  await withdrawAssessment(phone.context, ownId);
  expect(await readProgress()).toMatchObject({ unvisitedCount: 4 });
  await phone.context.sync.waitUntilIdle();
  phone.network.setConnection({ isConnected: true });

  const typedAddress = { ...getAddressFields('3 Canal St'), street: '3 canal street' };
  const record = await submitAssessment({ ...organization, assessor: admin }, typedAddress);
  await expectAfterSync({
    damagedCount: 1,
    lastTeammateVisit: { userName: admin.user.displayName },
  });
  await reviewer.client.setExclusion({
    params: { id: record.id },
    body: { reason: 'no_damage' },
  });
  await expectAfterSync({ damagedCount: 0, noDamageCount: 1 });
  await sendOutcomes(admin, incident, [createOutcome(pointIds[3]!, { outcome: 'inaccessible' })]);
  await expectAfterSync({ inaccessibleCount: 1 });
  const request = await requestVisit(organization, pointIds[0]!);
  await expectAfterSync({ requestCount: 1, residentCallCount: 1 });
  await admin.client.cancelVisitRequest({ params: { id: request.id } });
  await expectAfterSync({ requestCount: 0 });
  await importRows(organization, STREET_ROWS.slice(1), { mode: 'replace' });
  await expectAfterSync({ addressCount: 3, unvisitedCount: 1 });
});

test('concurrent first reads of a long street count each address once', async ({
  organization,
  streets,
}) => {
  const { phone, incidentId } = streets;
  const rows = Array.from({ length: 600 }, (_, index) => ({
    street: `${index + 1} Long Rd`,
    eastM: index,
    town: 'Barre city',
  }));
  await importRows(organization, [...STREET_ROWS, ...rows]);
  await submitAssessment(
    { ...organization, assessor: organization.admin },
    { street: '300 Long Rd', ...getStreetPosition(299) },
  );
  await phone.runSync();

  const query = { incidentId, position: null, text: 'Long' };
  const results = await Promise.all([
    searchStreets(phone.context, query),
    searchStreets(phone.context, query),
  ]);

  const expected = [{ addressCount: 600, damagedCount: 1, unvisitedCount: 599 }];
  expect(results).toMatchObject([expected, expected]);
});

test('"Mark the rest" skips a record, a draft, an outcome and a visit request', async ({
  organization,
  streets: { phone, getPointIds, markAddresses, readStatuses },
}) => {
  await requestVisit(organization, getPointIds('10 Canal St')[0]!);
  await phone.runSync();
  await phone.submitAssessment(createFields(organization, getAddressFields('1 Canal St')));
  await phone.saveDraft(createFields(organization, getAddressFields('2 Canal St')));
  await markAddresses(['3 Canal St'], { outcome: 'inaccessible' });

  expect(await markAddresses(CANAL_ADDRESSES, { isUntouchedOnly: true })).toHaveLength(2);
  expect(await readStatuses(CANAL_ADDRESSES)).toEqual([
    'damaged',
    'unvisited',
    'inaccessible',
    'no_damage',
    'no_damage',
    'unvisited',
  ]);
});

test('visit requests lead the assignee’s lists, and only an outcome that saw one closes it', async ({
  organization,
  streets: { phone, incidentId, getPointIds, markAddresses },
}) => {
  const { admin, assessor } = organization;
  const [nearId, farId, unassignedId, otherTeamId] = getPointIds(
    '1 Canal St',
    '5 S Main St',
    '2 Canal St',
    '3 Canal St',
  );
  await createArea(organization, 'Own', [nearId!, farId!], [assessor.user.id]);
  await createArea(organization, 'Other', [otherTeamId!], [admin.user.id]);
  const request = await requestVisit(organization, farId!, 'Call first');
  for (const id of [unassignedId!, otherTeamId!]) await requestVisit(organization, id, 'Private');
  await phone.runSync();
  const query = { incidentId, position: getStreetPosition(0) };
  const listRequests = async () =>
    (await listRequestedAddresses(phone.context, query)).addresses.map(
      ({ point, openRequests }) => [point.street, openRequests[0]!.note],
    );

  const { streets } = await listAreaStreets(phone.context, query);
  expect(streets.map(({ name }) => name)).toEqual(['S Main St', 'Canal St']);
  await markAddresses(['5 S Main St']);
  expect(await listRequests()).toEqual([
    ['5 S Main St', 'Call first'],
    ['2 Canal St', null],
  ]);
  await markAddresses(['5 S Main St'], { seenRequestIds: [request.id] });
  expect(await listRequests()).toEqual([['2 Canal St', null]]);
});

test('the map shows a building as unvisited until each of its units is', async ({
  streets: { phone, incidentId, markAddresses },
}) => {
  const bounds = getBoundsAround(getStreetPosition(80), 10);
  const listStates = async () =>
    (await listMapBuildings(phone.context, { incidentId, bounds })).map(({ state }) => state);
  await markAddresses(['9 Canal St, Apt 2']);
  expect(await listStates()).toEqual(['unvisited']);
  await markAddresses(['9 Canal St, Apt 10']);
  expect(await listStates()).toEqual(['no_damage']);
});

test('a selection is submitted only after its matches were seen, and counts no unit twice', async ({
  organization,
  streets: { phone, incidentId },
}) => {
  const createRecord = (unit: string) => ({
    id: randomUUID(),
    fields: createFields(organization, {
      ...getAddressFields('10 Canal St', unit),
      dwellingType: 'multi_family',
    }),
  });
  await phone.submitAssessment(createRecord('Apt 2').fields);
  const records = ['1', '2', '3'].map(createRecord);

  const { warning, submittedIds } = await submitSelection(phone.context, { records });
  expect([warning!.skippedAddresses, submittedIds]).toEqual([['10 Canal St, Unit 2'], []]);
  const seenMatchIds = warning!.matchIds;
  const invalidRecord = {
    id: randomUUID(),
    fields: { ...createRecord('4').fields, designation: null },
  };
  await expect(
    submitSelection(phone.context, { records: [...records, invalidRecord], seenMatchIds }),
  ).rejects.toMatchObject({ code: 'validation_failed' });
  expect(await phone.findAssessment(records[0]!.id)).toBeNull();

  expect(await submitSelection(phone.context, { records, seenMatchIds })).toEqual({
    submittedIds: [records[0]!.id, records[2]!.id],
    warning: null,
  });
  await phone.runSync();
  const summary = await organization.admin.client.getIncidentSummary({
    params: { id: incidentId },
  });
  expect(summary).toMatchObject({ countedTotal: 3, likelyDuplicateCount: 0 });
});

test('an admin reassigns an area, unless a colleague changed it first', async ({
  organization,
  createPhone,
  streets: { phone, incidentId, getPointIds },
}) => {
  const { id, version } = await createArea(organization, 'North End', getPointIds('1 Canal St'));
  const { context } = await createPhone({ member: organization.admin });
  await reassignArea(context, { id, version, assigneeIds: [organization.assessor.user.id] });
  await expect(reassignArea(context, { id, version, assigneeIds: [] })).rejects.toThrow(
    'changed this area first',
  );
  await phone.runSync();
  const { areas } = await listAreaStreets(phone.context, { incidentId, position: null });
  expect(areas).toMatchObject([{ name: 'North End' }]);
});
