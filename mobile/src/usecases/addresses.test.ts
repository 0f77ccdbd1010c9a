import { createEmptyFields, getBoundsAround, type AssessmentFields } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { ADDRESS_PAGE_SIZE } from '../../../server/src/addresses/readAddressPage';
import {
  createStreetRows,
  getStreetPosition,
  importRows,
} from '../../../test/support/api/addressFiles';
import {
  createPhotoEntry,
  createWrite,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { dropConnection } from '../../../test/support/phone/testNetwork';
import {
  createFields,
  createTestPhone,
  type TestPhone,
} from '../../../test/support/phone/testPhone';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { rewindAddressCursor } from '../database/migrations/addressDetails';
import { getAddressAvailability } from '../repositories/addressDownloadRepository';
import { listAddressPositions } from '../repositories/addressRepository';
import { checkDuplicates } from './checkDuplicates';
import { findSiteFacts } from './findSiteFacts';
import { listNearbyAddresses } from './listNearbyAddresses';
import { suggestAddresses } from './suggestAddresses';

const server = await useTestServer();
let organization: Awaited<ReturnType<typeof server.createOrganization>>;
let phone: TestPhone;

beforeEach(async () => {
  organization = await server.createOrganization();
  phone = await createTestPhone({ serverUrl: server.url, member: organization.assessor });
  onTestFinished(phone.close);
});

async function syncAndDisconnect(): Promise<void> {
  phone.network.setConnection({ isConnected: true });
  expect(await phone.runSync()).toBeNull();
  phone.network.setConnection({ isConnected: false });
}

function listNearby(eastM: number) {
  return listNearbyAddresses(phone.context, {
    position: getStreetPosition(eastM),
    incidentId: organization.incident.id,
    assessmentId: randomUUID(),
  });
}

function createInput(eastM: number, overrides: Partial<AssessmentFields>) {
  return {
    id: randomUUID(),
    ...createFields(organization, { ...getStreetPosition(eastM), ...overrides }),
  };
}

/** Imports two pages of points, and lets the phone download only the first. */
async function interruptDownload(): Promise<void> {
  await importRows(organization, createStreetRows(ADDRESS_PAGE_SIZE + 1));
  let pageCount = 0;
  phone.network.interceptor = request =>
    request.route === 'GET /addresses' && ++pageCount > 1
      ? dropConnection()
      : request.forwardRequest();
  await phone.runSync();
  phone.network.interceptor = null;
}

describe('download', () => {
  it('resumes after an interruption and a restart', async () => {
    expect(await getAddressAvailability(phone.context.database)).toMatchObject({ state: 'none' });
    await interruptDownload();
    await phone.restartApp();
    expect(await getAddressAvailability(phone.context.database)).toEqual({
      state: 'downloading',
      downloadedCount: ADDRESS_PAGE_SIZE,
      totalCount: ADDRESS_PAGE_SIZE + 1,
    });

    phone.network.sentRoutes.length = 0;
    await phone.runSync();
    expect(phone.network.sentRoutes.filter(route => route === 'GET /addresses')).toHaveLength(1);
    expect(await getAddressAvailability(phone.context.database)).toMatchObject({ state: 'ready' });
  });

  it('gets the site types that release 1.0.0 dropped, and stays usable meanwhile', async () => {
    const rows = createStreetRows(6).map(row => ({ ...row, siteType: 'Mobile Home' }));
    await importRows(organization, rows);
    await syncAndDisconnect();
    await phone.context.database.runTransaction(async transaction => {
      await transaction.execute('UPDATE address_points SET site_type = NULL');
      await rewindAddressCursor(transaction);
    });
    expect((await listNearby(0))![0]).toMatchObject({ street: '1 Canal St', siteType: null });

    await importRows(organization, rows.slice(1));
    await syncAndDisconnect();
    expect((await listNearby(0))![0]).toMatchObject({
      street: '2 Canal St',
      siteType: 'Mobile Home',
    });
  });

  it('geocodes on the server until it is complete', async () => {
    await interruptDownload();
    expect((await listNearby(ADDRESS_PAGE_SIZE * 20))![0]).toMatchObject({
      street: `${ADDRESS_PAGE_SIZE + 1} Canal St`,
    });
    phone.network.setConnection({ isConnected: false });
    expect(await listNearby(0)).toBeNull();
  });

  it("applies changes, removals and an admin's mapping", async () => {
    await importRows(organization, createStreetRows(3));
    await syncAndDisconnect();
    await importRows(organization, [{ street: '1 Canal St', eastM: 0, town: 'Graniteville' }]);
    await syncAndDisconnect();
    expect(await listNearby(0)).toMatchObject([{ street: '1 Canal St', municipalityId: null }]);

    const municipalityId = organization.municipality.id;
    await organization.admin.client.mapMunicipalityName({
      body: { name: 'Graniteville', municipalityId },
    });
    await syncAndDisconnect();
    expect(await listNearby(0)).toMatchObject([{ municipalityId }]);
  });

  it('replaces its points when the database epoch has changed', async () => {
    await importRows(organization, createStreetRows(3));
    await syncAndDisconnect();
    await importRows(organization, createStreetRows(1));
    phone.network.interceptor = ({ route, config, forwardRequest }) => {
      if (route === 'GET /addresses') config.params.since = `0${config.params.since}`;
      return forwardRequest();
    };
    await syncAndDisconnect();
    expect(await listNearby(0)).toHaveLength(1);
  });
});

describe('offline lookups', () => {
  beforeEach(async () => {
    const town = organization.municipality.name;
    await importRows(organization, [
      ...createStreetRows(60).map(row => ({ ...row, town, dollars: 210_000 })),
      ...['1', '2'].map(unit => ({ street: '5 N Main St', unit, eastM: 8, town })),
      { street: '5 State St', eastM: 5_000 },
      { street: '5 VT Route 14', eastM: 6_000 },
      ...['Cañizal Rd', "O'Tarrel Ln", 'De La Cruz Ave', 'Cruzan Rd', 'Second St', 'Ærø Way'].map(
        (name, index) => ({ street: `70 ${name}`, eastM: 6_010 + index }),
      ),
    ]);
    await syncAndDisconnect();
  });

  it("gives the server's nearest addresses, and marks those already assessed", async () => {
    const houseId = await phone.submitAssessment(createInput(30, { street: '2 canal street' }));
    const unitId = await phone.submitAssessment(
      createInput(8, { street: '5 Main St', unit: 'Apt 2' }),
    );

    const addresses = (await listNearby(0))!;
    const { candidates } = await organization.assessor.client.reverseGeocode({
      query: getStreetPosition(0),
    });
    expect(addresses).toMatchObject(candidates);
    expect(addresses.slice(0, 3)).toMatchObject([
      { street: '1 Canal St', municipalityId: organization.municipality.id, assessment: null },
      {
        street: '5 N Main St',
        assessment: null,
        units: [{ assessment: null }, { assessment: { id: unitId } }],
      },
      { street: '2 Canal St', assessment: { id: houseId, isOwn: true } },
    ]);
  });

  it.each([
    ['52 can', ['52 Canal St']],
    ['52 Canal Stree', ['52 Canal St']],
    ['5 main', ['5 N Main St']],
    ['5 north ma', ['5 N Main St']],
    ['5 s main', []],
    ['5 st', ['5 State St']],
    ['5 rte 14', ['5 VT Route 14']],
    ['canal', ['60 Canal St', '59 Canal St', '58 Canal St', '57 Canal St', '56 Canal St']],
    ['59', ['59 Canal St']],
    ['70 caniz', ['70 Cañizal Rd']],
    ['70 o tar', ["70 O'Tarrel Ln"]],
    ['tarrel', ["70 O'Tarrel Ln"]],
    ['70 delac', ['70 De La Cruz Ave']],
    ['70 cruz', ['70 Cruzan Rd', '70 De La Cruz Ave']],
    ['70 sec', ['70 Second St']],
    ['70 aero', ['70 Ærø Way']],
    ['71 cruz', []],
    ['%', []],
  ])('completes "%s"', async (text, expectedStreets) => {
    const points = await suggestAddresses(phone.context, {
      text,
      position: getStreetPosition(1_180),
    });
    expect(points.map(point => point.street)).toEqual(expectedStreets);
  });

  it('finds the county point and the assessed structures of a typed address', async () => {
    const { street } = (await listNearby(100))![0]!;
    const query = createInput(100, { street });
    const findSite = (assessmentId: string) =>
      findSiteFacts(phone.context, { assessmentId, query });
    const id = await phone.submitAssessment({ ...query, structureType: 'business' });
    expect(await findSite(id)).toMatchObject({
      point: { structureValue: 21_000_000 },
      structures: [],
    });
    expect(await findSite('')).toMatchObject({ structures: [{ structureType: 'business' }] });
  });

  it('finds the closest listed number of an unlisted address', async () => {
    const findSite = (eastM: number) =>
      findSiteFacts(phone.context, {
        assessmentId: '',
        query: createInput(eastM, { street: '64 Canal Street' }),
      });
    const neighborPoint = { street: '60 Canal St' };
    expect(await findSite(0)).toMatchObject({ neighborPoint, isPinOffStreet: true });
    expect(await findSite(1_250)).toMatchObject({ neighborPoint, isPinOffStreet: false });
  });

  it('lists the points of a map view, thinned when it is large', async () => {
    const listPositions = (radiusM: number) =>
      listAddressPositions(
        phone.context.database,
        getBoundsAround(getStreetPosition(600), radiusM),
      );
    expect(await listPositions(110)).toHaveLength(11);
    expect((await listPositions(10_000)).length).toSatisfy(count => count >= 4 && count <= 8);
  });
});

it('fills an address marked "to verify" on the next connection, unless one was typed', async () => {
  const fields = {
    ...createEmptyFields(organization.incident.id),
    ...getStreetPosition(21),
    addressStatus: 'to_verify',
  } as const;
  const ids = [
    await phone.saveDraft({ ...fields, unit: 'Rear' }),
    await phone.saveDraft({ ...fields, street: '9 Ferry Ln' }),
    await phone.saveDraft({ ...fields, ...getStreetPosition(900) }),
  ];
  await importRows(organization, createStreetRows(3));
  await phone.runSync();
  expect(await Promise.all(ids.map(phone.findAssessment))).toMatchObject([
    {
      street: '2 Canal St',
      unit: 'Rear',
      postalCode: '05641',
      addressStatus: 'matched',
      syncState: 'local',
    },
    { street: '9 Ferry Ln', addressPointId: null },
    { street: null, addressStatus: null },
  ]);
});

it('keeps a street that is typed during the lookup of an address marked "to verify"', async () => {
  const fields = createInput(21, { street: null, addressStatus: 'to_verify' });
  await phone.saveDraft(fields, fields.id);
  await importRows(organization, createStreetRows(3));
  phone.storageInterceptor = operation => {
    if (operation.includes('JOIN address_points'))
      void phone.saveDraft({ ...fields, street: '9 Fe' }, fields.id);
  };
  await phone.runSync();
  expect(await phone.findAssessment(fields.id)).toMatchObject({ street: '9 Fe' });
});

describe('duplicate check', () => {
  it("finds a teammate's record and an own neighbor offline, in this incident only", async () => {
    const teammate = await server.createMember(organization.id, 'assessor');
    const teamRecord = await sendWrite(
      teammate,
      createWrite(organization, {
        street: '52 Canal Street',
        ...getStreetPosition(40),
        photos: [createPhotoEntry()],
      }),
    );
    await syncAndDisconnect();
    const neighborId = await phone.submitAssessment(createInput(9, { street: '54 Canal St' }));

    const input = createInput(0, { street: '52 Cnaal St' });
    await phone.saveDraft(input, input.id);
    expect(await checkDuplicates(phone.context, input)).toMatchObject([
      {
        level: 'likely',
        record: {
          id: teamRecord.id,
          isOwn: false,
          photoCount: 1,
          municipalityName: organization.municipality.name,
        },
      },
      {
        level: 'possible',
        reason: 'neighbor',
        distanceM: expect.closeTo(9),
        record: { id: neighborId, isOwn: true },
      },
    ]);
    expect(await checkDuplicates(phone.context, { ...input, incidentId: randomUUID() })).toEqual(
      [],
    );
  });

  it('finds a distant record that has the same photo', async () => {
    const firstAssessment = await submitAssessment(organization, {
      photos: [createPhotoEntry(Uint8Array.of(1))],
    });
    const secondAssessment = await submitAssessment(organization, {
      photos: [createPhotoEntry(Uint8Array.of(1))],
    });
    await syncAndDisconnect();
    expect(await checkDuplicates(phone.context, secondAssessment)).toMatchObject([
      { reason: 'same_photo', record: { id: firstAssessment.id } },
    ]);
  });
});
