import { describe, expect, it } from 'vitest';
import { createCompleteFields } from '../../../test/support/completeFields';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { DESIGNATIONS } from '../enumValues';
import { listDesignationWarnings } from './designationWarnings';

function listWarnings(overrides: Partial<AssessmentFields>) {
  return listDesignationWarnings(
    createCompleteFields({ damagePercent: null, waterDepthInches: null, ...overrides }),
  );
}

function listConsistentDesignations(overrides: Partial<AssessmentFields>) {
  return DESIGNATIONS.filter(
    designation => listWarnings({ ...overrides, designation }).length === 0,
  );
}

describe('listDesignationWarnings', () => {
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
