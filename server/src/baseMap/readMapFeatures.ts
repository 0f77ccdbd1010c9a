import { createKeyedRecord, isWaterKind } from '@aftermark/domain';
import type { SourceFeature, Vertex } from '@aftermark/domain/cutTiles';
import type { DataGeometry, DataLayer, DataRow } from '../dataFiles/dataLayer';
import { createClassifier } from './classifyLayer';
import { createNameReader, expandWaterName, type Attributes } from './featureNames';

/** The columns are recognized anew for each batch, because a file may begin with unnamed features. */
const ROWS_PER_BATCH = 200;
/** No road or lake is this large, so a vertex of the feature is misplaced. */
const MAX_FEATURE_SPAN_DEGREES = 15;

/** Why a row is not on the map. */
export type FeatureSkipReason = 'point' | 'no_geometry' | 'projected' | 'other_theme';

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Each shape is one polygon's rings, or all lines of the feature. */
function listShapes({ type, coordinates }: DataGeometry): Vertex[][][] {
  const shapesByType: Record<string, unknown[]> = {
    LineString: [[coordinates]],
    MultiLineString: [coordinates],
    Polygon: [coordinates],
    MultiPolygon: toArray(coordinates),
  };
  const toNumber = (value: unknown): number =>
    typeof value === 'number' || (typeof value === 'string' && value !== '') ? Number(value) : NaN;
  const toVertex = (value: unknown): Vertex => [
    toNumber(toArray(value)[0]),
    toNumber(toArray(value)[1]),
  ];
  return toArray(typeof type === 'string' && shapesByType[type])
    .map(shape =>
      toArray(shape)
        .map(part => toArray(part).map(toVertex))
        .filter(part => part.length >= 2),
    )
    .filter(shape => shape.length > 0);
}

function findGeometryFault(shapes: Vertex[][][]): FeatureSkipReason | null {
  const firstVertex = shapes[0]?.[0]?.[0];
  if (!firstVertex) return 'no_geometry';
  for (const [lng, lat] of shapes.flat(2)) {
    if (Math.abs(lng) > 180 || Math.abs(lat) > 90) return 'projected';
    const span = Math.max(Math.abs(lng - firstVertex[0]), Math.abs(lat - firstVertex[1]));
    if (!(span <= MAX_FEATURE_SPAN_DEGREES)) return 'no_geometry';
  }
  return null;
}

async function* readBatches(layer: DataLayer): AsyncGenerator<DataRow[]> {
  const rows: DataRow[] = [];
  for await (const row of layer.readRows())
    if (rows.push(row) === ROWS_PER_BATCH) yield rows.splice(0);
  if (rows.length > 0) yield rows;
}

/** Yields the features of each row of `layer`, or the reason for which it has none. */
export async function* readMapFeatures(
  layer: DataLayer,
  fileName: string,
): AsyncGenerator<SourceFeature[] | FeatureSkipReason> {
  let firstNames: string[] | undefined;
  for await (const rows of readBatches(layer)) {
    const attributeSets = rows.map(({ headers, cells }): Attributes =>
      createKeyedRecord(headers, (_header, index) => cells[index]),
    );
    const names = attributeSets.map(createNameReader(attributeSets));
    firstNames ??= names;
    const classifyFeature = createClassifier(
      [layer.name, fileName],
      [...rows.at(-1)!.headers],
      firstNames,
    );
    for (const [index, { geometry }] of rows.entries()) {
      const type = typeof geometry?.type === 'string' ? geometry.type : '';
      const shapes = listShapes(geometry ?? {});
      const fault = type.endsWith('Point') ? 'point' : findGeometryFault(shapes);
      const kind = classifyFeature(attributeSets[index]!, names[index]!, type.endsWith('Polygon'));
      if (fault || !kind) {
        yield fault ?? 'other_theme';
        continue;
      }
      const name = isWaterKind(kind) ? expandWaterName(names[index]!) : names[index]!;
      yield shapes.map(parts => ({ kind, name, parts }));
    }
  }
}
