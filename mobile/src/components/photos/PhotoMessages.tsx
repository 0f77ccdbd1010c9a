import type { ReactNode } from 'react';
import { getErrorMessage } from '../../store/appError';
import { useSendPhotosNowMutation } from '../../store/photoEndpoints';
import { useIsWaitingForWifi } from '../../hooks/useIsWaitingForWifi';
import type { LocalPhoto, PhotoRejection } from '../../types/photos';
import { describeRejections } from '../../utils/photoRejections';
import { Notice } from '../ui';

export const CAMERA_DENIED_TITLE = 'Camera access is off';
export const CAMERA_DENIED_MESSAGE =
  'You can still choose photos from your library. To take them here, allow the camera in Settings.';

interface PhotoErrorsProps {
  error?: unknown;
  rejections?: readonly PhotoRejection[];
}

/** The failure of a photo action, and the photos that it left out. */
export function PhotoErrors({ error, rejections = [] }: PhotoErrorsProps): ReactNode {
  const messages = [...(error ? [getErrorMessage(error)] : []), ...describeRejections(rejections)];
  return messages.map(message => (
    <Notice key={message} tone="error" icon="alert-circle" message={message} />
  ));
}

/** Appears when the "Wi-Fi only" setting defers some of `photos`. */
export function WifiOnlyNotice({ photos }: { photos: readonly LocalPhoto[] }): ReactNode {
  const isWaitingForWifi = useIsWaitingForWifi();
  const [sendPhotosNow, { error, isLoading }] = useSendPhotosNowMutation();
  const hasBlockedPhotos = photos.some(
    photo =>
      photo.uploadState === 'queued' && photo.relativePath && !photo.isForced && !photo.isDetached,
  );
  if (!isWaitingForWifi || !hasBlockedPhotos) return null;
  return (
    <>
      <Notice
        tone="info"
        icon="wifi"
        title="Waiting for Wi-Fi"
        message="Photos are set to upload on Wi-Fi only, and this phone is on cellular data or a hotspot."
        action={{ label: 'Send now', isLoading, onPress: () => void sendPhotosNow() }}
      />
      <PhotoErrors error={error} />
    </>
  );
}
