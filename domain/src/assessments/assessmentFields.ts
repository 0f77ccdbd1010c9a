import { z } from 'zod';
import {
  ADDRESS_STATUSES,
  CONTACT_ROLES,
  DESIGNATIONS,
  DWELLING_TYPES,
  ENVIRONMENTAL_ISSUES,
  INSURANCE_ANSWERS,
  LOCATION_SOURCES,
  LOSS_SOURCES,
  PUBLIC_ASSISTANCE_CATEGORIES,
  SPECIAL_NEEDS_CATEGORIES,
  STRUCTURE_TYPES,
  UTILITIES,
} from '../enumValues';
import { createKeyedRecord } from '../groupItems';
import { LIMITS } from '../limits';
import { formatInteger, formatMoney } from '../presentation/format';
import {
  applyDefault,
  createOptionalTextSchema,
  defaultToNull,
  idListSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  type OptionalInputSchema,
} from '../primitives';
import {
  contactEmailSchema,
  phoneExtensionSchema,
  phoneNumberSchema,
  postalCodeSchema,
} from './contactSchemas';

const MONEY_MESSAGE = `Enter an amount from $0 to ${formatMoney(LIMITS.enteredMoneyCents)}.`;

function createIntegerSchema(minimum: number, maximum: number): z.ZodInt {
  return z
    .int(`Enter a whole number from ${minimum} to ${formatInteger(maximum)}.`)
    .min(minimum)
    .max(maximum);
}

/** A subset of `options`, without repeats and in the order of `options`. */
function createSubsetSchema<const Option extends string>(
  options: readonly Option[],
): OptionalInputSchema<Option[]> {
  return defaultToNull(z.array(z.enum(options))).transform(selection =>
    options.filter(option => (selection as string[] | null)?.includes(option)),
  );
}

const centsSchema = z.int(MONEY_MESSAGE).min(0);
const insuranceAnswerSchema = applyDefault(z.enum(INSURANCE_ANSWERS), () => 'unknown' as const);

/** The fields that an assessor enters. Unknown is `null`; only `incidentId` is required in a draft. */
export const assessmentFieldsSchema = z.object({
  incidentId: idSchema,
  municipalityId: defaultToNull(idSchema),
  street: createOptionalTextSchema(LIMITS.streetLength),
  unit: createOptionalTextSchema(LIMITS.unitLength),
  postalCode: postalCodeSchema,
  lat: defaultToNull(latitudeSchema),
  lng: defaultToNull(longitudeSchema),
  locationAccuracyM: defaultToNull(z.number().min(0)),
  locationSource: applyDefault(z.enum(LOCATION_SOURCES), () => 'gps' as const),
  addressPointId: createOptionalTextSchema(LIMITS.unitLength),
  addressStatus: defaultToNull(z.enum(ADDRESS_STATUSES)),

  structureType: defaultToNull(z.enum(STRUCTURE_TYPES)),
  designation: defaultToNull(z.enum(DESIGNATIONS)),
  dwellingType: defaultToNull(z.enum(DWELLING_TYPES)),
  dwellingUnitCount: defaultToNull(createIntegerSchema(1, LIMITS.dwellingUnitCount)),
  primaryResidence: defaultToNull(z.boolean()),
  publicAssistanceCategory: defaultToNull(z.enum(PUBLIC_ASSISTANCE_CATEGORIES)),
  publicAssistanceApplicant: createOptionalTextSchema(LIMITS.nameLength),
  damageDimensions: createOptionalTextSchema(LIMITS.nameLength),
  workCompletePercent: defaultToNull(createIntegerSchema(0, 100)),

  damagePercent: defaultToNull(createIntegerSchema(0, 100)),
  estimatedLoss: defaultToNull(centsSchema),
  lossSource: defaultToNull(z.enum(LOSS_SOURCES)),
  utilities: createSubsetSchema(UTILITIES),
  environmentalIssues: createSubsetSchema(ENVIRONMENTAL_ISSUES),
  environmentalNote: createOptionalTextSchema(LIMITS.noteLength),
  waterDepthInches: defaultToNull(createIntegerSchema(0, LIMITS.waterDepthInches)),
  basementWaterDepthInches: defaultToNull(createIntegerSchema(0, LIMITS.waterDepthInches)),
  damageDescription: createOptionalTextSchema(LIMITS.noteLength),

  structureValue: defaultToNull(centsSchema.max(LIMITS.enteredMoneyCents)),
  contentsValue: defaultToNull(centsSchema.max(LIMITS.enteredMoneyCents)),

  insured: insuranceAnswerSchema,
  floodInsured: insuranceAnswerSchema,
  carrier: createOptionalTextSchema(LIMITS.nameLength),
  policyNumber: createOptionalTextSchema(LIMITS.nameLength),

  contactName: createOptionalTextSchema(LIMITS.nameLength),
  contactRole: defaultToNull(z.enum(CONTACT_ROLES)),
  contactPhone: phoneNumberSchema,
  contactPhoneExtension: phoneExtensionSchema,
  contactEmail: contactEmailSchema,
  secondContactName: createOptionalTextSchema(LIMITS.nameLength),
  secondContactRole: defaultToNull(z.enum(CONTACT_ROLES)),
  secondContactPhone: phoneNumberSchema,
  secondContactPhoneExtension: phoneExtensionSchema,
  secondContactEmail: contactEmailSchema,
  ownerOccupied: defaultToNull(z.boolean()),
  occupantsDisplaced: defaultToNull(z.boolean()),
  temporaryLocation: createOptionalTextSchema(LIMITS.streetLength),

  specialNeeds: applyDefault(z.boolean(), () => false),
  specialNeedsCategories: createSubsetSchema(SPECIAL_NEEDS_CATEGORIES),
  specialNeedsNote: createOptionalTextSchema(LIMITS.noteLength),

  confirmedSeparateIds: idListSchema,
  confirmedSameId: defaultToNull(idSchema),
});

