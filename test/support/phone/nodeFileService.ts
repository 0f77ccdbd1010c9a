import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileService } from '../../../mobile/src/services/FileService';
import { computeSha256 } from '../data/computeSha256';

const FREE_SPACE_BYTES = 8e9;

function createParentDirectory(uri: string): string {
  const filePath = fileURLToPath(uri);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

/** Uses `file://` URIs in `directory`. The calls are synchronous, so their order is reproducible. */
export function createNodeFileService(directory: string): FileService {
  const readFile = (uri: string): Buffer<ArrayBuffer> => fs.readFileSync(fileURLToPath(uri));
  const getUri = (...segments: string[]): string =>
    pathToFileURL(path.join(directory, ...segments)).href;
  return {
    getDocumentUri: relativePath => getUri('documents', relativePath),
    getCacheUri: relativePath => getUri('cache', relativePath),
    hasFile: async uri => fs.existsSync(fileURLToPath(uri)),
    getSizeBytes: async uri => fs.statSync(fileURLToPath(uri)).size,
    readBytes: async (uri, maxByteCount) => new Uint8Array(readFile(uri).subarray(0, maxByteCount)),
    writeBytes: async (uri, bytes) => fs.writeFileSync(createParentDirectory(uri), bytes),
    moveFile: async (sourceUri, destinationUri) =>
      fs.renameSync(fileURLToPath(sourceUri), createParentDirectory(destinationUri)),
    deleteFile: async uri => fs.rmSync(fileURLToPath(uri), { force: true }),
    async listFileNames(directoryUri) {
      const directoryPath = fileURLToPath(directoryUri);
      return fs.existsSync(directoryPath) ? fs.readdirSync(directoryPath) : [];
    },
    computeSha256: async uri => computeSha256(readFile(uri)),
    getFreeSpaceBytes: async () => FREE_SPACE_BYTES,
    async createJpegFormData(partName, uri) {
      const formData = new FormData();
      formData.append(partName, new Blob([readFile(uri)], { type: 'image/jpeg' }), 'photo.jpg');
      return formData;
    },
  };
}
