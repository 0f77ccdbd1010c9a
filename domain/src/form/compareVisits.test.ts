import { expect, it } from 'vitest';
import { createVisit } from '../../../test/support/data/visits';
import { compareVisits } from './compareVisits';

it('lists conflicts first, and takes no blank, list or respelling for a conflict', () => {
  const visits = [
    createVisit(1, { designation: 'minor', insured: 'yes', utilities: ['gas'] }),
    createVisit(2, { street: '42 Prospect Street', waterDepthInches: 30, utilities: ['water'] }),
    createVisit(3, { waterDepthInches: 12 }),
  ];
  const comparisons = compareVisits(visits.map(visit => ({ ...visit, municipalityName: 'Barre' })));
  expect(comparisons.slice(0, 6)).toMatchObject([
    { name: 'designation', agreement: 'conflict', values: ['Minor', 'Major', 'Major'] },
    { name: 'waterDepthInches', agreement: 'conflict' },
    { name: 'street', agreement: 'difference' },
    { name: 'utilities', agreement: 'difference' },
    { name: 'insured', agreement: 'difference', values: ['Yes', null, null] },
    { name: 'municipalityId', agreement: 'equal' },
  ]);
});
