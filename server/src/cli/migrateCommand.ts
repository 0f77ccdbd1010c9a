import { Command } from 'commander';
import { applyMigrations } from '../database/migrations';
import { runWithPool } from './commandSupport';

export function createMigrateCommand(): Command {
  return new Command('migrate')
    .description('apply pending database migrations')
    .action(async () => {
      const names = await runWithPool(applyMigrations);
      for (const name of names) console.log(`Applied ${name}`);
      console.log('The database is up to date.');
    });
}
