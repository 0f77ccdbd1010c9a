import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileService } from '../FileService';
import { toFilePath, toFileUri } from './fileUris';

function hasFile(uri: string): Promise<boolean> {
  return fs.exists(toFilePath(uri));
}

function createParentDirectory(uri: string): Promise<void> {
  return fs.mkdir(toFilePath(uri.slice(0, uri.lastIndexOf('/'))));
}

export function createFileService(): FileService {
  return {
    hasFile,
    getDocumentUri: relativePath => toFileUri(`${fs.DocumentDirectoryPath}/${relativePath}`),
    getCacheUri: relativePath => toFileUri(`${fs.CachesDirectoryPath}/${relativePath}`),
    getSizeBytes: async uri => (await fs.stat(toFilePath(uri))).size,
    async readBytes(uri, maxByteCount) {
      const path = toFilePath(uri);
      return toByteArray(
        maxByteCount === undefined
          ? await fs.readFile(path, 'base64')
          : await fs.read(path, maxByteCount, 0, 'base64'),
      );
    },
    async writeBytes(uri, bytes) {
      await createParentDirectory(uri);
      await fs.writeFile(toFilePath(uri), fromByteArray(bytes), 'base64');
    },
    async moveFile(sourceUri, destinationUri) {
      await createParentDirectory(destinationUri);
      await fs.moveFile(toFilePath(sourceUri), toFilePath(destinationUri));
    },
    async deleteFile(uri) {
      // The platforms report a missing file with different error codes.
      await fs.unlink(toFilePath(uri)).catch(async (error: unknown) => {
        if (await hasFile(uri)) throw error;
      });
    },
    listFileNames: async uri => ((await hasFile(uri)) ? fs.readdir(toFilePath(uri)) : []),
    computeSha256: uri => fs.hash(toFilePath(uri), 'sha256'),
    getFreeSpaceBytes: async () => (await fs.getFSInfo()).freeSpace,
    async createJpegFormData(partName, uri) {
      // React Native reads a `uri` part in native code, so the bytes never enter JavaScript.
      const formData = new FormData();
      formData.append(partName, { uri, name: 'photo.jpg', type: 'image/jpeg' });
      return formData;
    },
  };
}
