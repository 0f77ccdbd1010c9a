import {
  createEmptyFields,
  createFormState,
  createTemplateState,
  reduceForm,
  restoreFormState,
  toSiteQuery,
  type AddressPoint,
  type AssessmentFields,
  type FormState,
  type TeamAssessment,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { listPointsAround } from '../repositories/addressRepository';
import { findAssessment, findTeamAssessment } from '../repositories/assessmentRepository';
import { findDefaultMunicipality, listMunicipalities } from '../repositories/referenceRepository';
import { getAssessmentPermissions } from '../rules/assessmentPermissions';
import type { LocalAssessment } from '../types/assessments';
import { ActionError } from '../types/errors';
import type { RootStackParamList } from '../types/navigation';
import { findSiteFacts } from './findSiteFacts';
import type { UserContext } from './UserContext';

export interface FormRequest {
  /** The id of a stored record, or a new id. */
  assessmentId: string;
  activeIncidentId: string | null;
  template?: NonNullable<RootStackParamList['AssessmentForm']>['template'];
  /** The county address of a new record. */
  point?: AddressPoint;
}

export interface InitialForm {
  assessmentId: string;
  state: FormState;
  /** The record as it was when the form opened; `null` for a new form. */
  storedAssessment: LocalAssessment | null;
}

/** A summary has no ZIP code, so the county's address point supplies it. */
async function completeSummary(
  reader: SqlReader,
  summary: TeamAssessment,
): Promise<AssessmentFields> {
  const points = await listPointsAround(reader, summary);
  const point = points.find(({ addressPointId }) => addressPointId === summary.addressPointId);
  return {
    ...createEmptyFields(summary.incidentId),
    ...summary,
    postalCode: point?.postalCode ?? null,
    addressStatus: summary.addressPointId === null ? 'entered' : 'matched',
  };
}

async function findTemplateFields(reader: SqlReader, id: string): Promise<AssessmentFields | null> {
  const summary = await findTeamAssessment(reader, id);
  return summary ? completeSummary(reader, summary) : findAssessment(reader, id);
}

async function findCountyPoint(
  context: UserContext,
  record: AssessmentFields & { id: string },
): Promise<AddressPoint | null> {
  const query = toSiteQuery(record);
  return (await findSiteFacts(context, { assessmentId: record.id, query })).point;
}

async function createInitialState(
  context: UserContext,
  { activeIncidentId, template, point }: FormRequest,
): Promise<FormState> {
  const { database, getPreferences } = context;
  const previous = template ? await findTemplateFields(database, template.assessmentId) : null;
  const preferredId = previous?.municipalityId ?? getPreferences().lastMunicipalityId;
  const municipality = await findDefaultMunicipality(database, preferredId);
  if (previous && template && template.kind !== 'next_property') {
    const record = { ...previous, id: template.assessmentId };
    const countyPoint = await findCountyPoint(context, record);
    return createTemplateState(template.kind, record, municipality, countyPoint);
  }
  if (activeIncidentId === null) {
    throw new ActionError('validation_failed', 'Choose an incident on Home first.');
  }
  const state = createFormState(activeIncidentId, municipality);
  return point ? reduceForm(state, { type: 'chooseAddress', point }) : state;
}

async function readStoredState(context: UserContext, record: LocalAssessment): Promise<FormState> {
  const municipalities = await listMunicipalities(context.database);
  const municipality = municipalities.find(({ id }) => id === record.municipalityId);
  if (record.addressPointId === null) return restoreFormState(record, municipality);
  return restoreFormState(record, municipality, await findCountyPoint(context, record));
}

/** Reads the values that a form starts with. Opening a form writes nothing. */
export async function openAssessmentForm(
  context: UserContext,
  request: FormRequest,
): Promise<InitialForm> {
  const { assessmentId } = request;
  const storedAssessment = await findAssessment(context.database, assessmentId);
  if (!storedAssessment) {
    return { assessmentId, storedAssessment, state: await createInitialState(context, request) };
  }
  if (!getAssessmentPermissions(storedAssessment, context.getSession().user).canEdit) {
    throw new ActionError('not_editable', 'Only a draft or a returned assessment can be edited.');
  }
  const state = await readStoredState(context, storedAssessment);
  return { assessmentId, storedAssessment, state };
}
