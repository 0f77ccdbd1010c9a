import { FEET_PER_MILE, formatInteger, METERS_PER_FOOT } from '../presentation';

/** The largest 1, 2 or 5 times a power of ten that is at most `value`. */
function roundDownToStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find(step => step * power <= value) ?? 1);
}

/** A round distance in feet, or in miles from one mile, and its length on the screen. */
export function getScaleBar(
  metersPerPixel: number,
  maxWidthPx = 90,
): { label: string; widthPx: number } {
  const maxFeet = (maxWidthPx * metersPerPixel) / METERS_PER_FOOT;
  const [unit, maxCount] =
    maxFeet < FEET_PER_MILE ? ['ft', maxFeet] : ['mi', maxFeet / FEET_PER_MILE];
  const count = roundDownToStep(maxCount);
  return {
    label: `${formatInteger(count)} ${unit}`,
    widthPx: Math.round((maxWidthPx * count) / maxCount),
  };
}
