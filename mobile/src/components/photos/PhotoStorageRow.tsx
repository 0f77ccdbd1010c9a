import { formatByteCount, formatCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useFreePhotoSpaceMutation, useGetPhotoStorageQuery } from '../../store/photoEndpoints';
import { ActionButton } from '../ActionButton';
import { ListRow } from '../ui';

export function PhotoStorageRow(): ReactNode {
  const { data: usage } = useGetPhotoStorageQuery();
  const [freePhotoSpace] = useFreePhotoSpaceMutation();
  if (!usage) return <ListRow icon="images" title="Photos" />;

  return (
    <>
      <ListRow
        icon="images"
        title="Photos"
        description={
          usage.photoCount === 0
            ? 'None on this phone'
            : `${formatCount(usage.photoCount, 'photo')}, ${formatByteCount(usage.totalBytes)} on this phone`
        }
      />
      {usage.uploadedBytes > 0 && (
        <ActionButton
          label="Free up space"
          variant="secondary"
          isCompact
          confirmation={{
            icon: 'cloud-done-outline',
            title: `Free up ${formatByteCount(usage.uploadedBytes)}?`,
            message:
              'Photos that the server has received are removed from this phone. You can still view them online. Unsent photos stay.',
            confirmLabel: 'Remove uploaded photos',
            isDestructive: false,
          }}
          runAction={() => freePhotoSpace()}
        />
      )}
    </>
  );
}
