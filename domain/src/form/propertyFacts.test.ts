import { expect, it } from 'vitest';
import { createVisit } from '../../../test/support/data/visits';
import type { Assessment } from '../assessments/assessmentSchemas';
import { mergeVisits } from '../properties';
import { listPropertyFacts } from './propertyFacts';

function listFacts(...overridesByDay: Partial<Assessment>[]) {
  const visits = overridesByDay.map((overrides, index) => createVisit(index + 1, overrides));
  return Object.fromEntries(listPropertyFacts(mergeVisits(visits)).map(fact => [fact.name, fact]));
}

it('names every visit that supplied a part of a fact', () => {
  expect(
    listFacts(
      { structureValue: 20_000_000, insured: 'yes' },
      { damagePercent: 50 },
      { floodInsured: 'no' },
    ),
  ).toMatchObject({
    designation: { value: 'Major', source: 'Visit 3' },
    estimatedLoss: { value: '$100,000', note: '50% of $200,000 structure', source: 'Visits 1, 2' },
    insured: { value: 'Insured · No flood policy', source: 'Visits 1, 3' },
  });
});

it('gives a row to each value that the loss was not calculated from', () => {
  expect(listFacts({ estimatedLoss: 0, damagePercent: 10, structureValue: 100_000 })).toMatchObject(
    {
      estimatedLoss: { value: '$0', note: null },
      damagePercent: { value: '10%' },
      structureValue: { value: '$1,000' },
    },
  );
});

it('shows an unknown loss, insurance and contact without a value, and omits other blanks', () => {
  const facts = listFacts({});
  expect(Object.values(facts).filter(fact => fact.value === null)).toMatchObject([
    { name: 'estimatedLoss', source: null },
    { name: 'insured', source: null },
    { name: 'contactName', source: null },
  ]);
  expect(facts).not.toHaveProperty('specialNeedsCategories');
});
