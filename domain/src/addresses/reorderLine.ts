import { findSuffix, isPrimarySuffix, SPANISH_STREET_TYPES, splitWords } from './addressWords';
import { UNIT_DESIGNATORS } from './unit';

const NUMBERED_STREET = '(\\d+[A-Z]? .+)';
const SPANISH_TYPE = `(?:${SPANISH_STREET_TYPES.join('|')})`;
const REAR_AFTER_NUMBER = /^(\d+) REAR (\S+ .+)$/;
const ROUTE = '(?:ROUTE|RTE?)';
const ROUTE_NUMBER = `(?: ${ROUTE})?(?: #| NO)? ?0*(\\d+[A-Z]{0,2})`;
const RURAL_ROUTE = `(?:R ?R|R ?F ?D|RD|RURAL|${ROUTE})${ROUTE_NUMBER}`;
const CONTRACT_ROUTE = `(?:HCR?|HIGHWAY CONTRACT|STAR)${ROUTE_NUMBER}`;
const BOX = '(?:P ?O )?BO?X(?: #| NO)? ?(\\d+)(?: ?([A-Z]))?\\b';

/** For lines that do not begin with a number. */
const REORDERINGS: [RegExp, string][] = [
  // In "RR 3 BOX 9", "BOX 9 RR 3" and "HC 1 BOX 9", the box is the house number.
  [new RegExp(`^${RURAL_ROUTE}[ ,-]+${BOX}`), '$2$3 RR$1,'],
  [new RegExp(`^${CONTRACT_ROUTE}[ ,-]+${BOX}`), '$2$3 HC$1,'],
  [new RegExp(`^${BOX}(?:[ ,-]+${RURAL_ROUTE}\\b|$)`), '$1$2 RR$3,'],
  // "APT 2, 12 MAIN ST" and "REAR 12 MAIN ST"
  [
    new RegExp(
      `^((?:(?:${[...UNIT_DESIGNATORS].join('|')}) )+[^ ,]+|REAR)[ ,-]+${NUMBERED_STREET}$`,
    ),
    '$2, $1',
  ],
  // "LOT 4 SHADY ACRES"
  [/^((?:LOT|SITE|SPACE|UNIT|APT) (?:# )?\w*\d\w*)[ ,]+(\S+ .+)$/, '$2, $1'],
  // "URB LAS FLORES 150 CALLE A"
  [new RegExp(`^URB\\D*? ((?:[A-Z]{0,2}\\d+ )?${SPANISH_TYPE} .+)$`), '$1'],
  // "CALLE LUNA # 123" and "CALLE 3 B12"
  [new RegExp(`^(${SPANISH_TYPE} (?:\\d+|[^\\d,#]+?)) (?:# )?([A-Z]{0,2}\\d+[A-Z]?)\\b`), '$2 $1'],
];

const PLACE_NAME_AND_ADDRESS = new RegExp(`^([^\\d,]+), ?${NUMBERED_STREET}$`);

/** Moves the name of "TOWN HALL, 12 MAIN ST" to the end. "MILL RD, 200 FT FROM MAIN ST" stays. */
function movePlaceName(line: string): string {
  return line.replace(PLACE_NAME_AND_ADDRESS, (_match, name: string, address: string) =>
    splitWords(name).slice(1).some(isPrimarySuffix) ||
    !splitWords(address).slice(2).some(findSuffix)
      ? line
      : `${address}, ${name}`,
  );
}

/** Rewrites a folded street line in the order house number, street, unit. */
export function reorderLine(line: string): string {
  if (/^\d/.test(line)) return line.replace(REAR_AFTER_NUMBER, '$1 $2, REAR');
  return REORDERINGS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    movePlaceName(line),
  );
}
