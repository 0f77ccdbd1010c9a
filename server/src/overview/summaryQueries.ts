import {
  addHeadlineTotals,
  createKeyedRecord,
  DESIGNATIONS,
  STRUCTURE_TYPES,
  sumByMunicipality,
  sumRecordGroups,
  type AssessmentCounts,
  type AssessmentFilters,
  type CountedTotals,
  type Figures,
  type HeadlineGroup,
  type Incident,
  type IncidentSummary,
  type User,
} from '@aftermark/domain';
import {
  buildFilterCondition,
  RELATIONS,
  selectRelation,
  type RelationName,
} from '../assessments/assessmentFilterSql';
import type { Queryable } from '../database/pool';
import { countUnresolvedEntries } from './followUpQueries';
import { buildHeadlineSelect, listRecordGroups } from './recordGroupQueries';

function toCountedTotals({ totals }: Figures): CountedTotals {
  return {
    countedTotal: totals.counted,
    countByDesignation: createKeyedRecord(DESIGNATIONS, name => totals[name]),
    countByStructureType: createKeyedRecord(STRUCTURE_TYPES, name => totals[name]),
    estimatedLossTotal: totals.estimatedLoss,
    noValueCount: totals.withoutValue,
  };
}

/** The receipt time replaces a submission time that shows the phone's clock to be wrong. */
async function listHourlyCounts(
  database: Queryable,
  { id, startDate }: Incident,
): Promise<IncidentSummary['hourlyCounts']> {
  const { rows } = await database.query<IncidentSummary['hourlyCounts'][number]>(
    `SELECT date_bin('1 hour',
         CASE WHEN submitted_at BETWEEN $2 AND received_at THEN submitted_at ELSE received_at END,
         'epoch') AS hour,
       count(*)
     FROM properties WHERE incident_id = $1 AND is_counted GROUP BY hour ORDER BY hour`,
    [id, startDate],
  );
  return rows;
}

export async function getIncidentSummary(
  database: Queryable,
  incident: Incident,
): Promise<IncidentSummary> {
  const [groups, hourlyCounts, followUp] = await Promise.all([
    listRecordGroups(database, incident),
    listHourlyCounts(database, incident),
    countUnresolvedEntries(database, incident.id),
  ]);
  const figures = sumRecordGroups(groups);
  const { totals } = figures;
  return {
    ...toCountedTotals(figures),
    ...figures.overview,
    excludedCount: totals.excluded,
    countsByGroup: figures.breakdown.countsByGroup,
    addressToVerifyCount: totals.addressesToVerify,
    outstandingPhotoCount: totals.outstandingPhotos,
    municipalities: sumByMunicipality(groups.filter(group => group.isCounted))
      .map(area => ({ municipalityId: area.id, name: area.name, ...toCountedTotals(area.figures) }))
      .sort((left, right) => right.countedTotal - left.countedTotal),
    hourlyCounts,
    followUp,
  };
}

export async function countRecords(
  database: Queryable,
  reader: User,
  incident: Incident,
  filters: AssessmentFilters,
): Promise<AssessmentCounts> {
  async function listGroups(relationName: RelationName): Promise<HeadlineGroup[]> {
    const values: unknown[] = [];
    const scope = { ...filters, incidentId: incident.id };
    const condition = await buildFilterCondition(database, relationName, reader, scope, values);
    const source = `${RELATIONS[relationName]} WHERE ${condition}`;
    return (await database.query(buildHeadlineSelect(incident, source), values)).rows;
  }
  const countRows = (groups: HeadlineGroup[]): number =>
    groups.reduce((sum, group) => sum + group.recordCount, 0);

  const [visitGroups, propertyGroups] = await Promise.all([
    listGroups('visits'),
    listGroups(selectRelation(reader, filters)),
  ]);
  const figures = sumRecordGroups([]);
  for (const group of propertyGroups) addHeadlineTotals(figures, group);
  return {
    recordCount: countRows(visitGroups),
    propertyCount: countRows(propertyGroups),
    countedTotal: figures.totals.counted,
    estimatedLossTotal: figures.totals.estimatedLoss,
    noValueCount: figures.totals.withoutValue,
  };
}
