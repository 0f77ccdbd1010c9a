import { resolveAddressPoints, selectNearbyAddresses, type addressRoutes } from '@aftermark/domain';
import { readUpload } from '../dataFiles/readUpload';
import { HttpError, requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { listMunicipalities } from '../municipalities/municipalityQueries';
import type { ServerContext } from '../serverContext';
import { listPointsAround } from './addressQueries';
import { importAddresses } from './import/importAddresses';
import { previewAddresses } from './import/previewAddresses';
import {
  getAddressSummary,
  loadMunicipalityResolver,
  saveMapping,
} from './municipalityNameQueries';
import { readAddressPage } from './readAddressPage';

export function createAddressHandlers(
  { pool, notifyChanges }: ServerContext,
  relinkAssessments: (organizationId: string) => Promise<void>,
): HandlersFor<typeof addressRoutes> {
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
      await relinkAssessments(user.orgId);
      return getAddressSummary(pool, user.orgId);
    },

    previewAddressImport: ({ session: { user }, request, query }) =>
      readUpload(request, async bytes =>
        previewAddresses(bytes, query, await listMunicipalities(pool, user.orgId)),
      ),

    async importAddresses({ session: { user }, request, query }) {
      const report = await readUpload(request, bytes =>
        importAddresses(pool, user.orgId, bytes, query),
      );
      if (report.needsConfirmation) return report;
      notifyChanges(user.orgId);
      await relinkAssessments(user.orgId);
      return report;
    },
  };
}
