import { normalizeAddress } from '../addresses/normalizeAddress';
import { LIMITS } from '../limits';

export type UnitList = { units: string[]; error?: never } | { units: []; error: string };

const RANGE_SEPARATOR = /\s*[-–—]\s*|\s+(?:to|through|thru)\s+/gi;
/** A prefix and the number or single letter that a range counts: "Apt 1", "A-12", "2B", "Lot C". */
const RANGE_END = /^(.*?)(\d+)$|^(.*[^a-z]|)([a-z])$/i;
const TOO_MANY_MESSAGE = `Enter up to ${LIMITS.recordsPerSelection} units at a time.`;

interface RangeEnd {
  prefix: string;
  text: string;
  isNumeric: boolean;
  ordinal: number;
}

function parseRangeEnd(label: string): RangeEnd | null {
  const match = RANGE_END.exec(label);
  if (!match) return null;
  const isNumeric = match[2] !== undefined;
  const text = (match[2] ?? match[4]!).toUpperCase();
  const ordinal = isNumeric ? Number(text) : text.charCodeAt(0);
  return { prefix: match[1] ?? match[3]!, text, isNumeric, ordinal };
}

/** `null` for the label of one unit, such as "2-B". */
function findRange(item: string): [firstUnit: RangeEnd, lastUnit: RangeEnd] | null {
  for (const { 0: separator, index } of item.matchAll(RANGE_SEPARATOR)) {
    const firstUnit = parseRangeEnd(item.slice(0, index));
    const lastUnit = parseRangeEnd(item.slice(index + separator.length));
    const isRange =
      firstUnit !== null &&
      firstUnit.isNumeric === lastUnit?.isNumeric &&
      firstUnit.prefix.toUpperCase().endsWith(lastUnit.prefix.toUpperCase());
    if (isRange) return [firstUnit, lastUnit];
  }
  return null;
}

function formatRangeUnit({ prefix, text, isNumeric }: RangeEnd, ordinal: number): string {
  const identifier = isNumeric ? String(ordinal) : String.fromCharCode(ordinal);
  return prefix + identifier.padStart(text.length, '0');
}

/** Expands `text`, such as "1-24" or "101-104, 2A-2D, Rear", to distinct unit labels. */
export function parseUnitList(text: string): UnitList {
  const unitsByKey = new Map<string, string>();
  for (const item of text.split(/[,;&]|\band\b/i).map(part => part.trim())) {
    const range = findRange(item);
    const unitCount = range ? range[1].ordinal - range[0].ordinal + 1 : 1;
    if (unitCount < 1) return { units: [], error: `Put the lower unit first in “${item}”.` };
    if (unitCount > LIMITS.recordsPerSelection) return { units: [], error: TOO_MANY_MESSAGE };
    for (let offset = 0; offset < unitCount; offset++) {
      const unit = range ? formatRangeUnit(range[0], range[0].ordinal + offset) : item;
      const { unitKey } = normalizeAddress(null, unit);
      if (unitKey !== '' && !unitsByKey.has(unitKey)) unitsByKey.set(unitKey, unit);
    }
  }
  return unitsByKey.size > LIMITS.recordsPerSelection
    ? { units: [], error: TOO_MANY_MESSAGE }
    : { units: [...unitsByKey.values()] };
}
