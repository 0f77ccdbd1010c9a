import type { Position } from '@aftermark/domain';
import { useRef, useState, type RefObject } from 'react';
import { useServices } from '../../hooks/useRuntime';
import type { CameraHandle } from '../../services/DeviceCamera';
import {
  useAddCapturedPhotoMutation,
  useAddPickedPhotosMutation,
} from '../../store/photoEndpoints';
import { ActionError } from '../../types/errors';
import type { PhotoRejection, PhotoTarget } from '../../types/photos';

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

/** A photo that is taken gets `position`. */
export function usePhotoCapture(
  target: PhotoTarget,
  position: Position | null,
): PhotoCaptureControls {
  const { clock } = useServices();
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
