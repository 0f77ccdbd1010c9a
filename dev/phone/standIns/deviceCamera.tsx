import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { DeviceCamera, CameraViewProps } from '../../../mobile/src/services/DeviceCamera';
import { CONTROL_API_PATH } from '../../devPaths';
import type { PhoneControlStore } from '../phoneControls';
import { encodeJpeg } from './encodeJpeg';
import type { BrowserFileService } from './fileService';
import { createPermissionMethods } from './permission';

/** Fraction of the frame that a shot may crop, so that no two shots have the same hash. */
const MAX_CROP_FRACTION = 0.04;

function captureFrame(image: HTMLImageElement): Promise<Blob> {
  const { naturalWidth: width, naturalHeight: height } = image;
  const cropX = Math.random() * MAX_CROP_FRACTION * width;
  const cropY = Math.random() * MAX_CROP_FRACTION * height;
  return encodeJpeg({ width, height }, 0.92, context =>
    context.drawImage(image, -cropX, -cropY, width + cropX, height + cropY),
  );
}

/** A camera that points at the next sample photo after each shot. */
export function createDeviceCamera(
  controlStore: PhoneControlStore,
  files: BrowserFileService,
): DeviceCamera {
  let shotCount = 0;

  function CameraView({ ref, isTorchOn, onReady, onError }: CameraViewProps): ReactElement {
    const imageRef = useRef<HTMLImageElement>(null);
    const [sampleIndex, setSampleIndex] = useState(shotCount);

    useImperativeHandle(ref, () => ({
      capturePhoto: async () => {
        const image = imageRef.current!;
        await image.decode();
        const uri = await files.writeTemporaryFile(await captureFrame(image));
        setSampleIndex(++shotCount);
        return uri;
      },
    }));

    return (
      <img
        ref={imageRef}
        className="fill-parent"
        src={`${CONTROL_API_PATH}/sample-photos/${sampleIndex}`}
        alt=""
        style={{ objectFit: 'cover', filter: isTorchOn ? 'brightness(1.25)' : undefined }}
        onLoad={() => onReady({ hasTorch: true })}
        onError={() => onError(new Error(`Sample photo ${sampleIndex} did not load`))}
      />
    );
  }

  return { ...createPermissionMethods(controlStore, 'cameraPermission'), CameraView };
}
