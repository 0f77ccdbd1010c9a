import { fitLongEdge } from '@aftermark/domain';
import type { ImageResizer } from '../../../mobile/src/services/DeviceServices';
import { encodeJpeg } from './encodeJpeg';
import type { BrowserFileService } from './fileService';

export function createImageResizer(files: BrowserFileService): ImageResizer {
  return {
    resizeImage: async (sourceUri, { longEdgePx, quality }) => {
      const bitmap = await createImageBitmap(await files.readBlob(sourceUri));
      const { widthPx, heightPx } = fitLongEdge(bitmap, longEdgePx);
      const jpeg = await encodeJpeg({ width: widthPx, height: heightPx }, quality, context =>
        context.drawImage(bitmap, 0, 0, widthPx, heightPx),
      );
      bitmap.close();
      return { uri: await files.writeTemporaryFile(jpeg), widthPx, heightPx };
    },
  };
}
