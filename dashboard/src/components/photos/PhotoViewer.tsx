import {
  DARK_PALETTE,
  formatAddress,
  formatDateTime,
  formatDistance,
  getPhotoDistanceM,
  type Assessment,
} from '@aftermark/domain';
import { ActionIcon, Box, Group, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import {
  IoChevronBack,
  IoChevronForward,
  IoContractOutline,
  IoExpandOutline,
} from 'react-icons/io5';
import { createSchemeVariables } from '../../theme/mantineTheme';
import { Dialog } from '../Dialog';
import { PhotoImage } from './PhotoImage';
import classes from './PhotoViewer.module.css';

const ZOOMED_SIZE = '250%';

interface PhotoViewerProps {
  assessment: Assessment;
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ assessment, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { photos } = assessment;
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
  const distanceM = getPhotoDistanceM(photo, assessment);
  const imageSize = isZoomed ? ZOOMED_SIZE : '100%';

  return (
    <Dialog
      fullScreen
      radius={0}
      padding="md"
      title={`${formatAddress(assessment)} · Photo ${index + 1} of ${photos.length}`}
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
          <Text size="sm" c="dimmed">
            Taken {formatDateTime(photo.takenAt)}
            {distanceM !== null && ` · ${formatDistance(distanceM)} from the pin`}
          </Text>
        </Box>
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
