import { abbreviateStreetPart, type AddressColumn } from '@aftermark/domain';

/** Returns the text of a row's cell; empty for a blank cell or an absent column. */
export type CellReader = (column: AddressColumn) => string;

const LEADING_HOUSE_NUMBER = /^\S?\d+(?!\d|st|nd|rd|th)/i;

function joinParts(parts: string[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Undoes a spreadsheet's number format: "1,015.00" gives "1015". */
export function toPlainInteger(text: string): string {
  return (
    /^(\d+|\d{1,3}([,. ]\d{3})+)([.,]0{1,2}|\.0{4,})?$/.exec(text)?.[1]!.replace(/\D/g, '') ?? text
  );
}

function composeHouseNumber(readCell: CellReader, numberText: string): string {
  const number = toPlainInteger(numberText);
  if (/^(0*|-\d+)$/.test(number)) return '';
  const suffix = readCell('houseNumberSuffix');
  const separator = /^[a-z]$/i.test(suffix) ? '' : ' ';
  const hasSuffix = /\D/.test(number) && number.endsWith(suffix);
  return `${readCell('houseNumberPrefix')}${number}${hasSuffix ? '' : separator + suffix}`.trim();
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
  if (/\p{L}{2}/u.test(fullAddress)) {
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
  return toPlainInteger(readCell(column)).replace(/^0$/, '');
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
