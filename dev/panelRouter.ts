import { licenseSchema, type Organization } from '@aftermark/domain';
import { Router } from 'express';
import type { Pool } from 'pg';
import { updateLicense } from '../server/src/organizations/organizationQueries';
import type { SmtpInbox } from '../test/support/server/smtpInbox';
import type { DevState } from './controlApiTypes';
import { DEMO_ORGANIZATION_NAME } from './demo/seedDemo';
import { CONTROL_API_PATH } from './devPaths';

/** The routes behind the panel's inbox and license switch. */
export function createPanelRouter(pool: Pool, inbox: SmtpInbox): Router {
  async function getDemoOrganization(): Promise<Pick<Organization, 'id' | 'licenseStatus'>> {
    const { rows } = await pool.query(
      'SELECT id, license_status AS "licenseStatus" FROM organizations WHERE name = $1',
      [DEMO_ORGANIZATION_NAME],
    );
    return rows[0];
  }

  return Router()
    .get(`${CONTROL_API_PATH}/state`, async (_request, response) => {
      const { licenseStatus } = await getDemoOrganization();
      response.json({ licenseStatus, inbox: inbox.messages.toReversed() } satisfies DevState);
    })
    .put(`${CONTROL_API_PATH}/license/:licenseStatus`, async (request, response) => {
      const { id } = await getDemoOrganization();
      await updateLicense(
        pool,
        id,
        licenseSchema.pick({ licenseStatus: true }).parse(request.params),
      );
      response.sendStatus(204);
    });
}
