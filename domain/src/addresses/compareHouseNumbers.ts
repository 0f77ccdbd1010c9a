/** A wider span, such as "37-98", is a hyphenated house number and not a range. */
const MAX_RANGE_SPAN = 20;

/** The numbers on one side of the street that a range such as "12-16" covers; else empty. */
export function listRangeNumbers(houseNumber: string): string[] {
  const match = /^(\d{1,9})-([1-9]\d*)$/.exec(houseNumber);
  if (!match) return [];
  const start = Number(match[1]);
  const span = Number(match[2]) - start;
  if (span <= 0 || span > MAX_RANGE_SPAN || span % 2 !== 0) return [];
  return Array.from({ length: span / 2 + 1 }, (_, index) => String(start + 2 * index));
}

/** A house number of Queens or Hawaii as it is typed without its hyphen: "10405" for "104-5". */
export function removeHyphen(houseNumber: string): string {
  // "104-06" also reads as a range, and is then stored as "104-106".
  return houseNumber.replace(/-(\d+)/, (_match, end: string) =>
    (listRangeNumbers(houseNumber).length > 0 ? end.slice(-2) : end).padStart(2, '0'),
  );
}

/** True when the numbers are equal apart from a hyphen, or one is a range that covers the other. */
export function isSameHouseNumber(left: string, right: string): boolean {
  return (
    removeHyphen(left) === removeHyphen(right) ||
    listRangeNumbers(left).includes(right) ||
    listRangeNumbers(right).includes(left)
  );
}
