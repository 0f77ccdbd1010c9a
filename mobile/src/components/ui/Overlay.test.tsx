import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { AppText } from './AppText';
import { Toolbar } from './Layout';
import { Dialog, OverlayProvider } from './Overlay';

test('the text of a dialog scales without a limit, also when a toolbar renders it', async () => {
  render(
    <Toolbar>
      <AppText>In the toolbar</AppText>
      <Dialog isOpen title="Title" onClose={() => undefined}>
        <AppText>In the dialog</AppText>
      </Dialog>
    </Toolbar>,
    { wrapper: OverlayProvider },
  );
  const findLimit = async (text: string) =>
    (await screen.findByText(text)).props.maxFontSizeMultiplier;
  expect(await findLimit('In the dialog')).toBeUndefined();
  expect(await findLimit('In the toolbar')).toBe(MAX_BAR_FONT_SCALE);
});
