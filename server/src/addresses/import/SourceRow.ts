/** A CSV row or a GeoJSON feature. */
export interface SourceRow {
  /** The same array for consecutive rows, until a feature introduces a property. */
  headers: readonly string[];
  cells: readonly unknown[];
  /** The row number in a spreadsheet, or the feature's number from 1. */
  rowNumber: number;
}
