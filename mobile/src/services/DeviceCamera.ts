import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './common';

export interface CameraHandle {
  /** Returns the URI of a temporary JPEG, which the caller deletes. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady: (capabilities: { hasTorch: boolean }) => void;
  onError: (error: Error) => void;
}

export interface DeviceCamera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The preview of the back camera. It fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
}
