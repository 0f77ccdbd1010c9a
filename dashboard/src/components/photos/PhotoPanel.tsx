import { countPhotos, formatPhotoDelivery } from '@aftermark/domain';
import type { ComponentProps, ReactNode } from 'react';
import { Caption } from '../Caption';
import { Panel } from '../Panel';
import { PhotoGrid } from './PhotoGrid';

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
