import { LIMITS } from '@aftermark/domain';
import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { deviceModules, getPermissionStatus } from '../../../../test/support/native/deviceModules';
import { storageModules, writeTemporaryFile } from '../../../../test/support/native/storageModules';
import { cameraDevice, visionCamera } from '../../../../test/support/native/viewLibraries';
import { isDiskFullError } from '../storageErrors';
import { createDeviceCamera } from './deviceCamera';
import { toFileUri } from './fileUris';
import { createImageResizer } from './imageResizer';
import { NativeImageView } from './NativeImageView';
import { createPhotoPicker } from './photoPicker';

describe('camera', () => {
  const camera = createDeviceCamera();

  test.each([
    { hasTorch: true, expectedTorchMode: 'on' },
    { hasTorch: false, expectedTorchMode: undefined },
  ])(
    'sets torchMode only while the camera runs (hasTorch: $hasTorch)',
    ({ hasTorch, expectedTorchMode }) => {
      cameraDevice.hasTorch = hasTorch;
      const onReady = jest.fn();
      render(
        <camera.CameraView
          ref={createRef()}
          isActive
          isTorchOn
          onReady={onReady}
          onError={jest.fn()}
        />,
      );
      const view = screen.getByTestId('camera');
      expect(view.props.torchMode).toBeUndefined();
      fireEvent(view, 'started');
      expect(onReady).toHaveBeenCalledWith({ hasTorch });
      expect(view.props.torchMode).toBe(expectedTorchMode);
      fireEvent(view, 'stopped');
      expect(view.props.torchMode).toBeUndefined();
    },
  );

  test.each([
    ['authorized', 'granted', 'granted'],
    ['not-determined', 'undetermined', 'denied'],
    ['restricted', 'denied', 'denied'],
  ])(
    'the status %s is %s, and %s when the user declines any prompt',
    async (nativeStatus, expectedStatus, expectedRequestStatus) => {
      visionCamera.VisionCamera.cameraPermissionStatus = nativeStatus;
      expect(await camera.getPermission()).toBe(expectedStatus);
      expect(await camera.requestPermission()).toBe(expectedRequestStatus);
    },
  );
});

afterEach(() => void getPermissionStatus.mockReturnValue('granted'));

describe('photo picker, on iOS and on Android without ACCESS_MEDIA_LOCATION', () => {
  const { launchImageLibrary } = deviceModules.ImagePicker;

  function pickPhotos(response: object) {
    getPermissionStatus.mockReturnValue('denied');
    launchImageLibrary.mockImplementation((_options, callback) => callback(response));
    return createPhotoPicker().pickPhotos(LIMITS.photosPerSelection);
  }

  test('passes no option that drops EXIF or asks for library access', async () => {
    const photos = await pickPhotos({ assets: [{ uri: 'file:///a.jpg', fileName: 'IMG_1.jpg' }] });
    expect(photos).toEqual([
      { uri: 'file:///a.jpg', fileName: Platform.OS === 'ios' ? null : 'IMG_1.jpg', takenAt: null },
    ]);
    expect(launchImageLibrary.mock.lastCall![0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: LIMITS.photosPerSelection,
      quality: 1,
      maxWidth: 0,
      maxHeight: 0,
      ...Platform.select<object>({
        ios: { assetRepresentationMode: 'compatible', includeExtra: false },
        android: { assetRepresentationMode: 'current' },
      }),
    });
  });

  test('the selection limit is within MediaStore.getPickImagesMaxLimit(), above which Android throws', () => {
    expect(LIMITS.photosPerSelection).toBeLessThanOrEqual(100);
  });

  test('returns no photos on cancel, and rejects on an error code', async () => {
    expect(await pickPhotos({ didCancel: true })).toEqual([]);
    await expect(pickPhotos({ errorCode: 'others' })).rejects.toThrow('code others');
  });
});

