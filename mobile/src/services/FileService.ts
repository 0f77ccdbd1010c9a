/**
 * Files are addressed by URI. The documents directory moves when iOS updates the app, so the
 * database stores relative paths and `getDocumentUri` resolves them at each use.
 */
export interface FileService {
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  hasFile(uri: string): Promise<boolean>;
  getSizeBytes(uri: string): Promise<number>;
  /** Reads the whole file, or its first `maxByteCount` bytes. */
  readBytes(uri: string, maxByteCount?: number): Promise<Uint8Array>;
  /** Creates missing parent directories. */
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Creates missing parent directories. `destinationUri` must not exist. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Returns an empty list when the directory does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(uri: string): Promise<string>;
  getFreeSpaceBytes(): Promise<number>;
  /** Returns a multipart body with the JPEG at `uri` in the part `partName`. */
  createJpegFormData(partName: string, uri: string): Promise<FormData>;
}
