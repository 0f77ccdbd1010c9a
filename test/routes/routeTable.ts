import type { AftermarkClient, RequestInput } from '@aftermark/api-client';
import type { Role, RouteName } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { createOutcome, requestVisit } from '../support/api/coverage';
import { createPhotoEntry, sendReview, submitAssessment } from '../support/api/assessmentWrites';
import { requestCode } from '../support/api/signIn';
import { uploadPhoto } from '../support/api/testPhotos';
import type { TestMember, TestOrganization, TestServer } from '../support/server/testServer';
import { createMapUpload, ROAD } from '../support/api/baseMapFiles';
import {
  ensurePointId,
  createAreaInput,
  createAssessmentParams,
  createBaseMapFileParams,
  createAttachmentParams,
  createDecisionInput,
  createEmptyInput,
  createInvitationInput,
  createInvitationParams,
  createRestoreParams,
  createResubmission,
  createSpreadsheetInput,
  createWithdrawnDraft,
  getIncidentParams,
  submitPhotoEntry,
  toIdParams,
  type RouteFixture,
} from './routeInputs';

interface RouteRow<Input> {
  /** Stated here, independently of the route catalog, so that a wrong catalog entry fails. */
  allowed: 'anonymous' | 'any session' | Role[];
  /** Creates the data that the route needs, and returns a request that succeeds when allowed. */
  createInput(fixture: RouteFixture): Input | Promise<Input>;
}

const MEMBERS: Role[] = ['assessor', 'reviewer', 'admin'];
const AUTHORS: Role[] = ['assessor', 'admin'];
const OVERSIGHT: Role[] = ['reviewer', 'admin'];
const ADMINS: Role[] = ['admin'];

const POSITION = { lat: 44.2, lng: -72.5 };
const BOUNDS = { south: 44, west: -73, north: 45, east: -72 };
const PLACE = { name: 'Berlin town', county: 'Washington County', ...POSITION };
const ADDRESS_FILE = new Blob(['address,city,latitude,longitude\n31 Onward St,Barre,44.2,-72.5\n']);

