import { MAX_RELIABLE_ACCURACY_M } from '@aftermark/domain';
import { useRef, useState, type RefObject } from 'react';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useServices } from '../../hooks/useRuntime';
import type { CameraHandle } from '../../services/DeviceCamera';
import type { LocationFix } from '../../services/Geolocator';
import {
  useAddCapturedPhotoMutation,
  useAddPickedPhotosMutation,
} from '../../store/photoEndpoints';
import { ActionError } from '../../types/errors';
import type { PhotoRejection, PhotoTarget } from '../../types/photos';
import { MAX_FIX_AGE_MS } from '../../usecases/readCurrentLocation';

interface PhotoCaptureControls {
  cameraRef: RefObject<CameraHandle | null>;
  /** The sensor is busy. The next shot is possible while earlier ones are still being saved. */
  isCapturing: boolean;
  isSaving: boolean;
  /** What went wrong since the last action, or `null`. */
  failure: { error?: unknown; rejections?: PhotoRejection[] } | null;
  takePhoto: () => void;
  choosePhotos: () => void;
}

function isFixReliable({ accuracyM, timestampMs }: LocationFix, nowMs: number): boolean {
  return accuracyM <= MAX_RELIABLE_ACCURACY_M && nowMs - timestampMs <= MAX_FIX_AGE_MS;
}

export function usePhotoCapture(target: PhotoTarget): PhotoCaptureControls {
  const { clock } = useServices();
  const { fix } = useOwnPosition();
  const [addCapturedPhoto] = useAddCapturedPhotoMutation();
  const [addPickedPhotos] = useAddPickedPhotosMutation();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const [pendingCount, setPendingCount] = useState(0);
  const [failure, setFailure] = useState<PhotoCaptureControls['failure']>(null);

  async function trackSave(save: Promise<PhotoRejection[]>): Promise<void> {
    setFailure(null);
    setPendingCount(count => count + 1);
    try {
      const rejections = await save;
      if (rejections.length > 0) setFailure({ rejections });
    } catch (error) {
      setFailure({ error });
    }
    setPendingCount(count => count - 1);
  }

  async function captureAndSave(): Promise<PhotoRejection[]> {
    const takenAtMs = clock.getTimeMs();
    const position = fix && isFixReliable(fix, takenAtMs) ? fix : null;
    setIsCapturing(true);
    const uri = await cameraRef.current?.capturePhoto().catch(() => null);
    setIsCapturing(false);
    if (!uri) {
      throw new ActionError(
        'unavailable',
        'The photo could not be taken. Check that this phone has free storage, and try again.',
      );
    }
    const source = { uri, fileName: null, takenAtMs, position };
    return addCapturedPhoto({ ...target, source }).unwrap();
  }

  return {
    cameraRef,
    isCapturing,
    isSaving: pendingCount > 0,
    failure,
    takePhoto: () => void trackSave(captureAndSave()),
    choosePhotos: () => void trackSave(addPickedPhotos(target).unwrap()),
  };
}
