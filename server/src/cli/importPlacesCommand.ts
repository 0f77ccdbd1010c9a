import { formatCount } from '@aftermark/domain';
import { Command } from 'commander';
import { importPlaces } from '../places/importPlaces';
import { runWithDatabase } from './commandSupport';

export function createImportPlacesCommand(): Command {
  return new Command('import-places')
    .description('import the municipalities that admins can look up, from Census Bureau files')
    .argument('<files...>', 'the Gazetteers of places and county subdivisions, and sub-estYYYY.csv')
    .action(async (filePaths: string[]) => {
      const counts = await runWithDatabase(pool => importPlaces(pool, filePaths));
      const municipalities = formatCount(
        counts.municipalityCount,
        'municipality',
        'municipalities',
      );
      console.log(
        `Imported ${municipalities} in ${formatCount(counts.countyCount, 'county', 'counties')}.`,
      );
    });
}
