import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import { mapHandle } from '../../../../test/support/native/viewLibraries';
import type { MapHandle } from '../TileMapView';
import { GoogleMapView } from './GoogleMapView';

jest.useFakeTimers();

const position = { lat: 44.2, lng: -72.5 };
const coordinate = { latitude: 44.2, longitude: -72.5 };
const region = { ...position, latDelta: 0.01, lngDelta: 0.02 };
const nativeRegion = { ...coordinate, latitudeDelta: 0.01, longitudeDelta: 0.02 };
const ref = createRef<MapHandle>();
const [onPress, onRegionChange, onDragEnd] = [jest.fn(), jest.fn(), jest.fn()];

beforeEach(() => {
  render(
    <GoogleMapView
      ref={ref}
      initialRegion={region}
      markers={[
        {
          key: 'pin',
          position,
          content: <View />,
          anchor: 'bottom',
          accessibilityLabel: 'Pin',
          onDragEnd,
        },
      ]}
      isInteractive
      isDark={false}
      onPress={onPress}
      onRegionChange={onRegionChange}
    />,
  );
});

test('converts regions in both directions', () => {
  const map = screen.getByTestId('map');
  expect(map.props).toMatchObject({ provider: 'google', initialRegion: nativeRegion });
  fireEvent(map, 'regionChangeComplete', nativeRegion);
  expect(onRegionChange).toHaveBeenCalledWith(region);
  ref.current!.showRegion(region);
  expect(mapHandle.animateToRegion).toHaveBeenCalledWith(nativeRegion, expect.any(Number));
});

test('reports a drag and a press on the map, but not a press on a marker', () => {
  fireEvent(screen.getByTestId('marker'), 'dragEnd', { nativeEvent: { coordinate } });
  fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { coordinate, action: 'marker-press' },
  });
  fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate } });
  expect(onDragEnd.mock.calls).toEqual([[position]]);
  expect(onPress.mock.calls).toEqual([[position]]);
});

test('a marker stops tracking view changes after it is drawn', () => {
  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(true);
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
});
