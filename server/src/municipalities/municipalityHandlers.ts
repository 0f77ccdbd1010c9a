import type { Municipality, municipalityRoutes } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { commitChange } from '../database/commitChange';
import { createFieldError, requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { toCountyKey, toPlaceKey } from '../places/placeKeys';
import type { ServerContext } from '../serverContext';
import { listMunicipalities, upsertMunicipalities } from './municipalityQueries';

type NewMunicipality = Omit<Municipality, 'id' | 'orgId' | 'active'>;

/** A name is unique within its county: New Jersey has five Washington townships. */
function getNameKey({ name, county }: NewMunicipality): string {
  return `${toPlaceKey(name)},${toCountyKey(county)}`;
}

function assertNameUnused(municipality: Municipality, stored: Municipality[]): void {
  const nameKey = getNameKey(municipality);
  const existing = stored.find(
    other => other.id !== municipality.id && getNameKey(other) === nameKey,
  );
  if (!existing) return;
  const hint = existing.active ? 'Use another name.' : 'Reactivate it, or use another name.';
  throw createFieldError('name', `${existing.name} is already in the list. ${hint}`);
}

/** Returns the `places` whose name and Census id are in neither `stored` nor an earlier place. */
function selectUnlistedPlaces(
  places: NewMunicipality[],
  stored: Municipality[],
): NewMunicipality[] {
  const nameKeys = new Set(stored.map(getNameKey));
  const placeIds = new Set(stored.map(municipality => municipality.externalPlaceId));
  return places.filter(place => {
    const nameKey = getNameKey(place);
    const isListed =
      nameKeys.has(nameKey) || (place.externalPlaceId && placeIds.has(place.externalPlaceId));
    nameKeys.add(nameKey);
    placeIds.add(place.externalPlaceId);
    return !isListed;
  });
}

function requireMunicipality(stored: Municipality[], id: string): Municipality {
  return requireFound(stored.find(municipality => municipality.id === id));
}

function buildMunicipality(orgId: string, fields: NewMunicipality): Municipality {
  return { id: randomUUID(), orgId, ...fields, active: true };
}

export function createMunicipalityHandlers(
  context: ServerContext,
): HandlersFor<typeof municipalityRoutes> {
  /** Stores and returns the rows that `getChanges` derives from the locked list. */
  function changeMunicipalities<Changes extends Municipality[] | [Municipality]>(
    organizationId: string,
    getChanges: (stored: Municipality[]) => Changes,
  ): Promise<Changes> {
    return commitChange(context, organizationId, async (transaction, changeSequence) => {
      const changes = getChanges(await listMunicipalities(transaction, organizationId));
      await upsertMunicipalities(transaction, changes, changeSequence);
      return changes;
    });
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

    async createMunicipality({ session: { user }, body }) {
      const [created] = await changeMunicipalities(user.orgId, stored => {
        const municipality = buildMunicipality(user.orgId, body);
        assertNameUnused(municipality, stored);
        return [municipality];
      });
      return created;
    },

    async importMunicipalities({ session: { user }, body }) {
      const municipalities = await changeMunicipalities(user.orgId, stored =>
        selectUnlistedPlaces(body.places, stored).map(place =>
          buildMunicipality(user.orgId, place),
        ),
      );
      return { municipalities };
    },

    async updateMunicipality({ session: { user }, params, body }) {
      const [updated] = await changeMunicipalities(user.orgId, stored => {
        const municipality = { ...requireMunicipality(stored, params.id), ...body };
        assertNameUnused(municipality, stored);
        return [municipality];
      });
      return updated;
    },
  };
}
