// The paper form of the phone's street list, for a team without a phone.
import {
  COVERAGE_STATUS_LABELS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  formatAddress,
  LIGHT_PALETTE,
  NO_MUNICIPALITY_NAME,
  splitStreetLine,
  type ExportedAddress,
  type SurveyArea,
} from '@aftermark/domain';
import type { FileContent } from '../downloadSender';
import { formatZonedTime } from '../formatZonedTime';
import { writeFacts, writeTitle } from '../pdf/pdfBlocks';
import { RULE_WIDTH, TEXT_STYLES } from '../pdf/pdfStyles';
import { createPdfWriter, type PdfWriter } from '../pdf/PdfWriter';
import {
  CELL_PADDING_X,
  drawHeaderRow,
  fitColumns,
  layOutRow,
  type RowLayout,
  type SizedColumn,
} from '../pdf/tableRows';
import type { ExportContext } from '../RecordExport';
import type { RowSpool } from '../rowSpool';

type SheetContext = Pick<ExportContext, 'session' | 'incident' | 'exportedAt' | 'timeZone'>;
type SheetColumn = SizedColumn & { hasCheckbox?: boolean };

/** Leaves room for handwriting. */
const MIN_ROW_HEIGHT = 23;
const CHECKBOX_SIZE = 10;

const CHOICES = [
  COVERAGE_STATUS_LABELS.no_damage,
  ...DESIGNATIONS.map(designation => DESIGNATION_LABELS[designation]),
  COVERAGE_STATUS_LABELS.inaccessible,
];
const COLUMNS: SheetColumn[] = [
  { header: 'Address', type: 'text', width: 135 },
  { header: 'So far', type: 'text', width: 70 },
  ...CHOICES.map(header => ({ header, type: 'text' as const, width: 54, hasCheckbox: true })),
  { header: 'Water (in)', type: 'text', width: 48 },
  { header: 'Type and notes', type: 'text', width: 120 },
];

function layOutAddress(
  writer: PdfWriter,
  columns: SheetColumn[],
  address: ExportedAddress,
): RowLayout {
  const { status, designation, hasOpenRequest } = address;
  const statusLabel = designation
    ? DESIGNATION_LABELS[designation]
    : COVERAGE_STATUS_LABELS[status];
  const facts = [status !== 'unvisited' && statusLabel, hasOpenRequest && 'Needs a visit'];
  const cells = [
    { text: formatAddress(address), style: TEXT_STYLES.body },
    {
      text: facts.filter(Boolean).join('. '),
      style: hasOpenRequest ? TEXT_STYLES.strong : TEXT_STYLES.muted,
    },
  ];
  const { height, drawRow } = layOutRow(writer, columns, cells, MIN_ROW_HEIGHT);
  return {
    height,
    drawRow() {
      const { document, y } = writer;
      let x = writer.left;
      columns.forEach(({ width, hasCheckbox }, index) => {
        if (hasCheckbox) {
          document
            .lineWidth(RULE_WIDTH)
            .rect(
              x + CELL_PADDING_X,
              y + (height - CHECKBOX_SIZE) / 2,
              CHECKBOX_SIZE,
              CHECKBOX_SIZE,
            )
            .stroke(LIGHT_PALETTE.mutedText);
        } else if (index >= cells.length) {
          document.rect(x, y, RULE_WIDTH, height).fill(LIGHT_PALETTE.inputBorder);
        }
        x += width;
      });
      drawRow();
    },
  };
}

function writeSheetHeader(
  writer: PdfWriter,
  { incident, exportedAt, timeZone }: SheetContext,
  area: SurveyArea | undefined,
): void {
  writer.sectionName = area?.name ?? '';
  writeTitle(writer, `Street sheet · ${incident.name}`, area?.name ?? 'Addresses');
  writeFacts(writer, {
    ...(area && { 'Assigned to': [area.assigneeNames.join(', ') || 'Nobody'] }),
    'As of': [formatZonedTime(exportedAt, timeZone)],
    'Filled in by': [''],
    'Date of visit': [''],
  });
}

/** `rows` are in the order of area, municipality and street. Each area starts a page. */
export async function* renderSurveySheets(
  context: SheetContext & { areas: SurveyArea[] },
  rows: RowSpool<ExportedAddress>,
): FileContent {
  const { incident, session, exportedAt, areas } = context;
  const writer = await createPdfWriter({
    title: `Street sheets: ${incident.name}`,
    headerText: 'Check one box for each address that you visit.',
    footerText: `${incident.name} · ${session.organization.jurisdictionName}`,
    createdAt: exportedAt,
    layout: 'landscape',
  });
  const columns = fitColumns(writer, COLUMNS);
  const headingColumns = fitColumns(writer, COLUMNS.slice(0, 1));
  let previous: { areaId: string | null; heading: string } | undefined;

  for await (const batch of rows.readBatches()) {
    for (const address of batch) {
      const { areaId, street, municipalityName } = address;
      const isNewArea = areaId !== previous?.areaId;
      if (isNewArea) {
        if (previous) writer.addPage();
        const area = areas.find(({ id }) => id === areaId);
        writeSheetHeader(writer, context, area);
      }
      const heading = `${splitStreetLine(street).name} · ${municipalityName ?? NO_MUNICIPALITY_NAME}`;
      const headingRow = layOutRow(writer, headingColumns, [
        { text: heading, style: TEXT_STYLES.strong },
      ]);
      const row = layOutAddress(writer, columns, address);
      const isNewStreet = heading !== previous?.heading;
      const isNewPage = writer.ensureSpace(row.height + (isNewStreet ? headingRow.height : 0));
      if (isNewArea || isNewPage) {
        yield* writer.flushPages();
        drawHeaderRow(writer, columns);
      }
      if (isNewArea || isNewPage || isNewStreet) headingRow.drawRow(LIGHT_PALETTE.inset);
      row.drawRow();
      previous = { areaId, heading };
    }
  }
  if (!previous) writer.writeParagraphs('No addresses.', TEXT_STYLES.muted);
  yield* writer.endDocument();
}
