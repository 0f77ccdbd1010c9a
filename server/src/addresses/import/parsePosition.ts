import type { Position, SkipReason } from '@aftermark/domain';

/** About 1 cm. Rounding makes the CSV and GeoJSON exports of one layer equal. */
const COORDINATE_SCALE = 1e7;

const COORDINATE = /^([+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?) ?°? ?([NSEW])?$/i;
const WKT_POINT = /^(?:SRID=\d+;)?(?:MULTI)?POINT ?Z?M? ?\(\(? ?([^ ]+) ([^ ),]+)/i;
export const LINE_GEOMETRY_TEXT = 'LINESTRING';
/** A portal's location column may have the address before the pair. */
const LATITUDE_AND_LONGITUDE = /(?:^|\()(-?[\d.]+)°?, ?(-?[\d.]+)°?\)?$/;

/** Accepts a decimal comma, which is unambiguous because degrees have no thousands. */
export function parseCoordinate(text: string): number {
  const decimalText = text.includes('.') ? text.replace(/,(?=\d{3})/g, '') : text.replace(',', '.');
  const match = COORDINATE.exec(decimalText.replace(/^[−–]/, '-').replace(/^\((.+)\)$/, '-$1'));
  if (!match) return NaN;
  return /[SW]/i.test(match[2] ?? '') ? -Math.abs(Number(match[1])) : Number(match[1]);
}

// A bounding box, with a margin, around the states and territories.
function isUsLatitude(lat: number): boolean {
  return lat >= -15 && lat <= 72 && lat !== 0;
}

function isUsLongitude(lng: number): boolean {
  return Math.abs(lng) <= 180 && (lng <= -64 || lng >= 144);
}

export function isInUnitedStates(lat: number, lng: number): boolean {
  return isUsLatitude(lat) && isUsLongitude(lng);
}

export function isLatitudeText(text: string): boolean {
  return isUsLatitude(parseCoordinate(text));
}

export function isLongitudeText(text: string): boolean {
  return isUsLongitude(parseCoordinate(text));
}

export function parsePosition(latitudeText: string, longitudeText: string): Position | SkipReason {
  if (latitudeText === '' || longitudeText === '') return 'no_position';
  const [lat, lng] = [parseCoordinate(latitudeText), parseCoordinate(longitudeText)];
  if (Number.isNaN(lat) || Number.isNaN(lng)) return 'invalid_position';
  if (lat === 0 || lng === 0) return 'no_position';
  if (!isInUnitedStates(lat, lng)) {
    if (isInUnitedStates(lng, lat)) return 'swapped_axes';
    if (isInUnitedStates(lat, -lng)) return 'unsigned_longitude';
    if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return 'projected_position';
  }
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lng: Math.round(lng * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

/** X and Y of well-known text, "POINT (-72.49 44.20)", or of a city portal's "(44.20, -72.49)". */
export function splitGeometry(text: string): string[] | undefined {
  return WKT_POINT.exec(text)?.slice(1) ?? LATITUDE_AND_LONGITUDE.exec(text)?.slice(1).reverse();
}

export function parseGeometry(text: string): Position | SkipReason {
  if (text === '') return 'no_position';
  if (text.includes(LINE_GEOMETRY_TEXT)) return 'line_geometry';
  const [longitudeText, latitudeText] = splitGeometry(text) ?? [];
  return latitudeText && longitudeText
    ? parsePosition(latitudeText, longitudeText)
    : 'invalid_position';
}
