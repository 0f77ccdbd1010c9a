import type { ViewStyle } from 'react-native';
import { BORDER_WIDTHS, RADII } from './tokens';

/** A bordered box with a card's corners. */
export function createFrameStyle(borderColor: string, backgroundColor: string): ViewStyle {
  return {
    borderWidth: BORDER_WIDTHS.thin,
    borderRadius: RADII.card,
    borderColor,
    backgroundColor,
  };
}

/** A circle that centers its content. */
export function createCircleStyle(size: number): ViewStyle {
  return {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  };
}
