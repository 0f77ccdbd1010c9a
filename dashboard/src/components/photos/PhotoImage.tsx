import type { RecordPhoto } from '@aftermark/domain';
import { Center, Image, Text, type BoxProps } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoCloudUploadOutline, IoImageOutline } from 'react-icons/io5';
import { useApiClient } from '../../api/ApiContext';
import { getCssColor } from '../../theme/mantineTheme';

interface PhotoImageProps extends BoxProps {
  photo: Pick<RecordPhoto, 'id' | 'remoteKey'> | undefined;
  /** `icon` is a thumbnail too small for the placeholder's text. */
  size: 'icon' | 'thumbnail' | 'full';
  fit?: 'cover' | 'contain';
  alt?: string;
}

/** A photo, or a placeholder when it is absent, not yet received or fails to load. */
export function PhotoImage({
  photo,
  size,
  fit,
  alt = '',
  ...boxProps
}: PhotoImageProps): ReactNode {
  const client = useApiClient();
  const [failedPhotoId, setFailedPhotoId] = useState<string>();

  if (photo?.remoteKey && photo.id !== failedPhotoId) {
    const url = client.getUrl('downloadPhoto', {
      params: { id: photo.id },
      query: size === 'full' ? {} : { size: 'thumbnail' },
    });
    return (
      <Image
        key={url}
        src={url}
        alt={alt}
        fit={fit}
        loading="lazy"
        onError={() => setFailedPhotoId(photo.id)}
        {...boxProps}
      />
    );
  }

  const isUploading = photo?.remoteKey === null;
  const Icon = isUploading ? IoCloudUploadOutline : IoImageOutline;
  const missingLabel = photo ? 'Didn’t load' : 'No photos';
  return (
    <Center bg={getCssColor('inset')} c="dimmed" {...boxProps}>
      <Center display="grid" style={{ justifyItems: 'center' }}>
        <Icon size={20} />
        {size !== 'icon' && <Text size="xs">{isUploading ? 'Still uploading' : missingLabel}</Text>}
      </Center>
    </Center>
  );
}
