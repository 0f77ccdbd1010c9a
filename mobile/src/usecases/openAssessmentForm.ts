import {
  createEmptyFields,
  getBuildingLocation,
  getMunicipalityChanges,
  normalizeFields,
  type AssessmentFields,
  type DraftContent,
} from '@aftermark/domain';
import { findAssessment } from '../repositories/assessmentRepository';
import { findDefaultMunicipality } from '../repositories/referenceRepository';
import type { LocalAssessment } from '../types/assessments';
import { ActionError } from '../types/errors';
import type { RootStackParamList } from '../types/navigation';
import { getAssessmentPermissions } from '../utils/assessmentPermissions';
import type { UserContext } from './UserContext';

export interface FormRequest {
  /** The id of a stored record, or a new id. */
  assessmentId: string;
  activeIncidentId: string | null;
  template?: NonNullable<RootStackParamList['AssessmentForm']>['template'];
}

export interface InitialForm extends DraftContent {
  assessmentId: string;
  /** The record as it was when the form opened; `null` for a new form. */
  storedAssessment: LocalAssessment | null;
}

async function createInitialFields(
  { database, getPreferences }: UserContext,
  { activeIncidentId, template }: FormRequest,
): Promise<AssessmentFields> {
  const previous = template ? await findAssessment(database, template.assessmentId) : null;
  if (previous && template?.kind === 'another_unit') {
    return { ...createEmptyFields(previous.incidentId), ...getBuildingLocation(previous) };
  }
  if (activeIncidentId === null) {
    throw new ActionError('validation_failed', 'Choose an incident on Home first.');
  }
  const fields = createEmptyFields(activeIncidentId);
  const preferredId = previous?.municipalityId ?? getPreferences().lastMunicipalityId;
  const municipality = await findDefaultMunicipality(database, preferredId);
  return { ...fields, ...(municipality && getMunicipalityChanges(fields, municipality)) };
}

/** Reads the values that a form starts with. Opening a form writes nothing. */
export async function openAssessmentForm(
  context: UserContext,
  request: FormRequest,
): Promise<InitialForm> {
  const { assessmentId } = request;
  const storedAssessment = await findAssessment(context.database, assessmentId);
  if (!storedAssessment) {
    const fields = await createInitialFields(context, request);
    return { assessmentId, storedAssessment, fields, invalidInputs: {} };
  }
  if (!getAssessmentPermissions(storedAssessment, context.getSession().user).canEdit) {
    throw new ActionError('not_editable', 'Only a draft or a returned assessment can be edited.');
  }
  const { invalidInputs } = storedAssessment;
  return {
    assessmentId,
    storedAssessment,
    fields: normalizeFields(storedAssessment),
    invalidInputs,
  };
}
