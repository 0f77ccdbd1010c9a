import type { Assessment } from '@aftermark/domain';
import { Text, UnstyledButton } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import classes from './PhotoGrid.module.css';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGridProps {
  assessment: Assessment;
  /** Shows the cover at full width above the other photos, instead of one scrolling row. */
  hasLargeCover?: boolean;
}

/** Thumbnails that open the viewer. */
export function PhotoGrid({ assessment, hasLargeCover }: PhotoGridProps): ReactNode {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (assessment.photos.length === 0)
    return <PhotoImage photo={undefined} size="thumbnail" h={120} bdrs="md" />;

  return (
    <div className={classes.grid} data-large-cover={hasLargeCover}>
      {assessment.photos.map((photo, index) => (
        <UnstyledButton
          key={photo.id}
          className={classes.tile}
          aria-label={[`Open photo ${index + 1}`, photo.caption].filter(Boolean).join(': ')}
          onClick={() => setViewerIndex(index)}
        >
          <PhotoImage
            photo={photo}
            size={hasLargeCover && index === 0 ? 'full' : 'thumbnail'}
            className={classes.image}
          />
          {photo.caption && (
            <Text size="sm" px="xs" py="xxs" truncate>
              {photo.caption}
            </Text>
          )}
        </UnstyledButton>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          assessment={assessment}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </div>
  );
}
