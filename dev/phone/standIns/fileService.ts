import type { FileService } from '../../../mobile/src/services/FileService';
import type { PhoneControlStore } from '../phoneControls';

export const FILE_URI_PREFIX = 'opfs://';
const FREE_SPACE_BYTES = 8 * 1024 ** 3;

export interface BrowserFileService extends FileService {
  readBlob(uri: string): Promise<Blob>;
  /** Returns the URI of a new file in the cache directory. */
  writeTemporaryFile(content: Blob): Promise<string>;
}

function splitUri(uri: string): string[] {
  return uri.slice(FILE_URI_PREFIX.length).split('/').filter(Boolean);
}

async function openDirectory(
  segments: string[],
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments)
    directory = await directory.getDirectoryHandle(segment, { create });
  return directory;
}

async function openFile(uri: string, create = false): Promise<FileSystemFileHandle> {
  const segments = splitUri(uri);
  return (await openDirectory(segments.slice(0, -1), create)).getFileHandle(segments.at(-1)!, {
    create,
  });
}

function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

async function readBlob(uri: string): Promise<Blob> {
  return (await openFile(uri)).getFile();
}

async function deleteFile(uri: string): Promise<void> {
  const segments = splitUri(uri);
  await openDirectory(segments.slice(0, -1))
    .then(directory => directory.removeEntry(segments.at(-1)!))
    .catch(ignoreNotFound);
}

export function createFileService(
  phoneId: string,
  { getControls }: PhoneControlStore,
): BrowserFileService {
  const getCacheUri = (relativePath: string): string =>
    `${FILE_URI_PREFIX}${phoneId}/cache/${relativePath}`;

  async function writeBlob(uri: string, content: Blob): Promise<void> {
    if (getControls().isStorageFull) throw new Error('ENOSPC: no space left on device');
    await content.stream().pipeTo(await (await openFile(uri, true)).createWritable());
  }

  return {
    readBlob,
    deleteFile,
    getCacheUri,
    getDocumentUri: relativePath => `${FILE_URI_PREFIX}${phoneId}/documents/${relativePath}`,
    hasFile: async uri => (await openFile(uri).catch(ignoreNotFound)) !== undefined,
    getSizeBytes: async uri => (await readBlob(uri)).size,
    readBytes: async (uri, maxByteCount) =>
      new Uint8Array(await (await readBlob(uri)).slice(0, maxByteCount).arrayBuffer()),
    writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
    writeTemporaryFile: async content => {
      const uri = getCacheUri(crypto.randomUUID());
      await writeBlob(uri, content);
      return uri;
    },
    moveFile: async (sourceUri, destinationUri) => {
      await writeBlob(destinationUri, await readBlob(sourceUri));
      await deleteFile(sourceUri);
    },
    listFileNames: async directoryUri => {
      const directory = await openDirectory(splitUri(directoryUri)).catch(ignoreNotFound);
      const fileNames: string[] = [];
      for await (const fileName of directory?.keys() ?? []) fileNames.push(fileName);
      return fileNames;
    },
    computeSha256: async uri => {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await (await readBlob(uri)).arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    getFreeSpaceBytes: async () => (getControls().isStorageFull ? 0 : FREE_SPACE_BYTES),
    createJpegFormData: async (partName, uri) => {
      const formData = new FormData();
      formData.append(
        partName,
        new Blob([await (await readBlob(uri)).arrayBuffer()], { type: 'image/jpeg' }),
        'photo.jpg',
      );
      return formData;
    },
  };
}
