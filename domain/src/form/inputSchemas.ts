import { z } from 'zod';
import { EXTENSION_SEPARATOR, phoneNumberSchema } from '../assessments/contactSchemas';
import { formatPhoneNumber, INCHES_PER_FOOT } from '../presentation/format';
import { sanitizeText } from '../primitives';

const CENTS_BY_SUFFIX: Record<string, number> = { '': 100, k: 100_000, m: 100_000_000 };

const DECIMAL_PATTERN = /^(?:(?:\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.\d{0,2})?|\.\d{1,2})$/;
const MONEY_PATTERN = /^(?:\$|usd)? ?([\d.,][\d., ]*?) ?([km]?) ?(?:\$|usd|dollars?)?$/;
const DEPTH_PATTERN =
  /^(?:([\d.]+) ?(?:'|’|′|ft\.?|feet|foot)[ ,-]*)?(?:([\d.,]+) ?(?:"|”|''|′′|in\.?|inch|inches)?)?$/;

/** Parses US notation with at most two decimals. "200.000" and "1,5" are ambiguous and give `null`. */
function parseDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(/[, ]/g, '')) : null;
}

function parseCents(text: string): number | null {
  const [, amountText = '', suffix = ''] = MONEY_PATTERN.exec(text) ?? [];
  const amount = parseDecimal(amountText);
  return amount === null ? null : Math.round(amount * (CENTS_BY_SUFFIX[suffix] ?? 0));
}

function parseInches(text: string): number | null {
  const match = DEPTH_PATTERN.exec(text);
  if (!match) return null;
  const feet = parseDecimal(match[1] ?? '0');
  const inches = parseDecimal(match[2] ?? '0');
  return feet === null || inches === null ? null : feet * INCHES_PER_FOOT + inches;
}

/** Converts typed text to a number, and blank text to `null`. The caller checks the range. */
function createNumberInputSchema(
  parseText: (text: string) => number | null,
  message: string,
): z.ZodType<number | null, string> {
  return z.string().transform((input, context) => {
    const text = sanitizeText(input).normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
    if (text === '') return null;
    const value = parseText(text);
    if (value === null) context.issues.push({ code: 'custom', message, input });
    return value;
  });
}

/** Dollars as typed, such as "$200,000", "200000.50" or "200k", to cents. */
export const moneyInputSchema = createNumberInputSchema(
  parseCents,
  'Enter dollars like 200,000 or 200,000.50. Use a comma for thousands and a period for cents.',
);

export const countInputSchema = createNumberInputSchema(parseDecimal, 'Enter a whole number.');

export const percentInputSchema = createNumberInputSchema(
  text => parseDecimal(text.replace(/ ?(%|percent)$/, '')),
  'Enter a whole number from 0 to 100.',
);

/** A depth as typed, such as "30", "30 in" or "2 ft 6 in", to inches. */
export const depthInputSchema = createNumberInputSchema(
  parseInches,
  'Enter the depth in inches, like 30 or 2 ft 6 in.',
);

/** Formats a complete US number and splits off its extension. Any other `text` stays as typed. */
export function formatPhoneInput(text: string): { numberText: string; extension: string | null } {
  const [digits, extension = null] =
    phoneNumberSchema.safeParse(text).data?.split(EXTENSION_SEPARATOR) ?? [];
  return { numberText: digits ? formatPhoneNumber(digits) : text, extension };
}
