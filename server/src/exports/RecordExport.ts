import {
  listExportColumns,
  listPropertyExportColumns,
  type AssessmentFilters,
  type Disclosure,
  type FilterNames,
  type Incident,
  type PropertyExportColumn,
  type Session,
} from '@aftermark/domain';
import type { RelationName } from '../assessments/assessmentFilterSql';

/** Plain data, because it is copied to the render process. */
export interface ExportContext {
  session: Session;
  incident: Incident;
  disclosure: Disclosure;
  exportedAt: string;
  timeZone: string;
  mediaDirectory: string;
}

/** What each format's renderer gets beside the rows. */
export interface RecordExport extends ExportContext {
  relationName: RelationName;
  filters: AssessmentFilters;
  filterNames: FilterNames;
}

export function listRecordColumns({
  relationName,
  disclosure,
}: Pick<RecordExport, 'relationName' | 'disclosure'>): PropertyExportColumn[] {
  return relationName === 'properties'
    ? listPropertyExportColumns(disclosure)
    : listExportColumns(disclosure);
}
