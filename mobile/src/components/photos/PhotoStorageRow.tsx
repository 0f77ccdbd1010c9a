import { formatByteCount, formatCount } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../store/appError';
import { useFreePhotoSpaceMutation, useGetPhotoStorageQuery } from '../../store/photoEndpoints';
import { Button, ConfirmDialog, ListRow } from '../ui';

export function PhotoStorageRow(): ReactNode {
  const { data: usage } = useGetPhotoStorageQuery();
  const [freePhotoSpace, { error, isLoading }] = useFreePhotoSpaceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!usage) return <ListRow icon="images" title="Photos" />;

  async function handleConfirm(): Promise<void> {
    const result = await freePhotoSpace();
    if (!result.error) setIsConfirming(false);
  }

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
        <Button
          label="Free up space"
          variant="secondary"
          isCompact
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        icon="cloud-done-outline"
        title={`Free up ${formatByteCount(usage.uploadedBytes)}?`}
        message="Photos that the server has received are removed from this phone. You can still view them online. Unsent photos stay."
        confirmLabel="Remove uploaded photos"
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={() => void handleConfirm()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