(Platform.OS === 'android' ? describe : describe.skip)('documents picker', () => {
  const { pick, keepLocalCopy } = deviceModules.RNDocumentPicker;

  function pickDocuments(documentCount: number) {
    pick.mockResolvedValue(
      Array.from({ length: documentCount }, (_, index) => ({
        uri: `content://documents/${index}`,
        name: 'IMG_1.jpg',
        type: 'image/jpeg',
        nativeType: 'image/jpeg',
      })),
    );
    keepLocalCopy.mockImplementation(async ({ files }) =>
      files.map(({ fileName }, index) =>
        index === 1 ? { status: 'error' } : { status: 'success', localUri: `file:///${fileName}` },
      ),
    );
    return createPhotoPicker().pickPhotos(LIMITS.photosPerSelection);
  }

  test('opens the originals, gives equal names separate copies, and reports a failed copy', async () => {
    const photos = await pickDocuments(3);
    expect(photos.map(photo => photo.uri)).toEqual(['file:///photo-0', null, 'file:///photo-2']);
    expect(photos[2]!.fileName).toBe('IMG_1.jpg');
    expect(getPermissionStatus).toHaveBeenCalledWith('android.permission.ACCESS_MEDIA_LOCATION');
    expect(pick.mock.lastCall![0]).toMatchObject({
      mode: 'open',
      type: ['image/*'],
      allowMultiSelection: true,
    });
  });

  test('copies no more than the selection limit', async () => {
    const photos = await pickDocuments(LIMITS.photosPerSelection + 1);
    expect(keepLocalCopy.mock.lastCall![0].files).toHaveLength(LIMITS.photosPerSelection);
    expect(photos.at(-1)).toEqual({ uri: null, fileName: 'IMG_1.jpg', takenAt: null });
  });

  test('reports a full disk without calling keepLocalCopy, which would crash', async () => {
    storageModules.ReactNativeFs.getFSInfo.mockResolvedValueOnce({ freeSpace: 0 });
    expect(await pickDocuments(1).catch(isDiskFullError)).toBe(true);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('returns no photos on cancel, and rejects on another error', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await createPhotoPicker().pickPhotos(1)).toEqual([]);
    pick.mockRejectedValueOnce(new Error('No activity'));
    await expect(createPhotoPicker().pickPhotos(1)).rejects.toThrow('No activity');
  });
});

test('the resizer adds no rotation, keeps no EXIF and never enlarges', async () => {
  const sourceUri = toFileUri(writeTemporaryFile('photo'));
  const image = await createImageResizer().resizeImage(sourceUri, {
    longEdgePx: 1600,
    quality: 0.7,
  });
  expect(image).toMatchObject({ widthPx: 1600, heightPx: 1200 });
  const [, width, height, format, quality, mode, onlyScaleDown, rotation, , keepMeta] =
    deviceModules.ImageResizer.createResizedImage.mock.lastCall!;
  expect({ width, height, format, quality, mode, onlyScaleDown, rotation, keepMeta }).toEqual({
    width: 1600,
    height: 1600,
    format: 'JPEG',
    quality: 70,
    mode: 'contain',
    onlyScaleDown: true,
    rotation: 0,
    keepMeta: false,
  });
});

test('a downloaded photo is not cached on disk or for another user', () => {
  function renderImageProps(token: string) {
    const source = { uri: 'https://server.invalid/photos/1', headers: { Authorization: token } };
    return render(<NativeImageView source={source} contentFit="cover" />).root.props;
  }
  const { cachePolicy, source } = renderImageProps('first-token');
  expect(cachePolicy).toBe('memory');
  expect(source.headers).toEqual({ Authorization: 'first-token' });
  expect(source.cacheKey).not.toContain('first-token');
  expect(renderImageProps('first-token').source.cacheKey).toBe(source.cacheKey);
  expect(renderImageProps('second-token').source.cacheKey).not.toBe(source.cacheKey);
});
