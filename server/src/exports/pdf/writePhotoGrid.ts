import {
  describeAddition,
  isAttachment,
  LIGHT_PALETTE,
  NO_TIME_LABEL,
  PHOTO_JPEG_QUALITY,
  type RecordPhoto,
} from '@aftermark/domain';
import { resizeJpeg } from '../../photos/jpeg';
import type { FileContent } from '../downloadSender';
import { formatZonedTime } from '../formatZonedTime';
import { describeAbsentPhoto, readPhotoFile } from '../photoFiles';
import type { ExportContext } from '../RecordExport';
import { writeHeading } from './pdfBlocks';
import { CORNER_RADIUS, getLineHeight, TEXT_STYLES } from './pdfStyles';
import type { PdfWriter } from './PdfWriter';

const GAP = 12;
const CAPTION_GAP = 4;
const ASPECT_RATIO = 4 / 3;
/** About 280 dpi in the frame, which keeps a sheet of 20 photos small enough to e-mail. */
const LONG_EDGE_PX = 1_000;

interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

async function drawPhoto(
  writer: PdfWriter,
  photo: RecordPhoto,
  frame: Frame,
  { mediaDirectory }: ExportContext,
): Promise<void> {
  const { document } = writer;
  const { x, y, width, height } = frame;
  const original = await readPhotoFile(mediaDirectory, photo);
  // An upload checks only a file's markers, and one undecodable file must not fail the document.
  const jpeg =
    original && (await resizeJpeg(original, LONG_EDGE_PX, PHOTO_JPEG_QUALITY).catch(() => null));
  document.save().roundedRect(x, y, width, height, CORNER_RADIUS).clip();
  document.rect(x, y, width, height).fill(LIGHT_PALETTE.inset);
  if (jpeg) {
    document.image(jpeg, x, y, { fit: [width, height], align: 'center', valign: 'center' });
  } else {
    writer.drawText(
      original ? 'The file is damaged' : describeAbsentPhoto(photo),
      TEXT_STYLES.muted,
      {
        ...frame,
        y: y + height / 2 - CAPTION_GAP,
        align: 'center',
      },
    );
  }
  document.restore();
}

export async function* writePhotoGrid(
  writer: PdfWriter,
  photos: RecordPhoto[],
  context: ExportContext,
  photosPerRow = 2,
): FileContent {
  const { body, note } = TEXT_STYLES;
  const width = (writer.width + GAP) / photosPerRow - GAP;
  const height = width / ASPECT_RATIO;
  const formatTimestamp = (timestamp: string): string =>
    formatZonedTime(timestamp, context.timeZone);

  for (let startIndex = 0; startIndex < photos.length; startIndex += photosPerRow) {
    const rowPhotos = photos.slice(startIndex, startIndex + photosPerRow);
    const captions = rowPhotos.map(photo =>
      [
        context.disclosure.personalData && photo.caption,
        isAttachment(photo) && describeAddition(photo, formatTimestamp),
      ].flatMap(text => (text ? writer.wrapText(text, body, width) : [])),
    );
    const captionHeight = getLineHeight(body) * Math.max(...captions.map(lines => lines.length));
    const rowHeight = height + CAPTION_GAP + getLineHeight(note) + captionHeight;
    if (startIndex === 0) writeHeading(writer, { title: 'Photos' }, rowHeight);
    writer.ensureSpace(rowHeight);

    for (const [index, photo] of rowPhotos.entries()) {
      const x = writer.left + index * (width + GAP);
      const labelY = writer.y + height + CAPTION_GAP;
      const label = `${startIndex + index + 1} of ${photos.length} · ${photo.takenAt ? formatTimestamp(photo.takenAt) : NO_TIME_LABEL}`;
      await drawPhoto(writer, photo, { x, y: writer.y, width, height }, context);
      const labelHeight = writer.drawLines([label], note, x, labelY);
      writer.drawLines(captions[index]!, body, x, labelY + labelHeight);
    }
    writer.y += rowHeight + GAP / 2;
    yield* writer.flushPages();
  }
}
