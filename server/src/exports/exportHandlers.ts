import {
  classifyFile,
  FEMA_SOURCE_FIELDS,
  findExportSizeError,
  formatAddress,
  getDefaultCounted,
  listFemaColumns,
  resolveDisclosure,
  type AssessmentFilters,
  type DocumentQuery,
  type ExportQuery,
  type exportRoutes,
  type ExportSelectionQuery,
  type PropertyExportColumn,
  type Session,
  type User,
} from '@aftermark/domain';
import { selectRelation } from '../assessments/assessmentFilterSql';
import { readInSnapshot } from '../database/transaction';
import { createFieldError, HttpError } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import type { DownloadSender } from './downloadSender';
import { listExportLog } from './exportLogQueries';
import { toFileName } from './fileNames';
import { createCsvEncoder } from './formats/csv';
import { createGeoJsonEncoder } from './formats/geoJson';
import { formatZonedIsoDate } from './formatZonedTime';
import { findFilterNames, findMunicipalityStates } from './nameQueries';
import { listRecordColumns, type ExportContext } from './RecordExport';
import {
  buildRecordQuery,
  getExportSize,
  readSheetRecord,
  type ExportRow,
  type RecordSelection,
} from './recordQueries';

const ENCODER_FACTORIES = { csv: createCsvEncoder<ExportRow>, geojson: createGeoJsonEncoder };
const RENDERER_NAMES = { xlsx: 'recordWorkbook', pdf: 'recordList', zip: 'photoArchive' } as const;
const LAYOUT_SUBJECTS = { fema_ia: 'homes for FEMA', packet: 'evidence packet' };
/** What a packet's page reads beside the fields of the columns. */
const PACKET_FIELDS = [
  'photos',
  'municipalityId',
  'municipalityLabel',
  'visitedAt',
  'createdAt',
  'source',
  'supersedesId',
] as const;
const FORBIDDEN_MESSAGE = 'Only a reviewer or an administrator can export personal data.';

function selectRecords(
  reader: User,
  incidentId: string,
  { counted, layout, ...listFilters }: ExportSelectionQuery,
): RecordSelection {
  const filters = {
    ...listFilters,
    incidentId,
    counted:
      counted === 'all' ? undefined : (counted ?? getDefaultCounted(reader.role, listFilters)),
  };
  const relationName = counted === 'all' ? 'visits' : selectRelation(reader, filters);
  return { relationName, reader, filters, isHomesOnly: layout === 'fema_ia' };
}

function listRowFields(
  { format, layout }: ExportQuery,
  columns: PropertyExportColumn[],
): readonly (keyof ExportRow)[] {
  if (layout === 'fema_ia') return FEMA_SOURCE_FIELDS;
  const fields = columns.map(column => column.field);
  if (layout === 'packet') return [...fields, ...PACKET_FIELDS];
  if (format === 'zip') return [...fields, 'municipalityLabel', 'photos'];
  return format === 'pdf' ? [...fields, 'municipalityLabel'] : fields;
}

function getFileName(
  { format, layout, flag }: ExportQuery,
  { incident, exportedAt, timeZone }: ExportContext,
): string {
  const parts = [
    toFileName(incident.name),
    flag === 'special_needs' && 'special-needs',
    layout ? LAYOUT_SUBJECTS[layout] : format === 'zip' ? 'photos' : 'assessments',
    formatZonedIsoDate(exportedAt, timeZone),
  ];
  return `${parts.filter(Boolean).join(' ')}.${format}`;
}

export function createExportHandlers(
  { pool, settings: { mediaDirectory } }: ServerContext,
  sendDownload: DownloadSender,
): HandlersFor<typeof exportRoutes> {
  async function getExportContext(
    {
      session,
      query,
    }: { session: Session; query: DocumentQuery & Pick<AssessmentFilters, 'flag'> },
    incidentId: string,
  ): Promise<ExportContext> {
    const incident = await requireIncident(pool, session.user.orgId, incidentId);
    const disclosure = resolveDisclosure(session.user.role, query);
    if (!disclosure) throw new HttpError('forbidden', FORBIDDEN_MESSAGE);
    const exportedAt = new Date().toISOString();
    return { session, incident, disclosure, exportedAt, timeZone: query.timeZone, mediaDirectory };
  }

  return {
    exportAssessments: request =>
      sendDownload(request, async (spoolRows, renderFile) => {
        const { user, organization } = request.session;
        const { format, personalData, specialNeeds, timeZone, ...selectionQuery } = request.query;
        const { layout } = selectionQuery;
        const context = await getExportContext(request, request.params.id);
        const { incident, disclosure } = context;
        const selection = selectRecords(user, incident.id, selectionQuery);
        if (format === 'zip' || layout === 'packet') {
          const message = findExportSizeError(request.query, await getExportSize(pool, selection));
          if (message) throw createFieldError('format', message);
        }

        const { relationName } = selection;
        const { incidentId, ...filters } = selection.filters;
        const columns = listRecordColumns({ relationName, disclosure });
        const statesByMunicipalityId = await findMunicipalityStates(pool, organization);
        const query = await buildRecordQuery(
          pool,
          selection,
          { incidentName: incident.name, statesByMunicipalityId },
          listRowFields(request.query, columns),
        );
        const logEntry = {
          ...classifyFile(disclosure, filters),
          incidentId: incident.id,
          fileName: getFileName(request.query, context),
          format,
          filters,
        };

        if (format === 'csv' || format === 'geojson') {
          const encoder = ENCODER_FACTORIES[format](
            layout === 'fema_ia' ? listFemaColumns(incident, disclosure, timeZone) : columns,
          );
          const spool = await spoolRows(query, encoder.encodeRows);
          return { ...logEntry, recordCount: spool.rowCount, content: encoder.composeFile(spool) };
        }
        const filterNames = await findFilterNames(pool, organization.id, filters);
        const spool = await spoolRows(query);
        const content = renderFile(
          layout === 'packet' ? 'evidencePacket' : RENDERER_NAMES[format],
          { ...context, relationName, filters, filterNames },
          spool,
        );
        return { ...logEntry, recordCount: spool.rowCount, content };
      }),

    async getExportSize({ session: { user }, params, query }) {
      const incident = await requireIncident(pool, user.orgId, params.id);
      return getExportSize(pool, selectRecords(user, incident.id, query));
    },

    downloadPropertySheet: request =>
      sendDownload(request, async (_spoolRows, renderFile) => {
        const { user } = request.session;
        const record = await readInSnapshot(pool, transaction =>
          readSheetRecord(transaction, request.params.id, user),
        );
        const context = await getExportContext(request, record.incidentId);
        const { personalData } = context.disclosure;
        const { reviewComments = personalData } = request.query;
        if (reviewComments && !personalData) throw new HttpError('forbidden', FORBIDDEN_MESSAGE);
        return {
          ...context.disclosure,
          incidentId: record.incidentId,
          fileName: `${toFileName(formatAddress(record))} property sheet.pdf`,
          format: 'pdf',
          filters: null,
          recordCount: 1,
          content: renderFile('propertySheet', { ...context, record, reviewComments }),
        };
      }),

    async listExportLog({ session, params, query }) {
      const incident = await requireIncident(pool, session.user.orgId, params.id);
      return listExportLog(pool, incident.id, query.cursor);
    },
  };
}
