/** Hands content to other apps. */
export interface SharingService {
  /** Opens the share sheet for a file in the cache directory. Resolves also when the user cancels. */
  shareFile(file: { uri: string; mimeType: string; title: string }): Promise<void>;
  /** Opens a `tel:` or `mailto:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
