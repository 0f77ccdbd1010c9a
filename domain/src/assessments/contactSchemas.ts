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
  normalizePhoneNumber,
  'Enter a 10-digit phone number, with the area code.',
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
