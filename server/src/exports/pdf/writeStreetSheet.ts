import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DWELLING_TYPE_LABELS,
  formatAddress,
  formatCell,
  LIGHT_PALETTE,
  STRUCTURE_TYPE_SHORT_LABELS,
  type ExportRecord,
  type RecordColumn,
} from '@aftermark/domain';
import type { FileContent } from '../downloadSender';
import { TEXT_STYLES } from './pdfStyles';
import type { PdfWriter } from './PdfWriter';
import {
  drawHeaderRow,
  fitColumns,
  layOutRow,
  ROW_HEIGHT,
  type Cell,
  type RowLayout,
  type SizedColumn,
} from './tableRows';

export type StreetRecord = Pick<
  ExportRecord,
  | 'street'
  | 'unit'
  | 'postalCode'
  | 'structureType'
  | 'dwellingType'
  | 'designation'
  | 'waterDepthInches'
  | 'estimatedLoss'
> & {
  /** Unique among the organization's municipalities, which a name alone is not. */
  municipalityLabel: string | null;
};

/** `width` is relative to the other columns. */
export interface StreetColumn<Source> extends RecordColumn<Source>, SizedColumn {
  getMarkerColor?(source: Source): string | undefined;
}

export const STREET_COLUMNS = {
  address: { header: 'Address', type: 'text', width: 170, getCell: formatAddress },
  postalCode: { header: 'ZIP code', type: 'text', width: 64, getCell: record => record.postalCode },
  type: {
    header: 'Type',
    type: 'text',
    width: 70,
    getCell: ({ structureType, dwellingType }) =>
      dwellingType
        ? DWELLING_TYPE_LABELS[dwellingType]
        : structureType && STRUCTURE_TYPE_SHORT_LABELS[structureType],
  },
  designation: {
    header: 'Designation',
    type: 'text',
    width: 64,
    getCell: ({ designation }) => designation && DESIGNATION_LABELS[designation],
    getMarkerColor: ({ designation }) =>
      designation ? DESIGNATION_COLORS[designation].background : undefined,
  },
  waterDepth: {
    header: 'Water (in)',
    type: 'integer',
    width: 46,
    getCell: record => record.waterDepthInches,
  },
  loss: {
    header: 'Estimated loss',
    type: 'money',
    width: 70,
    getCell: record => record.estimatedLoss,
  },
} satisfies Record<string, StreetColumn<StreetRecord>>;

function toCell<Source>(column: StreetColumn<Source>, source: Source): Cell {
  const value = column.getCell(source);
  return {
    text: formatCell(value, column),
    style: value === null ? TEXT_STYLES.muted : TEXT_STYLES.body,
    markerColor: column.getMarkerColor?.(source),
  };
}

function layOutFullRow(writer: PdfWriter, cell: Cell): RowLayout {
  return layOutRow(writer, [{ header: '', type: 'text', width: writer.width }], [cell]);
}

/** Writes one row for each record, below the name of its municipality. Yields each finished page. */
export async function* writeStreetSheet<Source extends StreetRecord>(
  writer: PdfWriter,
  relativeColumns: StreetColumn<Source>[],
  batches: AsyncIterable<Source[]>,
): FileContent {
  const columns = fitColumns(writer, relativeColumns);
  let group: { name: string; heading: RowLayout } | undefined;
  writer.ensureSpace(3 * ROW_HEIGHT);
  drawHeaderRow(writer, columns);

  for await (const batch of batches) {
    for (const source of batch) {
      const name = source.municipalityLabel ?? 'No municipality';
      const isNewGroup = name !== group?.name;
      if (!group || isNewGroup)
        group = { name, heading: layOutFullRow(writer, { text: name, style: TEXT_STYLES.strong }) };

      const row = layOutRow(
        writer,
        columns,
        columns.map(column => toCell(column, source)),
      );
      const isNewPage = writer.ensureSpace(row.height + (isNewGroup ? group.heading.height : 0));
      if (isNewPage) {
        yield* writer.flushPages();
        drawHeaderRow(writer, columns);
      }
      if (isNewPage || isNewGroup) group.heading.drawRow(LIGHT_PALETTE.inset);
      row.drawRow();
    }
  }
  if (!group) layOutFullRow(writer, { text: 'No records.', style: TEXT_STYLES.muted }).drawRow();
}
