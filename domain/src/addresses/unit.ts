import { foldText } from './addressWords';
import { isWithinTypos } from './isWithinTypos';
import { replaceNumberWords } from './numberWords';

/** Words that introduce a unit's identifier and are not part of it. */
export const UNIT_DESIGNATORS: ReadonlySet<string> = new Set(
  (
    '# APT APARTMENT UNIT CONDO STE SUITE RM ROOM LOT SP SPC SPACE SITE TRLR TRAILER ' +
    'BLD BLDG BUILDING FL FLR FLOOR LEVEL DEPT NO NUM NUMBER'
  ).split(' '),
);
const DESIGNATORS_CHECKED_FOR_TYPOS = 'APT APARTMENT UNIT SUITE TRAILER BUILDING FLOOR'.split(' ');
const MIN_MISSPELLED_DESIGNATOR_LENGTH = 4;

/** Words that identify a unit on their own, each with its standard spelling. */
export const UNIT_LABELS: ReadonlyMap<string, string> = new Map(
  [
    ['BASEMENT', 'BSMT'],
    ['FRONT', 'FRNT'],
    ['REAR', 'BACK'],
    ['LOWER', 'LOWR', 'LWR', 'DOWNSTAIRS', 'DOWN'],
    ['UPPER', 'UPPR', 'UPR', 'UPSTAIRS', 'UP'],
    ['OFFICE', 'OFC'],
    ['PENTHOUSE', 'PH'],
    ['GARAGE', 'GAR'],
    ...'LEFT RIGHT SIDE BARN SHED SHOP COTTAGE GUESTHOUSE ADU'.split(' ').map(label => [label]),
  ].flatMap(spellings => spellings.map(spelling => [spelling, spellings[0]!] as const)),
);

/** The form of most units, which needs no further parsing. */
const PLAIN_NUMBER = /^(?:apt |unit |#)?([1-9]\d*)$/i;
const PLACEHOLDER = /^(N\/A|NONE|NULL|#)$/;
const BUILDING = /\b(?:BLDG?|BUILDING)\b/i;
const TRAILING_BUILDING = new RegExp(`^(.+)(${BUILDING.source} \\S+)$`);

function isDesignator(word: string): boolean {
  return (
    UNIT_DESIGNATORS.has(word) ||
    (word.length >= MIN_MISSPELLED_DESIGNATOR_LENGTH &&
      !/\d/.test(word) &&
      DESIGNATORS_CHECKED_FOR_TYPOS.some(designator => isWithinTypos(word, designator, 1)))
  );
}

/**
 * The identifier of a unit: "Apt 2-B", "Unit 2b" and "#02B" all give "2 B". A building comes before
 * its unit. Empty for no unit.
 */
function normalizeUnit(unit: string): string {
  const plainNumber = PLAIN_NUMBER.exec(unit)?.[1];
  if (plainNumber) return plainNumber;
  const text = unit && foldText(unit);
  if (text === '' || PLACEHOLDER.test(text)) return '';
  const words =
    replaceNumberWords(text.replace(TRAILING_BUILDING, '$2 $1')).match(
      /\d\/\d\b|\d+|[^\d ,/-]+/g,
    ) ?? [];
  const identifiers = words.filter(word => !isDesignator(word));
  return (identifiers.length > 0 ? identifiers : words.slice(-1))
    .map(word => UNIT_LABELS.get(word) ?? word.replace(/^0+(?=\d)/, ''))
    .join(' ');
}

/** The identifier of a unit that is typed into the street, into its own field, or into both. */
export function combineUnits(streetUnit: string, fieldUnit: string): string {
  const [streetKey, fieldKey] = [normalizeUnit(streetUnit), normalizeUnit(fieldUnit)];
  if (streetKey === '' || fieldKey === '') return streetKey || fieldKey;
  const isRepeated =
    streetKey === fieldKey && BUILDING.test(streetUnit) === BUILDING.test(fieldUnit);
  return isRepeated ? fieldKey : normalizeUnit(`${streetUnit} ${fieldUnit}`);
}
