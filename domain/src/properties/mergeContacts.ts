// A contact is taken whole from one visit, so that one person's name is never joined to another's
// number. Two are the same person only when one of them has every detail of the other.
import { listContacts, type ContactFields } from '../assessments/contacts';
import type { ContactRole } from '../enumValues';
import type { PropertyContact } from './propertySchemas';

const DETAIL_NAMES = [
  'contactName',
  'contactPhone',
  'contactPhoneExtension',
  'contactEmail',
] as const;

/** Equal for texts that differ only in case, accents, apostrophes or the amount of white space. */
export function getTextKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

/** Whether `whole` has each value that `part` has under `names`. */
function includesValues<Name extends string>(
  whole: Record<Name, string | null>,
  part: Record<Name, string | null>,
  names: readonly Name[],
): boolean {
  return names.every(name => {
    const text = part[name];
    return text === null || getTextKey(text) === getTextKey(whole[name] ?? '');
  });
}

/** Each distinct contact, in the order of `visits`. Any visit to a person can supply their role. */
export function mergeContacts(
  visits: readonly (ContactFields & { id: string })[],
): PropertyContact[] {
  const contacts = visits.flatMap(visit =>
    listContacts(visit).map(contact => ({ ...contact, visitId: visit.id })),
  );
  const rolesByContact = new Map<PropertyContact, ContactRole | null>();
  for (const contact of contacts) {
    const fullestContact = findFullest(contact, contacts, DETAIL_NAMES);
    rolesByContact.set(fullestContact, rolesByContact.get(fullestContact) ?? contact.contactRole);
  }
  return [...rolesByContact].map(([contact, contactRole]) => ({ ...contact, contactRole }));
}

/** Of `candidates`, which include `part`, the first that has its values and the most others. */
export function findFullest<Name extends string, Values extends Record<Name, string | null>>(
  part: Values,
  candidates: readonly Values[],
  names: readonly Name[],
): Values {
  const countValues = (values: Values): number =>
    names.filter(name => values[name] !== null).length;
  return candidates
    .filter(candidate => includesValues<Name>(candidate, part, names))
    .reduce((fullest, candidate) =>
      countValues(candidate) > countValues(fullest) ? candidate : fullest,
    );
}
