import type { AddressPoint } from '../addresses';
import { createEmptyFields, type AssessmentFields } from '../assessments/assessmentFields';
import { normalizeFields } from '../assessments/normalizeFields';
import type { Municipality } from '../municipalities/municipalitySchemas';
import { deriveValues } from './deriveValues';
import {
  DERIVABLE_NAMES,
  type FormSources,
  type FormState,
  type FormTemplate,
} from './formSources';
import { isBlankInput, toDraftContent, toFormValues, type DraftContent } from './formValues';
import { getLocationFields } from './locationRules';
import { splitStreetUnit } from './splitStreetUnit';

type MunicipalityCenter = Pick<Municipality, 'id' | 'lat' | 'lng'>;

/** What is stored of a form. A record from the server or from release 1.0.0 has no `formSources`. */
export interface FormDraft extends DraftContent {
  formSources?: FormSources;
}

function createSources(municipality: MunicipalityCenter | undefined): FormSources {
  return {
    enteredNames: [],
    point: null,
    template: null,
    site: null,
    fix: null,
    defaultMunicipalityId: municipality?.id ?? null,
    municipalityCenter: municipality ? { lat: municipality.lat, lng: municipality.lng } : null,
    valuedPointId: null,
    dismissedQuestions: [],
  };
}

function deriveState(fields: AssessmentFields, sources: FormSources): FormState {
  const values = toFormValues({ fields, invalidInputs: {} });
  return { values: deriveValues({ values, sources }), sources };
}

export function createFormState(
  incidentId: string,
  defaultMunicipality: MunicipalityCenter | undefined,
): FormState {
  return deriveState(createEmptyFields(incidentId), createSources(defaultMunicipality));
}

/** A form at the address of `record`. `municipality` and `point` are those that `record` names. */
export function createTemplateState(
  kind: FormTemplate['kind'],
  record: Omit<FormTemplate, 'kind'> & { id: string; incidentId: string },
  municipality: MunicipalityCenter | undefined,
  point: Pick<AddressPoint, 'street'> | null = null,
): FormState {
  const { structureType, dwellingType, addressPointId, addressStatus } = record;
  const isVisit = kind === 'another_visit';
  const keepsStreet = isVisit || record.street === point?.street;
  const street = keepsStreet
    ? record.street
    : record.street && splitStreetUnit(record.street).street;
  const location = { ...getLocationFields(record), street, unit: isVisit ? record.unit : null };
  return deriveState(
    {
      ...createEmptyFields(record.incidentId),
      street,
      addressPointId,
      addressStatus,
      confirmedSameId: isVisit ? record.id : null,
    },
    {
      ...createSources(municipality),
      enteredNames: ['street'],
      template: { ...location, structureType, dwellingType, kind },
    },
  );
}

export function toFormDraft({ values, sources }: FormState): Required<FormDraft> {
  return { ...toDraftContent(values), formSources: sources };
}

/** A value that equals the county's is taken to come from it. Any other counts as entered. */
function inferSources(
  draft: DraftContent,
  municipality: MunicipalityCenter | undefined,
  point: AddressPoint | null,
): FormSources {
  const { fields } = draft;
  const values = toFormValues(draft);
  const sources: FormSources = {
    ...createSources(municipality),
    point,
    fix: fields.locationSource === 'gps' && fields.lat !== null ? getLocationFields(fields) : null,
    defaultMunicipalityId: fields.municipalityId,
    valuedPointId: point?.structureValue === fields.structureValue ? point.addressPointId : null,
  };
  const derivedValues = deriveValues({
    values,
    sources: { ...sources, enteredNames: ['street', 'unit', 'structureType', 'dwellingType'] },
  });
  const isDerived = {
    street: false,
    unit: values.unit === point?.unit,
    postalCode: values.postalCode === point?.postalCode,
    municipalityId: values.street === null || values.municipalityId === point?.municipalityId,
    lat: values.locationSource === 'municipality_center' && municipality !== undefined,
    structureType: false,
    dwellingType: false,
    structureValue: values.structureValue === derivedValues.structureValue,
  };
  return {
    ...sources,
    enteredNames: DERIVABLE_NAMES.filter(name => !isBlankInput(values[name]) && !isDerived[name]),
    ...(!point && { unattributedNames: ['postalCode', 'structureValue'] }),
  };
}

/** A copy of `original`, in which no lookup fills a field or moves the pin until its street changes. */
export function createCorrectionState(
  original: AssessmentFields,
  municipality: MunicipalityCenter | undefined,
): FormState {
  const { values, sources } = restoreFormState(normalizeFields(original), municipality);
  return { values, sources: { ...sources, enteredNames: [...DERIVABLE_NAMES] } };
}

/**
 * Reopens `record` with exactly its stored values. `municipality` and `point` are those that its
 * fields name; they are used when it has no sources, or when its fields changed outside the form.
 */
export function restoreFormState(
  record: AssessmentFields & Partial<Omit<FormDraft, 'fields'>>,
  municipality: MunicipalityCenter | undefined,
  point: AddressPoint | null = null,
): FormState {
  const draft = { fields: record, invalidInputs: record.invalidInputs ?? {} };
  const values = toFormValues(draft);
  const sources = record.formSources;
  const areSourcesCurrent =
    sources !== undefined &&
    JSON.stringify(toDraftContent(deriveValues({ values, sources }))) ===
      JSON.stringify(toDraftContent(values));
  return {
    values,
    sources: areSourcesCurrent ? sources : inferSources(draft, municipality, point),
  };
}
