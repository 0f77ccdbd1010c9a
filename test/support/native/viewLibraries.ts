import { jest } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { createElement, useImperativeHandle, type ComponentType, type Ref } from 'react';
import { AppRegistry, View } from 'react-native';
import { writeTemporaryFile } from './storageModules';

/** A view that keeps its props, and whose ref is `handle`. */
function createViewMock(testID: string, handle: object = {}) {
  return function ViewMock({ ref, ...props }: { ref?: Ref<object> }) {
    useImperativeHandle(ref, () => handle);
    return createElement(View, { testID, ...props });
  };
}

export const expo = {
  registerRootComponent: jest.fn((component: ComponentType) =>
    AppRegistry.registerComponent('main', () => component),
  ),
};

export const mapHandle = { animateToRegion: jest.fn() };

export const maps = {
  __esModule: true,
  default: createViewMock('map', mapHandle),
  Marker: createViewMock('marker'),
  Circle: createViewMock('circle'),
  PROVIDER_GOOGLE: 'google',
};

export const cameraDevice = { hasTorch: true };

export const visionCamera = {
  Camera: createViewMock('camera', { controller: { device: cameraDevice } }),
  CommonResolutions: {},
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: writeTemporaryFile(randomUUID()) }),
  }),
  VisionCamera: {
    cameraPermissionStatus: 'authorized',
    requestCameraPermission: jest.fn(async () => false),
  },
};
