import {
  accountEmailSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  isLicenseActive,
  LICENSE_STATUSES,
  LIMITS,
  ROLES,
  type LicenseStatus,
  type Role,
} from '@aftermark/domain';
import { Command, Option } from 'commander';
import type { Queryable } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import {
  insertOrganization,
  listOrganizations,
  updateLicense,
} from '../organizations/organizationQueries';
import { parseSetting } from '../settings';
import { deleteInvitedUser } from '../users/invitationQueries';
import { issueInvitation } from '../users/invitations';
import { insertUser, type NewUser } from '../users/userQueries';
import { createOptionParser, requireOrganization, runWithDatabase } from './commandSupport';

const parseName = createOptionParser(createRequiredTextSchema(LIMITS.nameLength, 'Enter a name.'));
const parseEmail = createOptionParser(accountEmailSchema);
const parseId = createOptionParser(idSchema);
/** A license lasts through the whole of its last day, in UTC. */
const parseExpiry = createOptionParser(dateSchema.transform(date => `${date}T23:59:59.000Z`));

/** Prints the text that `operation` returns, after its transaction has committed. */
async function commitAndPrint(
  operation: (transaction: Queryable) => Promise<string>,
): Promise<void> {
  console.log(await runWithDatabase(pool => runInTransaction(pool, operation)));
}

async function inviteUser(
  transaction: Queryable,
  newUser: NewUser,
  { sendsMail }: { sendsMail: boolean },
): Promise<string> {
  const user = await insertUser(transaction, newUser);
  if (!user) throw new Error(`${newUser.email} has already joined organization ${newUser.orgId}.`);
  const publicUrl = parseSetting('PUBLIC_URL', process.env);
  return issueInvitation(transaction, user.id, { publicUrl, sendsMail });
}

export function createOrganizationCommand(): Command {
  return new Command('create-organization')
    .description('create an organization and invite its first admin')
    .requiredOption('--name <name>', 'name of the organization', parseName)
    .requiredOption('--jurisdiction <name>', 'name of its jurisdiction', parseName)
    .requiredOption('--admin-email <address>', 'e-mail address of the first admin', parseEmail)
    .requiredOption('--license-expires <YYYY-MM-DD>', 'last day of the license', parseExpiry)
    .action((options: Record<'name' | 'jurisdiction' | 'adminEmail' | 'licenseExpires', string>) =>
      commitAndPrint(async transaction => {
        const { id } = await insertOrganization(transaction, {
          name: options.name,
          jurisdictionName: options.jurisdiction,
          licenseExpiresAt: options.licenseExpires,
        });
        const admin: NewUser = { orgId: id, email: options.adminEmail, role: 'admin' };
        const invitationUrl = await inviteUser(transaction, admin, { sendsMail: true });
        return JSON.stringify({ organizationId: id, invitationUrl });
      }),
    );
}

export function createInvitationCommand(): Command {
  return new Command('create-invitation')
    .description('print an invitation URL without sending mail; replaces an open invitation')
    .requiredOption('--organization <id>', 'id of the organization', parseId)
    .requiredOption('--email <address>', 'e-mail address of the member', parseEmail)
    .addOption(
      new Option('--role <role>', 'role of the member').choices(ROLES).makeOptionMandatory(),
    )
    .action(({ organization, email, role }: { organization: string; email: string; role: Role }) =>
      commitAndPrint(async transaction => {
        const { id } = await requireOrganization(transaction, organization);
        await deleteInvitedUser(transaction, id, email);
        return inviteUser(transaction, { orgId: id, email, role }, { sendsMail: false });
      }),
    );
}

export function createSetLicenseCommand(): Command {
  return new Command('set-license')
    .description("change an organization's license; takes effect on the next request")
    .requiredOption('--organization <id>', 'id of the organization', parseId)
    .addOption(
      new Option('--status <status>', 'new status').choices(LICENSE_STATUSES).makeOptionMandatory(),
    )
    .option('--expires <YYYY-MM-DD>', 'last day of the license (default: unchanged)', parseExpiry)
    .action((options: { organization: string; status: LicenseStatus; expires?: string }) =>
      commitAndPrint(async transaction => {
        const { id, licenseExpiresAt } = await requireOrganization(
          transaction,
          options.organization,
        );
        const license = {
          licenseStatus: options.status,
          licenseExpiresAt: options.expires ?? licenseExpiresAt,
        };
        await updateLicense(transaction, id, license);
        if (options.status === 'active' && !isLicenseActive(license, Date.now())) {
          console.error(
            'warning: the expiry date has passed, so the license stays expired. Pass a later --expires.',
          );
        }
        return JSON.stringify(license);
      }),
    );
}

export function createListOrganizationsCommand(): Command {
  return new Command('list-organizations')
    .description('print the id, name and license of each organization as JSON')
    .action(async () =>
      console.log(JSON.stringify(await runWithDatabase(listOrganizations), null, 2)),
    );
}
