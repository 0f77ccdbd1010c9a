import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Position } from '../geography';

export const METERS_PER_FOOT = 0.3048;
export const INCHES_PER_FOOT = 12;
export const FEET_PER_MILE = 5_280;
const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const DECIMAL_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** "1 photo", "1,200 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "Barre · Residential". Empty parts are omitted. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "$31,200", or "$31,200.50" when `cents` is not a whole number of dollars. */
export function formatMoney(cents: number): string {
  return `$${(cents % 100 === 0 ? INTEGER_FORMAT : DECIMAL_FORMAT).format(cents / 100)}`;
}

/** Formats up to 10 `digits` as "(802) 555-0142 ext. 204"; a partial number gives a prefix. */
export function formatPhoneNumber(digits: string, extension?: string | null): string {
  if (extension) return `${formatPhoneNumber(digits)} ext. ${extension}`;
  if (digits.length <= 3) return digits;
  const prefix = `(${digits.slice(0, 3)}) ${digits.slice(3, 6)}`;
  return digits.length <= 6 ? prefix : `${prefix}-${digits.slice(6)}`;
}

/** `digits` is a stored 10-digit US number. A dialer pauses at the comma before `extension`. */
export function getTelephoneUrl(digits: string, extension?: string | null): string {
  return extension ? `tel:+1${digits},${extension}` : `tel:+1${digits}`;
}

/** Encodes `address`, so that a "?" or "&" in it cannot add headers to the message. */
export function getMailtoUrl(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

/** "112 Orchard Ave, Apt 2". A bare unit identifier such as "2B" gets the prefix "Unit". */
export function formatAddress({
  street,
  unit,
}: {
  street: string | null;
  unit: string | null;
}): string {
  if (!street) return 'No address yet';
  if (!unit) return street;
  return `${street}, ${/^([a-z]?-?\d+-?[a-z]?|[a-z])$/i.test(unit) ? `Unit ${unit}` : unit}`;
}

/** "20 ft", or "0.2 mi" from 1,000 feet. */
export function formatDistance(distanceM: number): string {
  const feet = Math.round(distanceM / METERS_PER_FOOT);
  return feet < 1_000 ? `${feet} ft` : `${(feet / FEET_PER_MILE).toFixed(1)} mi`;
}

export function formatPosition({ lat, lng }: Position, fractionDigits = 5): string {
  return `${lat.toFixed(fractionDigits)}, ${lng.toFixed(fractionDigits)}`;
}

/** "Jun 30, 2028", from an ISO 8601 date or timestamp, in the local time zone. */
export function formatDate(isoText: string): string {
  return format(parseISO(isoText), 'MMM d, yyyy');
}

export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), 'h:mm a');
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** "just now", "42 min ago", "3 hr ago", "2 days ago"; the date after a week. */
export function formatElapsedTime(timestamp: string, nowMs: number): string {
  const minutes = Math.floor((nowMs - Date.parse(timestamp)) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (days < 1) return `${hours} hr ago`;
  return days <= 7 ? `${formatCount(days, 'day')} ago` : formatDate(timestamp);
}

/** "840 KB", "12.5 MB", "3.1 GB", in the decimal units that phones show. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return `${byteCount && Math.max(1, Math.round(byteCount / 1e3))} KB`;
  return byteCount < 999_950_000
    ? `${(byteCount / 1e6).toFixed(1)} MB`
    : `${(byteCount / 1e9).toFixed(1)} GB`;
}

/** Keeps a short value such as "5 m" or "10:42 AM" on one line. */
export function insertNoBreakSpaces(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
