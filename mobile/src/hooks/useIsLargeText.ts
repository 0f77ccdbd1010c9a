import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True when the system's text size needs the room that icons and columns otherwise take. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
