import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
  type CameraRef,
} from 'react-native-vision-camera';
import type { DeviceCamera, CameraViewProps } from '../DeviceCamera';
import type { PermissionStatus } from '../common';
import { toFileUri } from './fileUris';

const PERMISSION_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} as const satisfies Record<string, PermissionStatus>;

function CameraView({ ref, isActive, isTorchOn, onReady, onError }: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [canSetTorch, setCanSetTorch] = useState(false);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return toFileUri(filePath);
    },
  }));

  function handleStart(): void {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setCanSetTorch(hasTorch);
    onReady({ hasTorch });
  }

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      ref={cameraRef}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // Even 'off' raises `onError` on a camera that has no torch or has not started.
      torchMode={canSetTorch ? torchMode : undefined}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={handleStart}
      onStopped={() => setCanSetTorch(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createDeviceCamera(): DeviceCamera {
  return {
    CameraView,
    getPermission: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
    async requestPermission() {
      const isGranted =
        VisionCamera.cameraPermissionStatus === 'authorized' ||
        (await VisionCamera.requestCameraPermission());
      return isGranted ? 'granted' : 'denied';
    },
  };
}
