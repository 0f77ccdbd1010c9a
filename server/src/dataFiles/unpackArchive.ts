// Only data files are unpacked, as regular files, and only after the declared sizes are checked.
// yauzl refuses a path that leaves the directory and an entry that exceeds its declared size.
import { formatInteger, LIMITS } from '@aftermark/domain';
import { createWriteStream } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { DataFileError } from './DataFileError';

export interface Dataset {
  format: 'shapefile' | 'database' | 'workbook' | 'text';
  /** Relative to the temporary directory. */
  filePath: string;
  /** The path in the archive without its extension, for a format that has no layer names. */
  name?: string;
  /** A workbook that counts days from 1904, as those of older Excel versions for Mac do. */
  uses1904Dates?: boolean;
}

const GIS_ENTRY = /\.(shp|shx|dbf|prj|cpg|gpkg|gdbtable|gdbtablx)$/i;
/** Beside a GIS file, these are its documentation. */
const TEXT_ENTRIES = [/\.(csv|tsv|(geo|nd)?jsonl?)$/i, /\.txt$/i];
const MACOS_METADATA = /(^|\/)(__MACOSX\/|\._)/;
/** The workbook's properties precede its sheets and names. */
const WORKBOOK_HEAD_LENGTH = 16 * 1024;

async function listEntries(archive: ZipFile): Promise<Entry[]> {
  if (archive.entryCount > LIMITS.archiveEntries)
    throw new DataFileError(
      `The ZIP archive has more than ${formatInteger(LIMITS.archiveEntries)} files.`,
    );
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  if (
    entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > LIMITS.unpackedArchiveBytes
  ) {
    throw new DataFileError(
      `The file unpacks to more than ${LIMITS.unpackedArchiveBytes / 1024 ** 3} GB. Export only the layer that you need.`,
    );
  }
  if (entries.some(entry => entry.isEncrypted()))
    throw new DataFileError('The ZIP archive has a password. Zip its files again without one.');
  return entries.filter(entry => !MACOS_METADATA.test(entry.fileName));
}

/** Groups the files of each shapefile, and the tables of each geodatabase. */
function groupEntries(entries: Entry[]): Entry[][] {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const key = entry.fileName
      .toLowerCase()
      .replace(/\.(shp|shx|dbf|prj|cpg)$|\w{9}\.gdbtabl[ex]$/, '');
    if (!groups.get(key)?.push(entry)) groups.set(key, [entry]);
  }
  return [...groups.values()];
}

/** The path in the temporary directory. Of the archive's text, it keeps only a table's number and the extension. */
function getOutputPath({ fileName }: Entry, groupIndex: number): string {
  const tableName = /\w{9}\.gdbtabl[ex]$/.exec(fileName.toLowerCase())?.[0];
  return tableName
    ? `${groupIndex}.gdb/${tableName}`
    : groupIndex + path.extname(fileName).toLowerCase();
}

function describeDataset(group: Entry[], groupIndex: number): Dataset | null {
  const findEntry = (extension: string): Entry | undefined =>
    group.find(entry => entry.fileName.toLowerCase().endsWith(extension));
  const entry = findEntry('.shp') ?? group[0]!;
  const filePath = getOutputPath(entry, groupIndex);
  const name = entry.fileName.replace(/\.\w+$/, '');
  if (findEntry('.gdbtable')) return { format: 'database', filePath: `${groupIndex}.gdb` };
  if (findEntry('.gpkg')) return { format: 'database', filePath };
  if (!GIS_ENTRY.test(entry.fileName)) return { format: 'text', filePath, name };
  if (!findEntry('.shp')) return null;
  const absentExtension = ['.dbf', '.shx'].find(extension => !findEntry(extension));
  if (absentExtension) {
    throw new DataFileError(
      `The ZIP archive lacks ${name}${absentExtension}. Zip the shapefile's .shp, .shx, .dbf and .prj files together.`,
    );
  }
  return { format: 'shapefile', filePath, name };
}

async function extractDatasets(
  archive: ZipFile,
  entries: Entry[],
  directory: string,
): Promise<Dataset[]> {
  const datasets: Dataset[] = [];
  for (const pattern of [GIS_ENTRY, ...TEXT_ENTRIES]) {
    const groups = groupEntries(entries.filter(entry => pattern.test(entry.fileName)));
    for (const [groupIndex, dataset] of groups.map(describeDataset).entries()) {
      if (!dataset) continue;
      for (const entry of groups[groupIndex]!) {
        const outputPath = path.join(directory, getOutputPath(entry, groupIndex));
        await mkdir(path.dirname(outputPath), { recursive: true });
        await pipeline(
          await archive.openReadStreamPromise(entry),
          verifyChecksum(entry),
          createWriteStream(outputPath),
        );
      }
      datasets.push(dataset);
    }
    if (datasets.length > 0) return datasets;
  }
  throw new DataFileError(
    'The ZIP archive holds no shapefile (.shp), geodatabase, GeoPackage, CSV or GeoJSON file.',
  );
}

/** yauzl does not compare an entry with its CRC-32. */
function verifyChecksum(entry: Entry): (chunks: AsyncIterable<Buffer>) => AsyncGenerator<Buffer> {
  return async function* (chunks) {
    let checksum = 0;
    for await (const chunk of chunks) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} has a wrong checksum`);
  };
}

async function detect1904Dates(archive: ZipFile, workbookEntry: Entry): Promise<boolean> {
  let head = '';
  for await (const chunk of await archive.openReadStreamPromise(workbookEntry)) {
    head += chunk;
    if (head.length >= WORKBOOK_HEAD_LENGTH) break;
  }
  return /\sdate1904=["'](1|true)["']/.test(head);
}

/** Unpacks the ZIP file `fileName` of `directory` there. A workbook, which is a ZIP file too, stays whole. */
export async function unpackArchive(directory: string, fileName: string): Promise<Dataset[]> {
  const archivePath = path.join(directory, fileName);
  let archive: ZipFile | undefined;
  let uses1904Dates: boolean;
  try {
    archive = await yauzl.openPromise(archivePath, { autoClose: false });
    const entries = await listEntries(archive);
    const workbookEntry = entries.find(entry => entry.fileName === 'xl/workbook.xml');
    if (!workbookEntry) return await extractDatasets(archive, entries, directory);
    uses1904Dates = await detect1904Dates(archive, workbookEntry);
  } catch (error) {
    if (error instanceof DataFileError || (error as NodeJS.ErrnoException).syscall) throw error;
    const [cause] = (error as Error).message.split('. ');
    throw new DataFileError(`The ZIP archive or workbook is damaged or incomplete (${cause}).`);
  } finally {
    archive?.close();
  }
  await rename(archivePath, `${archivePath}.xlsx`);
  return [{ format: 'workbook', filePath: `${fileName}.xlsx`, uses1904Dates }];
}
