import type { ImageResizer } from '../../../mobile/src/services/ImageResizer';
import type { BrowserFileService } from './fileService';

export function createImageResizer(files: BrowserFileService): ImageResizer {
  return {
    resizeImage: async (sourceUri, { longEdgePx, quality }) => {
      const bitmap = await createImageBitmap(await files.readBlob(sourceUri));
      const scale = Math.min(1, longEdgePx / Math.max(bitmap.width, bitmap.height));
      const widthPx = Math.round(bitmap.width * scale);
      const heightPx = Math.round(bitmap.height * scale);
      const canvas = new OffscreenCanvas(widthPx, heightPx);
      const context = canvas.getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, widthPx, heightPx);
      bitmap.close();
      const uri = await files.writeTemporaryFile(
        await canvas.convertToBlob({ type: 'image/jpeg', quality }),
      );
      return { uri, widthPx, heightPx };
    },
  };
}
