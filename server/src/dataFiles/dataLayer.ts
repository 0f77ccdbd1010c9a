import { DataFileError } from './DataFileError';

/** `[x, y]`, which in WGS 84 is `[longitude, latitude]`. */
export type Coordinates = [number, number];

/** A GeoJSON geometry as the file has it: neither property is validated. */
export interface DataGeometry {
  type?: unknown;
  coordinates?: unknown;
}

/** A table's row or a layer's feature. */
export interface DataRow {
  /** The same array for consecutive rows, until a feature introduces a property. */
  headers: readonly string[];
  cells: readonly unknown[];
  /** The row number in a spreadsheet, or the feature's number from 1. */
  rowNumber: number;
  /** In WGS 84. `null` for a feature without one, and absent for a table's row. */
  geometry?: DataGeometry | null;
}

/** A layer of a GIS file or a sheet of a workbook. A CSV or GeoJSON file is one layer. */
export interface DataLayer {
  name: string;
  /** `null` for a table, and where only the features tell. */
  geometryType: 'point' | 'line' | 'polygon' | null;
  /** `null` for text, which is streamed. */
  rowCount: number | null;
  /** Yields the rows below the header, blank ones too. Call it once. */
  readRows(): AsyncIterable<DataRow>;
}

export interface DataFileOptions {
  /** A WHATWG encoding label; the default is `utf-8`. */
  encoding?: string;
  /** Such as `EPSG:2227`. It applies to geometries whose file names no coordinate system. */
  crs?: string;
  /** Finds a table's header below title rows. Without it, the row with the most cells is the header. */
  countKnownHeaders?: (cells: readonly string[]) => number;
  /** The caller reads no more rows than this, so the rest need no conversion. */
  sampleRowCount?: number;
  /** Awaited before each few kilobytes are parsed; see `createPacer`. */
  yieldToRequests?: () => Promise<void>;
}

const LISTED_NAMES_LENGTH = 400;

/** The layer called `name`, in any letter case; without `name`, the only one. */
export function selectLayer(layers: readonly DataLayer[], name?: string): DataLayer {
  const layer = name
    ? (layers.find(entry => entry.name === name) ??
      layers.find(entry => entry.name.toLowerCase() === name.toLowerCase()))
    : layers.length === 1 && layers[0];
  if (layer) return layer;
  const names = layers
    .map(entry => entry.name)
    .join(', ')
    .slice(0, LISTED_NAMES_LENGTH);
  const cause = name
    ? `The file has no layer "${name}".`
    : `The file has ${layers.length} layers or sheets.`;
  throw new DataFileError(names ? `${cause} Choose one of: ${names}.` : cause, ['layer']);
}
