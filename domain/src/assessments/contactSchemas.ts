import { LIMITS } from '../limits';
import {
  createTextSchema,
  defaultToNull,
  EMAIL_MESSAGE,
  EMAIL_PATTERN,
  type OptionalInputSchema,
} from '../primitives';

/** Returns the 10 digits of a US number, or `null` when `text` is not one. */
export function normalizePhoneNumber(text: string): string | null {
  if (/[a-z]/i.test(text) || /\+\s*[02-9]/.test(text)) return null;
  const digits = text.replace(/\D/g, '');
  const hasCountryCode = text.includes('+') || (digits.length === 11 && digits.startsWith('1'));
  const nationalDigits = hasCountryCode ? digits.slice(1) : digits;
  return nationalDigits.length === 10 ? nationalDigits : null;
}

const EXTENSION_DIGITS = `(\\d{1,${LIMITS.phoneExtensionLength}})`;
const EXTENSION_MARK = '(?:e?xt?n?|extension|[#,;])[\\s.:=#-]*';
const EXTENSION_PATTERN = new RegExp(`^(?:${EXTENSION_MARK})?${EXTENSION_DIGITS}$`, 'i');
const NUMBER_WITH_EXTENSION_PATTERN = new RegExp(
  `^(.*\\d)\\W*${EXTENSION_MARK}${EXTENSION_DIGITS}\\W*$`,
  'i',
);

/** Separates the number from a typed extension, until `normalizeFields` moves that to its field. */
export const EXTENSION_SEPARATOR = 'x';

function normalizePhoneText(text: string): string | null {
  const [, numberText = '', extension] = NUMBER_WITH_EXTENSION_PATTERN.exec(text) ?? [];
  const digits = normalizePhoneNumber(numberText);
  return digits ? `${digits}${EXTENSION_SEPARATOR}${extension}` : normalizePhoneNumber(text);
}

/** Returns "05641" or "05641-1234", or `null` when `text` is neither form. */
function normalizePostalCode(text: string): string | null {
  const match = /^(\d{5})(?:[\s\u2010-\u2015-]*(\d{4}))?$/.exec(text);
  return match ? match.slice(1).filter(Boolean).join('-') : null;
}

function createNormalizedSchema(
  maxLength: number,
  normalizeText: (text: string) => string | null,
  message: string,
): OptionalInputSchema<string | null> {
  return defaultToNull(createTextSchema(maxLength)).transform((text, context) => {
    if (!text) return null;
    const normalizedText = normalizeText(text);
    if (normalizedText === null) context.issues.push({ code: 'custom', message, input: text });
    return normalizedText;
  });
}

export const phoneNumberSchema = createNormalizedSchema(
  LIMITS.nameLength,
  normalizePhoneText,
  'Enter a 10-digit phone number, with the area code.',
);

export const phoneExtensionSchema = createNormalizedSchema(
  LIMITS.nameLength,
  text => EXTENSION_PATTERN.exec(text)?.[1] ?? null,
  `Enter an extension of up to ${LIMITS.phoneExtensionLength} digits.`,
);

export const postalCodeSchema = createNormalizedSchema(
  LIMITS.nameLength,
  normalizePostalCode,
  'Enter a 5-digit ZIP code, or ZIP+4.',
);

export const contactEmailSchema = createNormalizedSchema(
  LIMITS.emailLength,
  text => (EMAIL_PATTERN.test(text) ? text : null),
  EMAIL_MESSAGE,
);
