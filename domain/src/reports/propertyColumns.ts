import { EMPTY_FIELDS, type AssessmentFields } from '../assessments/assessmentFields';
import { formatPhoneNumber } from '../presentation/format';
import { CONTACT_ROLE_LABELS } from '../presentation/labels';
import { mergeContacts } from '../properties/mergeContacts';
import type { PropertyContact } from '../properties/propertySchemas';
import type { Disclosure } from './disclosure';
import { listExportColumns, sortExportColumns, type ExportRecord } from './exportColumns';
import type { RecordColumn } from './table';

export interface PropertyExportRecord extends ExportRecord {
  visitCount: number;
  /** The contacts of its visits that its contact fields do not hold. */
  otherContacts: PropertyContact[];
}

export interface PropertyExportColumn extends RecordColumn<PropertyExportRecord> {
  field: keyof PropertyExportRecord;
}

/** Every contact of a stored property: those in its contact fields, then `otherContacts`. */
export function listPropertyContacts(
  property: Partial<AssessmentFields> & Pick<PropertyExportRecord, 'id' | 'otherContacts'>,
): PropertyContact[] {
  return [...mergeContacts([{ ...EMPTY_FIELDS, ...property }]), ...property.otherContacts];
}

/** "Rosa Peña, Owner, (802) 555-0142 ext. 12, rosa@example.org". */
export function formatContactLine(contact: PropertyContact): string {
  const { contactName, contactRole, contactPhone, contactPhoneExtension, contactEmail } = contact;
  const role = contactRole && CONTACT_ROLE_LABELS[contactRole];
  const phoneNumber = contactPhone && formatPhoneNumber(contactPhone, contactPhoneExtension);
  return [contactName, role, phoneNumber, contactEmail].filter(Boolean).join(', ');
}

const VISIT_COUNT_COLUMN: PropertyExportColumn = {
  field: 'visitCount',
  header: 'Visits',
  type: 'integer',
  getCell: ({ visitCount }) => visitCount,
};

const OTHER_CONTACTS_COLUMN: PropertyExportColumn = {
  field: 'otherContacts',
  header: 'Other contacts',
  type: 'text',
  getCell: ({ otherContacts }) => otherContacts.map(formatContactLine).join('; ') || null,
};

/** The columns of a visit, with those that only a property has. */
export function listPropertyExportColumns(disclosure: Disclosure): PropertyExportColumn[] {
  return sortExportColumns([
    ...listExportColumns(disclosure),
    VISIT_COUNT_COLUMN,
    ...(disclosure.personalData ? [OTHER_CONTACTS_COLUMN] : []),
  ]);
}
