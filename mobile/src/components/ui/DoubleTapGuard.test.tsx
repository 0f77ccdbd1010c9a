import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { DURATIONS_MS } from '../../theme';
import { DoubleTapProvider } from './DoubleTapGuard';
import { Touchable } from './Touchable';

jest.useFakeTimers();

function renderButton(isRepeatable = false) {
  const onPress = jest.fn();
  render(<Touchable onPress={onPress} isRepeatable={isRepeatable} />, {
    wrapper: DoubleTapProvider,
  });
  return onPress;
}

function tapAt(pageX: number): void {
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX, pageY: 100 } });
}

test('a second tap counts only when it is later, elsewhere or on a repeatable control', () => {
  const onPress = renderButton();
  [100, 120].forEach(tapAt);
  expect(onPress).toHaveBeenCalledTimes(1);
  act(() => jest.advanceTimersByTime(DURATIONS_MS.doubleTap));
  [100, 150].forEach(tapAt);
  expect(onPress).toHaveBeenCalledTimes(3);

  const onZoom = renderButton(true);
  [100, 100].forEach(tapAt);
  expect(onZoom).toHaveBeenCalledTimes(2);
});

test('the guard has a background, without which gesture-handler on Android ignores it', () => {
  renderButton();
  tapAt(100);
  const styles = screen.UNSAFE_root.findAll(({ type }) => type === 'View').map(({ props }) =>
    StyleSheet.flatten(props.style),
  );
  expect(processColor(styles.find(style => style?.left === 100).backgroundColor)).toBeTruthy();
});
