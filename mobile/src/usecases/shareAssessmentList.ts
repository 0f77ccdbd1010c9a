import {
  encodeCsvHeader,
  encodeCsvRows,
  findNamedState,
  listExportColumns,
  NO_DISCLOSURE,
  type ExportRecord,
} from '@aftermark/domain';
import { findParcelIds } from '../repositories/addressRepository';
import { listOwnAssessments } from '../repositories/assessmentListRepository';
import { listMunicipalities } from '../repositories/referenceRepository';
import type { AssessmentListItem, OwnAssessmentFilter, PageCursor } from '../types/assessments';
import { shareBytes } from './shareBytes';
import type { UserContext } from './UserContext';

export interface ListShareRequest extends OwnAssessmentFilter {
  incidentName: string;
}

/** The phone has no Census places, so it knows a state only from the county's name. */
async function toExportRecords(
  { database }: UserContext,
  items: AssessmentListItem[],
  incidentName: string,
): Promise<ExportRecord[]> {
  const municipalities = await listMunicipalities(database);
  const parcelIdsByPointId = await findParcelIds(
    database,
    items.map(item => item.addressPointId),
  );
  return items.map(item => {
    const isCountKnown = item.syncState === 'synced';
    const county = municipalities.find(({ id }) => id === item.municipalityId)?.county ?? null;
    return {
      ...item,
      isCounted: item.status !== 'draft' && (isCountKnown ? item.isCounted : null),
      county,
      state: county && findNamedState(county),
      incidentName,
      parcelId: parcelIdsByPointId.get(item.addressPointId) ?? null,
    };
  });
}

/** Shares the records that Home lists for the same filter. It needs no connection. */
export async function shareAssessmentList(
  context: UserContext,
  { incidentName, ...filter }: ListShareRequest,
): Promise<void> {
  const columns = listExportColumns(NO_DISCLOSURE);
  let csv = encodeCsvHeader(columns);
  let cursor: PageCursor | null = null;
  do {
    const page = await listOwnAssessments(context.database, filter, cursor);
    csv += encodeCsvRows(columns, await toExportRecords(context, page.items, incidentName));
    cursor = page.nextCursor;
  } while (cursor);
  await shareBytes(context, `${incidentName} assessments`, 'csv', new TextEncoder().encode(csv));
}
