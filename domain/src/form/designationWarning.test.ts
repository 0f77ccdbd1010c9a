import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCompleteFields } from '../../../test/support/data/completeFields';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { DESIGNATIONS, DWELLING_TYPES } from '../enumValues';
import { findDesignationWarning } from './designationWarning';

function listWarnings(overrides: Partial<AssessmentFields>) {
  const warning = findDesignationWarning(
    createCompleteFields({ damagePercent: null, waterDepthInches: null, ...overrides }),
  );
  return warning ? [warning] : [];
}

function listConsistentDesignations(overrides: Partial<AssessmentFields>) {
  return DESIGNATIONS.filter(
    designation => listWarnings({ ...overrides, designation }).length === 0,
  );
}

describe('findDesignationWarning', () => {
  it('gives one piece of advice for 20% with 24 in of water', () => {
    const evidence = { damagePercent: 20, waterDepthInches: 24 };
    expect(listConsistentDesignations(evidence)).toEqual(['major']);
    expect(listWarnings({ ...evidence, designation: 'minor' })).toMatchObject([
      { message: '24 in of water above the floor suggests Major, not Minor.' },
    ]);
  });

  it('never warns about the designation that it suggested', () => {
    const depth = fc.option(fc.integer({ min: 0, max: 120 }));
    const evidenceArbitrary = fc.record({
      designation: fc.constantFrom(...DESIGNATIONS),
      dwellingType: fc.constantFrom(...DWELLING_TYPES),
      damagePercent: fc.option(fc.integer({ min: 0, max: 100 })),
      waterDepthInches: depth,
      basementWaterDepthInches: depth,
    });
    fc.assert(
      fc.property(evidenceArbitrary, evidence => {
        const designation = listWarnings(evidence)[0]?.suggestedDesignation ?? evidence.designation;
        expect(listWarnings({ ...evidence, designation })).toEqual([]);
      }),
      { seed: 16, numRuns: 300 },
    );
  });

  it.each([
    [{ basementWaterDepthInches: 11, damagePercent: 5 }, ['affected']],
    [{ basementWaterDepthInches: 12, damagePercent: 5 }, ['minor']],
    [{ basementWaterDepthInches: 60 }, ['minor', 'major', 'destroyed']],
  ])('matches %j to %j', (evidence, expectedDesignations) => {
    expect(listConsistentDesignations(evidence)).toEqual(expectedDesignations);
  });

  it.each([
    [0, 'affected'],
    [9, 'affected'],
    [10, 'minor'],
    [39, 'minor'],
    [40, 'major'],
    [79, 'major'],
    [80, 'destroyed'],
    [100, 'destroyed'],
  ])('matches %i percent to %s', (damagePercent, expectedDesignation) => {
    expect(listConsistentDesignations({ damagePercent })).toEqual([expectedDesignation]);
  });

  it.each([
    [1, 'single_family', 'minor'],
    [17, 'single_family', 'minor'],
    [18, 'single_family', 'major'],
    [95, 'single_family', 'major'],
    [96, 'single_family', 'destroyed'],
    [1, 'manufactured', 'major'],
    [83, 'manufactured', 'major'],
    [84, 'manufactured', 'destroyed'],
  ] as const)(
    'matches %i inches in a %s home to %s',
    (waterDepthInches, dwellingType, expectedDesignation) => {
      expect(listConsistentDesignations({ waterDepthInches, dwellingType })).toEqual([
        expectedDesignation,
      ]);
    },
  );

  it('names the value and the suggested designation', () => {
    expect(listWarnings({ designation: 'minor', damagePercent: 50 })).toEqual([
      {
        code: 'damage_percent',
        suggestedDesignation: 'major',
        message: '50% damage suggests Major, not Minor.',
      },
    ]);
  });

  it.each<[string, Partial<AssessmentFields>]>([
    ['no designation', { designation: null, damagePercent: 50 }],
    ['a dry house', { designation: 'destroyed', waterDepthInches: 0 }],
    ['a flooded road', { structureType: 'public_infrastructure', waterDepthInches: 120 }],
    ['shallow water and structural damage', { waterDepthInches: 6, damagePercent: 60 }],
    [
      'shallow water and fuel',
      { waterDepthInches: 6, environmentalIssues: ['fuel_chemical_spill'] },
    ],
  ])('gives no warning for %s', (_description, overrides) => {
    expect(listWarnings(overrides)).toEqual([]);
  });

  it('warns about deep water although the percent agrees with the designation', () => {
    expect(
      listWarnings({ designation: 'minor', damagePercent: 20, waterDepthInches: 30 }),
    ).toMatchObject([{ code: 'water_depth', suggestedDesignation: 'major' }]);
  });
});
