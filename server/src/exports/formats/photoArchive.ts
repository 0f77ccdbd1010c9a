import { formatAddress, type RecordColumn } from '@aftermark/domain';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import type { FileContent } from '../downloadSender';
import { toFileName } from '../fileNames';
import { describeAbsentPhoto, readPhotoFile } from '../photoFiles';
import { listRecordColumns, type RecordExport } from '../RecordExport';
import type { ExportRow, ExportRows } from '../recordQueries';
import { renderCsv } from './csv';

interface ArchivedPhoto {
  record: ExportRow;
  photo: ExportRow['photos'][number];
  entryName: string;
}

interface ArchiveEntry {
  name: string;
  content: Buffer | Readable;
}

const INDEXED_FIELDS: (keyof ExportRow)[] = [
  'street',
  'unit',
  'municipalityName',
  'designation',
  'id',
];

/** Names each photo "Barre city/112 Orchard Ave, Apt 2 - 01.jpg". Each pass gives the same names. */
async function* listPhotos(records: ExportRows): AsyncGenerator<ArchivedPhoto[]> {
  // Records can share an address, and Windows and macOS ignore letter case.
  const photoCountsByPrefix = new Map<string, number>();
  function listRecordPhotos(record: ExportRow): ArchivedPhoto[] {
    if (record.photos.length === 0) return [];
    const prefix = `${toFileName(record.municipalityLabel ?? '')}/${toFileName(formatAddress(record))}`;
    const previousCount = photoCountsByPrefix.get(prefix.toLowerCase()) ?? 0;
    photoCountsByPrefix.set(prefix.toLowerCase(), previousCount + record.photos.length);
    return record.photos.map((photo, index) => ({
      record,
      photo,
      entryName: `${prefix} - ${String(previousCount + index + 1).padStart(2, '0')}.jpg`,
    }));
  }
  for await (const batch of records.readBatches()) yield batch.flatMap(listRecordPhotos);
}

function toWholeSeconds(timestamp: string | null | undefined): string | null {
  return timestamp?.replace(/\.\d+Z$/, 'Z') ?? null;
}

function listIndexColumns(
  recordExport: RecordExport,
  absentIds: Set<string>,
): RecordColumn<ArchivedPhoto>[] {
  const { personalData } = recordExport.disclosure;
  return [
    {
      header: 'File',
      type: 'text',
      getCell: ({ photo, entryName }) => (absentIds.has(photo.id) ? null : entryName),
    },
    {
      header: 'File status',
      type: 'text',
      getCell: ({ photo }) => (absentIds.has(photo.id) ? describeAbsentPhoto(photo) : 'Included'),
    },
    {
      header: 'Caption',
      type: 'text',
      getCell: ({ photo }) => (personalData ? photo.caption : null),
    },
    ...listRecordColumns(recordExport)
      .filter(column => INDEXED_FIELDS.includes(column.field))
      .map(column => ({
        ...column,
        getCell: ({ record }: ArchivedPhoto) => column.getCell(record),
      })),
    {
      header: 'Taken (UTC)',
      type: 'timestamp',
      getCell: ({ photo }) => toWholeSeconds(photo.takenAt),
    },
    { header: 'Photo latitude', type: 'decimal', getCell: ({ photo }) => photo.lat },
    { header: 'Photo longitude', type: 'decimal', getCell: ({ photo }) => photo.lng },
    { header: 'SHA-256', type: 'text', getCell: ({ photo }) => photo.sha256 },
    { header: 'Visit ID', type: 'text', getCell: ({ photo }) => photo.assessmentId ?? null },
    { header: 'Added by', type: 'text', getCell: ({ photo }) => photo.addedByName ?? null },
    {
      header: 'Added (UTC)',
      type: 'timestamp',
      getCell: ({ photo }) => toWholeSeconds(photo.addedAt),
    },
    {
      header: 'Added after approval',
      type: 'text',
      getCell: ({ photo }) => (photo.isAddedAfterApproval ? 'Yes' : 'No'),
    },
  ];
}

/** The index comes last, so that it states which files the archive really holds. */
async function* listEntries(
  recordExport: RecordExport,
  records: ExportRows,
): AsyncGenerator<ArchiveEntry> {
  const absentIds = new Set<string>();
  for await (const batch of listPhotos(records)) {
    for (const { photo, entryName } of batch) {
      const content = await readPhotoFile(recordExport.mediaDirectory, photo);
      if (content) yield { name: entryName, content };
      else absentIds.add(photo.id);
    }
  }
  yield {
    name: 'assessments.csv',
    content: Readable.from(renderCsv(listRecordColumns(recordExport), records.readBatches())),
  };
  const indexColumns = listIndexColumns(recordExport, absentIds);
  yield {
    name: 'index.csv',
    content: Readable.from(renderCsv(indexColumns, listPhotos(records))),
  };
}

export async function* renderPhotoArchive(
  recordExport: RecordExport,
  records: ExportRows,
): FileContent {
  const { ZipArchive } = await import('archiver');
  const archive = new ZipArchive();
  const abortController = new AbortController();

  async function appendEntries(): Promise<void> {
    for await (const { name, content } of listEntries(recordExport, records)) {
      const isJpeg = Buffer.isBuffer(content);
      if (!isJpeg) content.on('error', error => archive.destroy(error));
      // Archiver queues entries without limit, so each waits until the previous one is written.
      const entryWritten = once(archive, 'entry', { signal: abortController.signal });
      archive.append(content, { name, store: isJpeg });
      await entryWritten;
    }
    await archive.finalize();
  }

  appendEntries().catch(error => archive.destroy(error));
  try {
    yield* archive;
  } finally {
    abortController.abort();
  }
}
