import { expect, it } from 'vitest';
import { createCompleteFields, HOUSEHOLD_DETAILS } from '../../../test/support/data/completeFields';
import { createVisit } from '../../../test/support/data/visits';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { describeDisclosedSections, NO_DISCLOSURE, type Disclosure } from './disclosure';
import { listExportColumns } from './exportColumns';
import { listPropertyExportColumns } from './propertyColumns';

const FULL_DISCLOSURE = { personalData: true, specialNeeds: true };
const RELEASED_HEADER =
  'Street address,Unit,Municipality,ZIP code,Structure type,Designation,Estimated loss ($),' +
  'Loss source,Damage (%),Water depth (in),Structure value ($),Contents value ($),Dwelling type,' +
  'Dwelling units,Primary residence,Public Assistance category,Utilities disrupted,' +
  'Environmental issues,Environmental note,Remarks,Insured,Flood policy,Carrier,Policy number,' +
  'Contact name,Contact phone,Contact e-mail,Owner-occupied,Special needs,' +
  'Special needs categories,Special needs note,Latitude,Longitude,Position source,' +
  'GPS accuracy (m),Photos,Status,Counted,Excluded as,Assessor,Submitted (UTC),Record ID';
const ADDED_HEADER =
  'Applicant,Dimensions of the damage,Work complete (%),Basement water depth (in),Contact role,' +
  'Contact extension,Second contact name,Second contact role,Second contact phone,' +
  'Second contact extension,Second contact e-mail,Occupants displaced,Staying at,' +
  'Visits,Other contacts,County,State,Incident,Parcel ID';

function createRecord(overrides?: Partial<AssessmentFields>) {
  return {
    ...createVisit(1, createCompleteFields({ ...HOUSEHOLD_DETAILS, ...overrides })),
    municipalityName: 'Millbrook',
    photoCount: 0,
    county: 'Alder County',
    state: 'VT',
    incidentName: 'July Flood',
    parcelId: null,
  };
}

function getCellsByHeader(disclosure: Disclosure, overrides?: Partial<AssessmentFields>) {
  const record = createRecord(overrides);
  return Object.fromEntries(
    listExportColumns(disclosure).map(({ header, getCell }) => [header, getCell(record)]),
  );
}

it('keeps the columns of release 1.0.0 first, and each added column in its position', () => {
  const headers = listPropertyExportColumns(FULL_DISCLOSURE).map(column => column.header);
  expect(headers).toEqual(`${RELEASED_HEADER},${ADDED_HEADER}`.split(','));
  expect(listExportColumns(FULL_DISCLOSURE).map(column => column.header)).toEqual(
    headers.filter(header => header !== 'Visits' && header !== 'Other contacts'),
  );
});

it('empties the columns of withheld notes, so that later columns do not move', () => {
  expect(Object.entries(getCellsByHeader(NO_DISCLOSURE)).slice(18, 21)).toEqual([
    ['Environmental note', null],
    ['Remarks', null],
    ['Latitude', 44.2595],
  ]);
});

it.each([
  [true, 'Yes'],
  [false, 'No'],
  [null, null],
])('exports the boolean %s as %j', (occupantsDisplaced, expectedCell) => {
  expect(getCellsByHeader(FULL_DISCLOSURE, { occupantsDisplaced })['Occupants displaced']).toBe(
    expectedCell,
  );
});

it('exports a number as a number, with its unit in the header', () => {
  expect(
    getCellsByHeader(NO_DISCLOSURE, {
      structureType: 'public_infrastructure',
      workCompletePercent: 0,
    }),
  ).toMatchObject({
    'Work complete (%)': 0,
    'Basement water depth (in)': 84,
  });
});

it('withholds every private value from the columns and from the sections', () => {
  const privateValues =
    /Peña|Okafor|555-01|7204|example\.com|Granite|HO-004417|Oxygen|Spanish|Motel|displaced|Tenant|Propane|Kitchen/;
  const record = createRecord();
  expect(JSON.stringify(getCellsByHeader(FULL_DISCLOSURE))).toMatch(privateValues);
  expect(JSON.stringify(getCellsByHeader(NO_DISCLOSURE))).not.toMatch(privateValues);
  expect(JSON.stringify(describeDisclosedSections(record, NO_DISCLOSURE))).not.toMatch(
    privateValues,
  );
});
