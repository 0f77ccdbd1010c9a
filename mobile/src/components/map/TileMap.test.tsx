import { prepareScene } from '@aftermark/domain';
import { expect, it, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { TileMap } from './TileMap';

it('adds each house number to the tiles as a marker that picks its address', () => {
  const address = { addressPointId: '7', street: '31 Onward St', lat: 44.20084, lng: -72.49227 };
  const projection = { center: address, metersPerPoint: 0.7, width: 390, height: 200 };
  const content = { tiles: [], towns: [], addresses: [address] };
  const scene = prepareScene(content, { ...projection, metersPerPixel: 0.7, marginPx: 0 });
  const TileMapView = jest.fn(() => null);
  const onAddressPress = jest.fn();
  render(
    <TileMap
      TileMapView={TileMapView}
      projection={projection}
      scene={{ ...scene, addresses: content.addresses }}
      markers={[]}
      isInteractive
      onAddressPress={onAddressPress}
      onCameraChange={jest.fn()}
      onTimeout={jest.fn()}
    />,
  );

  const [{ markers }] = TileMapView.mock.lastCall;
  expect(markers).toMatchObject([{ accessibilityLabel: '31 Onward St' }]);
  markers[0].onPress();
  expect(onAddressPress).toHaveBeenCalledWith(address);
});
