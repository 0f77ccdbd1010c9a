import { Command } from 'commander';
import { createMigrateCommand } from './migrateCommand';

const program = new Command('npm run cli --')
  .description('Operator commands for the Aftermark server')
  .addCommand(createMigrateCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${(error as Error).message}`);
}
