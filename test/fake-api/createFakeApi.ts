import { createApiClient, type AftermarkClient, type HttpAdapter } from '@aftermark/api-client';
import {
  ROLE_LABELS,
  SERVER_VERSION_HEADER,
  type Incident,
  type License,
  type Municipality,
  type Role,
  type User,
} from '@aftermark/domain';
import { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import packageJson from '../../server/package.json' with { type: 'json' };
import { addIncident, addMember, addMunicipality, createAccountHandlers } from './accountHandlers';
import { createCoverageHandlers } from './coverageHandlers';
import { dispatchRequest } from './dispatchRequest';
import { createFakeState, type FakeState } from './fakeState';
import { createGroupHandlers } from './groupHandlers';
import { createPhotoHandlers } from './photoHandlers';
import { createPullHandlers } from './pullHandlers';
import { createRecordHandlers } from './recordHandlers';

/** Never resolved: the adapter answers in process. */
const FAKE_URL = 'https://fake-api.invalid';

export interface FakeMember {
  user: User;
  token: string;
  client: AftermarkClient;
}

/** An in-memory API for one organization, with the same domain rules as the server. */
export interface FakeApi {
  url: string;
  httpAdapter: HttpAdapter;
  state: FakeState;
  organization: Record<Role, FakeMember> & {
    id: string;
    incident: Incident;
    municipality: Municipality;
  };
  createMember(role: Role): FakeMember;
  /** Starts another session. The token also works as the code of `POST /auth/token`. */
  createToken(userId: string): string;
  setLicense(license: Partial<License>): void;
  /** Delays each response. A request whose timeout is shorter takes effect and then times out. */
  setDelayMs(delayMs: number): void;
  /** During an outage no request reaches the API. */
  setOutage(isDown: boolean): void;
  /** Returns the function that restores the present data under a new epoch. */
  createBackup(): () => void;
}

export function createFakeApi({ changesPerPull = 500 } = {}): FakeApi {
  const state = createFakeState();
  const handlers = {
    ...createAccountHandlers(state),
    ...createRecordHandlers(state),
    ...createPullHandlers(state, changesPerPull),
    ...createGroupHandlers(state),
    ...createCoverageHandlers(state, changesPerPull),
    ...createPhotoHandlers(state),
  };
  const switches = { delayMs: 0, isDown: false };

  const httpAdapter: HttpAdapter = async config => {
    const { delayMs, isDown } = switches;
    if (isDown) throw new AxiosError('The fake API is down', AxiosError.ERR_NETWORK);
    const response = await dispatchRequest(state, handlers, config);
    const timeoutMs = config.timeout || Infinity;
    if (delayMs > 0)
      await new Promise(resolve => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
    if (delayMs >= timeoutMs)
      throw new AxiosError(`No response within ${timeoutMs} ms`, AxiosError.ETIMEDOUT);
    const headers = { ...response.headers, [SERVER_VERSION_HEADER]: packageJson.version };
    return { ...response, headers, statusText: '', config };
  };

  function createToken(userId: string): string {
    const token = randomUUID();
    state.userIdsByToken.set(token, userId);
    return token;
  }

  function createMember(role: Role): FakeMember {
    const number = state.members.size + 1;
    const user = addMember(state, {
      role,
      email: `${role}-${number}@example.org`,
      displayName: `${ROLE_LABELS[role]} ${number}`,
    });
    const token = createToken(user.id);
    return {
      user,
      token,
      client: createApiClient({ baseUrl: FAKE_URL, httpAdapter, getToken: () => token }),
    };
  }

  return {
    url: FAKE_URL,
    httpAdapter,
    state,
    organization: {
      id: state.organization.id,
      admin: createMember('admin'),
      reviewer: createMember('reviewer'),
      assessor: createMember('assessor'),
      incident: addIncident(state, {
        name: 'July Flood',
        hazardType: 'flood',
        startDate: '2024-07-10',
      }),
      municipality: addMunicipality(state, {
        name: 'Barre city',
        county: 'Washington County',
        externalPlaceId: null,
        lat: 44.1998,
        lng: -72.5085,
      }),
    },
    createMember,
    createToken,
    setLicense: license => void Object.assign(state.organization, license),
    setDelayMs: delayMs => void (switches.delayMs = delayMs),
    setOutage: isDown => void (switches.isDown = isDown),
    createBackup() {
      const backup = structuredClone(state);
      return () => void Object.assign(state, structuredClone(backup), { epoch: randomUUID() });
    },
  };
}
