import { selectsVisits, type AssessmentFilters } from '../assessments/assessmentFilters';
import { OVERSIGHT_ROLES, type Role } from '../enumValues';
import { LIMITS } from '../limits';
import { FOLLOW_UP_LISTS } from '../overview/followUp';
import { formatCount, formatInteger } from '../presentation/format';
import type { ExportQuery, ExportSize } from './exportRoutes';

/**
 * The default of an export's `counted` filter. A need remains when its structure has no damage, so
 * a follow-up flag selects every property, as the follow-up list does.
 */
export function getDefaultCounted(role: Role, filters: AssessmentFilters): true | undefined {
  const listsNeeds = FOLLOW_UP_LISTS.some(list => list === filters.flag);
  return listsNeeds && OVERSIGHT_ROLES.includes(role) && !selectsVisits(filters) ? undefined : true;
}

/** Returns the message that refuses a file past its limit, or `null`. */
export function findExportSizeError(
  { format, layout }: Pick<ExportQuery, 'format' | 'layout'>,
  { recordCount, photoCount }: ExportSize,
): string | null {
  const { photosPerArchive, photosPerPacket, propertiesPerPacket } = LIMITS;
  if (format === 'zip' && photoCount > photosPerArchive)
    return `A ZIP can hold up to ${formatInteger(photosPerArchive)} photos, and these records have ${formatInteger(photoCount)}. Export one municipality or designation at a time.`;
  if (layout === 'packet' && (recordCount > propertiesPerPacket || photoCount > photosPerPacket))
    return `A packet can hold up to ${formatInteger(propertiesPerPacket)} properties and ${formatInteger(photosPerPacket)} photos, and this one has ${formatCount(recordCount, 'property', 'properties')} and ${formatCount(photoCount, 'photo')}. Filter by designation, municipality or area.`;
  return null;
}
