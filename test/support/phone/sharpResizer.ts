import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { ImageResizer } from '../../../mobile/src/services/DeviceServices';
import type { FileService } from '../../../mobile/src/services/FileService';

export function createSharpResizer(files: FileService): ImageResizer {
  return {
    async resizeImage(sourceUri, { longEdgePx, quality }) {
      const { data, info } = await sharp(await files.readBytes(sourceUri))
        .autoOrient()
        .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true });
      const uri = files.getCacheUri(`${randomUUID()}.jpg`);
      await files.writeBytes(uri, data);
      return { uri, widthPx: info.width, heightPx: info.height };
    },
  };
}
