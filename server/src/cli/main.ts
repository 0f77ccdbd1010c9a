import { Command } from 'commander';
import { createImportAddressesCommand } from './importAddressesCommand';
import {
  createInvitationCommand,
  createListOrganizationsCommand,
  createOrganizationCommand,
  createSetLicenseCommand,
} from '../organizations/organizationCommands';
import { createImportPlacesCommand } from '../places/importPlacesCommand';
import { createMigrateCommand } from './migrateCommand';

const program = new Command('npm run cli --')
  .description('Operator commands for the Aftermark server')
  .addCommand(createMigrateCommand())
  .addCommand(createOrganizationCommand())
  .addCommand(createListOrganizationsCommand())
  .addCommand(createInvitationCommand())
  .addCommand(createSetLicenseCommand())
  .addCommand(createImportPlacesCommand())
  .addCommand(createImportAddressesCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${(error as Error).message}`);
}
