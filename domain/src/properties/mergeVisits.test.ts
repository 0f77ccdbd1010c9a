import { describe, expect, it } from 'vitest';
import { createPhotoEntry } from '../../../test/support/api/assessmentWrites';
import {
  createCorrection,
  createSequentialId,
  createVisit,
} from '../../../test/support/data/visits';
import type { Assessment } from '../assessments/assessmentSchemas';
import { LIMITS } from '../limits';
import { mergeVisits } from './mergeVisits';
import { propertySchema, type Property } from './propertySchemas';

type Example = [name: string, visits: Partial<Assessment>[], expected: Partial<Property>];

const [FIRST_ID, SECOND_ID] = [createSequentialId(1), createSequentialId(2)];
const ROSA = { contactName: 'Rosa Peña', contactPhone: '8025550142' };

const createPhoto = () => ({ ...createPhotoEntry(), remoteKey: null });

/** One visit a day, so the last is primary unless another is approved. */
function mergeDailyVisits(...overridesByDay: Partial<Assessment>[]) {
  return mergeVisits(overridesByDay.map((overrides, index) => createVisit(index + 1, overrides)));
}

function testExamples(examples: Example[]) {
  it.each(examples)('%s', (_name, visits, expected) => {
    expect(mergeDailyVisits(...visits)).toMatchObject(expected);
  });
}

it('keeps the loss, contact and photos of a home that is submitted again with nothing else', () => {
  const photos = [createPhoto(), createPhoto()];
  expect(mergeDailyVisits({ estimatedLoss: 15_000_000, ...ROSA, photos }, {})).toMatchObject({
    id: SECOND_ID,
    isCounted: true,
    estimatedLoss: 15_000_000,
    ...ROSA,
    contacts: [{ ...ROSA, visitId: FIRST_ID }],
    photos: photos.map(photo => ({ ...photo, visitId: FIRST_ID })),
    visits: [{ id: SECOND_ID }, { id: FIRST_ID }],
    sources: { designation: [SECOND_ID], estimatedLoss: [FIRST_ID], contactPhone: [FIRST_ID] },
  });
});

describe('fields', () => {
  const defaultPin = { locationSource: 'municipality_center', lat: 44.3, lng: -72.6 } as const;
  const gpsFix = { locationSource: 'gps', lat: 44.1, lng: -72.1, locationAccuracyM: 4 } as const;
  const apartments = { dwellingType: 'multi_family', dwellingUnitCount: 4 } as const;

  testExamples([
    [
      'a resubmission of the earlier visit changes no designation',
      [
        { designation: 'minor', submittedAt: '2026-08-01T00:00:00.000Z' },
        { designation: 'destroyed' },
      ],
      { designation: 'destroyed' },
    ],
    [
      '"unknown" is filled from the latest answer',
      [{ insured: 'yes' }, { insured: 'no' }, {}],
      { insured: 'no' },
    ],
    [
      '0 and "No" are answers',
      [
        { waterDepthInches: 30, ownerOccupied: true },
        { waterDepthInches: 0, ownerOccupied: false },
      ],
      { waterDepthInches: 0, ownerOccupied: false },
    ],
    ['a default pin yields to a whole position', [gpsFix, defaultPin], gpsFix],
    [
      'a placed pin takes no accuracy from a GPS fix',
      [gpsFix, { locationSource: 'pin' }],
      { locationSource: 'pin', lat: 44.26, locationAccuracyM: null },
    ],
    [
      'a business takes no dwelling fields',
      [apartments, { structureType: 'business' }],
      { dwellingType: null, dwellingUnitCount: null },
    ],
    ['a dwelling type brings its units', [apartments, {}], apartments],
    [
      'a single-family home takes no units of a multi-family one',
      [apartments, { dwellingType: 'single_family' }],
      { dwellingUnitCount: null },
    ],
    [
      'a primary residence does not become an outbuilding',
      [{ dwellingType: 'outbuilding' }, { primaryResidence: true }],
      { dwellingType: null, primaryResidence: true },
    ],
    [
      'a carrier takes no policy of another',
      [{ carrier: 'Granite', policyNumber: 'G-1' }, { carrier: 'Union' }],
      { carrier: 'Union', policyNumber: null },
    ],
    [
      'a carrier takes its own policy',
      [{ carrier: 'Granite', policyNumber: 'G-1' }, { carrier: 'granite' }],
      { carrier: 'Granite', policyNumber: 'G-1' },
    ],
  ]);
});

describe('loss', () => {
  const computedLoss = { damagePercent: 50, structureValue: 20_000_000 };

  testExamples([
    [
      'a percent without a value hides no entered loss',
      [{ estimatedLoss: 15_000_000 }, { damagePercent: 50 }],
      { damagePercent: 50, estimatedLoss: 15_000_000, lossSource: 'entered' },
    ],
    [
      'a percent and a value of two visits give a loss',
      [{ structureValue: 20_000_000 }, { damagePercent: 50 }],
      {
        estimatedLoss: 10_000_000,
        lossSource: 'computed',
        sources: { estimatedLoss: [SECOND_ID, FIRST_ID] },
      },
    ],
    [
      'a computed loss follows the merged values',
      [{ contentsValue: 4_000_000, estimatedLoss: 100 }, computedLoss],
      { estimatedLoss: 12_000_000 },
    ],
    [
      'a Minor property takes the value of a Destroyed visit, but not its loss',
      [{ designation: 'destroyed', ...computedLoss, estimatedLoss: 100 }, { designation: 'minor' }],
      { structureValue: 20_000_000, damagePercent: null, estimatedLoss: null, lossSource: null },
    ],
    [
      'a returned visit supplies no figure to an approved primary',
      [{ status: 'returned', ...computedLoss, ...ROSA }, { status: 'approved' }],
      { structureValue: null, damagePercent: null, estimatedLoss: null, ...ROSA },
    ],
    [
      'a returned visit supplies figures to an unreviewed primary',
      [{ status: 'returned', ...computedLoss }, {}],
      { estimatedLoss: 10_000_000 },
    ],
    [
      'an approved loss precedes a later unreviewed one',
      [{ status: 'approved', estimatedLoss: 100 }, { estimatedLoss: 200 }, { status: 'approved' }],
      { estimatedLoss: 100 },
    ],
  ]);
});

