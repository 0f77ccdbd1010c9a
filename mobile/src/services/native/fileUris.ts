const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the scheme of a URI but does not percent-decode it. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
