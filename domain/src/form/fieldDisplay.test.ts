import { describe, expect, it } from 'vitest';
import { createCompleteFields } from '../../../test/support/data/completeFields';
import { createEmptyFields } from '../assessments/assessmentFields';
import { listFieldNames } from '../assessments/fieldTable';
import { compareFields, describeSections, formatFieldValue } from './fieldDisplay';
import { FORM_SECTIONS } from './formSections';
import { describeLossArithmetic, summarizeSection } from './sectionSummaries';

const record = { ...createCompleteFields(), municipalityName: 'Millbrook' };
const emptyRecord = { ...createEmptyFields(record.incidentId), municipalityName: null };

describe('formatFieldValue', () => {
  it.each([
    ['municipalityId', 'Millbrook'],
    ['lat', '44.25950, -72.57400 (GPS within 16 ft)'],
    ['estimatedLoss', '$94,500.50'],
    ['utilities', 'Electric, Water'],
    ['contactPhone', '(802) 555-0142'],
    ['ownerOccupied', 'Yes'],
    ['contactName', 'Rosa Peña'],
  ] as const)('formats %s', (name, expectedText) => {
    expect(formatFieldValue(name, record)).toBe(expectedText);
  });

  it('distinguishes 0 and false from unknown', () => {
    expect(formatFieldValue('estimatedLoss', { ...record, estimatedLoss: 0 })).toBe('$0');
    expect(formatFieldValue('ownerOccupied', { ...record, ownerOccupied: false })).toBe('No');
    expect(formatFieldValue('estimatedLoss', emptyRecord)).toBeNull();
  });
});

describe('describeSections', () => {
  it('assigns each listed field to exactly one section', () => {
    const names = Object.values(FORM_SECTIONS).flatMap(section => section.fieldNames);
    expect(names.sort()).toEqual(listFieldNames(({ section }) => section !== null).sort());
  });

  it('lists the fields that apply to the structure type', () => {
    const sections = describeSections({ ...emptyRecord, structureType: 'public_infrastructure' });
    expect(sections.find(({ id }) => id === 'structure')?.fields.map(({ name }) => name)).toEqual([
      'structureType',
      'designation',
      'publicAssistanceCategory',
      'publicAssistanceApplicant',
      'damageDimensions',
      'workCompletePercent',
    ]);
  });
});

describe('compareFields', () => {
  it('marks only the fields that differ', () => {
    const comparisons = compareFields(record, { ...record, designation: 'minor', carrier: null });
    expect(comparisons.filter(({ isDifferent }) => isDifferent)).toMatchObject([
      { name: 'designation', leftValue: 'Major', rightValue: 'Minor' },
      { name: 'carrier', leftValue: 'Granite Mutual', rightValue: null },
    ]);
  });
});

describe('summarizeSection', () => {
  it.each([
    ['location', '112 Orchard Ave, Apt 2, Millbrook'],
    ['structure', 'Residential · Major'],
    ['damage', '45% · $94,500.50 estimated'],
    ['values', '$210,000 structure · $40,000 contents'],
    ['insurance', 'Insured · No flood policy'],
    ['contact', 'Rosa Peña · (802) 555-0142'],
    ['specialNeeds', 'Oxygen, Language'],
  ] as const)('summarizes %s, and gives null while it is blank', (id, expectedSummary) => {
    expect(summarizeSection(id, record)).toBe(expectedSummary);
    expect(summarizeSection(id, emptyRecord)).toBeNull();
  });
});

describe('describeLossArithmetic', () => {
  it('shows only the terms that count', () => {
    expect(describeLossArithmetic(record)).toBe(
      '45% of $210,000 structure + 45% of $40,000 contents = $112,500',
    );
    expect(describeLossArithmetic({ ...record, designation: 'minor' })).toBe(
      '45% of $210,000 structure = $94,500',
    );
    expect(describeLossArithmetic(emptyRecord)).toBeNull();
  });
});
