import { TileLayer } from 'leaflet';
import { useMemo, type ReactNode } from 'react';
import { usePalette } from '../../theme/usePalette';
import { AddressPointLayer } from './AddressPointLayer';
import { MAX_ZOOM } from './MapFrame';
import { useBaseMap } from './useBaseMap';
import { useMapLayer } from './useMapLayer';

/** The tiles of MAP_TILE_URL when it is set, else the county's address points. */
export function BaseLayer(): ReactNode {
  const palette = usePalette();
  const { tileUrl, addressPoints } = useBaseMap() ?? {};

  const tileLayer = useMemo(
    () => (tileUrl ? new TileLayer(tileUrl, { maxZoom: MAX_ZOOM }) : null),
    [tileUrl],
  );
  const addressLayer = useMemo(
    () => new AddressPointLayer(addressPoints ?? [], palette),
    [addressPoints, palette],
  );
  useMapLayer(tileLayer ?? addressLayer);
  return null;
}
