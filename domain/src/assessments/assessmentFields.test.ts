import { describe, expect, it } from 'vitest';
import { createCompleteFields } from '../../../test/support/data/completeFields';
import { LIMITS } from '../limits';
import { getFieldErrors } from '../primitives';
import {
  assessmentFieldsSchema,
  createEmptyFields,
  hasRequiredFields,
  submissionFieldsSchema,
} from './assessmentFields';

const completeFields = createCompleteFields();

function getErrors(overrides: Record<string, unknown>) {
  const { error } = submissionFieldsSchema.safeParse({ ...completeFields, ...overrides });
  return error ? getFieldErrors(error) : {};
}

describe('assessmentFieldsSchema', () => {
  it('accepts an incomplete draft, in which unknown is null', () => {
    const fields = createEmptyFields(completeFields.incidentId);
    expect(fields).toMatchObject({ damagePercent: null, estimatedLoss: null, utilities: [] });
    expect(hasRequiredFields(fields)).toBe(false);
    expect(hasRequiredFields(completeFields)).toBe(true);
  });

  it.each([
    ['  Peña 🏠 ', 'Peña 🏠'],
    ['a\u0000b', 'ab'],
    ['a\ud83cb', 'ab'],
    ['line 1\nline 2', 'line 1\nline 2'],
    [' \u0000 ', null],
  ])('stores the text %j as %j', (damageDescription, expectedText) => {
    const fields = assessmentFieldsSchema.parse({ ...completeFields, damageDescription });
    expect(fields.damageDescription).toBe(expectedText);
  });

  it('removes repeats from a selection and orders it', () => {
    const utilities = ['water', 'electric', 'water'];
    const fields = assessmentFieldsSchema.parse({ ...completeFields, utilities });
    expect(fields.utilities).toEqual(['electric', 'water']);
  });
});

describe('submissionFieldsSchema', () => {
  it.each(['municipalityId', 'street', 'lat', 'lng', 'structureType', 'designation'])(
    'requires %s',
    name => {
      expect(Object.keys(getErrors({ [name]: null }))).toEqual([name]);
    },
  );

  it.each([
    ['damagePercent', 0, 100],
    ['structureValue', 0, 10_000_000_000],
    ['contentsValue', 0, 10_000_000_000],
    ['estimatedLoss', 0, 10_000_000_000],
    ['waterDepthInches', 0, LIMITS.waterDepthInches],
    ['dwellingUnitCount', 1, LIMITS.dwellingUnitCount],
  ])('limits %s to the integers from %i to %i', (name, minimum, maximum) => {
    expect(getErrors({ [name]: minimum })).toEqual({});
    expect(getErrors({ [name]: maximum })).toEqual({});
    for (const value of [minimum - 1, maximum + 1, minimum + 0.5, String(minimum)]) {
      expect(getErrors({ [name]: value })).toEqual({ [name]: expect.stringMatching(/^Enter a/) });
    }
  });

  it.each([
    ['street', LIMITS.streetLength],
    ['unit', LIMITS.unitLength],
    ['carrier', LIMITS.nameLength],
    ['policyNumber', LIMITS.nameLength],
    ['contactName', LIMITS.nameLength],
    ['damageDescription', LIMITS.noteLength],
    ['environmentalNote', LIMITS.noteLength],
    ['specialNeedsNote', LIMITS.noteLength],
  ])('limits %s to %i characters and states the limit', (name, maxLength) => {
    expect(getErrors({ [name]: 'x'.repeat(maxLength) })).toEqual({});
    expect(getErrors({ [name]: 'x'.repeat(maxLength + 1) })).toEqual({
      [name]: `Use at most ${maxLength.toLocaleString('en-US')} characters.`,
    });
  });

  it('lets a computed loss exceed the limit of entered money', () => {
    const estimatedLoss = 2 * LIMITS.enteredMoneyCents;
    expect(getErrors({ estimatedLoss, lossSource: 'computed' })).toEqual({});
  });

  it('requires a category only when specialNeeds is set', () => {
    expect(getErrors({ specialNeeds: false, specialNeedsCategories: [] })).toEqual({});
    expect(getErrors({ specialNeeds: true, specialNeedsCategories: [] })).toEqual({
      specialNeedsCategories: 'Choose at least one category.',
    });
  });

  it('reports a missing field together with an invalid one', () => {
    const errors = getErrors({ designation: null, damagePercent: 'half', contactPhone: '555' });
    expect(Object.keys(errors).sort()).toEqual(['contactPhone', 'damagePercent', 'designation']);
  });
});
