import {
  describeAddition,
  formatDateTime,
  isAttachment,
  type UploadState,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { AnnotatedPhoto } from '../../hooks/useAssessmentPhotos';
import { createFrameStyle, createStylesHook, SIZES, SPACING, type ColorName } from '../../theme';
import { AppText, Badge, Icon, Row, Touchable, type IconName } from '../ui';
import { PhotoImage } from './PhotoImage';

const UPLOAD_INDICATORS: Record<UploadState, { icon: IconName; color: ColorName; label: string }> =
  {
    queued: { icon: 'cloud-upload-outline', color: 'mutedText', label: 'not received yet' },
    uploading: { icon: 'cloud-upload', color: 'accent', label: 'uploading' },
    done: { icon: 'cloud-done', color: 'success', label: 'received' },
    failed: { icon: 'alert-circle', color: 'error', label: 'upload failed' },
  };

interface PhotoTileProps {
  photo: AnnotatedPhoto;
  /** Shows a caption prompt instead of the upload state. */
  isEditable?: boolean;
  isCover?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PhotoTile({
  photo,
  isEditable,
  isCover,
  onPress,
  style,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const indicator = UPLOAD_INDICATORS[photo.uploadState];
  const labelParts = [
    photo.label,
    photo.caption,
    isCover && 'cover',
    !isEditable && indicator.label,
    isAttachment(photo) && describeAddition(photo),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <View style={styles.image}>
        <PhotoImage photo={photo} size="thumbnail" contentFit="cover" />
        <Row gap="xs" isWrapping>
          {isCover && <Badge label="Cover" icon="star" tone="accent" />}
          {photo.isAddedAfterApproval && <Badge label="After approval" tone="info" />}
          {photo.notices.length > 0 && <Badge label="Check" icon="warning" tone="warning" />}
        </Row>
      </View>
      <Row gap="xs" style={styles.footer}>
        <AppText variant="caption" color={photo.caption ? 'text' : 'mutedText'} numberOfLines={1}>
          {photo.caption ?? (isEditable ? 'Add a caption' : photo.label)}
        </AppText>
        <Icon
          name={isEditable ? 'create-outline' : indicator.icon}
          color={isEditable ? 'accent' : indicator.color}
          size="sm"
        />
      </Row>
      {isAttachment(photo) && (
        <View style={styles.addition}>
          <AppText variant="small">Added by {photo.addedByName}</AppText>
          <AppText variant="small" color="mutedText">
            {formatDateTime(photo.addedAt)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { overflow: 'hidden', ...createFrameStyle(colors.border, colors.card) },
  image: { height: SIZES.photoTileImageHeight, padding: SPACING.sm, backgroundColor: colors.inset },
  addition: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  footer: { justifyContent: 'space-between', padding: SPACING.sm },
}));
