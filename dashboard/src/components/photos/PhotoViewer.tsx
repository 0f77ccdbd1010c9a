import {
  DARK_PALETTE,
  describeAddition,
  formatAddress,
  formatDateTime,
  formatDistance,
  getPhotoDistanceM,
  isAttachment,
  NO_TIME_LABEL,
  type Assessment,
  type PinFields,
  type RecordPhoto,
} from '@aftermark/domain';
import { ActionIcon, Box, Button, Group, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import {
  IoChevronBack,
  IoChevronForward,
  IoContractOutline,
  IoExpandOutline,
} from 'react-icons/io5';
import { createSchemeVariables } from '../../theme/mantineTheme';
import { Caption } from '../Caption';
import { Dialog } from '../Dialog';
import type { AttachmentAction } from './AttachmentDialog';
import { PhotoImage } from './PhotoImage';
import classes from './PhotoViewer.module.css';

const ZOOMED_SIZE = '250%';

/** A visit or a property. */
export type PhotoSubject = PinFields &
  Pick<Assessment, 'street' | 'unit'> & { photos: RecordPhoto[] };

interface PhotoViewerProps {
  subject: PhotoSubject;
  initialIndex: number;
  onAction: (action: AttachmentAction) => void;
  onClose: () => void;
}

export function PhotoViewer({
  subject,
  initialIndex,
  onAction,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { photos } = subject;
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const viewportRef = useRef<HTMLDivElement>(null);
  // A live update can shorten the list.
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];

  function moveIndex(offset: number): void {
    setRequestedIndex((index + offset + photos.length) % photos.length);
    setIsZoomed(false);
  }

  // While zoomed, the arrow keys scroll the photo.
  useHotkeys(
    isZoomed
      ? []
      : [
          ['ArrowLeft', () => moveIndex(-1)],
          ['ArrowRight', () => moveIndex(1)],
        ],
  );
  useLayoutEffect(() => {
    viewportRef.current?.firstElementChild?.scrollIntoView({ block: 'center', inline: 'center' });
  }, [isZoomed]);

  if (!photo) return null;
  const distanceM = getPhotoDistanceM(photo, subject);
  const imageSize = isZoomed ? ZOOMED_SIZE : '100%';

  return (
    <Dialog
      fullScreen
      radius={0}
      padding="md"
      title={`${formatAddress(subject)} · Photo ${index + 1} of ${photos.length}`}
      style={createSchemeVariables(DARK_PALETTE)}
      classNames={{ content: classes.content, body: classes.body, close: classes.close }}
      onClose={onClose}
    >
      <Box
        ref={viewportRef}
        className={classes.viewport}
        mod={{ zoomed: isZoomed }}
        tabIndex={isZoomed ? 0 : undefined}
        onClick={() => setIsZoomed(!isZoomed)}
      >
        <PhotoImage
          photo={photo}
          size="full"
          fit="contain"
          w={imageSize}
          h={imageSize}
          alt={photo.caption ?? `Photo ${index + 1}`}
        />
      </Box>
      <Group justify="space-between" gap="xs">
        <Box flex="1 1 14rem" aria-live="polite">
          <Text fw={600}>{photo.caption}</Text>
          <Caption>
            {photo.takenAt ? `Taken ${formatDateTime(photo.takenAt)}` : NO_TIME_LABEL}
            {distanceM !== null && ` · ${formatDistance(distanceM)} from the pin`}
            {isAttachment(photo) && ` · ${describeAddition(photo)}`}
          </Caption>
        </Box>
        {isAttachment(photo) && (
          <Group gap="xs">
            <Button variant="default" onClick={() => onAction({ kind: 'move', attachment: photo })}>
              Move
            </Button>
            <Button
              variant="default"
              onClick={() => onAction({ kind: 'remove', attachment: photo })}
            >
              Remove
            </Button>
          </Group>
        )}
        <Group gap="xs">
          <ActionIcon
            aria-label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onClick={() => setIsZoomed(!isZoomed)}
          >
            {isZoomed ? <IoContractOutline /> : <IoExpandOutline />}
          </ActionIcon>
          {photos.length > 1 && (
            <>
              <ActionIcon aria-label="Previous photo" onClick={() => moveIndex(-1)}>
                <IoChevronBack />
              </ActionIcon>
              <ActionIcon aria-label="Next photo" onClick={() => moveIndex(1)}>
                <IoChevronForward />
              </ActionIcon>
            </>
          )}
        </Group>
      </Group>
    </Dialog>
  );
}
