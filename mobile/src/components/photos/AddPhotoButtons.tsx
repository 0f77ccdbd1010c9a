import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useOpenCamera, type PrepareDraft } from '../../hooks/useOpenCamera';
import { useServices } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../store/appError';
import { useAddPickedPhotosMutation } from '../../store/photoEndpoints';
import { Button, Notice, Row, useToast } from '../ui';
import { CAMERA_DENIED_MESSAGE, CAMERA_DENIED_TITLE, PhotoErrors } from './PhotoMessages';

interface AddPhotoButtonsProps {
  assessmentId: string;
  /** Absent outside a form. */
  prepareDraft?: PrepareDraft;
  /** Clears the messages of the last selection. */
  isDismissed?: boolean;
}

export function AddPhotoButtons({
  assessmentId,
  prepareDraft,
  isDismissed,
}: AddPhotoButtonsProps): ReactNode {
  const { sharing } = useServices();
  const isCameraDenied = useCameraPermission({ canPrompt: false }) === 'denied';
  const openCamera = useOpenCamera(assessmentId, prepareDraft);
  const showToast = useToast();
  const [addPickedPhotos, { data, error, isLoading, reset }] = useAddPickedPhotosMutation();
  const clearMessages = useEffectEvent(() => {
    if (!isLoading) reset();
  });
  useEffect(() => {
    if (isDismissed) clearMessages();
  }, [isDismissed]);

  async function openPicker(): Promise<void> {
    try {
      const newDraftFields = await prepareDraft?.();
      await addPickedPhotos({ assessmentId, newDraftFields, isOutsideForm: !prepareDraft });
    } catch (saveError) {
      showToast(getErrorMessage(saveError), 'error');
    }
  }

  return (
    <>
      {isCameraDenied && prepareDraft && (
        <Notice
          tone="warning"
          title={CAMERA_DENIED_TITLE}
          message={CAMERA_DENIED_MESSAGE}
          action={{ label: 'Open Settings', onPress: () => void sharing.openAppSettings() }}
        />
      )}
      <Row isWrapping>
        {!isCameraDenied && (
          <Button
            label="Take photos"
            icon="camera"
            variant="secondary"
            isCompact
            onPress={openCamera}
            style={styles.action}
          />
        )}
        <Button
          label="Choose photos"
          icon="images"
          variant="secondary"
          isCompact
          isLoading={isLoading}
          onPress={() => void openPicker()}
          style={styles.action}
        />
      </Row>
      <PhotoErrors error={error} rejections={data} />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
