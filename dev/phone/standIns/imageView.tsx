import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import type { ImageSource, ImageViewProps } from '../../../mobile/src/services/DeviceServices';
import type { PhoneControlStore } from '../phoneControls';
import { FILE_URI_PREFIX, type BrowserFileService } from './fileService';
import { isServerReachable } from './deviceNetwork';

export function createImageView(
  { getControls }: PhoneControlStore,
  files: BrowserFileService,
): ComponentType<ImageViewProps> {
  const objectUrlsByUri = new Map<string, string>();

  async function readImage({ uri, headers }: ImageSource): Promise<Blob> {
    if (uri.startsWith(FILE_URI_PREFIX)) return files.readBlob(uri);
    if (!isServerReachable(getControls())) throw new Error('The network is switched off');
    const response = await fetch(uri, { headers, credentials: 'omit' });
    if (!response.ok) throw new Error(`Image request failed with status ${response.status}`);
    return response.blob();
  }

  async function loadObjectUrl(source: ImageSource): Promise<string> {
    const objectUrl =
      objectUrlsByUri.get(source.uri) ?? URL.createObjectURL(await readImage(source));
    objectUrlsByUri.set(source.uri, objectUrl);
    return objectUrl;
  }

  return function ImageView({
    source,
    contentFit,
    accessibilityLabel = '',
    onLoad,
    onError,
  }: ImageViewProps): ReactElement | null {
    const [objectUrl, setObjectUrl] = useState(objectUrlsByUri.get(source.uri));
    const loadSource = useEffectEvent(() => loadObjectUrl(source));
    const reportError = useEffectEvent(() => onError?.());

    useEffect(() => {
      let isCurrent = true;
      setObjectUrl(objectUrlsByUri.get(source.uri));
      loadSource().then(
        url => isCurrent && setObjectUrl(url),
        () => isCurrent && reportError(),
      );
      return () => {
        isCurrent = false;
      };
    }, [source.uri]);

    if (!objectUrl) return null;
    return (
      <img
        className="fill-parent"
        src={objectUrl}
        alt={accessibilityLabel}
        draggable={false}
        style={{ objectFit: contentFit }}
        onLoad={onLoad}
        onError={onError}
      />
    );
  };
}
