import {
  ADDRESS_COLUMN_LABELS,
  ADDRESS_COLUMNS,
  describeImportChanges,
  formatCount,
  idSchema,
  listImportWarnings,
  type AddressImportOptions,
  type AddressImportReport,
  type AddressSummary,
} from '@aftermark/domain';
import { Presets, SingleBar } from 'cli-progress';
import { Command, Option } from 'commander';
import { AddressImportError } from '../addresses/import/AddressImportError';
import { importAddressFile } from '../addresses/import/importAddresses';
import { getAddressSummary } from '../addresses/municipalityNameQueries';
import { createOptionParser, requireOrganization, runWithDatabase } from './commandSupport';

function toFlag(optionName: string): string {
  return `--${optionName.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;
}

function printReport(report: AddressImportReport, summary: AddressSummary): void {
  console.log(
    `${formatCount(summary.pointCount, 'address point')}: ${describeImportChanges(report)}`,
  );
  for (const warning of listImportWarnings(report)) console.log(warning);
  const unmatchedNames = summary.municipalityNames.filter(entry => entry.municipalityId === null);
  if (unmatchedNames.length > 0) {
    console.log(
      `No municipality matches: ${unmatchedNames.map(entry => entry.name).join(', ')}. ` +
        "Add or map them on the dashboard's Setup page.",
    );
  }
}

async function runImport(
  filePath: string,
  { organization, ...options }: AddressImportOptions & { organization: string },
): Promise<void> {
  await runWithDatabase(async pool => {
    await requireOrganization(pool, organization);
    // The bar goes to standard error, and only on a terminal.
    const progressBar = new SingleBar(
      { format: '{bar} {percentage}% {phase}', clearOnComplete: true },
      Presets.shades_classic,
    );
    progressBar.start(1, 0, { phase: 'reading' });
    const report = await importAddressFile(pool, organization, filePath, options, fraction =>
      progressBar.update(fraction, { phase: fraction < 1 ? 'reading' : 'saving' }),
    ).finally(() => progressBar.stop());
    printReport(report, await getAddressSummary(pool, organization));
  }).catch((error: unknown) => {
    if (!(error instanceof AddressImportError)) throw error;
    const hint =
      error.optionNames.length > 0 ? ` See ${error.optionNames.map(toFlag).join(', ')}.` : '';
    throw new Error(`${error.message}${hint} Nothing was imported.`, { cause: error });
  });
}

export function createImportAddressesCommand(): Command {
  const command = new Command('import-addresses')
    .description('Import address points from CSV or GeoJSON, plain or gzipped')
    .argument('<file>')
    .requiredOption('--organization <id>', 'organization id', createOptionParser(idSchema))
    .option('--encoding <label>', 'text encoding, such as windows-1252', 'utf-8')
    .addOption(
      new Option(
        '--mode <mode>',
        'remove (replace) or keep (append) stored points that the file lacks',
      )
        .choices(['replace', 'append'])
        .default('replace'),
    )
    .optionsGroup('Columns, for headers that are not recognized ("" ignores a recognized one):');
  for (const column of ADDRESS_COLUMNS)
    command.option(`${toFlag(column)} <header>`, ADDRESS_COLUMN_LABELS[column]);
  return command.action(runImport);
}
