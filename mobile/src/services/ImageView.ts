export interface ImageSource {
  /** A URI from `FileService`, or a server URL. */
  uri: string;
  headers?: Record<string, string>;
}

/** The image fills its parent. */
export interface ImageViewProps {
  source: ImageSource;
  contentFit: 'cover' | 'contain';
  /** Omitted for a decorative image. */
  accessibilityLabel?: string;
  onLoad?: () => void;
  onError?: () => void;
}
