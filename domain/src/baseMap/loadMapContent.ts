import type { Bounds } from '../geography';
import type { MapAddress, MapContent } from './mapScene';
import { hasAddressDots, isStreetLevel } from './mapStyle';
import { getZoom, listViewTileKeys } from './tileGrid';

/** About 2 pixels a cell, which merges only the units of one building. */
const STREET_LEVEL_CELLS_PER_SIDE = 1_024;

export interface StoredTile {
  tileKey: number;
  features: string;
  /** The tile's file has roads. */
  hasRoads: boolean | 0 | 1;
}

/** The queries of a view, in SQLite or PostgreSQL. */
export interface MapStore<Address> {
  listTiles(tileKeys: number[]): Promise<StoredTile[]>;
  /** At most one address for each cell of a grid over the view. The store has a default grid. */
  listAddresses(cellsPerSide?: number): Promise<Address[]>;
}

/** Reads only what `prepareScene` draws at this scale. */
export async function loadMapContent<Address extends MapAddress>(
  store: MapStore<Address>,
  bounds: Bounds,
  metersPerPixel: number,
): Promise<Omit<MapContent<Address>, 'towns'>> {
  const zoom = getZoom(metersPerPixel, (bounds.south + bounds.north) / 2);
  const rows = await store.listTiles(listViewTileKeys(bounds, zoom));
  const hasAddresses = hasAddressDots(
    metersPerPixel,
    rows.some(row => row.hasRoads),
  );
  const cellsPerSide = isStreetLevel(metersPerPixel) ? STREET_LEVEL_CELLS_PER_SIDE : undefined;
  return {
    tiles: rows.map(row => [row.tileKey, row.features]),
    addresses: hasAddresses ? await store.listAddresses(cellsPerSide) : [],
  };
}
