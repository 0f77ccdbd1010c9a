import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ImageViewProps } from '../DeviceServices';

/**
 * The default cache is on disk and keyed by URL, so on a shared phone it would serve one user's
 * photos to the next. This one is in memory, and its key depends on the Authorization header.
 */
export function NativeImageView({
  source: { uri, headers },
  ...imageProps
}: ImageViewProps): ReactNode {
  // The key is a digest, because the native image loaders can log it.
  const cacheKey = useMemo(
    () => headers && bytesToHex(sha256(utf8ToBytes(JSON.stringify([uri, headers])))),
    [uri, headers],
  );
  return (
    <Image
      {...imageProps}
      source={{ uri, headers, cacheKey }}
      cachePolicy="memory"
      accessible={imageProps.accessibilityLabel !== undefined}
      style={StyleSheet.absoluteFill}
    />
  );
}
