// A search text is a list of tokens between spaces, which `searchTerms.ts` finds by substring, so
// SQLite and PostgreSQL need no text functions. Both store it: a new format needs a migration.
// "#" marks a unit, "+" a phone number or ZIP code, and "=" the normalized address.
import { normalizeAddress } from '../addresses/normalizeAddress';
import { spellOrdinal } from '../addresses/numberWords';
import { UNIT_DESIGNATORS } from '../addresses/unit';
import type { AssessmentFields } from '../assessments/assessmentFields';
import type { Contact } from '../assessments/contacts';
import {
  expandWord,
  isNumeric,
  MAX_JOINED_WORD_COUNT,
  splitSearchWords,
  toAddressToken,
  toOrdinalKey,
  toUnitToken,
} from './searchWords';

type NameFields = Partial<Pick<AssessmentFields, 'contactName' | 'secondContactName'>>;

/** Pass only the fields that the searching user may read. */
export type SearchableFields = NameFields &
  Partial<
    Pick<AssessmentFields, 'street' | 'unit' | 'postalCode' | 'contactPhone' | 'secondContactPhone'>
  >;

function listNumberTokens(word: string, nextWord = ''): string[] {
  const [digits] = /^\d+/.exec(word)!;
  const ordinalKey = toOrdinalKey(word);
  if (ordinalKey) return [word, ordinalKey, spellOrdinal(digits) ?? word];
  if (/[A-Z]$/.test(word)) return [word, digits];
  return /^[A-Z]$/.test(nextWord) ? [word, word + nextWord] : [word];
}

/** Each word is joined to those after it, so that a prefix matches with and without the spaces. */
function listWordTokens(words: string[]): string[] {
  return words.flatMap((word, index) => {
    const unitToken = toUnitToken(words[index - 1], word) ?? '';
    if (isNumeric(word)) return [unitToken, ...listNumberTokens(word, words[index + 1])];
    const joinedWords = words.slice(index, index + MAX_JOINED_WORD_COUNT).join('');
    return [
      unitToken,
      joinedWords.replace(/[\d#].*/, ''),
      ...expandWord(word, index === words.length - 1),
    ];
  });
}

function listAddressTokens(street: string, unit: string): string[] {
  const address = normalizeAddress(street, unit);
  const unitParts = address.unitKey === '' ? [] : address.unitKey.split(' ');
  const unitIds = [...unitParts, unitParts.join('')].filter(Boolean);
  // Without the mark, "12 Oak" would find "300 Oak St Apt 12".
  const streetWords = splitSearchWords(street).filter(
    (word, index, words) => !(unitIds.includes(word) && UNIT_DESIGNATORS.has(words[index - 1]!)),
  );
  return [
    ...listWordTokens(streetWords),
    ...listWordTokens(splitSearchWords(unit)).filter(token => /\D/.test(token)),
    ...unitIds.map(unitId => `#${unitId}`),
    toAddressToken(address),
  ];
}

function listContactTokens({ contactName, contactPhone }: Partial<Contact>): string[] {
  const tokens = contactName ? listWordTokens(splitSearchWords(contactName)) : [];
  const digits = contactPhone?.replace(/\D/g, '');
  if (digits) tokens.push(`+${digits}+${digits.slice(-7)}+${digits.slice(-4)}`);
  return tokens;
}

function joinTokens(tokens: string[]): string {
  return ` ${[...new Set(tokens)].filter(Boolean).join(' ')} `;
}

/** The search text of a name, such as a member's or a municipality's. */
export function buildNameSearchText(name: string): string {
  return joinTokens(listWordTokens(splitSearchWords(name)));
}

/**
 * The search text of a record. What a teammate may not read follows its last "=".
 * `otherContacts` are those of a property's other visits.
 */
export function buildSearchText(
  fields: SearchableFields,
  otherContacts: readonly Contact[] = [],
): string {
  const { street, unit, postalCode, secondContactName, secondContactPhone } = fields;
  const secondContact = { contactName: secondContactName, contactPhone: secondContactPhone };
  return joinTokens([
    ...listAddressTokens(street ?? '', unit ?? ''),
    postalCode ? `+${postalCode.slice(0, 5)}` : '',
    ...[fields, secondContact, ...otherContacts].flatMap(listContactTokens),
  ]);
}

/** The residents' names that a search result shows; empty for none. */
export function formatContactNames({ contactName, secondContactName }: NameFields): string {
  return [contactName, secondContactName].filter(Boolean).join(', ');
}
