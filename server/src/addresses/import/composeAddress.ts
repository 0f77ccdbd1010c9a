import { abbreviateStreetPart, type AddressColumn } from '@aftermark/domain';
import { restoreFromDate, toPlainInteger, type CellReader } from './cellText';

const LEADING_HOUSE_NUMBER = /^\S?\d+(?!\d|st|nd|rd|th)/i;
/** A word, or a grid street such as "300 S" after a house number. */
const STREET_TEXT = /\p{L}{2}|\S \d+ ?[NSEW]\b/iu;
const UNIT_AFTER_NUMBER =
  /(?<=\S),? ?(?:#|\b(?:unit|apt|apartment|ste|suite|lot|bldg|trlr|spc|rm)\b).*$/i;
const DECIMAL_HALF = /^(\d+)[.,](?:50?|50{3,})(?= |$)/;

function joinParts(parts: string[]): string {
  return parts.filter(Boolean).join(' ');
}

function composeHouseNumber(readCell: CellReader, numberText: string): string {
  const number = restoreFromDate(
    toPlainInteger(numberText.replace(UNIT_AFTER_NUMBER, '')),
    '-',
  ).replace(DECIMAL_HALF, '$1 1/2');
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
  const numberText = readCell('houseNumber');
  // A full address that was concatenated from the parts has their unit before the street.
  const fullAddress = readCell('fullAddress').replace(numberText, text =>
    text.replace(UNIT_AFTER_NUMBER, ''),
  );
  // In some exports, a column named "address" holds only the number, or only the street.
  if (STREET_TEXT.test(fullAddress)) {
    const houseNumber = LEADING_HOUSE_NUMBER.test(fullAddress)
      ? ''
      : composeHouseNumber(readCell, numberText);
    return joinParts([
      houseNumber,
      fullAddress.replace(/^0+ /, '').replace(DECIMAL_HALF, '$1 1/2'),
    ]);
  }
  const streetName = composeStreetName(readCell);
  const houseNumber = composeHouseNumber(readCell, numberText || fullAddress);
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

/** The building and unit, without the floor. `lineUnit` applies when no cell has a unit. */
export function composeUnit(readCell: CellReader, lineUnit = ''): string {
  const building = composeUnitPart('Bldg', readIdentifier(readCell, 'building'));
  const unit =
    readIdentifier(readCell, 'unit') ||
    (UNIT_AFTER_NUMBER.exec(readCell('houseNumber'))?.[0].replace(/^,? ?(#|unit\b)? ?/i, '') ??
      lineUnit);
  if (unit === '') return building;
  const designator = readCell('unitType') || (building && 'Unit');
  const namedUnit = joinParts([BARE_IDENTIFIER.test(unit) ? designator : '', unit]);
  const ownBuilding = composeUnitPart(
    'Bldg',
    /\b(bldg|building)\b\.? ?[^\s,]+/i.exec(namedUnit)?.[0] ?? '',
  );
  return ownBuilding.toUpperCase() === building.toUpperCase()
    ? namedUnit
    : joinParts([building, namedUnit]);
}

/** Empty for a row with a unit number, which already implies its floor. */
export function composeFloor(readCell: CellReader, unit: string): string {
  return /^(Bldg \S+)?$/i.test(unit)
    ? composeUnitPart('Floor', readIdentifier(readCell, 'floor'))
    : '';
}
