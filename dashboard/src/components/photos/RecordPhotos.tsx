import { countPhotos, formatPhotoDelivery, type Assessment } from '@aftermark/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../Panel';
import { PhotoGrid } from './PhotoGrid';

export function RecordPhotos({ assessment }: { assessment: Assessment }): ReactNode {
  const photoCounts = countPhotos(assessment.photos);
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
      <PhotoGrid assessment={assessment} hasLargeCover />
    </Panel>
  );
}
