import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { AppText } from './AppText';
import { Toolbar } from './Layout';
import { Dialog, OverlayProvider } from './Overlay';

// The dialog's animation would otherwise outlast the test environment.
jest.useFakeTimers();

test('the text of a dialog scales without a limit, also when a toolbar renders it', () => {
  render(
    <Toolbar>
      <AppText>In the toolbar</AppText>
      <Dialog isOpen title="Title" onClose={() => undefined}>
        <AppText>In the dialog</AppText>
      </Dialog>
    </Toolbar>,
    { wrapper: OverlayProvider },
  );
  const getLimit = (text: string) => screen.getByText(text).props.maxFontSizeMultiplier;
  expect(getLimit('In the dialog')).toBeUndefined();
  expect(getLimit('In the toolbar')).toBe(MAX_BAR_FONT_SCALE);
});
