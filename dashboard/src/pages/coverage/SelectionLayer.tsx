import { Button, Group, Text } from '@mantine/core';
import { useDidUpdate, useHotkeys } from '@mantine/hooks';
import { CircleMarker, LatLngBounds, LayerGroup, Polygon, type LeafletMouseEvent } from 'leaflet';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { useMapLayer, useMapState } from '../../components/map/MapFrame';
import { usePalette } from '../../theme/mantineTheme';
import { getMarkRadiusPx } from './CoverageMap';
import classes from '../../components/map/MapOverlays.module.css';
import type { AddressSelection } from './useAddressSelection';

const MAX_FIT_ZOOM = 17;
const CORNER_RADIUS_PX = 5;
/** A click this near to the first or the last corner finishes the shape. */
const FINISH_DISTANCE_PX = 10;
/** Above the status marks, which are drawn again after each pan. */
const PANE = 'selection';
const PANE_Z_INDEX = '450';

/** Highlights the selected addresses, and lets the user draw a shape by clicking its corners. */
export function SelectionLayer({ selection }: { selection: AddressSelection }): ReactNode {
  const { points, corners, isLoading, setCorners, finishShape } = selection;
  const { map } = useMapState();
  const { accent, page } = usePalette();
  const radius = getMarkRadiusPx(map.getZoom()) + 1;

  // Precedes the layers' effects. The pane's canvas outlives them, so it must let events through.
  useEffect(() => {
    const pane = map.getPane(PANE) ?? map.createPane(PANE);
    Object.assign(pane.style, { zIndex: PANE_Z_INDEX, pointerEvents: 'none' });
  }, [map]);
  // A picked street may be outside the view.
  useDidUpdate(() => {
    const bounds = new LatLngBounds(points);
    if (bounds.isValid()) map.fitBounds(bounds.pad(0.25), { maxZoom: MAX_FIT_ZOOM });
  }, [selection.pickedStreetCount]);

  const pointLayer = useMemo(() => {
    const style = { radius, color: page, weight: 1, fillColor: accent, fillOpacity: 1 };
    return new LayerGroup(
      points.map(point => new CircleMarker(point, { ...style, pane: PANE, interactive: false })),
    );
  }, [points, radius, accent, page]);
  useMapLayer(pointLayer);

  const [outline, shapeLayer] = useMemo(() => {
    const style = { pane: PANE, interactive: false, color: accent, weight: 2 };
    const polygon = new Polygon(corners, { ...style, dashArray: '6 4', fillOpacity: 0.12 });
    const cornerStyle = { ...style, radius: CORNER_RADIUS_PX, fillColor: page, fillOpacity: 1 };
    const markers = corners.map(corner => new CircleMarker(corner, cornerStyle));
    return [polygon, new LayerGroup([polygon, ...markers])];
  }, [corners, accent, page]);
  useMapLayer(shapeLayer);

  const handleMouseEvent = useEffectEvent(({ type, latlng, containerPoint }: LeafletMouseEvent) => {
    if (isLoading) return;
    if (type === 'mousemove') return void outline.setLatLngs([...corners, latlng]);
    const isFinishing = [corners[0], corners.at(-1)].some(
      corner =>
        corner &&
        map.latLngToContainerPoint(corner).distanceTo(containerPoint) < FINISH_DISTANCE_PX,
    );
    if (isFinishing) finishShape('add');
    else setCorners([...corners, { lat: latlng.lat, lng: latlng.lng }]);
  });

  useEffect(() => {
    const handlers = { click: handleMouseEvent, mousemove: handleMouseEvent };
    map.on(handlers).doubleClickZoom.disable();
    map.getContainer().style.cursor = 'crosshair';
    return () => {
      map.off(handlers).doubleClickZoom.enable();
      map.getContainer().style.cursor = '';
    };
  }, [map]);
  useHotkeys([['Escape', () => setCorners([])]]);

  if (corners.length === 0) {
    return (
      <Text className={classes.callout} role="tooltip" size="sm">
        Click the map to draw around addresses.
      </Text>
    );
  }
  return (
    <Group className={classes.callout} gap="xs" role="group" aria-label="Shape">
      <Button size="compact-md" loading={isLoading} onClick={() => finishShape('add')}>
        Add these addresses
      </Button>
      {points.length > 0 && (
        <Button size="compact-md" variant="default" onClick={() => finishShape('remove')}>
          Remove them
        </Button>
      )}
      <Button size="compact-md" variant="subtle" onClick={() => setCorners(corners.slice(0, -1))}>
        Undo corner
      </Button>
    </Group>
  );
}
