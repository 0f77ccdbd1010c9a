import type { DataGeometry, DataRow } from '../../dataFiles/dataLayer';
import { LINE_GEOMETRY_TEXT } from './parsePosition';

/** The center of the bounding box of a point or polygon, as well-known text. */
function formatGeometry({ type, coordinates }: DataGeometry): string | null {
  if (type === 'LineString' || type === 'MultiLineString') return LINE_GEOMETRY_TEXT;
  if (!Array.isArray(coordinates)) return null;
  let positions = [coordinates] as unknown[][];
  while (Array.isArray(positions[0]?.[0])) positions = positions.flat() as unknown[][];
  if (positions[0]?.[0] == null) return null;
  const [x, y] = [0, 1].map(axis => {
    const values = positions.map(position =>
      typeof position?.[axis] === 'object' ? NaN : Number(position?.[axis]),
    );
    values.sort((left, right) => left - right);
    return (values[0]! + values.at(-1)!) / 2;
  });
  return `POINT (${x} ${y})`;
}

/** Gives features their geometry as a first column, so that they are parsed as a table's rows are. */
export async function* addGeometryColumn(rows: AsyncIterable<DataRow>): AsyncGenerator<DataRow> {
  let headers = ['geometry'];
  for await (const row of rows) {
    const { geometry, cells, rowNumber } = row;
    if (row.headers.length >= headers.length) headers = ['geometry', ...row.headers];
    yield geometry === undefined
      ? row
      : { headers, cells: [geometry && formatGeometry(geometry), ...cells], rowNumber, geometry };
  }
}
