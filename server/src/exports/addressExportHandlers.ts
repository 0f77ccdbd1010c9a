import { formatInteger, LIMITS, type addressExportRoutes } from '@aftermark/domain';
import { addParameter } from '../assessments/assessmentFilterSql';
import { ADDRESS_EXPRESSIONS, ADDRESS_ORDER } from '../coverage/addressListQueries';
import { buildAddressSource, loadStateParameters } from '../coverage/addressStateSql';
import { listAreas } from '../coverage/areaQueries';
import { createFieldError } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import type { DownloadSender } from './downloadSender';
import { toFileName } from './fileNames';
import { listAddressColumns } from './formats/addressTable';
import { createCsvEncoder } from './formats/csv';
import { formatZonedIsoDate } from './formatZonedTime';

export function createAddressExportHandlers(
  { pool }: ServerContext,
  sendDownload: DownloadSender,
): HandlersFor<typeof addressExportRoutes> {
  return {
    exportCoverageAddresses: ({
      session,
      params,
      query: { format, personalData, timeZone, ...filters },
      response,
    }) =>
      sendDownload({ session, response }, async (spoolRows, renderFile) => {
        const incident = await requireIncident(pool, session.user.orgId, params.id);
        const areas = await listAreas(pool, incident.id);
        const values = await loadStateParameters(pool, incident);
        const sortedAreaIds = format === 'pdf' ? areas.map(area => area.id) : [];
        const source = `FROM ${buildAddressSource(filters, values)}
          ORDER BY array_position(${addParameter(values, sortedAreaIds)}::uuid[], area_id), ${ADDRESS_ORDER}`;
        const query = { expressions: ADDRESS_EXPRESSIONS, source, values };
        const disclosure = { personalData: personalData && format !== 'pdf', specialNeeds: false };
        const csvEncoder = createCsvEncoder(listAddressColumns(disclosure));
        const spool = await spoolRows(query, format === 'csv' ? csvEncoder.encodeRows : undefined);
        if (format === 'pdf' && spool.rowCount > LIMITS.pointsPerArea) {
          throw createFieldError(
            'format',
            `Street sheets can list up to ${formatInteger(LIMITS.pointsPerArea)} addresses. Print one area or municipality at a time.`,
          );
        }

        const exportedAt = new Date().toISOString();
        const renderers = {
          csv: () => csvEncoder.composeFile(spool),
          xlsx: () => renderFile('addressWorkbook', { disclosure, exportedAt }, spool),
          pdf: () =>
            renderFile('surveySheets', { session, incident, exportedAt, timeZone, areas }, spool),
        };
        const areaName = areas.find(area => area.id === filters.areaId)?.name ?? '';
        const subject = format === 'pdf' ? 'street sheets' : 'addresses';
        return {
          ...disclosure,
          incidentId: incident.id,
          fileName: `${toFileName(`${incident.name} ${areaName}`)} ${subject} ${formatZonedIsoDate(exportedAt, timeZone)}.${format}`,
          format,
          filters: null,
          recordCount: spool.rowCount,
          content: renderers[format](),
        };
      }),
  };
}
