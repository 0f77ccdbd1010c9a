import { createKeyedRecord } from '../groupItems';
import {
  REPORT_TOTAL_NAMES,
  type ReportArea,
  type ReportContent,
  type StoredReportArea,
  type StoredReport,
} from './reportSchemas';
import {
  sumByMunicipality,
  sumRecordGroups,
  type Figures,
  type RecordGroup,
} from './sumRecordGroups';

type ReportAreas = Pick<ReportContent, 'jurisdiction' | 'municipalities'>;

/** The figures of the jurisdiction and of each municipality, and their changes. */
export function buildReportAreas(
  jurisdictionName: string,
  groups: readonly RecordGroup[],
  previousReport: StoredReport | null,
): ReportAreas {
  const toArea = (
    name: string,
    { overview, ...figures }: Figures,
    previousArea: StoredReportArea | undefined,
  ): ReportArea => ({
    name,
    ...figures,
    changes:
      previousReport &&
      createKeyedRecord(
        REPORT_TOTAL_NAMES,
        totalName => figures.totals[totalName] - (previousArea?.totals[totalName] ?? 0),
      ),
    previousBreakdown: previousReport && ((previousArea ?? sumRecordGroups([])).breakdown ?? null),
  });
  const previousAreasById = new Map(previousReport?.municipalities.map(area => [area.id, area]));
  return {
    jurisdiction: toArea(jurisdictionName, sumRecordGroups(groups), previousReport?.jurisdiction),
    // A municipality that has lost all its records remains, so that its decrease is reported.
    municipalities: sumByMunicipality(groups, previousReport?.municipalities).map(
      ({ id, name, figures }) => ({ id, ...toArea(name, figures, previousAreasById.get(id)) }),
    ),
  };
}
