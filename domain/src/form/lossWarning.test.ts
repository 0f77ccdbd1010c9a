import { expect, it } from 'vitest';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { normalizeFields } from '../assessments/normalizeFields';
import { findLossWarning } from './lossWarning';

const HOME = { structureType: 'residential', designation: 'destroyed' } as const;
const structureValue = 200_000_00;

it.each<[Partial<AssessmentFields>, string | null]>([
  [
    { structureValue, estimatedLoss: 20_000_000_00 },
    'The loss of $20,000,000 is far above the property’s value of $200,000.',
  ],
  [{ estimatedLoss: 20_000_000_00 }, 'The loss of $20,000,000 is unusually high for a home.'],
  [
    { structureValue, estimatedLoss: 200_00 },
    'The loss of $200 is very low for a destroyed structure worth $200,000.',
  ],
  [
    { contentsValue: 40_000_00, damagePercent: 100 },
    'Destroyed, but only the contents have a value, so the loss leaves out the structure.',
  ],
  [{}, null],
  [{ structureValue, estimatedLoss: 400_000_00 }, null],
  [{ contentsValue: 40_000_00, estimatedLoss: 250_000_00 }, null],
  [{ estimatedLoss: 20_000_000_00, dwellingUnitCount: 80 }, null],
  [{ estimatedLoss: 20_000_000_00, structureType: 'public_infrastructure' }, null],
])('gives %j the warning %j', (fields, expectedMessage) => {
  expect(findLossWarning(normalizeFields({ ...HOME, ...fields }))).toBe(expectedMessage);
});
