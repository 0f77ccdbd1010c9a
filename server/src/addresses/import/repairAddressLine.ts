// Faults of county files that the address normalizer, which serves typed addresses, would misread.
import { isStreetType, splitAddressLine } from '@aftermark/domain';

/** What a GIS leaves where it concatenates an absent value. "12 Null Rd" is a street. */
const TRAILING_NULLS = /( <?null>?)+$/i;
/** No town's name ends in one of these street types, as "Federal Way" and "Hartford CT" do in others. */
const COMMA_IN_STREET =
  /^(\d\S* (?:[^,]* )?([^ ,]+)), ?([a-z][^,]* (?:st|street|rd|road|ln|lane|ave|avenue|dr|drive|blvd|cir|pl|ter|trl|pkwy|hwy)\.?(?:$|,.*| (?:[NSEW]|[NS][EW]|apt|unit|ste|lot)\b.*| [#\d].*))/i;
/** A ZIP code of the Northeast begins with 0, and a unit does not. */
const FIVE_DIGIT_SUFFIX = /^(.*\S) +([1-9]\d{4})\s*$/;

function isCompleteStreet(line: string): boolean {
  return splitAddressLine(`${line} 1`).unit === '1';
}

/** Empty for a placeholder such as "NUMBER NULL". "41 Hollis, Brandt Ln" loses its comma. */
export function repairAddressLine(line: string): string {
  const text = line.replace(TRAILING_NULLS, '');
  if (text !== line && !/^\d\S* ./.test(text) && !isCompleteStreet(text)) return '';
  const [, start, lastWord, end] = COMMA_IN_STREET.exec(text) ?? [];
  const endsStreet =
    !start ||
    isStreetType(lastWord!) ||
    isCompleteStreet(start) ||
    splitAddressLine(start).unit !== '';
  return endsStreet ? text : `${start} ${end}`;
}

/** Tells from each batch of full addresses so far whether most of the file's end in one ZIP code. */
export function createZipSuffixDetector(): (cells: unknown[]) => boolean {
  let balance = 0;
  return cells => {
    const suffixesByStreet = new Map<string, Set<string>>();
    for (const cell of cells) {
      const line = typeof cell === 'string' ? cell.trimEnd() : '';
      const [street, suffix] = [line.slice(0, -5), line.slice(-6)];
      if (/^\s\d{5}$/.test(suffix))
        suffixesByStreet.set(street, (suffixesByStreet.get(street) ?? new Set()).add(suffix));
      else balance--;
    }
    for (const { size } of suffixesByStreet.values()) balance += size === 1 ? 1 : -size;
    return balance > 0;
  };
}

/** Splits "300 Tower St 11210" when the digits are not the ZIP code; returns `null` otherwise. */
export function splitFiveDigitUnit(
  line: string,
  postalCode: string | null,
  hasZipSuffixes: boolean,
): { line: string; unit: string } | null {
  const [, street, digits] = FIVE_DIGIT_SUFFIX.exec(line) ?? [];
  if (!street || !digits || street.includes(',')) return null;
  const isZipCode = postalCode ? digits.startsWith(postalCode.slice(0, 3)) : hasZipSuffixes;
  return !isZipCode && isCompleteStreet(street) ? { line: street, unit: digits } : null;
}
