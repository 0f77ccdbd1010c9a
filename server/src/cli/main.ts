import { Command } from 'commander';
import { createImportAddressesCommand } from './importAddressesCommand';
import { createImportBaseMapCommand } from './importBaseMapCommand';
import { createImportPlacesCommand } from './importPlacesCommand';
import { createMigrateCommand } from './migrateCommand';
import {
  createInvitationCommand,
  createListOrganizationsCommand,
  createOrganizationCommand,
  createSetLicenseCommand,
} from './organizationCommands';

const program = new Command('npm run cli --')
  .description('Operator commands for the Aftermark server')
  .addCommand(createMigrateCommand())
  .addCommand(createOrganizationCommand())
  .addCommand(createListOrganizationsCommand())
  .addCommand(createInvitationCommand())
  .addCommand(createSetLicenseCommand())
  .addCommand(createImportPlacesCommand())
  .addCommand(createImportAddressesCommand())
  .addCommand(createImportBaseMapCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${(error as Error).message}`);
}
