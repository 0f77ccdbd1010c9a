import { Dimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../mobile/src/theme';
import type { PhoneControlStore } from './phoneControls';

/** Applies the `textScale` control as the system's text size setting. */
export function emulateTextScale(controlStore: PhoneControlStore): void {
  // react-native-web reports a constant `fontScale`, and rebuilds the dimensions on each resize.
  Dimensions.addEventListener('change', ({ window: dimensions }) => {
    dimensions.fontScale = controlStore.getControls().textScale;
  });

  function applyTextScale(): void {
    const { textScale } = controlStore.getControls();
    const { style } = document.body;
    style.setProperty('--text-scale', String(textScale));
    style.setProperty('--bar-text-scale', String(Math.min(textScale, MAX_BAR_FONT_SCALE)));
    if (Dimensions.get('window').fontScale !== textScale) {
      visualViewport?.dispatchEvent(new Event('resize'));
    }
  }

  applyTextScale();
  controlStore.subscribeToControls(applyTextScale);
}
