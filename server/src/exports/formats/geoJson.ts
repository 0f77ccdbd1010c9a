import type { RecordColumn } from '@aftermark/domain';
import type { TextFileEncoder } from '../downloadSender';
import type { ExportRow } from '../recordQueries';
import { readChunks } from '../rowSpool';

/** `field` names the property, or else the header does. */
type FeatureColumn = RecordColumn<ExportRow> & { field?: string };

function toFeature(record: ExportRow, columns: FeatureColumn[]): object {
  const { id, lat, lng } = record;
  const properties = columns.map(({ header, field = header, type, getCell }) => {
    const value = getCell(record);
    // The suffix distinguishes the property from the API's field, which is in cents.
    return type === 'money' ? [`${field}Dollars`, value && Number(value) / 100] : [field, value];
  });
  return {
    type: 'Feature',
    id,
    geometry: lat === null || lng === null ? null : { type: 'Point', coordinates: [lng, lat] },
    properties: Object.fromEntries(properties),
  };
}

export function createGeoJsonEncoder(columns: FeatureColumn[]): TextFileEncoder<ExportRow> {
  let featureCount = 0;
  const encodeFeature = (record: ExportRow): string =>
    (featureCount++ === 0 ? '\n' : ',\n') + JSON.stringify(toFeature(record, columns));
  return {
    encodeRows: rows => rows.map(encodeFeature).join(''),
    async *composeFile(spool) {
      yield '{"type":"FeatureCollection","features":[';
      yield* readChunks(spool);
      yield '\n]}\n';
    },
  };
}
