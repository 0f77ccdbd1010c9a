import type { ImageResizer } from '../../../mobile/src/services/ImageResizer';
import { encodeJpeg } from './encodeJpeg';
import type { BrowserFileService } from './fileService';

export function createImageResizer(files: BrowserFileService): ImageResizer {
  return {
    resizeImage: async (sourceUri, { longEdgePx, quality }) => {
      const bitmap = await createImageBitmap(await files.readBlob(sourceUri));
      const scale = Math.min(1, longEdgePx / Math.max(bitmap.width, bitmap.height));
      const widthPx = Math.round(bitmap.width * scale);
      const heightPx = Math.round(bitmap.height * scale);
      const jpeg = await encodeJpeg({ width: widthPx, height: heightPx }, quality, context =>
        context.drawImage(bitmap, 0, 0, widthPx, heightPx),
      );
      bitmap.close();
      return { uri: await files.writeTemporaryFile(jpeg), widthPx, heightPx };
    },
  };
}
