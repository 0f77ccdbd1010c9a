// Without a house number, unit or position, the matcher cannot tell a changed row from another site
// on its road. Such a row therefore names its former version in `confirmedSameId`: a row of that
// road that the file no longer has, in an import with which the file shares an unchanged row.
import { groupItems, type AssessmentFields, type NormalizedAddress } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import type { IdentifiedRow } from './identifyRows';
import { listMissingRows } from './importQueries';

type Site = Pick<AssessmentFields, 'municipalityId' | 'structureType'> &
  Pick<NormalizedAddress, 'streetKey'>;

function getSiteKey({ municipalityId, structureType, streetKey }: Site): string {
  return [municipalityId, structureType, streetKey].join('|');
}

function isUnmatchable({ site }: IdentifiedRow): boolean {
  return site.houseNumber === null && site.unitKey === '' && site.position === null;
}

/** Sets `confirmedSameId` in `newRows`. `rows` are all readable rows of the file. */
export async function linkFormerRows(
  database: Queryable,
  rows: IdentifiedRow[],
  newRows: IdentifiedRow[],
): Promise<void> {
  const unmatchableRows = newRows.filter(isUnmatchable);
  const storedIds = rows.filter(row => row.isStored).map(row => row.id);
  if (unmatchableRows.length === 0 || storedIds.length === 0) return;
  const formerRowsBySite = groupItems(await listMissingRows(database, storedIds), getSiteKey);
  for (const { fields, site } of unmatchableRows) {
    const siteKey = getSiteKey({ ...fields, streetKey: site.streetKey });
    fields.confirmedSameId ??= formerRowsBySite.get(siteKey)?.shift()?.id ?? null;
  }
}
