import {
  LIMITS,
  resolveAddressPoints,
  selectNearbyAddresses,
  type addressRoutes,
} from '@aftermark/domain';
import type { Request } from 'express';
import { finished } from 'node:stream/promises';
import { createFieldError, HttpError, requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { listMunicipalities } from '../municipalities/municipalityQueries';
import type { ServerContext } from '../serverContext';
import { listPointsAround } from './addressQueries';
import { AddressImportError } from './import/AddressImportError';
import { importAddresses } from './import/importAddresses';
import { previewAddresses } from './import/previewAddresses';
import {
  getAddressSummary,
  loadMunicipalityResolver,
  saveMapping,
} from './municipalityNameQueries';
import { readAddressPage } from './readAddressPage';

/**
 * Discards the part of the body that `readFile` leaves before it settles, because an upload stalls
 * behind some proxies when the response arrives first.
 */
async function readUpload<Result>(
  request: Request,
  readFile: (bytes: AsyncIterable<Buffer>) => Promise<Result>,
): Promise<Result> {
  if (Number(request.get('Content-Length')) > LIMITS.addressFileBytes)
    throw new HttpError('payload_too_large');
  const bytes = request.iterator({ destroyOnReturn: false });
  try {
    return await readFile(bytes);
  } catch (error) {
    if (!(error instanceof AddressImportError)) throw error;
    throw createFieldError(error.optionNames[0] ?? 'file', error.message);
  } finally {
    await bytes.return?.();
    await finished(request.resume());
  }
}

export function createAddressHandlers({
  pool,
  notifyChanges,
}: ServerContext): HandlersFor<typeof addressRoutes> {
  return {
    async reverseGeocode({ session: { user }, query }) {
      const [points, resolveMunicipality] = await Promise.all([
        listPointsAround(pool, user.orgId, query),
        loadMunicipalityResolver(pool, user.orgId),
      ]);
      return {
        candidates: selectNearbyAddresses(query, resolveAddressPoints(points, resolveMunicipality)),
      };
    },

    pullAddresses: ({ session, query }) => readAddressPage(pool, session.user.orgId, query.since),

    getAddressSummary: ({ session }) => getAddressSummary(pool, session.user.orgId),

    async mapMunicipalityName({ session: { user }, body: { name, municipalityId } }) {
      if (municipalityId !== null) {
        requireFound(
          (await listMunicipalities(pool, user.orgId)).find(({ id }) => id === municipalityId),
        );
      }
      if (!(await saveMapping(pool, user.orgId, name, municipalityId)))
        throw new HttpError('not_found');
      notifyChanges(user.orgId);
      return getAddressSummary(pool, user.orgId);
    },

    previewAddressImport: ({ request, query }) =>
      readUpload(request, bytes => previewAddresses(bytes, query)),

    async importAddresses({ session: { user }, request, query }) {
      const report = await readUpload(request, bytes =>
        importAddresses(pool, user.orgId, bytes, query),
      );
      notifyChanges(user.orgId);
      return report;
    },
  };
}
