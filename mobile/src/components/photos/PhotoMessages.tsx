import { formatTime } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useNowMs } from '../../hooks/useNowMs';
import { describeRejections } from '../../rules/photoRules';
import { getErrorMessage } from '../../store/appError';
import { usePreferences } from '../../store/hooks';
import { useSendPhotosNowMutation } from '../../store/photoEndpoints';
import { useGetUploadOutageQuery } from '../../store/syncEndpoints';
import { isUploadAllowed } from '../../sync/photoUploader';
import type { LocalPhoto, PhotoRejection } from '../../types/photos';
import { Notice } from '../ui';
import { UPLOAD_FAILURE_MESSAGES } from './photoText';

export const CAMERA_DENIED_TITLE = 'Camera access is off';
export const CAMERA_DENIED_MESSAGE =
  'You can still choose photos from your library. To take them here, allow the camera in Settings.';

interface PhotoErrorsProps {
  error?: unknown;
  rejections?: readonly PhotoRejection[];
}

/** Whether the phone has a connection that the "Wi-Fi only" setting excludes. */
function useIsWaitingForWifi(): boolean {
  const { photoUpload } = usePreferences();
  const connection = useConnectionState();
  return connection !== null && connection.isConnected && !isUploadAllowed(photoUpload, connection);
}

/** The failure of a photo action, and the photos that it left out. */
export function PhotoErrors({ error, rejections = [] }: PhotoErrorsProps): ReactNode {
  const messages = [...(error ? [getErrorMessage(error)] : []), ...describeRejections(rejections)];
  return messages.map(message => (
    <Notice key={message} tone="error" icon="alert-circle" message={message} />
  ));
}

function isQueued({ uploadState, relativePath, isDetached }: LocalPhoto): boolean {
  return uploadState === 'queued' && relativePath !== null && !isDetached;
}

/** Appears when an outage of the server defers some of `photos`. */
export function UploadOutageNotice({ photos }: { photos: readonly LocalPhoto[] }): ReactNode {
  const { data: outage } = useGetUploadOutageQuery();
  const nowMs = useNowMs();
  if (!outage || !photos.some(isQueued)) return null;
  const { reason, retryAtMs, failedAtMs } = outage;
  const isDue = retryAtMs <= Math.max(nowMs, failedAtMs);
  const retryTime = isDue
    ? 'with the next sync'
    : `at ${formatTime(new Date(retryAtMs).toISOString())}`;
  return (
    <Notice
      tone="warning"
      icon="server-outline"
      title="Waiting for the server"
      message={`${UPLOAD_FAILURE_MESSAGES[reason]} Your photos are safe on this phone. Next try ${retryTime}.`}
    />
  );
}

/** Appears when the "Wi-Fi only" setting defers some of `photos`. */
export function WifiOnlyNotice({ photos }: { photos: readonly LocalPhoto[] }): ReactNode {
  const isWaitingForWifi = useIsWaitingForWifi();
  const [sendPhotosNow, { error, isLoading }] = useSendPhotosNowMutation();
  const hasDeferredPhotos = photos.some(photo => isQueued(photo) && !photo.isForced);
  if (!isWaitingForWifi || !hasDeferredPhotos) return null;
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