describe('needs and notes', () => {
  testExamples([
    [
      'occupants who have returned stay nowhere else',
      [{ occupantsDisplaced: true, temporaryLocation: 'Shelter' }, { occupantsDisplaced: false }],
      { occupantsDisplaced: false, temporaryLocation: null },
    ],
    [
      'oxygen, dialysis and a power outage of three visits are all kept',
      [
        { specialNeeds: true, specialNeedsCategories: ['oxygen'] },
        { specialNeeds: true, specialNeedsCategories: ['dialysis'] },
        { utilities: ['electric'] },
      ],
      {
        specialNeeds: true,
        specialNeedsCategories: ['oxygen', 'dialysis'],
        utilities: ['electric'],
        sources: { specialNeedsCategories: [SECOND_ID, FIRST_ID] },
      },
    ],
    [
      'a repeated note appears once',
      [
        { damageDescription: '1.5 ft of mud' },
        { damageDescription: '15 ft of  mud' },
        { damageDescription: '15 ft of mud' },
      ],
      { damageDescription: '15 ft of mud\n\n1.5 ft of mud' },
    ],
  ]);

  it('keeps notes that together exceed the limit of one', () => {
    const notes = ['a', 'b'].map(letter => letter.repeat(LIMITS.noteLength));
    const property = mergeDailyVisits(...notes.map(environmentalNote => ({ environmentalNote })));
    expect(propertySchema.parse(property).environmentalNote).toBe(`${notes[1]}\n\n${notes[0]}`);
  });
});

describe('contacts', () => {
  it('never joins a name to the number of another visit', () => {
    expect(
      mergeDailyVisits({ contactPhone: '8025550199' }, { contactName: 'Rosa Peña' }),
    ).toMatchObject({
      contactPhone: null,
      contacts: [
        { contactName: 'Rosa Peña', contactPhone: null },
        { contactName: null, contactPhone: '8025550199' },
      ],
    });
  });

  it('lists a person once, from the visit with the most details', () => {
    expect(mergeDailyVisits(ROSA, { contactName: 'rosa pena' })).toMatchObject({
      ...ROSA,
      contacts: [{ ...ROSA, visitId: FIRST_ID }],
    });
  });

  it('lists both contacts of each visit, and keeps the role of a repeated one', () => {
    const tenant = { secondContactName: 'Lee Okafor', secondContactRole: 'tenant' } as const;
    expect(
      mergeDailyVisits(
        { contactName: 'Sam Ito' },
        { ...ROSA, contactRole: 'owner', ...tenant },
        ROSA,
      ),
    ).toMatchObject({
      ...ROSA,
      ...tenant,
      contacts: [
        { ...ROSA, contactRole: 'owner' },
        {
          contactName: 'Lee Okafor',
          contactRole: 'tenant',
          contactPhone: null,
          visitId: SECOND_ID,
        },
        { contactName: 'Sam Ito', visitId: FIRST_ID },
      ],
    });
  });

  it('keeps both numbers of one name', () => {
    expect(mergeDailyVisits(ROSA, { ...ROSA, contactPhone: '8025550199' }).contacts).toHaveLength(
      2,
    );
  });
});

describe('exclusions and corrections', () => {
  const findings: Partial<Assessment> = {
    estimatedLoss: 100,
    ...ROSA,
    specialNeeds: true,
    specialNeedsCategories: ['oxygen'],
    photos: [createPhoto()],
  };
  const noFindings = { estimatedLoss: null, contacts: [], specialNeeds: false };

  testExamples([
    [
      'no damage on the primary leaves the totals and keeps the needs',
      [findings, { exclusionReason: 'no_damage' }],
      {
        isCounted: false,
        exclusionReason: 'no_damage',
        specialNeedsCategories: ['oxygen'],
        ...ROSA,
      },
    ],
    [
      'a later visit counts without the loss of a no-damage visit',
      [{ ...findings, exclusionReason: 'no_damage' }, {}],
      { isCounted: true, estimatedLoss: null, specialNeedsCategories: ['oxygen'] },
    ],
    [
      'a practice record supplies nothing',
      [{}, { ...findings, exclusionReason: 'practice' }],
      { id: FIRST_ID, ...noFindings, photos: [] },
    ],
    [
      'a record of the wrong incident is not counted alone',
      [{ exclusionReason: 'wrong_incident' }],
      { isCounted: false },
    ],
  ]);

  it('takes only the photos of a superseded visit', () => {
    const original = createVisit(1, findings);
    expect(mergeVisits([original, createCorrection(original, 2)])).toMatchObject({
      id: SECOND_ID,
      ...noFindings,
      photos: [{ visitId: FIRST_ID }],
      visits: [{ id: SECOND_ID }, { id: FIRST_ID }],
    });
  });
});
