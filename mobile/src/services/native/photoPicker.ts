import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../PhotoPicker';

export function createPhotoPicker(): PhotoPicker {
  const isAndroid = Platform.OS === 'android';
  return {
    async pickPhotos(selectionLimit) {
      // With `maxWidth`, `maxHeight` or `quality`, the library re-encodes and drops EXIF.
      const { assets = [], errorCode } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit,
        // iOS converts HEIC to JPEG with its EXIF. The library's conversion on Android drops it.
        assetRepresentationMode: isAndroid ? 'current' : 'compatible',
        // On iOS this option asks for access to the whole library, and fails without it.
        includeExtra: isAndroid,
      });
      if (errorCode) throw new Error(`launchImageLibrary failed with code ${errorCode}`);
      return assets.map(({ uri, fileName, timestamp }) => ({
        uri: uri!,
        // On iOS the name is a random UUID.
        fileName: isAndroid ? (fileName ?? null) : null,
        takenAt: timestamp ?? null,
      }));
    },
  };
}
