import { EXPORT_MEDIA_TYPES, type ExportFormat } from '@aftermark/domain';
import type { UserContext } from './UserContext';

const SHARED_FILE_DIRECTORY = 'shared';
const MAX_FILE_NAME_LENGTH = 80;
/** ASCII only, because the name becomes part of a URI that other apps parse. */
function toFileName(title: string): string {
  const words =
    title
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[a-z\d]+/gi) ?? [];
  return words.join('-').slice(0, MAX_FILE_NAME_LENGTH);
}

export async function shareBytes(
  { services: { files, sharing } }: UserContext,
  title: string,
  format: ExportFormat,
  bytes: Uint8Array,
): Promise<void> {
  // The receiving app may read a file after the share sheet closes, so the next share deletes it.
  for (const fileName of await files.listFileNames(files.getCacheUri(SHARED_FILE_DIRECTORY))) {
    await files.deleteFile(files.getCacheUri(`${SHARED_FILE_DIRECTORY}/${fileName}`));
  }
  const uri = files.getCacheUri(`${SHARED_FILE_DIRECTORY}/${toFileName(title)}.${format}`);
  await files.writeBytes(uri, bytes);
  await sharing.shareFile({ uri, mimeType: EXPORT_MEDIA_TYPES[format], title });
}