export type AssessmentFields = z.output<typeof assessmentFieldsSchema>;
export type AssessmentFieldName = keyof AssessmentFields;

export const ASSESSMENT_FIELD_NAMES = assessmentFieldsSchema.keyof().options;

/** The value of each field while it has no answer. */
export const EMPTY_FIELDS = createKeyedRecord(ASSESSMENT_FIELD_NAMES, name =>
  name === 'incidentId' ? '' : assessmentFieldsSchema.shape[name].parse(undefined),
) as Readonly<AssessmentFields>;

const POSITION_MESSAGE = 'Use your location or move the pin.';

const REQUIRED_FIELD_MESSAGES = {
  street: 'Enter the street address.',
  municipalityId: 'Choose a municipality.',
  lat: POSITION_MESSAGE,
  lng: POSITION_MESSAGE,
  structureType: 'Choose a structure type.',
  designation: 'Choose a damage designation.',
} as const;

type RequiredFieldName = keyof typeof REQUIRED_FIELD_MESSAGES;
const REQUIRED_FIELD_NAMES = Object.keys(REQUIRED_FIELD_MESSAGES) as RequiredFieldName[];

/** The fields that are never `null` in a Submitted, Returned or Approved record on the server. */
export type RequiredFields = { [Name in RequiredFieldName]: NonNullable<AssessmentFields[Name]> };

export function hasRequiredFields<Fields extends AssessmentFields>(
  fields: Fields,
): fields is Fields & RequiredFields {
  return REQUIRED_FIELD_NAMES.every(name => fields[name] !== null);
}

/** The rules that apply at submit in addition to `assessmentFieldsSchema`. */
export function checkSubmissionRules(
  fields: Partial<Omit<AssessmentFields, 'specialNeeds'>> & { specialNeeds?: boolean | null },
  context: z.RefinementCtx,
): void {
  const addIssue = (name: AssessmentFieldName, message: string): void =>
    context.addIssue({ code: 'custom', path: [name], message });

  for (const name of REQUIRED_FIELD_NAMES) {
    if (fields[name] === null) addIssue(name, REQUIRED_FIELD_MESSAGES[name]);
  }
  if (fields.specialNeeds === true && fields.specialNeedsCategories?.length === 0) {
    addIssue('specialNeedsCategories', 'Choose at least one category.');
  }
  const isLossEntered =
    fields.lossSource !== 'computed' && typeof fields.estimatedLoss === 'number';
  if (isLossEntered && Number(fields.estimatedLoss) > LIMITS.enteredMoneyCents) {
    addIssue('estimatedLoss', MONEY_MESSAGE);
  }
}

/** Refinement option: also run after a field has failed, so that one attempt reports every error. */
export const WHEN_VALUE_IS_OBJECT = {
  when: ({ value }: { value: unknown }): boolean => typeof value === 'object' && value !== null,
};

export const submissionFieldsSchema = assessmentFieldsSchema.superRefine(
  checkSubmissionRules,
  WHEN_VALUE_IS_OBJECT,
);

export function createEmptyFields(incidentId: string): AssessmentFields {
  return { ...EMPTY_FIELDS, incidentId };
}
