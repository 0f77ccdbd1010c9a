import { abbreviateStreetPart, type AddressColumn } from '@aftermark/domain';
import { restoreFromDate, toPlainInteger } from './cellText';

/** Returns the text of a row's cell; empty for a blank cell or an absent column. */
export type CellReader = (column: AddressColumn) => string;

const LEADING_HOUSE_NUMBER = /^\S?\d+(?!\d|st|nd|rd|th)/i;
/** A word, or a grid street such as "300 S" after a house number. */
const STREET_TEXT = /\p{L}{2}|\S \d+ ?[NSEW]\b/iu;

function joinParts(parts: string[]): string {
  return parts.filter(Boolean).join(' ');
}

function composeHouseNumber(readCell: CellReader, numberText: string): string {
  const number = restoreFromDate(toPlainInteger(numberText), '-');
  if (/^(0*|-\d+)$/.test(number)) return '';
  // A prefix of digits is the first part of a hyphenated number, as in Queens and Hawaii.
  const prefix = readCell('houseNumberPrefix').replace(/^[1-9]\d*$/, '$&-');
  const suffix = restoreFromDate(readCell('houseNumberSuffix'), '/').replace(/^0?\.50*$/, '1/2');
  const isComplete = /\D/.test(number);
  const separator = /^[a-z]$/i.test(suffix) ? '' : ' ';
  return [
    isComplete && number.startsWith(prefix) ? '' : prefix,
    number,
    isComplete && number.endsWith(suffix) ? '' : separator + suffix,
  ]
    .join('')
    .trim();
}

function composeStreetName(readCell: CellReader): string {
  const name = readCell('streetName');
  const fullName = readCell('fullStreetName');
  // A column named "full name" that lacks the street name holds something else, such as the owner.
  if (fullName.toUpperCase().includes(name.toUpperCase())) return fullName;
  const nameWords = name.split(' ');

  /** Empty when the name column already has the part, as `nameWord`. */
  function readPart(column: AddressColumn, nameWord: string): string {
    const part = abbreviateStreetPart(readCell(column));
    return nameWords.length > 1 && part === abbreviateStreetPart(nameWord) ? '' : part;
  }
  return joinParts([
    readCell('preModifier'),
    readPart('preDirectional', nameWords[0]!),
    readCell('preType'),
    readCell('preSeparator'),
    name,
    readPart('streetType', nameWords.at(-1)!),
    readPart('postDirectional', nameWords.at(-1)!),
    readCell('postModifier'),
  ]);
}

/** The full address if the row has one, else the line that its parts make. Empty without a street. */
export function composeAddressLine(readCell: CellReader): string {
  const fullAddress = readCell('fullAddress');
  // In some exports, a column named "address" holds only the number, or only the street.
  if (STREET_TEXT.test(fullAddress)) {
    const houseNumber = LEADING_HOUSE_NUMBER.test(fullAddress)
      ? ''
      : composeHouseNumber(readCell, readCell('houseNumber'));
    return joinParts([houseNumber, fullAddress.replace(/^0+ /, '')]);
  }
  const streetName = composeStreetName(readCell);
  const houseNumber = composeHouseNumber(readCell, readCell('houseNumber') || fullAddress);
  const hasHouseNumber =
    streetName.startsWith(`${houseNumber} `) && streetName.split(' ').length > 2;
  return streetName && joinParts([hasHouseNumber ? '' : houseNumber, streetName]);
}

const BARE_IDENTIFIER = /^([^\s\d]*\d\S*|\S)$/;

/** A numeric column of a shapefile has 0 for no value. */
function readIdentifier(readCell: CellReader, column: AddressColumn): string {
  return restoreFromDate(toPlainInteger(readCell(column)), '-').replace(/^0$/, '');
}

/** "Bldg 2" for "2" or "Building 2". A name or kind, such as "Town Hall", identifies no unit. */
function composeUnitPart(designator: 'Bldg' | 'Floor', text: string): string {
  const identifier = text.replace(/ ?\b(bldg|building|floor|flr?)\b\.? ?/i, '');
  return BARE_IDENTIFIER.test(identifier) ? `${designator} ${identifier}` : '';
}

/** The floor is part of the unit only without a unit number, which already implies it. */
export function composeUnit(readCell: CellReader): string {
  const building = composeUnitPart('Bldg', readIdentifier(readCell, 'building'));
  const unit = readIdentifier(readCell, 'unit');
  if (unit === '')
    return joinParts([building, composeUnitPart('Floor', readIdentifier(readCell, 'floor'))]);
  const designator = readCell('unitType') || (building && 'Unit');
  return joinParts([building, BARE_IDENTIFIER.test(unit) ? designator : '', unit]);
}
