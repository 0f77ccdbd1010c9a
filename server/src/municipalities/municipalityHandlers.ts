import type { Municipality, municipalityRoutes, placeRoutes } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { commitChange } from '../database/changeCounter';
import type { Queryable } from '../database/pool';
import { createFieldError, requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { hasPlaces, searchPlaces } from '../places/placeQueries';
import type { ServerContext } from '../serverContext';
import { applyEdit } from '../users/applyEdit';
import { getNameKey, selectUnlistedPlaces, type NewMunicipality } from './listedPlaces';
import { listMunicipalities, upsertMunicipalities } from './municipalityQueries';

function assertNameUnused(municipality: Municipality, stored: Municipality[]): void {
  const nameKey = getNameKey(municipality);
  const existing = stored.find(
    other => other.id !== municipality.id && getNameKey(other) === nameKey,
  );
  if (!existing) return;
  const hint = existing.active ? 'Use another name.' : 'Reactivate it, or use another name.';
  throw createFieldError('name', `${existing.name} is already in the list. ${hint}`);
}

/** Returns the `places` whose name and Census id no earlier place has. */
function removeRepeatedPlaces(places: NewMunicipality[]): NewMunicipality[] {
  const nameKeys = new Set<string>();
  const placeIds = new Set<string | null>();
  return places.filter(place => {
    const nameKey = getNameKey(place);
    const isRepeated =
      nameKeys.has(nameKey) || (place.externalPlaceId && placeIds.has(place.externalPlaceId));
    nameKeys.add(nameKey);
    placeIds.add(place.externalPlaceId);
    return !isRepeated;
  });
}

function requireMunicipality(stored: Municipality[], id: string): Municipality {
  return requireFound(stored.find(municipality => municipality.id === id));
}

function buildMunicipality(
  organizationId: string,
  fields: NewMunicipality,
  id: string = randomUUID(),
): Municipality {
  return { id, orgId: organizationId, ...fields, active: true };
}

export function createMunicipalityHandlers(
  context: ServerContext,
  relinkAssessments: (organizationId: string) => Promise<void>,
  keepMatchedNames: (database: Queryable, renamed: Municipality) => Promise<void>,
): HandlersFor<typeof municipalityRoutes> {
  /** Stores and returns the rows that `getChanges` derives from the locked list. */
  async function changeMunicipalities<Changes extends Municipality[] | [Municipality]>(
    organizationId: string,
    getChanges: (stored: Municipality[], transaction: Queryable) => Changes | Promise<Changes>,
  ): Promise<Changes> {
    const savedChanges = await commitChange(
      context,
      organizationId,
      async (transaction, changeSequence) => {
        const stored = await listMunicipalities(transaction, organizationId);
        const changes = await getChanges(stored, transaction);
        await upsertMunicipalities(transaction, changes, changeSequence);
        return changes;
      },
    );
    // An address point belongs to the municipality that has its name.
    await relinkAssessments(organizationId);
    return savedChanges;
  }

  return {
    async listMunicipalities({ session }) {
      return { municipalities: await listMunicipalities(context.pool, session.user.orgId) };
    },

    async getMunicipality({ session, params }) {
      return requireMunicipality(
        await listMunicipalities(context.pool, session.user.orgId),
        params.id,
      );
    },

    async createMunicipality({ session: { user }, body: { newId, ...fields } }) {
      const [created] = await changeMunicipalities(user.orgId, stored => {
        const municipality =
          stored.find(({ id }) => id === newId) ?? buildMunicipality(user.orgId, fields, newId);
        assertNameUnused(municipality, stored);
        return [municipality];
      });
      return created;
    },

    async importMunicipalities({ session: { user }, body }) {
      const municipalities = await changeMunicipalities(user.orgId, async (stored, transaction) =>
        removeRepeatedPlaces(await selectUnlistedPlaces(transaction, body.places, stored)).map(
          place => buildMunicipality(user.orgId, place),
        ),
      );
      return { municipalities };
    },

    async updateMunicipality({ session: { user }, params, body }) {
      const listed = await listMunicipalities(context.pool, user.orgId);
      const renamed = { ...requireMunicipality(listed, params.id), ...body };
      assertNameUnused(renamed, listed);
      await keepMatchedNames(context.pool, renamed);
      const [updated] = await changeMunicipalities(
        user.orgId,
        async (stored, transaction): Promise<[Municipality]> => {
          const current = requireMunicipality(stored, params.id);
          const municipality = await applyEdit(transaction, user, current, body);
          assertNameUnused(municipality, stored);
          return [municipality];
        },
      );
      return updated;
    },
  };
}

export function createPlaceHandlers({ pool }: ServerContext): HandlersFor<typeof placeRoutes> {
  return {
    async searchPlaces({ session, query }) {
      const places = await searchPlaces(pool, query.q);
      const stored = await listMunicipalities(pool, session.user.orgId);
      const unlistedPlaces = new Set(await selectUnlistedPlaces(pool, places, stored));
      return {
        places: places.map(place => ({ ...place, isListed: !unlistedPlaces.has(place) })),
        isImported: places.length > 0 || (await hasPlaces(pool)),
      };
    },
  };
}
