import { FEET_PER_MILE, formatCount, METERS_PER_FOOT } from '../presentation';
import type { BaseMapFile, BaseMapImportReport } from './baseMapRoutes';

/** "5,595 roads (1,840 miles) and 41 water features". */
export function describeBaseMapFile({ roadCount, roadLengthM, waterCount }: BaseMapFile): string {
  const mileCount = Math.ceil(roadLengthM / METERS_PER_FOOT / FEET_PER_MILE);
  return [
    roadCount > 0 && `${formatCount(roadCount, 'road')} (${formatCount(mileCount, 'mile')})`,
    waterCount > 0 && formatCount(waterCount, 'water feature'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** What the admin should check after an import. */
export function listBaseMapWarnings({ file, isAwayFromAddresses }: BaseMapImportReport): string[] {
  return [
    isAwayFromAddresses && 'None of your addresses is in its area. Is it the right county?',
    file.namedRoadCount < file.roadCount / 10 && 'Few of its roads have a name.',
    file.skippedCount > 0 &&
      `Skipped ${formatCount(file.skippedCount, 'feature')}: not a road or water, or with unusable coordinates.`,
  ].filter(warning => warning !== false);
}

export function describeBaseMapImport({ file, replacedNames }: BaseMapImportReport): string {
  const replacement = replacedNames.length > 0 ? ` It replaces ${replacedNames.join(', ')}.` : '';
  return `Imported ${describeBaseMapFile(file)}.${replacement}`;
}
