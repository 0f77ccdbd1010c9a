import { createKeyedRecord } from '../groupItems';
import { assessmentFieldsSchema, type AssessmentFields } from './assessmentFields';

export const contactSchema = assessmentFieldsSchema.pick({
  contactName: true,
  contactRole: true,
  contactPhone: true,
  contactPhoneExtension: true,
  contactEmail: true,
});

export const CONTACT_DETAIL_NAMES = contactSchema.keyof().options;
type ContactDetailName = (typeof CONTACT_DETAIL_NAMES)[number];
export type ContactFieldName = ContactDetailName | `second${Capitalize<ContactDetailName>}`;

/** One person, under the names of a record's first contact. */
export type Contact = Pick<AssessmentFields, ContactDetailName>;
export type ContactFields = Pick<AssessmentFields, ContactFieldName>;
export type ContactSlot = Record<ContactDetailName, ContactFieldName>;

function createSlot(prefix: 'contact' | 'secondContact'): ContactSlot {
  return createKeyedRecord(
    CONTACT_DETAIL_NAMES,
    name => name.replace('contact', prefix) as ContactFieldName,
  );
}

/** The fields that hold each of a record's contacts. */
export const CONTACT_SLOTS = [createSlot('contact'), createSlot('secondContact')];

export function readContact(fields: ContactFields, slot: ContactSlot): Contact {
  return createKeyedRecord(CONTACT_DETAIL_NAMES, name => fields[slot[name]]) as Contact;
}

/** A role or an extension alone identifies nobody. */
export function isBlankContact({ contactName, contactPhone, contactEmail }: Contact): boolean {
  return contactName === null && contactPhone === null && contactEmail === null;
}

export function listContacts(fields: ContactFields): Contact[] {
  return CONTACT_SLOTS.map(slot => readContact(fields, slot)).filter(
    contact => !isBlankContact(contact),
  );
}