/** One row for each route of the catalog. The access test and the malformed input test read it. */
export const ROUTE_TABLE: { [Name in RouteName]: RouteRow<RequestInput<Name>> } = {
  getHealth: { allowed: 'anonymous', createInput: createEmptyInput },
  getMediaHealth: { allowed: 'anonymous', createInput: createEmptyInput },
  exchangeCode: {
    allowed: 'anonymous',
    createInput: async ({ serverUrl, reviewer: { user, password } }) => ({
      body: await requestCode(serverUrl, { email: user.email, password }),
    }),
  },
  getSession: { allowed: 'any session', createInput: createEmptyInput },
  endSession: { allowed: 'any session', createInput: createEmptyInput },
  getLicense: { allowed: MEMBERS, createInput: createEmptyInput },

  listUsers: { allowed: ADMINS, createInput: createEmptyInput },
  getUser: { allowed: ADMINS, createInput: ({ reviewer }) => toIdParams(reviewer.user) },
  inviteUser: { allowed: ADMINS, createInput: createInvitationInput },
  inviteUsers: {
    allowed: ADMINS,
    createInput: () => ({
      body: { emails: [createInvitationInput().body.email], role: 'assessor' },
    }),
  },
  updateUser: {
    allowed: ADMINS,
    createInput: ({ reviewer }) => ({ ...toIdParams(reviewer.user), body: { active: true } }),
  },
  resendInvitation: { allowed: ADMINS, createInput: createInvitationParams },
  revokeInvitation: { allowed: ADMINS, createInput: createInvitationParams },
  revokeSessions: { allowed: ADMINS, createInput: ({ assessor }) => toIdParams(assessor.user) },

  listMunicipalities: { allowed: MEMBERS, createInput: createEmptyInput },
  getMunicipality: {
    allowed: MEMBERS,
    createInput: ({ municipality }) => toIdParams(municipality),
  },
  createMunicipality: { allowed: ADMINS, createInput: () => ({ body: PLACE }) },
  importMunicipalities: { allowed: ADMINS, createInput: () => ({ body: { places: [PLACE] } }) },
  updateMunicipality: {
    allowed: ADMINS,
    createInput: ({ municipality }) => ({ ...toIdParams(municipality), body: POSITION }),
  },
  searchPlaces: { allowed: ADMINS, createInput: () => ({ query: { q: 'Barre' } }) },

  listIncidents: { allowed: MEMBERS, createInput: createEmptyInput },
  getIncident: { allowed: MEMBERS, createInput: getIncidentParams },
  createIncident: {
    allowed: ADMINS,
    createInput: () => ({
      body: { name: 'Ice Storm', hazardType: 'winter', startDate: '2025-01-09' },
    }),
  },
  updateIncident: {
    allowed: ADMINS,
    createInput: ({ incident }) => ({ ...toIdParams(incident), body: { population: 60_000 } }),
  },

  saveAssessment: {
    allowed: AUTHORS,
    async createInput(fixture) {
      const { id, ...body } = await createResubmission(fixture);
      return { params: { id }, body };
    },
  },
  saveAssessments: {
    allowed: AUTHORS,
    createInput: async fixture => ({ body: { assessments: [await createResubmission(fixture)] } }),
  },
  listAssessments: { allowed: MEMBERS, createInput: () => ({ query: { limit: 1 } }) },
  getAssessment: { allowed: MEMBERS, createInput: createAssessmentParams },
  deleteAssessment: {
    allowed: AUTHORS,
    createInput: async fixture => toIdParams(await createWithdrawnDraft(fixture)),
  },
  reviewAssessment: {
    allowed: OVERSIGHT,
    async createInput(fixture) {
      const submitted = await submitAssessment(fixture);
      const isReopening = fixture.callerRole === 'admin';
      const { id, version } = isReopening
        ? await sendReview(fixture.reviewer, submitted, 'approve')
        : submitted;
      return { params: { id }, body: { action: isReopening ? 'reopen' : 'approve', version } };
    },
  },
  setExclusion: {
    allowed: OVERSIGHT,
    createInput: async fixture => ({
      ...(await createAssessmentParams(fixture)),
      body: { reason: 'practice' },
    }),
  },

  resolveDuplicate: {
    allowed: OVERSIGHT,
    async createInput(fixture) {
      const { id, street } = await submitAssessment(fixture);
      const other = await submitAssessment(fixture, { street });
      return {
        body: { primaryAssessmentId: id, otherAssessmentId: other.id, resolution: 'duplicate' },
      };
    },
  },
  getProperty: { allowed: OVERSIGHT, createInput: createAssessmentParams },
  listDuplicateGroups: { allowed: OVERSIGHT, createInput: getIncidentParams },
  decideProperty: { allowed: OVERSIGHT, createInput: createDecisionInput },
  undoPropertyDecision: {
    allowed: OVERSIGHT,
    async createInput(fixture) {
      const { group } = await fixture.reviewer.client.decideProperty(
        await createDecisionInput(fixture),
      );
      return { ...toIdParams(group), body: { groupVersion: group.groupVersion } };
    },
  },
  listDuplicatePairs: { allowed: OVERSIGHT, createInput: getIncidentParams },
  listAssessmentMatches: { allowed: OVERSIGHT, createInput: createAssessmentParams },

  pullChanges: { allowed: MEMBERS, createInput: createEmptyInput },
  listUnfinishedIncidents: { allowed: OVERSIGHT, createInput: createEmptyInput },
  reportDevice: {
    allowed: MEMBERS,
    createInput: () => ({
      params: { id: randomUUID() },
      body: {
        model: 'Pixel 8',
        appVersion: '1.0.0',
        draftCount: 0,
        unsentAssessmentCount: 1,
        unsentPhotoCount: 2,
      },
    }),
  },

  uploadPhoto: {
    allowed: AUTHORS,
    async createInput(fixture) {
      const { photo, bytes } = await submitPhotoEntry(fixture);
      const body = new FormData();
      body.append('file', new Blob([bytes]));
      return { ...toIdParams(photo), body };
    },
  },
  downloadPhoto: {
    allowed: MEMBERS,
    async createInput(fixture) {
      const { photo, bytes } = await submitPhotoEntry(fixture);
      await uploadPhoto(fixture.assessor, photo.id, bytes);
      return toIdParams(photo);
    },
  },
  addAttachments: {
    allowed: AUTHORS,
    createInput: async fixture => ({
      ...(await createAssessmentParams(fixture)),
      body: { photos: [createPhotoEntry()] },
    }),
  },
  updateAttachment: {
    allowed: MEMBERS,
    createInput: async fixture => ({
      ...(await createAttachmentParams(fixture)),
      body: { assessmentId: (await submitAssessment(fixture)).id },
    }),
  },
  removeAttachment: { allowed: MEMBERS, createInput: createAttachmentParams },
  listOwnAttachments: { allowed: MEMBERS, createInput: getIncidentParams },
  searchAttachments: {
    allowed: ADMINS,
    createInput: ({ incident }) => ({
      ...toIdParams(incident),
      body: { sourceKeys: [createPhotoEntry().sha256] },
    }),
  },

  importSpreadsheet: { allowed: ADMINS, createInput: createSpreadsheetInput },
  previewSpreadsheet: { allowed: ADMINS, createInput: createSpreadsheetInput },
  extractUnreadableRows: { allowed: ADMINS, createInput: createSpreadsheetInput },
  listImports: { allowed: ADMINS, createInput: getIncidentParams },
  undoImport: {
    allowed: ADMINS,
    createInput: async fixture =>
      toIdParams(await fixture.admin.client.importSpreadsheet(createSpreadsheetInput(fixture))),
  },

  importAddresses: { allowed: ADMINS, createInput: () => ({ body: ADDRESS_FILE }) },
  previewAddressImport: { allowed: ADMINS, createInput: () => ({ body: ADDRESS_FILE }) },
  reverseGeocode: { allowed: MEMBERS, createInput: () => ({ query: POSITION }) },
  pullAddresses: { allowed: MEMBERS, createInput: createEmptyInput },
  getAddressSummary: { allowed: OVERSIGHT, createInput: createEmptyInput },
  mapMunicipalityName: {
    allowed: ADMINS,
    async createInput({ admin, municipality }) {
      await admin.client.importAddresses({ body: ADDRESS_FILE });
      return { body: { name: 'Barre', municipalityId: municipality.id } };
    },
  },

  saveAddressOutcomes: {
    allowed: AUTHORS,
    createInput: async fixture => ({
      ...getIncidentParams(fixture),
      body: {
        outcomes: [createOutcome(await ensurePointId(fixture), { note: 'Seen from the road' })],
      },
    }),
  },
  pullAddressOutcomes: { allowed: MEMBERS, createInput: getIncidentParams },
  listAreas: { allowed: MEMBERS, createInput: getIncidentParams },
  createArea: { allowed: ADMINS, createInput: createAreaInput },
  updateArea: {
    allowed: ADMINS,
    async createInput(fixture) {
      const { id, version } = await fixture.admin.client.createArea(await createAreaInput(fixture));
      return { params: { id }, body: { version, name: 'Riverside' } };
    },
  },
  deleteArea: {
    allowed: ADMINS,
    async createInput(fixture) {
      const { id, version } = await fixture.admin.client.createArea(await createAreaInput(fixture));
      return { params: { id }, query: { version } };
    },
  },
  createVisitRequest: {
    allowed: OVERSIGHT,
    createInput: async fixture => ({
      ...getIncidentParams(fixture),
      body: {
        id: randomUUID(),
        addressPointId: await ensurePointId(fixture),
        reason: 'resident_call',
      },
    }),
  },
  cancelVisitRequest: {
    allowed: OVERSIGHT,
    createInput: async fixture =>
      toIdParams(await requestVisit(fixture, await ensurePointId(fixture))),
  },
  getCoverage: { allowed: OVERSIGHT, createInput: getIncidentParams },
  listCoverageAddresses: {
    allowed: OVERSIGHT,
    createInput: ({ incident }) => ({
      ...toIdParams(incident),
      query: { search: 'Ln', areaId: 'any' },
    }),
  },
  listCoverageCells: {
    allowed: OVERSIGHT,
    createInput: ({ incident }) => ({ ...toIdParams(incident), query: BOUNDS }),
  },
  suggestAddresses: {
    allowed: OVERSIGHT,
    createInput: () => ({ query: { search: '1 M', ...POSITION } }),
  },
  lookUpSite: {
    allowed: OVERSIGHT,
    createInput: ({ incident }) => ({
      body: { incidentId: incident.id, street: '1 Main St', ...POSITION },
    }),
  },
  listAssessors: { allowed: OVERSIGHT, createInput: ({ incident }) => toIdParams(incident) },
  searchCountyStreets: { allowed: ADMINS, createInput: () => ({ query: { search: 'Ln' } }) },
  selectAddressPoints: {
    allowed: ADMINS,
    createInput: ({ incident }) => ({
      ...toIdParams(incident),
      body: { kind: 'polygon', corners: [POSITION, { lat: 45, lng: -73 }, { lat: 45, lng: -72 }] },
    }),
  },
  exportCoverageAddresses: {
    allowed: OVERSIGHT,
    createInput: ({ incident }) => ({ ...toIdParams(incident), query: { format: 'csv' } }),
  },

  getIncidentSummary: { allowed: OVERSIGHT, createInput: getIncidentParams },
  listProperties: { allowed: OVERSIGHT, createInput: () => ({ query: { limit: 1 } }) },
  countAssessments: { allowed: OVERSIGHT, createInput: getIncidentParams },
  listMapCells: {
    allowed: OVERSIGHT,
    createInput: ({ incident }) => ({ ...toIdParams(incident), query: BOUNDS }),
  },
  getBaseMap: { allowed: OVERSIGHT, createInput: () => ({ query: { ...BOUNDS, zoom: 10 } }) },
  listBaseMapFiles: { allowed: MEMBERS, createInput: createEmptyInput },
  importBaseMapFile: {
    allowed: ADMINS,
    createInput: () => createMapUpload('roads.geojson', [ROAD]),
  },
  pullBaseMapTiles: { allowed: MEMBERS, createInput: createBaseMapFileParams },
  deleteBaseMapFile: { allowed: ADMINS, createInput: createBaseMapFileParams },
  listFollowUpEntries: { allowed: OVERSIGHT, createInput: getIncidentParams },
  getFollowUpEntry: {
    allowed: OVERSIGHT,
    createInput: async fixture =>
      toIdParams(await submitAssessment(fixture, { specialNeedsCategories: ['oxygen'] })),
  },
  updateFollowUp: {
    allowed: OVERSIGHT,
    createInput: async fixture => {
      const { id } = await submitAssessment(fixture, { specialNeedsCategories: ['oxygen'] });
      const { version } = await fixture.admin.client.getFollowUpEntry({ params: { id } });
      return { params: { id }, body: { version, status: 'contacted', note: 'Left a message' } };
    },
  },

  exportAssessments: {
    allowed: MEMBERS,
    createInput: ({ incident }) => ({ ...toIdParams(incident), query: { format: 'csv' } }),
  },
  getExportSize: { allowed: MEMBERS, createInput: getIncidentParams },
  downloadPropertySheet: { allowed: MEMBERS, createInput: createAssessmentParams },
  listExportLog: { allowed: OVERSIGHT, createInput: getIncidentParams },
  previewReport: { allowed: OVERSIGHT, createInput: getIncidentParams },
  issueReport: {
    allowed: OVERSIGHT,
    createInput: ({ incident }) => ({ ...toIdParams(incident), body: {} }),
  },
  listReports: { allowed: OVERSIGHT, createInput: getIncidentParams },
  downloadReport: {
    allowed: OVERSIGHT,
    async createInput({ admin, incident }) {
      const report = await admin.client.issueReport({ ...toIdParams(incident), body: {} });
      return { ...toIdParams(report), query: { format: 'xlsx' } };
    },
  },

  listRestoreNotices: { allowed: OVERSIGHT, createInput: createEmptyInput },
  reportLostDeletion: {
    allowed: AUTHORS,
    createInput: async fixture => toIdParams(await createWithdrawnDraft(fixture)),
  },
  dismissRestoreNotice: { allowed: ADMINS, createInput: createRestoreParams },
};

export const ROUTE_NAMES = Object.keys(ROUTE_TABLE) as RouteName[];

export function callRoute(
  client: AftermarkClient,
  name: RouteName,
  input: object,
): Promise<unknown> {
  return (client[name] as (input: object) => Promise<unknown>)(input);
}

/** A valid request of `caller` to the route `name`. A caller who can author owns the records. */
export async function createRouteInput(
  name: RouteName,
  { url: serverUrl, pool }: TestServer,
  organization: TestOrganization,
  caller: TestMember,
): Promise<object> {
  const callerRole = caller.user.role;
  const assessor = AUTHORS.includes(callerRole) ? caller : organization.assessor;
  return ROUTE_TABLE[name].createInput({ ...organization, assessor, serverUrl, pool, callerRole });
}
