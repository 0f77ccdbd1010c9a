import {
  describeDisclosedSections,
  describeHazard,
  DESIGNATION_LABELS,
  EXCLUSION_REASON_LABELS,
  formatAddress,
  getObserverName,
  getStatusEventLabel,
  STATUS_LABELS,
  type Assessment,
  type DisplayableFields,
  type Property,
  type PropertyContact,
  type RecordPhoto,
} from '@aftermark/domain';
import type { FileContent } from '../downloadSender';
import { formatZonedTime } from '../formatZonedTime';
import { writeFacts, writeTitle } from '../pdf/pdfBlocks';
import { createPdfWriter, type PdfWriter } from '../pdf/PdfWriter';
import {
  describeVisitTime,
  ROW_GAP,
  writeDesignationBadge,
  writeFields,
  writeNote,
  writeOtherContacts,
  writeSectionHeading,
} from '../pdf/recordBlocks';
import { writePhotoGrid } from '../pdf/writePhotoGrid';
import type { ExportContext } from '../RecordExport';
import { describeDisclosure } from './describeDisclosure';

/** A property, or one visit on its own. `visits` starts with the primary. */
export interface SheetRecord extends DisplayableFields, Pick<Property, 'visits'> {
  photos: RecordPhoto[];
  otherContacts: PropertyContact[];
}

interface PropertySheet extends ExportContext {
  record: SheetRecord;
  /** Whether the history has its comments. A resident's copy does not. */
  reviewComments: boolean;
}

function describeVisitRole({
  id,
  propertyId,
  exclusionReason,
  supersededById,
}: Assessment): string | null {
  if (exclusionReason) return `Excluded: ${EXCLUSION_REASON_LABELS[exclusionReason]}`;
  if (supersededById) return 'Replaced by a correction';
  return id === propertyId ? 'Primary' : null;
}

async function* writeHistory(
  writer: PdfWriter,
  { record: { visits }, reviewComments, timeZone }: PropertySheet,
): FileContent {
  for (const visit of visits) {
    const { designation, statusEvents } = visit;
    if (statusEvents.length === 0) continue;
    const titleParts = [
      `Visit by ${getObserverName(visit)}`,
      designation && DESIGNATION_LABELS[designation],
      describeVisitRole(visit),
    ];
    writeSectionHeading(
      writer,
      visits.length > 1 ? titleParts.filter(Boolean).join(' · ') : 'History',
    );
    for (const event of statusEvents) {
      const summary = `${getStatusEventLabel(event)} by ${event.userName}`;
      writeNote(
        writer,
        formatZonedTime(event.at, timeZone),
        reviewComments && event.comment ? `${summary}: ${event.comment}` : summary,
      );
      yield* writer.flushPages();
    }
    writer.y += ROW_GAP;
  }
}

function describeCounting({ isCounted, visitCount, exclusionReason }: Assessment): string {
  if (isCounted) return 'Counted in the totals';
  return visitCount > 1 && !exclusionReason
    ? 'Merged with another visit'
    : 'Left out of the totals';
}

export async function* renderPropertySheet(context: PropertySheet): FileContent {
  const { record, session, incident, disclosure, exportedAt, timeZone } = context;
  const address = formatAddress(record);
  const primary = record.visits[0]!;
  const writer = await createPdfWriter({
    title: `Property sheet: ${address}`,
    headerText: describeDisclosure(disclosure),
    footerText: `Record ${primary.id} · Version ${primary.version}`,
    createdAt: exportedAt,
  });

  writeTitle(writer, `Property sheet · ${session.organization.jurisdictionName}`, address);
  if (record.designation) writeDesignationBadge(writer, record.designation);
  writeFacts(writer, {
    Incident: [incident.name, describeHazard(incident)],
    Status: [STATUS_LABELS[primary.status], describeCounting(primary)],
    'Assessed by': [getObserverName(primary), describeVisitTime(primary, timeZone)],
    'Exported by': [session.user.displayName, formatZonedTime(exportedAt, timeZone)],
  });

  for (const section of describeDisclosedSections(record, disclosure)) {
    writeSectionHeading(writer, section.title);
    writeFields(writer, section.fields);
    if (section.id === 'contact' && disclosure.personalData)
      writeOtherContacts(writer, record.otherContacts);
    writer.y += ROW_GAP;
    yield* writer.flushPages();
  }

  yield* writeHistory(writer, context);
  yield* writePhotoGrid(writer, record.photos, context);
  yield* writer.endDocument();
}
