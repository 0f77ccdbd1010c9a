import { describeBaseMapImport, idSchema, listBaseMapWarnings } from '@aftermark/domain';
import { Command } from 'commander';
import { importBaseMapFiles } from '../baseMap/importBaseMap';
import { DataFileError } from '../dataFiles/DataFileError';
import { createOptionParser, requireOrganization, runWithDatabase } from './commandSupport';

async function runImport(
  filePaths: string[],
  { organization, crs }: { organization: string; crs?: string },
): Promise<void> {
  const reports = await runWithDatabase(async pool => {
    await requireOrganization(pool, organization);
    const sources = filePaths.map(filePath => ({ filePath }));
    return importBaseMapFiles(pool, organization, sources, crs).catch((cause: Error) => {
      const hint =
        cause instanceof DataFileError && cause.optionNames.includes('crs') ? ' See --crs.' : '';
      throw new Error(`${cause.message}${hint} Nothing was imported.`, { cause });
    });
  });
  for (const report of reports) {
    console.log(`${report.file.name}: ${describeBaseMapImport(report)}`);
    for (const warning of listBaseMapWarnings(report)) console.log(`  ${warning}`);
  }
}

export function createImportBaseMapCommand(): Command {
  return new Command('import-base-map')
    .description('Import road centerlines and water, such as the TIGER/Line files of a county')
    .argument('<file...>', 'zipped shapefiles or file geodatabases, GeoPackages or GeoJSON')
    .requiredOption('--organization <id>', 'organization id', createOptionParser(idSchema))
    .option('--crs <code>', 'coordinate system of files that name none, such as EPSG:2227')
    .action(runImport);
}
