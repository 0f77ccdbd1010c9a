import { formatCount } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import { Column, IconButton, Row, Touchable } from '../../../components/ui';
import { useOpenCamera } from '../../../hooks/useOpenCamera';
import { useIsLargeText } from '../../../hooks/useTextScale';
import { createStylesHook, RADII, SIZES } from '../../../theme';
import type { LocalPhoto } from '../../../types/photos';
import { useEditorContext } from '../../form/FormContext';

interface QuickPhotoRowProps {
  photos: LocalPhoto[];
  /** The submit button. */
  children: ReactNode;
}

export function QuickPhotoRow({ photos, children }: QuickPhotoRowProps): ReactNode {
  const { assessmentId, prepareDraft } = useEditorContext();
  const navigation = useNavigation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // Most houses get one photo, so the first returns here by itself.
  const openCamera = useOpenCamera(assessmentId, prepareDraft, photos.length === 0);
  const lastPhoto = photos.at(-1);
  return (
    <Row isWrapping style={styles.row}>
      {lastPhoto && (
        <Touchable
          aria-label={`View ${formatCount(photos.length, 'photo')}`}
          onPress={() =>
            navigation.navigate('PhotoViewer', { assessmentId, photoId: lastPhoto.id })
          }
        >
          <PhotoThumbnail photo={lastPhoto} size={SIZES.button} />
        </Touchable>
      )}
      <IconButton
        icon="camera"
        label="Take photo"
        variant="outlined"
        onPress={openCamera}
        style={[styles.cameraButton, isLargeText && styles.wideButton]}
      />
      <Column gap="sm" isFlexible={!isLargeText} style={isLargeText && styles.fullWidth}>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { alignItems: 'flex-end' },
  wideButton: { flexGrow: 1 },
  fullWidth: { width: '100%' },
  cameraButton: {
    width: SIZES.button,
    height: SIZES.button,
    borderRadius: RADII.card,
    borderColor: colors.accent,
  },
}));
