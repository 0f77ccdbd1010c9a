import { createMatchProfile, type LinkFields } from '@aftermark/domain';
import { loadPointLinker } from '../addresses/countyLinkQueries';
import { selectProperties } from '../database/columnNames';
import { changeAssessments, type WriteContext } from './changeAssessments';

/** Bounds the time for which one transaction locks its organization's change counter. */
const RECORDS_PER_PAGE = 300;

interface LinkRow extends LinkFields {
  id: string;
  linkedPointId: number | null;
  changeSequence: number;
  arrivalOrder: number;
}

const LINK_COLUMNS = selectProperties('assessments', [
  ...['id', 'linkedPointId', 'changeSequence', 'arrivalOrder', 'addressPointId'],
  ...['municipalityId', 'street', 'unit', 'lat', 'lng', 'locationSource'],
]);

/**
 * Saves and regroups the records whose county link is out of date. Call it after the commit of a
 * change to the address points or their municipalities. A later call completes an interrupted one.
 */
export async function relinkAssessments(
  context: WriteContext,
  organizationId: string,
): Promise<void> {
  const { pool } = context;
  // The lock waits for a write that may have read the former points.
  const { rowCount: addressSetCount } = await pool.query(
    `SELECT FROM change_counters JOIN address_sets USING (org_id)
     WHERE org_id = $1 FOR SHARE OF change_counters`,
    [organizationId],
  );
  if (addressSetCount === 0) return;

  let lastRow: LinkRow | undefined;
  do {
    const { rows } = await pool.query<LinkRow>(
      `SELECT ${LINK_COLUMNS} FROM assessments
       WHERE org_id = $1 AND (change_sequence, arrival_order) > ($2, $3)
       ORDER BY change_sequence, arrival_order LIMIT ${RECORDS_PER_PAGE}`,
      [organizationId, lastRow?.changeSequence ?? 0, lastRow?.arrivalOrder ?? 0],
    );
    const sites = rows.map(createMatchProfile);
    const findLinkedPointId = await loadPointLinker(pool, organizationId, sites);
    const ids = sites
      .filter(site => findLinkedPointId(site) !== site.record.linkedPointId)
      .map(site => site.record.id);
    if (ids.length > 0) {
      await changeAssessments(context, organizationId, ids, recordsById =>
        [...recordsById.values()].map(record => ({ outcome: 'changed', record })),
      );
    }
    lastRow = rows[RECORDS_PER_PAGE - 1];
  } while (lastRow);
}
