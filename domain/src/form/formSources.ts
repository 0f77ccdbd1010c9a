import type { AddressPoint } from '../addresses';
import type { AssessmentFields } from '../assessments/assessmentFields';
import type { Position } from '../geography/position';
import type { AssessmentFormValues } from './formValues';
import type { LocationFields, Pin } from './locationRules';
import type { SiteFacts } from './siteFacts';

/** The fields that the app can fill in. `lat` stands for the whole pin. */
export const DERIVABLE_NAMES = [
  'street',
  'unit',
  'postalCode',
  'municipalityId',
  'lat',
  'structureType',
  'dwellingType',
  'structureValue',
] as const;
export type DerivableName = (typeof DERIVABLE_NAMES)[number];

export type AddressQuestionKind = 'intended_address' | 'municipality' | 'position';

/** The record at whose address a form starts. */
export interface FormTemplate
  extends LocationFields, Pick<AssessmentFields, 'structureType' | 'dwellingType'> {
  kind: 'another_unit' | 'another_visit';
}

/** Where the form's values came from. Plain JSON, which is stored with a draft and never sent. */
export interface FormSources {
  /** The fields that the assessor typed or chose. */
  enteredNames: DerivableName[];
  /** Entered fields of a stored record that may be the county's. The first lookup decides. */
  unattributedNames?: ('postalCode' | 'structureValue')[];
  /** The county address that the assessor chose, or that is nearest to the device. */
  point: AddressPoint | null;
  template: FormTemplate | null;
  site: SiteFacts | null;
  /** The device's position. */
  fix: Pin | null;
  defaultMunicipalityId: string | null;
  /** Of the default or chosen municipality. */
  municipalityCenter: Position | null;
  /** The point whose county value the assessor accepted. */
  valuedPointId: string | null;
  /** The questions about the current address that the assessor answered by keeping the input. */
  dismissedQuestions: AddressQuestionKind[];
}

export interface FormState {
  values: AssessmentFormValues;
  sources: FormSources;
}

/** The county's point for the address, whether that was chosen or typed. */
export function getCountyPoint({ point, site }: FormSources): AddressPoint | null {
  return point ?? site?.point ?? null;
}
