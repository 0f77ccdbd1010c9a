import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme';

/** True on a small phone, and on a wider one whose large text leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIZES.narrowScreenWidth;
}
