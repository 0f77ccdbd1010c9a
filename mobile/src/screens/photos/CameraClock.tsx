import { correctCaptureTime, describeClockOffset } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { PhotoFrame } from '../../components/photos/PhotoThumbnail';
import { AppText, Caption, Column, Icon, Notice, Row } from '../../components/ui';
import type { BatchCamera, BatchPhoto } from '../../types/photos';
import { SourceImage } from './BatchCards';

interface CameraClockProps {
  camera: BatchCamera;
  unassignedPhotos: readonly BatchPhoto[];
  onPhotoPress: (photo: BatchPhoto) => void;
}

/** One camera's estimated offset, and the photo whose placement would match the others. */
export function CameraClock({
  camera,
  unassignedPhotos,
  onPhotoPress,
}: CameraClockProps): ReactNode {
  const { cameraId, offsetMs, questionUri } = camera;
  const name = cameraId ?? 'Camera';
  const photo = unassignedPhotos.find(({ source }) => source.uri === questionUri);
  const isCorrected = correctCaptureTime(0, offsetMs) !== 0;
  return (
    <>
      {offsetMs !== null && (
        <Row>
          <Icon name="time-outline" color={isCorrected ? 'accent' : 'mutedText'} />
          <Column isFlexible>
            <AppText>{`${name}: ${describeClockOffset(offsetMs)}`}</AppText>
            {isCorrected && <Caption>The times below are corrected.</Caption>}
          </Column>
        </Row>
      )}
      {photo && (
        <Notice
          tone="info"
          icon="help-circle"
          title="Where was this taken?"
          message={`${offsetMs === null ? `The clock of ${cameraId ?? 'the camera'} may be wrong. ` : ''}Place this one photo, and Aftermark proposes the rest.`}
          action={{
            label: 'Place this photo',
            icon: 'location',
            onPress: () => onPhotoPress(photo),
          }}
        >
          <PhotoFrame>
            <SourceImage source={photo.source} />
          </PhotoFrame>
        </Notice>
      )}
    </>
  );
}
