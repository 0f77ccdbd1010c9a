// Android's photo picker zeroes a photo's position. The documents picker keeps it, if the app holds
// ACCESS_MEDIA_LOCATION and asks with `mode: 'open'`: the default mode leads to the photo picker.
import { LIMITS } from '@aftermark/domain';
import { getFSInfo } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker, PickedPhoto } from '../DeviceServices';

const MIN_FREE_SPACE_BYTES = 1024 * 1024;

async function requestMediaLocation(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await request(PERMISSIONS.ANDROID.ACCESS_MEDIA_LOCATION)) === RESULTS.GRANTED;
}

async function pickDocuments(): Promise<PickedPhoto[]> {
  const documents = await pick({
    mode: 'open',
    type: types.images,
    allowMultiSelection: true,
  }).catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  });
  // The copies share one directory, and two documents can have the same name.
  const [firstFile, ...otherFiles] = documents
    .slice(0, LIMITS.photosPerSelection)
    .map(({ uri }, index) => ({ uri, fileName: `photo-${index}` }));
  if (!firstFile) return [];
  // `keepLocalCopy` crashes the app when it cannot create its directory.
  if ((await getFSInfo()).freeSpace < MIN_FREE_SPACE_BYTES)
    throw new Error('ENOSPC: no space left for the copies of the picked documents');
  const copies = await keepLocalCopy({
    files: [firstFile, ...otherFiles],
    destination: 'cachesDirectory',
  });
  return documents.map(({ name }, index) => {
    const copy = copies[index];
    return {
      uri: copy?.status === 'success' ? copy.localUri : null,
      fileName: name,
      takenAt: null,
    };
  });
}

async function pickFromLibrary(selectionLimit: number): Promise<PickedPhoto[]> {
  const isAndroid = Platform.OS === 'android';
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
}

export function createPhotoPicker(): PhotoPicker {
  return {
    pickPhotos: async selectionLimit =>
      (await requestMediaLocation()) ? pickDocuments() : pickFromLibrary(selectionLimit),
  };
}
