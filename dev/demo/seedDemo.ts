import { randomUUID } from 'node:crypto';
import { createApiClient, type AftermarkClient } from '@aftermark/api-client';
import type { Role } from '@aftermark/domain';
import { addMonths, formatISO } from 'date-fns';
import type { Pool } from 'pg';
import { importAddressFile } from '../../server/src/addresses/import/importAddresses';
import { hashPassword } from '../../server/src/auth/passwords';
import { createSession } from '../../server/src/auth/sessionQueries';
import { importBaseMapFiles } from '../../server/src/baseMap/importBaseMap';
import { runInTransaction } from '../../server/src/database/transaction';
import { insertOrganization } from '../../server/src/organizations/organizationQueries';
import { rebuildDerivedData } from '../../server/src/properties/rebuildDerivedData';
import { insertMember } from '../../test/support/server/testMembers';
import { DEMO_COUNTY_NAME, generateDemoAddresses } from './demoCounty';
import type { SamplePhotoSource } from './samplePhotos';
import { importDemoAddresses, seedMunicipalities, seedPlaces } from './seedAddresses';
import { seedAssessments, SURVEY_DURATION_MS } from './seedAssessments';
import { seedBaseMap } from './seedBaseMap';
import { seedCoverage } from './seedCoverage';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

export const DEMO_ORGANIZATION_NAME = 'Alder County Emergency Management';
/** Some houses are missing from the county's file, so that there are addresses to verify. */
const UNLISTED_ADDRESS_INTERVAL = 130;

/** Real files that replace the generated data. */
export interface DemoSources {
  addressFile?: string;
  baseMapFiles?: string[];
  photoDirectory?: string;
}

interface SeedOptions extends DemoSources {
  pool: Pool;
  serverUrl: string;
  getSamplePhoto: SamplePhotoSource;
}

async function seedMembers(
  { pool, serverUrl }: SeedOptions,
  organizationId: string,
): Promise<Record<Role, AftermarkClient[]>> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const clientsByRole: Record<Role, AftermarkClient[]> = { assessor: [], reviewer: [], admin: [] };
  for (const login of TEST_LOGINS) {
    const user = await insertMember(pool, { ...login, orgId: organizationId, passwordHash });
    const token = await createSession(pool, user.id, 'phone');
    clientsByRole[login.role].push(createApiClient({ baseUrl: serverUrl, getToken: () => token }));
  }
  return clientsByRole;
}

async function seedDevices(assessors: AftermarkClient[]): Promise<void> {
  for (const [index, model] of ['iPhone 15', 'Pixel 8', 'Galaxy XCover7', 'iPhone SE'].entries()) {
    await assessors[index]?.reportDevice({
      params: { id: randomUUID() },
      body: {
        model,
        appVersion: '1.1.0',
        draftCount: index % 2,
        unsentAssessmentCount: 0,
        unsentPhotoCount: 2 * index,
      },
    });
  }
}

/** The server stamps receipts with its own clock, so the survey's history is set afterwards. */
async function backdateReceipts(pool: Pool): Promise<void> {
  await pool.query(
    'UPDATE assessments SET received_at = submitted_at WHERE submitted_at IS NOT NULL',
  );
  await runInTransaction(pool, rebuildDerivedData);
  await pool.query(
    "UPDATE devices SET last_sync_at = now() - unsent_photo_count * interval '55 minutes'",
  );
}

export async function seedDemo(options: SeedOptions): Promise<void> {
  const { id: organizationId } = await insertOrganization(options.pool, {
    name: DEMO_ORGANIZATION_NAME,
    jurisdictionName: DEMO_COUNTY_NAME,
    licenseExpiresAt: addMonths(new Date(), 18).toISOString(),
  });
  const clients = await seedMembers(options, organizationId);
  const admin = clients.admin[0]!;
  const startDate = formatISO(Date.now() - 1.5 * SURVEY_DURATION_MS, { representation: 'date' });
  const incident = await admin.createIncident({
    body: {
      name: 'Mill River Flood',
      hazardType: 'flood',
      startDate,
      population: 58_400,
      perCapitaIndicator: 472,
    },
  });

  await admin.createIncident({
    body: {
      name: 'December Ice Storm',
      hazardType: 'winter',
      startDate: '2024-12-11',
      open: false,
    },
  });
  await seedPlaces(options.pool);
  const baseMapSources = options.baseMapFiles?.map(filePath => ({ filePath }));
  if (baseMapSources) await importBaseMapFiles(options.pool, organizationId, baseMapSources);
  else if (!options.addressFile) await seedBaseMap(options.pool, organizationId);

  if (options.addressFile) {
    // Real addresses get no invented damage.
    await importAddressFile(options.pool, organizationId, options.addressFile);
    await seedMunicipalities(options.pool, admin);
    return;
  }

  const addresses = generateDemoAddresses();
  const listedAddresses = addresses.filter(
    (_address, index) => index % UNLISTED_ADDRESS_INTERVAL > 0,
  );
  await importDemoAddresses(options.pool, organizationId, listedAddresses);
  const municipalityIdsByName = await seedMunicipalities(options.pool, admin);
  await seedAssessments(
    {
      incidentId: incident.id,
      municipalityIdsByName,
      assessors: clients.assessor,
      reviewer: clients.reviewer[0]!,
      getSamplePhoto: options.getSamplePhoto,
    },
    addresses,
  );
  await seedCoverage(incident.id, admin, clients.assessor);
  await seedDevices(clients.assessor);
  await backdateReceipts(options.pool);
}
