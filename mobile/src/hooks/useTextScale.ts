import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme';

const LARGE_FONT_SCALE = 1.5;

/** True when the system's text size needs the room that icons and columns otherwise take. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** True on a small phone, and on a wider one whose large text leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIZES.narrowScreenWidth;
}

/** Like `useIsNarrowScreen`, for the height. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SIZES.shortScreenHeight;
}

/** True when only about 20 lines of text fit, as on a small phone with large text. */
export function useIsVeryShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SIZES.veryShortScreenHeight;
}
