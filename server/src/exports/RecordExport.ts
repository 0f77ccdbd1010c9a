import type {
  AssessmentFilters,
  Disclosure,
  ExportColumn,
  Incident,
  Session,
} from '@aftermark/domain';
import type { MediaStore } from '../photos/mediaStore';
import type { ExportRow } from './recordQueries';
import type { RowSpool } from './rowSpool';

export interface ExportContext {
  session: Session;
  incident: Incident;
  disclosure: Disclosure;
  exportedAt: string;
  timeZone: string;
  mediaStore: MediaStore;
}

/** The input of each format's renderer. */
export interface RecordExport extends ExportContext {
  filters: AssessmentFilters;
  columns: ExportColumn[];
  records: RowSpool<ExportRow>;
}
