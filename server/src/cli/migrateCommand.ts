import { Command } from 'commander';
import { migrateDatabase } from '../properties/rebuildDerivedData';
import { runWithPool } from './commandSupport';

export function createMigrateCommand(): Command {
  return new Command('migrate')
    .description('apply pending database migrations')
    .action(async () => {
      const names = await runWithPool(migrateDatabase);
      for (const name of names) console.log(`Applied ${name}`);
      console.log('The database is up to date.');
    });
}
