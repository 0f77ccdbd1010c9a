import { usePreferences } from '../store/hooks';
import { isUploadAllowed } from '../sync/photoUploader';
import { useConnectionState } from './useConnectionState';

/** Whether the phone has a connection that the "Wi-Fi only" setting excludes. */
export function useIsWaitingForWifi(): boolean {
  const { photoUpload } = usePreferences();
  const connection = useConnectionState();
  return connection !== null && connection.isConnected && !isUploadAllowed(photoUpload, connection);
}
