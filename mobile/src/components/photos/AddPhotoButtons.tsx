import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useOpenCamera, type PrepareDraft } from '../../hooks/useOpenCamera';
import { useServices } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../store/appError';
import { useAddPickedPhotosMutation } from '../../store/photoEndpoints';
import { ButtonRow, Notice, useToast, type ButtonProps } from '../ui';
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

  const cameraButton: ButtonProps = {
    label: 'Take photos',
    icon: 'camera',
    variant: 'secondary',
    isCompact: true,
    onPress: openCamera,
  };
  const pickerButton: ButtonProps = {
    ...cameraButton,
    label: 'Choose photos',
    icon: 'images',
    isLoading,
    onPress: () => void openPicker(),
  };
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
      <ButtonRow buttons={isCameraDenied ? [pickerButton] : [cameraButton, pickerButton]} />
      <PhotoErrors error={error} rejections={data} />
    </>
  );
}
