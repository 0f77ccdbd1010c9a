import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import type { ImageViewProps } from '../../services/DeviceServices';
import { useIsOnline } from '../../store/hooks';
import { useGetRemotePhotoSourceQuery } from '../../store/photoEndpoints';
import type { PhotoReference } from '../../types/photos';
import { Icon } from '../ui';

export type PlaceholderReason = 'loading' | 'failed' | 'not_received';

interface PhotoImageProps extends Pick<ImageViewProps, 'contentFit' | 'accessibilityLabel'> {
  photo: PhotoReference;
  /** Which variant to download when this phone does not have the file. */
  size?: 'thumbnail';
  renderPlaceholder?: (reason: PlaceholderReason, retryDownload: () => void) => ReactNode;
}

function renderIcon(reason: PlaceholderReason): ReactNode {
  return (
    <Icon name={reason === 'not_received' ? 'hourglass-outline' : 'image-outline'} size="lg" />
  );
}

function ImageLoader({
  photo,
  size,
  renderPlaceholder = renderIcon,
  ...imageProps
}: PhotoImageProps): ReactNode {
  const { files, ImageView } = useServices();
  const isOnline = useIsOnline();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFileFailed, setHasFileFailed] = useState(false);
  const [downloadFailure, setDownloadFailure] = useState<{ wasOnline: boolean } | null>(null);
  const retryDownload = (): void => setDownloadFailure(null);
  // A change of connectivity starts a new attempt.
  if (downloadFailure && downloadFailure.wasOnline !== isOnline) retryDownload();

  const relativePath = hasFileFailed ? null : photo.relativePath;
  const isReceived = photo.remoteKey !== null;
  const shouldDownload = relativePath === null && isReceived && !downloadFailure;
  const { currentData: remoteSource } = useGetRemotePhotoSourceQuery(
    { id: photo.id, size },
    { skip: !shouldDownload },
  );
  const source = relativePath === null ? remoteSource : { uri: files.getDocumentUri(relativePath) };

  function handleError(): void {
    setIsLoaded(false);
    if (relativePath === null) setDownloadFailure({ wasOnline: isOnline });
    else setHasFileFailed(true);
  }

  if (relativePath === null && !shouldDownload) {
    return renderPlaceholder(
      isReceived || hasFileFailed ? 'failed' : 'not_received',
      retryDownload,
    );
  }
  return (
    <>
      {!isLoaded && renderPlaceholder('loading', retryDownload)}
      {source && (
        <View style={StyleSheet.absoluteFill}>
          <ImageView
            {...imageProps}
            source={source}
            onLoad={() => setIsLoaded(true)}
            onError={handleError}
          />
        </View>
      )}
    </>
  );
}

/** Fills its parent with the local file, or else with the server's copy. */
export function PhotoImage(props: PhotoImageProps): ReactNode {
  // The key resets the load state when a list recycles the view for another photo.
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <ImageLoader key={props.photo.id} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
