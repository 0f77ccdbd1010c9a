import {
  formatAddress,
  formatInteger,
  LIMITS,
  listExportColumns,
  resolveDisclosure,
  type DocumentQuery,
  type ExportFormat,
  type exportRoutes,
  type Session,
} from '@aftermark/domain';
import { readAssessment } from '../assessments/assessmentQueries';
import { createFieldError, HttpError, requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { findIncident } from '../incidents/incidentQueries';
import { listMunicipalities } from '../municipalities/municipalityQueries';
import { createMediaStore } from '../photos/mediaStore';
import type { ServerContext } from '../serverContext';
import type { DownloadSender, FileContent } from './downloadSender';
import { listExportLog } from './exportLogQueries';
import { toFileName } from './fileNames';
import { renderCsv } from './formats/csv';
import { renderGeoJson } from './formats/geoJson';
import { renderPhotoArchive } from './formats/photoArchive';
import { renderPropertySheet } from './formats/propertySheet';
import { renderRecordList } from './formats/recordList';
import { renderRecordWorkbook } from './formats/recordWorkbook';
import { formatZonedIsoDate } from './formatZonedTime';
import type { ExportContext, RecordExport } from './RecordExport';
import { buildRecordQuery, countPhotos, type ExportRow } from './recordQueries';

const RENDERERS: Record<ExportFormat, (recordExport: RecordExport) => FileContent> = {
  csv: ({ columns, records }) => renderCsv(columns, records.readBatches()),
  xlsx: renderRecordWorkbook,
  geojson: renderGeoJson,
  pdf: renderRecordList,
  zip: renderPhotoArchive,
};

function assertArchiveSize(photoCount: number): void {
  if (photoCount <= LIMITS.photosPerArchive) return;
  throw createFieldError(
    'format',
    `A ZIP can hold up to ${formatInteger(LIMITS.photosPerArchive)} photos, and these records have ${formatInteger(photoCount)}. Export one municipality or designation at a time.`,
  );
}

export function createExportHandlers(
  { pool, settings }: ServerContext,
  sendDownload: DownloadSender,
): HandlersFor<typeof exportRoutes> {
  const mediaStore = createMediaStore(settings.mediaDirectory);

  async function getExportContext(
    { session, query }: { session: Session; query: DocumentQuery },
    incidentId: string,
  ): Promise<ExportContext> {
    const incident = requireFound(await findIncident(pool, session.user.orgId, incidentId));
    const disclosure = resolveDisclosure(session.user.role, query);
    if (!disclosure)
      throw new HttpError(
        'forbidden',
        'Only a reviewer or an administrator can export personal data.',
      );
    const exportedAt = new Date().toISOString();
    return { session, incident, disclosure, exportedAt, timeZone: query.timeZone, mediaStore };
  }

  return {
    exportAssessments: request =>
      sendDownload(request, async spoolRows => {
        const { user } = request.session;
        const { format, personalData, specialNeeds, timeZone, counted, ...listFilters } =
          request.query;
        const context = await getExportContext(request, request.params.id);
        const { incident, disclosure, exportedAt } = context;
        const filters = { ...listFilters, counted: counted === 'all' ? undefined : counted };
        const scope = { ...filters, incidentId: incident.id };

        const columns = listExportColumns(disclosure);
        const fieldNames = columns.map<keyof ExportRow>(column => column.field);
        if (format === 'zip') {
          assertArchiveSize(await countPhotos(pool, user, scope));
          fieldNames.push('photos');
        }
        const records = await spoolRows<ExportRow>(buildRecordQuery(user, scope, fieldNames));
        const subject = format === 'zip' ? 'photos' : 'assessments';
        return {
          ...disclosure,
          incidentId: incident.id,
          fileName: `${toFileName(incident.name)} ${subject} ${formatZonedIsoDate(exportedAt, timeZone)}.${format}`,
          format,
          filters,
          recordCount: records.rowCount,
          content: RENDERERS[format]({ ...context, filters, columns, records }),
        };
      }),

    downloadPropertySheet: request =>
      sendDownload(request, async () => {
        const { user } = request.session;
        const assessment = await readAssessment(pool, request.params.id, user);
        const context = await getExportContext(request, assessment.incidentId);
        const municipalities = await listMunicipalities(pool, user.orgId);
        const municipalityName =
          municipalities.find(({ id }) => id === assessment.municipalityId)?.name ?? null;
        return {
          ...context.disclosure,
          incidentId: assessment.incidentId,
          fileName: `${toFileName(formatAddress(assessment))} property sheet.pdf`,
          format: 'pdf',
          filters: null,
          recordCount: 1,
          content: renderPropertySheet({ ...assessment, municipalityName }, context),
        };
      }),

    async listExportLog({ session, params, query }) {
      const incident = requireFound(await findIncident(pool, session.user.orgId, params.id));
      return listExportLog(pool, incident.id, query.cursor);
    },
  };
}
