import { getMetersPerPixel, getScaleBar } from '@aftermark/domain';
import { Button, Group } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { LayerGroup, TileLayer } from 'leaflet';
import { useMemo, type ReactNode } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { MAX_ZOOM, useMapColors, useMapLayer, useMapState } from './MapFrame';
import classes from './MapFrame.module.css';
import { SceneLayer } from './SceneLayer';

function ScaleBar(): ReactNode {
  const { map } = useMapState();
  const { label, widthPx } = getScaleBar(getMetersPerPixel(map.getZoom(), map.getCenter().lat));
  return (
    <Group gap="xxs" wrap="nowrap" role="img" aria-label={`Scale: ${label}`}>
      <div className={classes.scaleBar} style={{ width: widthPx }} />
      {label}
    </Group>
  );
}

/** The base map and its scale. The tiles of MAP_TILE_URL, when it is set, cover it as they load. */
export function BaseLayer(): ReactNode {
  const { map, viewport } = useMapState();
  const colors = useMapColors();
  // The base map rarely changes, so live updates do not refetch it.
  const { data, isError, refetch } = useApiQuery(
    'getBaseMap',
    { query: { ...viewport, zoom: map.getZoom() } },
    { staleTime: 'static', gcTime: 0, placeholderData: keepPreviousData },
  );
  const tileUrl = data?.tileUrl;

  useMapLayer(
    useMemo(() => {
      if (!data) return new LayerGroup();
      const addresses = data.addressPoints.map(([lat, lng], index) => ({
        lat,
        lng,
        street: data.addressLines[index] ?? '',
      }));
      return new SceneLayer({ ...data, addresses }, colors, data.tileUrl !== null);
    }, [data, colors]),
  );
  useMapLayer(
    useMemo(
      () => (tileUrl ? new TileLayer(tileUrl, { maxZoom: MAX_ZOOM }) : new LayerGroup()),
      [tileUrl],
    ),
  );
  return (
    <Group gap="xs" className={classes.scale}>
      <ScaleBar />
      {isError && (
        <Button size="compact-sm" variant="default" onClick={() => refetch()}>
          Streets didn’t load. Try again
        </Button>
      )}
    </Group>
  );
}
