import {
  countCoverage,
  getVisitedCount,
  NO_MUNICIPALITY_NAME,
  qualifyMunicipalityNames,
  sumNumbers,
  type Bounds,
  type Coverage,
  type CoverageFigures,
  type CoverageStatus,
  type Incident,
} from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { listMunicipalities } from '../municipalities/municipalityQueries';
import { loadStateParameters, selectAddressStates, UNLISTED_PROPERTIES } from './addressStateSql';
import { listAreas } from './areaQueries';

interface AddressGroup
  extends Bounds, Pick<CoverageFigures, 'addressCount' | 'requestCount' | 'disagreementCount'> {
  isListed: boolean;
  municipalityId: string | null;
  areaId: string | null;
  status: CoverageStatus;
}

function selectGroups(relation: string, isListed: boolean): string {
  return `SELECT ${isListed} AS "isListed", municipality_id AS "municipalityId", area_id AS "areaId",
      status, count(*) AS "addressCount", count(*) FILTER (WHERE has_open_request) AS "requestCount",
      count(*) FILTER (WHERE has_disagreement) AS "disagreementCount",
      min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east
    FROM ${relation} GROUP BY municipality_id, area_id, status`;
}

const GROUPS_SQL = `${selectGroups(selectAddressStates(), true)}
  UNION ALL ${selectGroups(UNLISTED_PROPERTIES, false)}`;

function sumGroups(groups: AddressGroup[]): CoverageFigures {
  const listValues = (name: keyof Bounds | 'requestCount' | 'disagreementCount'): number[] =>
    groups.map(group => group[name]);
  const bounds = {
    south: Math.min(...listValues('south')),
    west: Math.min(...listValues('west')),
    north: Math.max(...listValues('north')),
    east: Math.max(...listValues('east')),
  };
  return {
    ...countCoverage(groups),
    requestCount: sumNumbers(listValues('requestCount')),
    disagreementCount: sumNumbers(listValues('disagreementCount')),
    bounds: groups.length > 0 ? bounds : null,
  };
}

export async function getCoverage(database: Queryable, incident: Incident): Promise<Coverage> {
  const values = await loadStateParameters(database, incident);
  const { rows } = await database.query<AddressGroup>(GROUPS_SQL, values);
  const groups = rows.filter(group => group.isListed);
  const unlistedGroups = rows.filter(group => !group.isListed);

  const municipalities = [
    ...qualifyMunicipalityNames(await listMunicipalities(database, incident.orgId)).filter(
      ({ active }) => active,
    ),
    ...(groups.some(group => group.municipalityId === null)
      ? [{ id: null, name: NO_MUNICIPALITY_NAME }]
      : []),
  ];
  const areas = await listAreas(database, incident.id);
  return {
    ...sumGroups(groups),
    unlistedPropertyCount: countCoverage(unlistedGroups).damagedCount,
    municipalities: municipalities.map(({ id, name }) => {
      const figures = sumGroups(groups.filter(group => group.municipalityId === id));
      const isVisited =
        getVisitedCount(figures) > 0 || unlistedGroups.some(group => group.municipalityId === id);
      return { id, name, ...figures, isVisited };
    }),
    areas: areas.map(({ incidentId, pointRuns, ...area }) => ({
      ...area,
      ...sumGroups(groups.filter(group => group.areaId === area.id)),
    })),
    areaTotals: sumGroups(groups.filter(group => group.areaId !== null)),
  };
}
