import {
  DAY_MS,
  selectNearbyAddresses,
  type AddressPage,
  type AddressPoint,
  type Incident,
  type Member,
  type Municipality,
  type Role,
} from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { createFieldError, HttpError, requireFound } from '../../server/src/http/httpError';
import type { FakeHandlers, FakeRequest } from './fakeHandlers';
import type { FakeState } from './fakeState';

const INVITATION_DURATION_MS = 7 * DAY_MS;

export function addMember(
  state: FakeState,
  fields: Partial<Member> & { email: string; role: Role },
): Member {
  const member: Member = {
    id: randomUUID(),
    authSubject: randomUUID(),
    orgId: state.organization.id,
    displayName: fields.email,
    active: true,
    invitationExpiresAt: null,
    isInvitationQueued: false,
    invitationFailure: null,
    devices: [],
    ...fields,
  };
  state.members.set(member.id, member);
  return member;
}

export function saveEntity<Entity extends { id: string }>(
  state: FakeState,
  entitiesById: Map<string, Entity>,
  entity: Entity,
): Entity {
  entitiesById.set(entity.id, entity);
  state.changeLog.push(entity.id);
  return entity;
}

export function addIncident(
  state: FakeState,
  { newId = randomUUID(), ...fields }: FakeRequest<'createIncident'>['body'],
): Incident {
  const defaults = { open: true, population: null, perCapitaIndicator: null };
  return saveEntity(state, state.incidents, {
    id: newId,
    orgId: state.organization.id,
    ...defaults,
    ...fields,
  });
}

export function addMunicipality(
  state: FakeState,
  { newId = randomUUID(), ...fields }: FakeRequest<'createMunicipality'>['body'],
): Municipality {
  if (
    [...state.municipalities.values()].some(
      ({ name }) => name.toLowerCase() === fields.name.toLowerCase(),
    )
  ) {
    throw createFieldError('name', `${fields.name} is already in the list.`);
  }
  return saveEntity(state, state.municipalities, {
    id: newId,
    orgId: state.organization.id,
    active: true,
    ...fields,
  });
}

function toPageEntry(point: AddressPoint): AddressPage['points'][number] {
  const { addressPointId, street, unit, postalCode, municipalityId, lat, lng, structureValue } =
    point;
  return [
    Number(addressPointId),
    street,
    unit,
    postalCode,
    municipalityId,
    lat,
    lng,
    structureValue,
  ];
}

export function createAccountHandlers(state: FakeState): FakeHandlers {
  return {
    getHealth: () => ({ status: 'ok' }),
    /** The fake has no sign-in page: a member's token is also their authorization code. */
    exchangeCode({ body }) {
      if (!state.userIdsByToken.has(body.code)) throw new HttpError('unauthenticated');
      return { token: body.code };
    },
    getSession: ({ user }) => ({ user, organization: state.organization }),
    endSession({ token }) {
      state.userIdsByToken.delete(token);
      return {};
    },
    getLicense: () => state.organization,
    reportDevice({ user, params, body }) {
      const device = { ...params, ...body, lastSyncAt: new Date().toISOString() };
      user.devices = [device, ...user.devices.filter(({ id }) => id !== params.id)];
      return device;
    },

    listUsers: () => ({ users: [...state.members.values()] }),
    inviteUser({ body }) {
      if ([...state.members.values()].some(({ email }) => email === body.email)) {
        throw createFieldError('email', 'This person is already invited.');
      }
      const invitationExpiresAt = new Date(Date.now() + INVITATION_DURATION_MS).toISOString();
      return addMember(state, { ...body, invitationExpiresAt });
    },
    updateUser: ({ params, body }) =>
      Object.assign(requireFound(state.members.get(params.id)), body),

    listMunicipalities: () => ({ municipalities: [...state.municipalities.values()] }),
    createMunicipality: ({ body }) => addMunicipality(state, body),
    updateMunicipality: ({ params, body }) =>
      saveEntity(state, state.municipalities, {
        ...requireFound(state.municipalities.get(params.id)),
        ...body,
      }),
    searchPlaces: ({ query }) => ({
      places: state.places.filter(({ name }) =>
        name.toLowerCase().startsWith(query.q.toLowerCase()),
      ),
      isImported: state.places.length > 0,
    }),

    listIncidents: () => ({ incidents: [...state.incidents.values()] }),
    createIncident: ({ body }) => addIncident(state, body),
    updateIncident: ({ params, body }) =>
      saveEntity(state, state.incidents, {
        ...requireFound(state.incidents.get(params.id)),
        ...body,
      }),

    /** Every point is on the first page, and none changes afterwards. */
    pullAddresses: ({ query: { since } }) => ({
      points: since ? [] : state.addressPoints.map(toPageEntry),
      details: (since ? [] : state.addressPoints).map(
        ({ siteType = null, unitCount = null, parcelId = null }) => [siteType, unitCount, parcelId],
      ),
      deletedIds: [],
      mappings: since
        ? null
        : [...state.municipalities.keys()].map(id => ({ name: id, municipalityId: id })),
      isFirstPage: !since,
      totalCount: state.addressPoints.length,
      cursor: 'end',
      hasMore: false,
    }),
    reverseGeocode: ({ query }) => ({
      candidates: selectNearbyAddresses(query, state.addressPoints),
    }),
  };
}
