import { LIMITS, type importRoutes } from '@aftermark/domain';
import { createPacer } from '../dataFiles/createPacer';
import { DataFileError } from '../dataFiles/DataFileError';
import { selectLayer, type DataLayer } from '../dataFiles/dataLayer';
import { readDataFile } from '../dataFiles/readDataFile';
import { readUpload } from '../dataFiles/readUpload';
import type { HandlersFor, RouteRequest } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { listImports } from './importQueries';
import { planImport, type ImportPlan } from './planImport';
import { previewImport } from './previewImport';
import { countKnownHeaders } from './proposeColumns';
import { readSheet, SIZE_LIMIT_MESSAGE } from './readSheet';
import { runImport } from './runImport';
import { encodeUnreadableRows } from './skippedRows';
import { undoImport } from './undoImport';

type UploadRequest = Pick<
  RouteRequest<'importSpreadsheet'>,
  'session' | 'params' | 'query' | 'request'
>;

export function createImportHandlers(context: ServerContext): HandlersFor<typeof importRoutes> {
  const { pool } = context;

  function openUpload<Result>(
    { request, query: { encoding } }: UploadRequest,
    readLayers: (layers: DataLayer[]) => Promise<Result>,
  ): Promise<Result> {
    return readUpload(request, bytes => {
      if (Number(request.get('Content-Length')) > LIMITS.importFileBytes)
        throw new DataFileError(SIZE_LIMIT_MESSAGE);
      const options = { encoding, countKnownHeaders, yieldToRequests: createPacer(pool, 0) };
      return readDataFile(bytes, options, ({ layers }) => readLayers(layers));
    });
  }

  async function planUpload(input: UploadRequest): Promise<ImportPlan> {
    const incident = await requireIncident(pool, input.session.user.orgId, input.params.id);
    const sheet = await openUpload(input, layers =>
      readSheet(selectLayer(layers, input.query.layer)),
    );
    return planImport(pool, incident, sheet, input.query);
  }

  return {
    importSpreadsheet: async input =>
      runImport(context, input.session.user, await planUpload(input)),

    async previewSpreadsheet(input) {
      const { layer } = input.query;
      const incident = await requireIncident(pool, input.session.user.orgId, input.params.id);
      const { layerNames, sheet } = await openUpload(input, async layers => ({
        layerNames: layers.map(({ name }) => name),
        sheet: layer || layers.length === 1 ? await readSheet(selectLayer(layers, layer)) : null,
      }));
      const plan = sheet && (await planImport(pool, incident, sheet, input.query));
      return { layerNames, sheet: plan && (await previewImport(pool, plan)) };
    },

    async extractUnreadableRows(input) {
      const { sheet, skippedRows } = await planUpload(input);
      input.response
        .attachment('unreadable-rows.csv')
        .send(encodeUnreadableRows(sheet.headers, skippedRows));
    },

    async listImports({ session, params }) {
      const incident = await requireIncident(pool, session.user.orgId, params.id);
      return { imports: await listImports(pool, incident.id) };
    },

    async undoImport({ session, params }) {
      await undoImport(context, session.user, params.id);
      return params;
    },
  };
}
