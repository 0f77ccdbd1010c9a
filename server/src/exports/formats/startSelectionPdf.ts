import {
  addHeadlineTotals,
  buildDamageGroupTable,
  classifyFile,
  createDamageGroupCounts,
  describeHazard,
  describeLossCoverage,
  formatCount,
  getDamageGroup,
  getTotalLoss,
  isHomeGroup,
  listFilterLabels,
  sumRecordGroups,
  type DamageGroupCounts,
  type Figures,
} from '@aftermark/domain';
import { formatZonedTime } from '../formatZonedTime';
import { buildTotalTiles, writeFacts, writeTiles, writeTitle } from '../pdf/pdfBlocks';
import { SECTION_GAP, TEXT_STYLES } from '../pdf/pdfStyles';
import { createPdfWriter, type PdfOptions, type PdfWriter } from '../pdf/PdfWriter';
import { writeReportTable } from '../pdf/writeReportTable';
import type { RecordExport } from '../RecordExport';
import type { ExportRows } from '../recordQueries';
import { describeDisclosure } from './describeDisclosure';

function describeRecords({ filters: { counted }, relationName }: RecordExport): string {
  if (counted !== undefined)
    return counted ? 'Counted properties' : 'Records left out of the totals';
  return relationName === 'properties'
    ? 'Properties with or without damage'
    : 'Counted and left-out records';
}

/** A search also matches residents' names and phones, so its text is personal data. */
function listScopeLabels({ session, filters, filterNames, disclosure }: RecordExport): string[] {
  const isSearchWithheld = Boolean(filters.search) && !disclosure.personalData;
  return [
    ...(session.user.role === 'assessor' ? [`Only visits by ${session.user.displayName}`] : []),
    ...listFilterLabels(
      isSearchWithheld ? { ...filters, search: undefined } : filters,
      filterNames,
    ),
    ...(isSearchWithheld ? ['A search, whose text is left out'] : []),
  ];
}

/** Sums the spooled rows instead of querying again, so that the totals are those of the list. */
async function sumCountedRecords(
  records: ExportRows,
): Promise<{ totals: Figures['totals']; countsByGroup: DamageGroupCounts }> {
  const figures = sumRecordGroups([]);
  const countsByGroup = createDamageGroupCounts();
  for await (const batch of records.readBatches()) {
    for (const record of batch) {
      const { isCounted, designation, estimatedLoss, dwellingUnitCount } = record;
      if (!designation || !isCounted) continue;
      addHeadlineTotals(figures, {
        isCounted,
        designation,
        recordCount: 1,
        estimatedLoss: estimatedLoss ?? 0,
        noValueCount: Number(estimatedLoss === null),
      });
      const group = getDamageGroup(record);
      countsByGroup[group][designation] += isHomeGroup(group) ? (dwellingUnitCount ?? 1) : 1;
    }
  }
  return { totals: figures.totals, countsByGroup };
}

/** Starts a document with the title, the filters and the totals of `records`. */
export async function startSelectionPdf(
  { title, layout }: Pick<PdfOptions, 'title' | 'layout'>,
  recordExport: RecordExport,
  records: ExportRows,
): Promise<PdfWriter> {
  const { session, incident, disclosure, filters, exportedAt, timeZone } = recordExport;
  const { user, organization } = session;
  const { totals, countsByGroup } = await sumCountedRecords(records);
  const scopeLabels = listScopeLabels(recordExport);
  const writer = await createPdfWriter({
    title: `${title}: ${incident.name}`,
    headerText: describeDisclosure(classifyFile(disclosure, filters)),
    footerText: [incident.name, organization.jurisdictionName, ...scopeLabels].join(' · '),
    createdAt: exportedAt,
    layout,
  });
  writeTitle(writer, organization.jurisdictionName, title);
  if (scopeLabels.length > 0) {
    writer.writeParagraphs(`Filter: ${scopeLabels.join(' · ')}`, TEXT_STYLES.heading);
    writer.y += SECTION_GAP / 2;
  }
  writeFacts(writer, {
    Incident: [incident.name, describeHazard(incident)],
    Records: [
      describeRecords(recordExport),
      scopeLabels.length > 0 ? 'Only those that match the filter' : 'The whole incident',
    ],
    'As of': [formatZonedTime(exportedAt, timeZone)],
    'Exported by': [user.displayName, organization.name],
  });
  const lossNotes = [
    recordExport.relationName === 'visits' && 'Visits not merged',
    describeLossCoverage(getTotalLoss(totals)),
  ];
  const tiles = buildTotalTiles('Counted', totals, {
    counted: `${formatCount(records.rowCount, 'record')} listed`,
    estimatedLoss: lossNotes.filter(Boolean).join('. '),
  });
  writeTiles(writer, tiles);
  if (totals.counted > 0) writeReportTable(writer, buildDamageGroupTable(countsByGroup));
  return writer;
}
