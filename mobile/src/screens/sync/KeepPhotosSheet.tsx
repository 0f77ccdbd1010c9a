import { formatCount, getCaptureTime, LIMITS, toggleItem, type Photo } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { PhotoErrors } from '../../components/photos/PhotoMessages';
import { formatCaptureTime } from '../../components/photos/photoText';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { BottomSheet, Button, Caption, CheckboxRow, Column, Notice } from '../../components/ui';

interface KeepPhotosSheetProps {
  title: string;
  /** The photos that only the server's version lists. */
  serverPhotos: readonly Photo[];
  localPhotoCount: number;
  isLoading: boolean;
  error: unknown;
  onConfirm: (omittedPhotoIds: string[]) => void;
  onClose: () => void;
}

/** Confirms the local version. Each of `serverPhotos` stays unless the user clears it. */
export function KeepPhotosSheet({
  title,
  serverPhotos,
  localPhotoCount,
  isLoading,
  error,
  onConfirm,
  onClose,
}: KeepPhotosSheetProps): ReactNode {
  const [omittedIds, setOmittedIds] = useState<string[]>([]);
  const photoCount = localPhotoCount + serverPhotos.length - omittedIds.length;
  const excessCount = Math.max(0, photoCount - LIMITS.photosPerAssessment);

  return (
    <BottomSheet
      isOpen
      title={title}
      message="Its values replace the ones on the server. The server’s version has photos that this one lacks; the checked ones stay."
      onClose={onClose}
    >
      <Column gap="sm">
        {serverPhotos.map((photo, index) => (
          <CheckboxRow
            key={photo.id}
            label={photo.caption ?? `Photo ${localPhotoCount + index + 1}`}
            description={
              omittedIds.includes(photo.id)
                ? 'Will be deleted'
                : formatCaptureTime(getCaptureTime(photo))
            }
            isChecked={!omittedIds.includes(photo.id)}
            trailing={<PhotoThumbnail photo={{ ...photo, relativePath: null }} />}
            onPress={() => setOmittedIds(ids => toggleItem(ids, photo.id))}
          />
        ))}
      </Column>
      {excessCount > 0 ? (
        <Notice
          tone="warning"
          message={`An assessment can have up to ${LIMITS.photosPerAssessment} photos, so ${formatCount(excessCount, 'photo')} from this phone will wait in Sync status.`}
        />
      ) : (
        <Caption>The assessment will have {formatCount(photoCount, 'photo')}.</Caption>
      )}
      <PhotoErrors error={error} />
      <Button
        label="Keep this version"
        isLoading={isLoading}
        onPress={() => onConfirm(omittedIds)}
      />
    </BottomSheet>
  );
}
