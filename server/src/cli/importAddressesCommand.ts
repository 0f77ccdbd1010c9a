import {
  ADDRESS_COLUMN_LABELS,
  ADDRESS_COLUMNS,
  describeImportChanges,
  describeLostWork,
  describeUnusedHeaders,
  formatCount,
  formatInteger,
  formatPosition,
  idSchema,
  listImportWarnings,
  type AddressImportOptions,
  type AddressImportReport,
  type AddressSummary,
} from '@aftermark/domain';
import { Presets, SingleBar } from 'cli-progress';
import { Command, Option } from 'commander';
import { findLastChangedPoint } from '../addresses/addressQueries';
import { importAddressFile } from '../addresses/import/importAddresses';
import { getAddressSummary } from '../addresses/municipalityNameQueries';
import { DataFileError } from '../dataFiles/DataFileError';
import { relinkAssessments } from '../writes/relinkAssessments';
import { createOptionParser, requireOrganization, runWithDatabase } from './commandSupport';

/** Without `--mode`, a file that lacks more of the stored points is taken for a mistake. */
const MAX_REMOVED_FRACTION = 1 / 5;

function toFlag(optionName: string): string {
  return `--${optionName.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;
}

function printReport(report: AddressImportReport, summary: AddressSummary): void {
  console.log(
    `${formatCount(summary.pointCount, 'address point')}: ${describeImportChanges(report)}`,
  );
  for (const warning of listImportWarnings(report)) console.log(warning);
  const lostWork = describeLostWork(report.lostWork);
  if (lostWork) console.log(lostWork);
  if (report.unusedHeaders.length > 0) console.log(describeUnusedHeaders(report.unusedHeaders));
  const unmatchedNames = summary.municipalityNames.filter(entry => entry.municipalityId === null);
  if (unmatchedNames.length > 0) {
    console.log(
      `No municipality matches: ${unmatchedNames.map(entry => entry.name).join(', ')}. ` +
        "Add or map them on the dashboard's Setup page.",
    );
  }
}

function createRemovalError(report: AddressImportReport, storedCount: number): DataFileError {
  const sentences = [
    `The file would remove ${formatInteger(report.removedCount)} of ${formatCount(storedCount, 'address point')}, more than a fifth.`,
    describeLostWork(report.lostWork),
    'Pass --mode replace to remove them, or --mode append to keep them.',
  ];
  return new DataFileError(sentences.filter(Boolean).join(' '));
}

async function runImport(
  filePath: string,
  { organization, ...options }: AddressImportOptions & { organization: string },
): Promise<void> {
  await runWithDatabase(async pool => {
    await requireOrganization(pool, organization);
    const { pointCount } = await getAddressSummary(pool, organization);
    if (!options.mode) options.maxRemovedCount = Math.floor(pointCount * MAX_REMOVED_FRACTION);
    // The bar goes to standard error, and only on a terminal.
    const progressBar = new SingleBar(
      { format: '{bar} {percentage}% {phase}', clearOnComplete: true },
      Presets.shades_classic,
    );
    progressBar.start(1, 0, { phase: 'reading' });
    const report = await importAddressFile(pool, organization, filePath, options, fraction =>
      progressBar.update(fraction, { phase: fraction < 1 ? 'reading' : 'saving' }),
    ).finally(() => progressBar.stop());
    if (report.needsConfirmation) throw createRemovalError(report, pointCount);
    await relinkAssessments({ pool, notifyChanges: () => {} }, organization);
    printReport(report, await getAddressSummary(pool, organization));
    const point = options.crs && (await findLastChangedPoint(pool, organization));
    if (point)
      console.log(`Check the coordinate system: ${point.street} is at ${formatPosition(point)}.`);
  }).catch((error: unknown) => {
    if (!(error instanceof DataFileError)) throw error;
    const hint =
      error.optionNames.length > 0 ? ` See ${error.optionNames.map(toFlag).join(', ')}.` : '';
    throw new Error(`${error.message}${hint} Nothing was imported.`, { cause: error });
  });
}

export function createImportAddressesCommand(): Command {
  const command = new Command('import-addresses')
    .description(
      'Import address points from CSV, GeoJSON, a workbook, a GeoPackage, or a zipped shapefile or geodatabase',
    )
    .argument('<file>')
    .requiredOption('--organization <id>', 'organization id', createOptionParser(idSchema))
    .option('--encoding <label>', 'text encoding, such as windows-1252', 'utf-8')
    .option('--layer <name>', 'the layer or worksheet, for a file that has several')
    .option('--crs <code>', 'such as EPSG:2227, for a file that names no coordinate system')
    .addOption(
      new Option(
        '--mode <mode>',
        'remove (replace) or keep (append) stored points that the file lacks; by default, at most a fifth are removed',
      ).choices(['replace', 'append']),
    )
    .optionsGroup('Columns, for headers that are not recognized ("" ignores a recognized one):');
  for (const column of ADDRESS_COLUMNS)
    command.option(`${toFlag(column)} <header>`, ADDRESS_COLUMN_LABELS[column]);
  return command.action(runImport);
}
