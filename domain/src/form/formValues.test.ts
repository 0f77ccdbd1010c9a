import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCompleteFields } from '../../../test/support/data/completeFields';
import { createEmptyFields, submissionFieldsSchema } from '../assessments/assessmentFields';
import { LIMITS } from '../limits';
import { getFieldErrors } from '../primitives';
import {
  assessmentFormSchema,
  toDraftContent,
  toFormValues,
  type AssessmentFormValues,
} from './formValues';

const completeFields = createCompleteFields();

function createValues(overrides: Partial<AssessmentFormValues> = {}) {
  return { ...toFormValues({ fields: completeFields, invalidInputs: {} }), ...overrides };
}

function getErrors(values: AssessmentFormValues) {
  const { error } = assessmentFormSchema.safeParse(values);
  return error ? getFieldErrors(error) : {};
}

describe('assessmentFormSchema', () => {
  it('returns the stored fields of a record that is opened and submitted unchanged', () => {
    expect(assessmentFormSchema.parse(createValues())).toEqual(completeFields);
  });

  it('normalizes typed values', () => {
    const values = createValues({
      structureValue: '$200,000',
      damagePercent: '50%',
      contactPhone: '+1 (802) 555-0142',
      contactEmail: '  rosa@example.com ',
      postalCode: '05641 1234',
      contactName: ' Rosa Peña 🏠 ',
    });
    expect(assessmentFormSchema.parse(values)).toMatchObject({
      structureValue: 20_000_000,
      damagePercent: 50,
      contactPhone: '8025550142',
      contactEmail: 'rosa@example.com',
      postalCode: '05641-1234',
      contactName: 'Rosa Peña 🏠',
    });
  });

  it('reopens an extension in its own field, and refuses it without a number', () => {
    const fields = assessmentFormSchema.parse(createValues({ contactPhone: '802-555-0142 x11' }));
    const values = toFormValues({ fields, invalidInputs: {} });
    expect(fields).toMatchObject({ contactPhone: '8025550142', contactPhoneExtension: '11' });
    expect(values).toMatchObject({ contactPhone: '(802) 555-0142', contactPhoneExtension: '11' });
    expect(Object.keys(getErrors({ ...values, contactPhone: '' }))).toEqual(['contactPhone']);
  });

  it('reports missing fields and invalid text in one attempt', () => {
    const fields = createEmptyFields(completeFields.incidentId);
    const values = toFormValues({ fields, invalidInputs: { structureValue: '200.000' } });
    expect(Object.keys(getErrors(values)).sort()).toEqual([
      'designation',
      'lat',
      'lng',
      'municipalityId',
      'street',
      'structureType',
      'structureValue',
    ]);
  });

  it.each([
    ['damagePercent', '100', '101'],
    ['damagePercent', '12', '12.5'],
    ['structureValue', '100,000,000', '100,000,000.01'],
    ['estimatedLoss', '100,000,000', '100,000,000.01'],
    ['dwellingUnitCount', '1', '0'],
    ['waterDepthInches', '100 ft', '100 ft 1 in'],
  ])('accepts %s %j and rejects %j', (name, validText, invalidText) => {
    expect(getErrors(createValues({ [name]: validText }))).toEqual({});
    expect(Object.keys(getErrors(createValues({ [name]: invalidText })))).toEqual([name]);
  });

  it('computes a blank loss and keeps an entered 0', () => {
    const inputs = { designation: 'minor', damagePercent: '50', structureValue: '200000' } as const;
    expect(
      assessmentFormSchema.parse(createValues({ ...inputs, estimatedLoss: '' })),
    ).toMatchObject({ estimatedLoss: 10_000_000, lossSource: 'computed' });
    expect(
      assessmentFormSchema.parse(createValues({ ...inputs, estimatedLoss: '0' })),
    ).toMatchObject({ estimatedLoss: 0, lossSource: 'entered' });
  });

  it('neither validates nor stores a hidden field', () => {
    const values = createValues({
      structureType: 'business',
      dwellingUnitCount: 'several',
      specialNeeds: false,
    });
    expect(assessmentFormSchema.parse(values)).toMatchObject({
      dwellingType: null,
      dwellingUnitCount: null,
      primaryResidence: null,
      specialNeedsCategories: [],
      specialNeedsNote: null,
    });
  });
});

describe('toDraftContent', () => {
  it('keeps invalid text as typed', () => {
    const invalidInputs = {
      structureValue: '200.000',
      damagePercent: '150',
      contactPhone: '(802) 555',
      contactEmail: 'rosa@',
      postalCode: '056',
      street: 'x'.repeat(LIMITS.streetLength + 1),
    };
    const draft = toDraftContent(createValues(invalidInputs));
    expect(draft.invalidInputs).toEqual(invalidInputs);
    expect(draft.fields).toMatchObject({ structureValue: null, contactPhone: null, street: null });
    expect(toFormValues(draft)).toMatchObject(invalidInputs);
  });

  it('reopens a computed loss as blank, so that it follows its inputs', () => {
    const draft = toDraftContent(createValues({ estimatedLoss: '' }));
    expect(draft.fields.lossSource).toBe('computed');
    expect(toFormValues(draft).estimatedLoss).toBe('');
  });

  it('saves any text, and submits only what the server accepts unchanged', () => {
    const names = fc.constantFrom(
      ...(['street', 'postalCode', 'damagePercent', 'waterDepthInches', 'estimatedLoss'] as const),
      ...(['structureValue', 'contactPhone', 'contactEmail', 'damageDescription'] as const),
    );
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d$,.% k]{0,24}$/));
    fc.assert(
      fc.property(names, texts, (name, text) => {
        const values = createValues({ [name]: text });
        const draft = toDraftContent(values);
        expect(toDraftContent(toFormValues(draft))).toEqual(draft);
        const { data: fields } = assessmentFormSchema.safeParse(values);
        if (fields) expect(submissionFieldsSchema.parse(fields)).toEqual(draft.fields);
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});
