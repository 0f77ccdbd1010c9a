import type { ExportColumn, ExportRecord } from '@aftermark/domain';
import type { FileContent } from '../downloadSender';
import type { RecordExport } from '../RecordExport';

function toFeature(record: ExportRecord, columns: ExportColumn[]): object {
  const { id, lat, lng } = record;
  const properties = columns.map(({ field, type, getCell }) => {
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

export async function* renderGeoJson({ columns, records }: RecordExport): FileContent {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const batch of records.readBatches()) {
    yield separator + batch.map(record => JSON.stringify(toFeature(record, columns))).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
