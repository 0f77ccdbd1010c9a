import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../DeviceServices';

/** The library applies the EXIF orientation itself, and this rotation in addition. */
const ROTATION_DEGREES = 0;
/** `null` selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const SHOULD_KEEP_EXIF = false;

export function createImageResizer(): ImageResizer {
  return {
    async resizeImage(sourceUri, { longEdgePx, quality }) {
      const { uri, width, height } = await NativeImageResizer.createResizedImage(
        sourceUri,
        longEdgePx,
        longEdgePx,
        'JPEG',
        Math.round(quality * 100),
        ROTATION_DEGREES,
        OUTPUT_DIRECTORY,
        SHOULD_KEEP_EXIF,
        { mode: 'contain', onlyScaleDown: true },
      );
      return { uri, widthPx: width, heightPx: height };
    },
  };
}
