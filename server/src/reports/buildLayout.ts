import {
  buildCoverageTables,
  buildDamageGroupTable,
  buildHomesTable,
  buildMunicipalityHomesTable,
  buildMunicipalityTable,
  buildPerCapitaTable,
  buildPublicDamageTable,
  buildQualityTable,
  buildSbaTable,
  buildSummaryTable,
  buildTotalsTable,
  describeChange,
  describeLostReports,
  describeMissingWork,
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  formatCallbackPhone,
  formatInteger,
  getDesignationCells,
  hasFigures,
  LIGHT_PALETTE,
  listDamageTables,
  listKeyFigures,
  LOST_REPORTS_TITLE,
  UNSENT_WORK_TITLE,
  type Report,
  type ReportArea,
  type ReportTable,
} from '@aftermark/domain';
import { formatZonedTime } from '../exports/formatZonedTime';
import type { Tile } from '../exports/pdf/pdfBlocks';
import {
  buildAreaTables,
  buildHeaderBlocks,
  buildHeaderTable,
  buildMunicipalitySection,
  buildPageTexts,
  toFactBlocks,
  toTableBlock,
} from './layoutParts';
import type { LayoutBlock, LayoutSection, ReportLayout, ReportMap } from './reportLayout';

const CALLBACK_LABEL = 'Call back';
const NARRATIVE_TITLE = 'Situation';
/** The heights in points of the blocks that are printed side by side. */
const KEY_FIGURES_HEIGHT = 300;
const NARROW_TABLES_HEIGHT = 185;

/** A number without a name is the preparer's. */
function getCallbackContact(report: Report): [name: string, phone?: string] | null {
  const { callbackName, callbackPhone, preparerName } = report;
  if (!callbackPhone) return callbackName ? [callbackName] : null;
  return [callbackName ?? preparerName, formatCallbackPhone(callbackPhone)];
}

function buildHomeTiles(
  report: Report,
  { breakdown, previousBreakdown }: ReportArea,
): LayoutBlock[] {
  const previousCounts =
    previousBreakdown && getDesignationCells(previousBreakdown.countsByGroup.homes);
  const tiles = getDesignationCells(breakdown.countsByGroup.homes).map((count, index): Tile => {
    const designation = DESIGNATIONS[index];
    const unit = count === 1 ? 'home' : 'homes';
    return {
      label: designation ? DESIGNATION_LABELS[designation] : 'Total',
      value: formatInteger(count),
      caption: previousCounts
        ? describeChange(count - previousCounts[index]!, report.previousNumber!, 'integer')
        : unit,
      color: designation ? DESIGNATION_COLORS[designation].background : LIGHT_PALETTE.accent,
      weight: 1,
    };
  });
  const note =
    'In dwelling units. Non-primary homes, outbuildings, businesses and public sites are counted apart.';
  return [
    { kind: 'heading', title: 'Damaged homes', note },
    { kind: 'tiles', tiles },
  ];
}

function buildFirstPage(report: Report, map: ReportMap | null): LayoutBlock[] {
  const { jurisdiction, narrative } = report;
  const contact = getCallbackContact(report);
  const [day, year, time] = formatZonedTime(report.issuedAt, report.timeZone).split(', ');
  const missingWork = describeMissingWork(report.unsentWork);
  const figures: LayoutBlock = { kind: 'figures', figures: listKeyFigures(report, jurisdiction) };
  const blocks: LayoutBlock[] = [
    ...buildHeaderBlocks(report, {
      'As of': [`${day}, ${year}`, time],
      ...(contact && { [CALLBACK_LABEL]: contact }),
    }),
    ...buildHomeTiles(report, jurisdiction),
    {
      kind: 'columns',
      blocks: map ? [figures, { kind: 'map', map }] : [figures],
      height: KEY_FIGURES_HEIGHT,
    },
  ];
  if (missingWork) blocks.push({ kind: 'notice', title: UNSENT_WORK_TITLE, text: missingWork });
  if (narrative) blocks.push({ kind: 'paragraphs', title: NARRATIVE_TITLE, text: narrative });
  return blocks;
}

