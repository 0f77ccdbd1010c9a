import { formatAddress, isAttachment } from '@aftermark/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  CAMERA_DENIED_MESSAGE,
  CAMERA_DENIED_TITLE,
  PhotoErrors,
} from '../../components/photos/PhotoMessages';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { PreciseLocationButton } from '../../components/PreciseLocation';
import { Badge, Button, Column, EmptyState, Row, Touchable } from '../../components/ui';
import { useAssessmentPhotos } from '../../hooks/useAssessmentPhotos';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useServices } from '../../hooks/useRuntime';
import { getPhotoCapacity } from '../../rules/photoRules';
import { BORDER_WIDTHS, DARK_THEME, RADII, SPACING } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { CameraControls, FlashlightSwitch } from './CameraControls';
import { DarkScreen } from './DarkScreen';
import { usePhotoCapture } from './usePhotoCapture';

export function CameraScreen({ navigation, route }: RootScreenProps<'Camera'>): ReactNode {
  const { assessmentId, newDraftFields, isSingleShot, isOutsideForm = false } = route.params;
  const { camera, sharing, errorReporter } = useServices();
  const { assessment, photos } = useAssessmentPhotos(assessmentId);
  const { reliableFix, isApproximate } = useOwnPosition();
  const { cameraRef, isCapturing, isSaving, failure, takePhoto, choosePhotos } = usePhotoCapture(
    route.params,
    reliableFix,
  );
  const permission = useCameraPermission({ canPrompt: true });
  const isScreenActive = useIsScreenActive();
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  // Closing waits for the last save, and is canceled when that fails so that the error is seen.
  const [isClosing, setIsClosing] = useState(false);
  if (isClosing && failure) setIsClosing(false);
  useEffect(() => {
    if (isClosing && !isSaving) navigation.goBack();
  }, [isClosing, isSaving, navigation]);
  const closeCamera = (): void => (isSaving ? setIsClosing(true) : navigation.goBack());

  function handleCameraError(error: Error): void {
    errorReporter.reportError(error, 'camera.preview');
    setCapabilities(null);
    setHasCameraFailed(true);
  }

  const isDenied = permission !== null && permission !== 'granted';
  const { usedCount, limit } = getPhotoCapacity(photos, isOutsideForm);
  // An attachment without a time sorts after the one just taken.
  const lastPhoto = photos
    .filter(photo => !isOutsideForm || (isAttachment(photo) && photo.relativePath && photo.takenAt))
    .at(-1);
  const fields = assessment ?? newDraftFields;
  const frameProps = {
    title: fields?.street ? formatAddress(fields) : 'New assessment',
    subtitle: `${usedCount} of ${limit} ${isOutsideForm ? 'added photos' : 'photos'}`,
    onClose: closeCamera,
  };

  if (isDenied || hasCameraFailed) {
    return (
      <DarkScreen {...frameProps}>
        <ScrollView contentContainerStyle={styles.fallback}>
          <EmptyState
            icon="camera-outline"
            title={isDenied ? CAMERA_DENIED_TITLE : 'The camera could not start'}
            message={
              isDenied
                ? CAMERA_DENIED_MESSAGE
                : 'Close other apps that use it, or choose photos from your library.'
            }
            action={
              isDenied
                ? { label: 'Open Settings', onPress: () => void sharing.openAppSettings() }
                : { label: 'Retry', onPress: () => setHasCameraFailed(false) }
            }
          />
          <PhotoErrors {...failure} />
          <Button label="Choose photos" icon="images" isLoading={isSaving} onPress={choosePhotos} />
          <Button label="Done" variant="text" onPress={closeCamera} />
        </ScrollView>
      </DarkScreen>
    );
  }
  return (
    <DarkScreen
      {...frameProps}
      trailing={
        capabilities?.hasTorch && <FlashlightSwitch isOn={isTorchOn} onChange={setIsTorchOn} />
      }
    >
      <Column isFlexible style={styles.preview}>
        <View style={StyleSheet.absoluteFill}>
          {permission && (
            <camera.CameraView
              ref={cameraRef}
              isActive={isScreenActive}
              isTorchOn={isTorchOn}
              onReady={setCapabilities}
              onError={handleCameraError}
            />
          )}
        </View>
        <Column gap="sm">
          {isApproximate && <PreciseLocationButton />}
          <PhotoErrors {...failure} />
        </Column>
        <Row style={styles.status}>
          {lastPhoto && (
            <Touchable
              aria-label="View the last photo"
              onPress={() =>
                navigation.navigate('PhotoViewer', { assessmentId, photoId: lastPhoto.id })
              }
              style={styles.lastPhoto}
            >
              <PhotoThumbnail photo={lastPhoto} />
            </Touchable>
          )}
          {isSaving && <Badge label="Saving…" />}
          {!isSaving && lastPhoto && !failure && (
            <Badge label="Saved" icon="checkmark" tone="success" />
          )}
        </Row>
      </Column>
      <CameraControls
        canCapture={capabilities !== null && !isCapturing}
        isClosing={isClosing}
        onCapture={() => {
          takePhoto();
          if (isSingleShot) setIsClosing(true);
        }}
        onChoose={choosePhotos}
        onDone={closeCamera}
      />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg },
  preview: { justifyContent: 'space-between', overflow: 'hidden', padding: SPACING.md },
  status: { alignItems: 'flex-end' },
  lastPhoto: {
    padding: BORDER_WIDTHS.thick,
    borderRadius: RADII.thumbnail + BORDER_WIDTHS.thick,
    backgroundColor: DARK_THEME.colors.white,
  },
});
