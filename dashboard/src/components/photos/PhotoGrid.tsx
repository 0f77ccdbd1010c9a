import { countPhotos, formatPhotoDelivery, isAttachment } from '@aftermark/domain';
import { Text, UnstyledButton } from '@mantine/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Caption } from '../Caption';
import { Panel } from '../Panel';
import { AttachmentDialog, type AttachmentAction } from './AttachmentDialog';
import classes from './PhotoGrid.module.css';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer, type PhotoSubject } from './PhotoViewer';

interface PhotoGridProps {
  subject: PhotoSubject;
  /** `row` scrolls, `grid` wraps, and `cover` shows the first photo at full width above a grid. */
  layout: 'row' | 'grid' | 'cover';
}

/** Thumbnails that open the viewer. */
export function PhotoGrid({ subject, layout }: PhotoGridProps): ReactNode {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [action, setAction] = useState<AttachmentAction | null>(null);
  if (subject.photos.length === 0)
    return <PhotoImage photo={undefined} size="thumbnail" h={120} bdrs="md" />;

  return (
    <div className={classes.grid} data-layout={layout}>
      {subject.photos.map((photo, index) => (
        <UnstyledButton
          key={photo.id}
          className={classes.tile}
          aria-label={[`Open photo ${index + 1}`, photo.caption].filter(Boolean).join(': ')}
          onClick={() => setViewerIndex(index)}
        >
          <PhotoImage
            photo={photo}
            size={layout === 'cover' && index === 0 ? 'full' : 'thumbnail'}
            className={classes.image}
          />
          {photo.caption && (
            <Text size="sm" px="xs" py="xxs" truncate>
              {photo.caption}
            </Text>
          )}
          {isAttachment(photo) && (
            <Text size="xs" c="dimmed" px="xs" py="xxs">
              {photo.isAddedAfterApproval
                ? 'Added after approval'
                : `Added by ${photo.addedByName}`}
            </Text>
          )}
        </UnstyledButton>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          subject={subject}
          initialIndex={viewerIndex}
          onAction={nextAction => {
            setViewerIndex(null);
            setAction(nextAction);
          }}
          onClose={() => setViewerIndex(null)}
        />
      )}
      {action && <AttachmentDialog {...action} onClose={() => setAction(null)} />}
    </div>
  );
}

export function PhotoPanel(gridProps: ComponentProps<typeof PhotoGrid>): ReactNode {
  const photoCounts = countPhotos(gridProps.subject.photos);
  return (
    <Panel
      title="Photos"
      actions={photoCounts.photoCount > 0 && <Caption>{formatPhotoDelivery(photoCounts)}</Caption>}
    >
      <PhotoGrid {...gridProps} />
    </Panel>
  );
}