function buildTableBlocks(report: Report, area: ReportArea): LayoutBlock[] {
  const perCapitaTables = area === report.jurisdiction ? [buildPerCapitaTable(report)] : [];
  const narrowTables = [buildSbaTable(area), buildQualityTable(area)].filter(hasFigures);
  const blocks = [
    ...listDamageTables(report, area).map(toTableBlock),
    ...perCapitaTables.filter(hasFigures).flatMap(toFactBlocks),
  ];
  if (narrowTables.length > 0)
    blocks.push({
      kind: 'columns',
      blocks: narrowTables.map(toTableBlock),
      height: NARROW_TABLES_HEIGHT,
    });
  if (area.changes) blocks.push(...[buildTotalsTable(area)].filter(hasFigures).map(toTableBlock));
  return blocks;
}

function buildSections(report: Report, map: ReportMap | null): LayoutSection[] {
  const { jurisdiction, municipalities } = report;
  const blocks = buildFirstPage(report, map);
  const tableBlocks = buildTableBlocks(report, jurisdiction);
  const lostReports = describeLostReports(report);
  if (tableBlocks.length > 0) blocks.push({ kind: 'endOfFirstPage' });
  // The first page has no room for a second notice beside the longest narrative.
  if (lostReports) blocks.push({ kind: 'notice', title: LOST_REPORTS_TITLE, text: lostReports });
  blocks.push(...tableBlocks);
  return [
    { name: jurisdiction.name, blocks },
    ...municipalities.map(area => {
      const section = buildMunicipalitySection(report, area, [
        ...buildHomeTiles(report, area),
        ...buildTableBlocks(report, area),
      ]);
      return area.totals.counted > 0 ? section : { ...section, streetSheet: undefined };
    }),
  ];
}

function buildProseTables(title: string, header: string, text: string | null): ReportTable[] {
  if (!text) return [];
  return [{ title, columns: [{ header, type: 'text', isProse: true }], rows: [{ cells: [text] }] }];
}

function buildKeyFigureTable(report: Report): ReportTable {
  return {
    title: 'Key figures',
    columns: [
      { header: 'Measure', type: 'text' },
      { header: 'Value', type: 'integer' },
      { header: 'Note', type: 'text', isProse: true },
    ],
    rows: listKeyFigures(report, report.jurisdiction).map(({ label, value, type, detail }) => ({
      cells: [label, value, detail],
      valueType: type,
    })),
  };
}

function buildSheets(report: Report): ReportLayout['tablesBySheet'] {
  const { hazardType } = report.incident;
  const contact = getCallbackContact(report);
  const listAreaTables = (buildTable: (area: ReportArea) => ReportTable): ReportTable[] =>
    buildAreaTables(report, buildTable).filter(hasFigures);
  return {
    Report: [
      buildHeaderTable(report, contact ? [{ cells: [CALLBACK_LABEL, contact.join(', ')] }] : []),
      ...buildProseTables(UNSENT_WORK_TITLE, 'Phones', describeMissingWork(report.unsentWork)),
      ...buildProseTables(LOST_REPORTS_TITLE, 'Reports', describeLostReports(report)),
      ...[
        buildDamageGroupTable(report.jurisdiction.breakdown.countsByGroup),
        buildMunicipalityTable(report),
        ...buildCoverageTables(report),
      ].filter(hasFigures),
    ],
    'Key figures': [
      buildKeyFigureTable(report),
      ...buildProseTables(NARRATIVE_TITLE, 'Narrative', report.narrative),
    ],
    Summary: listAreaTables(buildSummaryTable),
    Homes: [
      ...listAreaTables(area => buildHomesTable(area, hazardType, 'primary')),
      ...[buildMunicipalityHomesTable(report)].filter(hasFigures),
    ],
    'Non-primary homes': listAreaTables(area => buildHomesTable(area, hazardType, 'non_primary')),
    'Public damage': [
      buildPublicDamageTable(report, report.jurisdiction),
      buildPerCapitaTable(report),
    ].filter(hasFigures),
    SBA: listAreaTables(buildSbaTable),
    'Data quality': listAreaTables(buildQualityTable),
    Totals: listAreaTables(buildTotalsTable),
  };
}

export function buildLayout(report: Report, map: ReportMap | null): ReportLayout {
  return {
    pageTexts: buildPageTexts(report),
    sections: buildSections(report, map),
    tablesBySheet: buildSheets(report),
  };
}
