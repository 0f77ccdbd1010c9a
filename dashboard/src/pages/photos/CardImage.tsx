import { useCallback, useEffect, type ReactNode } from 'react';
import type { CardPhoto } from './card/cardTypes';

interface CardImageProps {
  photo: CardPhoto;
  size: 'thumbnail' | 'jpeg';
  className: string | undefined;
  alt?: string;
}

/**
 * Holds an object URL only while it is mounted. Creating one blocks on the browser's process, which
 * is too slow for every photo of a card.
 */
export function CardImage({
  photo: { resizeFile, resized },
  size,
  className,
  alt = '',
}: CardImageProps): ReactNode {
  const blob = resized?.[size];
  useEffect(() => void resizeFile(), [resizeFile]);
  const attachUrl = useCallback(
    (image: HTMLImageElement) => {
      const url = (image.src = URL.createObjectURL(blob!));
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  if (!blob) return <span className={className} />;
  return <img ref={attachUrl} className={className} alt={alt} loading="lazy" draggable={false} />;
}
