import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook, RADII, SIZES } from '../../theme';
import type { PhotoReference } from '../../types/photos';
import { Icon } from '../ui';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  photo: PhotoReference | null;
  size?: number;
}

/** A rounded box that clips the image inside it. */
export function PhotoFrame({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().frame, style]} />;
}

export function PhotoThumbnail({ photo, size = SIZES.thumbnail }: PhotoThumbnailProps): ReactNode {
  return (
    <PhotoFrame aria-hidden style={{ width: size, height: size }}>
      {photo ? (
        <PhotoImage photo={photo} size="thumbnail" contentFit="cover" />
      ) : (
        <Icon name="home-outline" size="lg" />
      )}
    </PhotoFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    height: SIZES.photoPreviewHeight,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.inset,
  },
}));
