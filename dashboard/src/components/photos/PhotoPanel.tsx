import { countPhotos, formatPhotoDelivery } from '@aftermark/domain';
import { Text } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { Panel } from '../Panel';
import { PhotoGrid } from './PhotoGrid';

export function PhotoPanel(gridProps: ComponentProps<typeof PhotoGrid>): ReactNode {
  const photoCounts = countPhotos(gridProps.subject.photos);
  return (
    <Panel
      title="Photos"
      actions={
        photoCounts.photoCount > 0 && (
          <Text size="sm" c="dimmed">
            {formatPhotoDelivery(photoCounts)}
          </Text>
        )
      }
    >
      <PhotoGrid {...gridProps} />
    </Panel>
  );
}
