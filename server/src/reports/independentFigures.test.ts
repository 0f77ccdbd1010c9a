// The expected figures are computed from the facts of each address by the rules of docs/reports.md.
// This file imports no merging, summing or formatting code of the product.
import { DESIGNATIONS } from '@aftermark/domain';
import { expect, test } from 'vitest';
import { getStreetPosition, importRows } from '../../../test/support/api/addressFiles';
import {
  createPhotoEntry,
  createWrite,
  sendReview,
  sendWrites,
  type TestWrite,
} from '../../../test/support/api/assessmentWrites';
import {
  createOutcome,
  fetchCoverage,
  getPointIdsByAddress,
  sendOutcomes,
} from '../../../test/support/api/coverage';
import {
  downloadReport,
  getSheetRows,
  issueReport,
  readPdfText,
  readWorkbook,
} from '../../../test/support/api/exportFiles';
import { createRandomGenerator } from '../../../test/support/data/random';
import { useTestServer } from '../../../test/support/server/useTestServer';

const POPULATION = 58_400;
const INDICATOR_CENTS = 472;
const TOWN_NAMES = ['Barre city', 'Cabot town'];
const STRUCTURE_LABELS = {
  residential: 'Residential',
  public_infrastructure: 'Public/Infrastructure',
  business: 'Business',
  agricultural: 'Agricultural',
};
const DWELLING_LABELS = {
  single_family: 'Single-family',
  multi_family: 'Multi-family',
  manufactured: 'Manufactured',
  null: 'Unknown type',
};
const OCCUPANCY_LABELS = { true: 'Owner-occupied', false: 'Not owner-occupied', null: 'Unknown' };
const INSURANCE_LABELS = { yes: 'Insured', no: 'Uninsured', unknown: 'Unknown' };

const { getFraction, getInteger, pickItem } = createRandomGenerator(21);

function generateAddress(index: number) {
  const structureType =
    (['public_infrastructure', 'business', 'agricultural'] as const)[index % 7] ?? 'residential';
  const dwellingType =
    structureType === 'residential'
      ? pickItem(['single_family', 'multi_family', 'manufactured', 'outbuilding', null] as const)
      : null;
  const isHome = structureType === 'residential' && dwellingType !== 'outbuilding';
  const pickHomeAnswer = () => (isHome ? pickItem([true, true, false, null]) : null);
  const outcome =
    getFraction() < 0.7
      ? 'damaged'
      : pickItem(['no_damage', 'inaccessible', 'practice', 'unvisited'] as const);
  return {
    street: `${index + 1} Canal St`,
    eastM: 60 * index,
    town: TOWN_NAMES[index < 120 ? 0 : 1]!,
    outcome,
    isHome,
    isListed: outcome !== 'damaged' || getFraction() < 0.95,
    hasSecondVisit: getFraction() < 0.25,
    isApproved: getFraction() < 0.2,
    photoCount: getInteger(0, 2),
    structureType,
    dwellingType,
    designation: pickItem(DESIGNATIONS),
    publicAssistanceCategory:
      structureType === 'public_infrastructure' ? pickItem(['A', 'C', 'F', null] as const) : null,
    /** Only the first visit records these. */
    answers: {
      dwellingUnitCount: dwellingType === 'multi_family' ? pickItem([2, 8, null]) : null,
      primaryResidence: pickHomeAnswer(),
      ownerOccupied: pickHomeAnswer(),
      occupantsDisplaced: pickHomeAnswer(),
      floodInsured: pickItem(['yes', 'no', 'unknown'] as const),
      damagePercent: pickItem([null, null, 39, 40, 85]),
      estimatedLoss: getFraction() < 0.6 ? 100 * getInteger(1, 90_000) : null,
    },
  };
}
type Address = ReturnType<typeof generateAddress>;
type Cell = string | number | null | { dollars: number } | { percent: number; digitCount: number };

const addresses = Array.from({ length: 200 }, (_, index) => generateAddress(index));
const selectOutcome = (list: Address[], outcome: string) =>
  list.filter(address => address.outcome === outcome);
const selectType = (list: Address[], type: string) =>
  list.filter(address => address.structureType === type);
const selectTown = (list: Address[], name: string) => list.filter(({ town }) => town === name);
const selectHomes = (list: Address[], isPrimary = true) =>
  list.filter(
    ({ isHome, answers }) => isHome && (answers.primaryResidence !== false) === isPrimary,
  );
const selectValued = (list: Address[]) =>
  list.filter(({ answers }) => answers.estimatedLoss !== null);
const sumValues = (list: Address[], getValue: (address: Address) => number) =>
  list.reduce((sum, address) => sum + getValue(address), 0);
const countUnits = (list: Address[]) =>
  sumValues(list, ({ answers }) => answers.dwellingUnitCount ?? 1);
const countProperties = (list: Address[]) => list.length;
const countDisplaced = (list: Address[]) =>
  countUnits(selectHomes(list).filter(({ answers }) => answers.occupantsDisplaced));
const sumCents = (list: Address[]) => sumValues(list, ({ answers }) => answers.estimatedLoss ?? 0);
const damaged = selectOutcome(addresses, 'damaged');

function countDesignations(list: Address[], countItems = countUnits): number[] {
  const parts = DESIGNATIONS.map(name => list.filter(({ designation }) => designation === name));
  return [...parts, list].map(countItems);
}

function getLoss(list: Address[]): Cell {
  if (list.length === 0) return null;
  return selectValued(list).length > 0 ? { dollars: sumCents(list) / 100 } : 'Not estimated';
}

function getLossCoverage(list: Address[]): Cell {
  return list.length > 0 ? `${selectValued(list).length} of ${list.length}` : null;
}

function buildSummaryRow(label: string, list: Address[]): Cell[] {
  const approvedCount = list.filter(address => address.isApproved).length;
  return [
    label,
    ...countDesignations(list, countProperties),
    getLoss(list),
    getLossCoverage(list),
    approvedCount,
  ];
}

function buildHomeRows(homes: Address[]): Cell[][] {
  const countHomes = (list: Address[]) => [
    ...countDesignations(list),
    ...Object.keys(INSURANCE_LABELS).map(answer =>
      countUnits(list.filter(({ answers }) => answers.floodInsured === answer)),
    ),
  ];
  const rows = Object.entries(DWELLING_LABELS).flatMap(([type, typeLabel]) =>
    Object.entries(OCCUPANCY_LABELS).flatMap(([answer, occupancyLabel]) => {
      const list = homes.filter(
        home => `${home.dwellingType}` === type && `${home.answers.ownerOccupied}` === answer,
      );
      return list.length > 0 ? [[typeLabel, occupancyLabel, ...countHomes(list)]] : [];
    }),
  );
  return [...rows, ['Total', '', ...countHomes(homes)]];
}

function buildPublicRows(label: string, list: Address[]): Cell[][] {
  const sites = selectType(list, 'public_infrastructure');
  const parts = [...'ABCDEFG', null].map(category =>
    sites.filter(site => site.publicAssistanceCategory === category),
  );
  return [
    [label, ...[...parts, sites].map(getLoss)],
    ['With a value', ...[...parts, sites].map(getLossCoverage)],
  ];
}

function countSba(list: Address[]): number[] {
  const candidates = [...selectHomes(list), ...selectType(list, 'business')];
  const heavyLosses = candidates.filter(({ designation, answers: { damagePercent } }) =>
    damagePercent === null ? designation === 'destroyed' : damagePercent >= 40,
  );
  return [
    heavyLosses.filter(({ answers }) => answers.floodInsured === 'no'),
    heavyLosses.filter(({ answers }) => answers.floodInsured === 'unknown'),
    candidates.filter(
      ({ designation, answers }) =>
        designation === 'major' && answers.damagePercent === null && answers.floodInsured !== 'yes',
    ),
  ].map(countUnits);
}

function buildGroupRows(list: Address[]): Cell[][] {
  return Object.entries({
    Homes: selectHomes(list),
    Businesses: selectType(list, 'business'),
    'Public sites': selectType(list, 'public_infrastructure'),
    'Non-primary homes': selectHomes(list, false),
    Outbuildings: list.filter(({ dwellingType }) => dwellingType === 'outbuilding'),
    Agricultural: selectType(list, 'agricultural'),
  }).map(([label, group]) => [label, ...countDesignations(group)]);
}

function buildAreaTables(areaAddresses: Address[]): Cell[][][] {
  const list = selectOutcome(areaAddresses, 'damaged');
  const sbaLabels = [
    '40% or more, uninsured',
    '40% or more, insurance unknown',
    'Major with no percent',
  ];
  return [
    [
      ...Object.entries(STRUCTURE_LABELS).map(([type, label]) =>
        buildSummaryRow(label, selectType(list, type)),
      ),
      buildSummaryRow('Total', list),
    ],
    buildHomeRows(selectHomes(list)),
    buildHomeRows(selectHomes(list, false)),
    countSba(list).map((count, index) => [sbaLabels[index]!, count]),
    Object.entries({
      'Not yet reviewed': list.filter(address => !address.isApproved).length,
      'Duplicates left out': list.filter(address => address.hasSecondVisit).length,
      'Records excluded': selectOutcome(areaAddresses, 'practice').length,
      'Addresses to verify': list.filter(address => !address.isListed).length,
      'Records without a value': list.length - selectValued(list).length,
      'Photos outstanding': sumValues(list, address => address.photoCount),
    }),
  ];
}

function countCoverage(list: Address[]) {
  const points = list.filter(address => address.isListed);
  const counts = ['damaged', 'no_damage', 'inaccessible'].map(
    outcome => selectOutcome(points, outcome).length,
  );
  const visitedCount = counts.reduce((sum, count) => sum + count);
  const percent = Math.floor((100 * visitedCount) / points.length);
  return {
    counts: [points.length, ...counts, points.length - visitedCount],
    visitedCount,
    percent,
  };
}

function buildTownTable(list: Address[], buildRows: (label: string, list: Address[]) => Cell[][]) {
  return [
    ...TOWN_NAMES.flatMap(name => buildRows(name, selectTown(list, name))),
    ...buildRows('Total', list),
  ];
}

const expectedTables = [
  ...[addresses, ...TOWN_NAMES.map(name => selectTown(addresses, name))].flatMap(buildAreaTables),
  buildGroupRows(damaged),
  buildTownTable(damaged, (label, list) => [buildSummaryRow(label, list)]),
  buildTownTable(damaged, (label, list) => [
    [label, ...countDesignations(selectHomes(list)), countDisplaced(list)],
  ]),
  buildTownTable(damaged, buildPublicRows),
  buildTownTable(addresses, (label, list) => {
    const { counts, percent } = countCoverage(list);
    return [[label, ...counts, { percent, digitCount: 0 }]];
  }),
];
const publicSites = selectType(damaged, 'public_infrastructure');
const centsPerResident = sumCents(publicSites) / POPULATION;
const indicatorPercent = {
  percent: Math.floor((1_000 * centsPerResident) / INDICATOR_CENTS) / 10,
  digitCount: 1,
};
const expectedKeyFigures: Cell[][] = [
  ['Displaced households', countDisplaced(damaged)],
  ['Businesses', selectType(damaged, 'business').length],
  ['SBA estimate', countSba(damaged)[0]!],
  ['Public damage', getLoss(publicSites)],
  ['Estimated loss, all properties', getLoss(damaged)],
  ['Coverage', `${countCoverage(addresses).percent}%`],
];

function toPdfText(cell: Cell): string {
  if (typeof cell !== 'object' || cell === null) return cell?.toLocaleString('en-US') ?? '–';
  return 'dollars' in cell
    ? `$${cell.dollars.toLocaleString('en-US')}`
    : `${cell.percent.toFixed(cell.digitCount)}%`;
}

function toSheetText(cell: Cell): string {
  if (typeof cell !== 'object' || cell === null) return String(cell ?? '');
  return String('dollars' in cell ? cell.dollars : cell.percent / 100);
}

const server = await useTestServer();
const organization = await server.createOrganization();
const { admin, assessor, reviewer, incident, municipality } = organization;
const params = { id: incident.id };
const secondTown = await admin.client.createMunicipality({
  body: { name: TOWN_NAMES[1]!, county: 'Washington County', ...getStreetPosition(9_000) },
});
await admin.client.updateIncident({
  params,
  body: { population: POPULATION, perCapitaIndicator: INDICATOR_CENTS },
});
await importRows(
  organization,
  addresses.filter(address => address.isListed),
);

function createVisit(address: Address, overrides: Partial<TestWrite>): TestWrite {
  const {
    street,
    eastM,
    town,
    structureType,
    dwellingType,
    designation,
    publicAssistanceCategory,
  } = address;
  const municipalityId = town === secondTown.name ? secondTown.id : municipality.id;
  const fields = { street, municipalityId, structureType, dwellingType, designation };
  return createWrite(organization, {
    ...fields,
    publicAssistanceCategory,
    ...getStreetPosition(eastM),
    ...overrides,
  });
}

const firstVisits = damaged.map(address =>
  createVisit(address, {
    ...address.answers,
    visitedAt: '2024-07-11T12:00:00Z',
    photos: Array.from({ length: address.photoCount }, () => createPhotoEntry()),
  }),
);
const laterVisits = [
  ...damaged.filter(address => address.hasSecondVisit),
  ...selectOutcome(addresses, 'practice'),
].map(address => createVisit(address, {}));
const records = await sendWrites(assessor, [...firstVisits, ...laterVisits]);
const pointIds = await getPointIdsByAddress(assessor);
for (const { street, outcome, isApproved } of addresses) {
  const record = records.findLast(candidate => candidate.street === street)!;
  if (outcome === 'damaged' && isApproved) await sendReview(reviewer, record, 'approve');
  if (outcome === 'practice')
    await admin.client.setExclusion({ params: { id: record.id }, body: { reason: outcome } });
  if (outcome === 'no_damage' || outcome === 'inaccessible')
    await sendOutcomes(assessor, incident, [createOutcome(pointIds.get(street)!, { outcome })]);
}
const report = await issueReport(organization);

test('the overview has the expected figures', async () => {
  const summary = await reviewer.client.getIncidentSummary({ params });
  const coverage = await fetchCoverage(organization);
  for (const totals of [summary, ...summary.municipalities]) {
    const list = 'name' in totals ? selectTown(damaged, totals.name) : damaged;
    expect([...Object.values(totals.countByDesignation), totals.countedTotal]).toEqual(
      countDesignations(list, countProperties),
    );
    expect(totals.estimatedLossTotal).toBe(sumCents(list));
    expect(totals.noValueCount).toBe(list.length - selectValued(list).length);
  }
  expect(Object.values(summary.countsByGroup).map(Object.values)).toEqual(
    buildGroupRows(damaged).map(row => row.slice(1, -1)),
  );
  const { addressCount, damagedCount, noDamageCount, inaccessibleCount, unvisitedCount } = coverage;
  expect([addressCount, damagedCount, noDamageCount, inaccessibleCount, unvisitedCount]).toEqual(
    countCoverage(addresses).counts,
  );
});

test('the PDF has the expected first page, tables and street sheet', async () => {
  const text = await readPdfText(await downloadReport(organization, report, 'pdf'));
  const [firstPage = ''] = text.split('Page 1');
  const answeredCount = countUnits(
    selectHomes(damaged).filter(({ answers }) => answers.occupantsDisplaced !== null),
  );

  expect(firstPage.match(/\d+(?= homes )/g)!.map(Number)).toEqual(
    countDesignations(selectHomes(damaged)),
  );
  for (const row of [
    ...expectedKeyFigures,
    [indicatorPercent, 'of the indicator:', `$${(Math.floor(centsPerResident) / 100).toFixed(2)}`],
    ['Answered for', answeredCount],
    ['Covers', getLossCoverage(damaged)],
    ['Covers', getLossCoverage(publicSites)],
  ])
    expect(firstPage).toContain(`${row.map(toPdfText).join(' ')} `);
  for (const table of [
    ...expectedTables,
    ...TOWN_NAMES.map(name => buildGroupRows(selectTown(damaged, name))),
  ])
    expect(text).toContain(`${table.flat().map(toPdfText).filter(Boolean).join(' ')} `);
  const streetRows = [
    ...text.matchAll(/(\d+ Canal St) .*? (Affected|Minor|Major|Destroyed) (\w+) – (\S+)/g),
  ];
  expect(streetRows.map(([, ...cells]) => cells.with(1, cells[1]!.toLowerCase()))).toEqual(
    damaged.map(({ street, designation, answers: { floodInsured, estimatedLoss } }) => [
      street,
      designation,
      INSURANCE_LABELS[floodInsured],
      toPdfText(estimatedLoss && { dollars: estimatedLoss / 100 }),
    ]),
  );
});

test('the workbook has the expected tables', async () => {
  const workbook = await readWorkbook(await downloadReport(organization, report, 'xlsx'));
  const joinRows = (rows: unknown[][]) => `\n${rows.map(row => row.join('|')).join('\n')}\n`;
  const text = joinRows(workbook.worksheets.flatMap(({ name }) => getSheetRows(workbook, name)));
  const perCapitaRows: Cell[][] = [
    ['Population', POPULATION],
    ['Damage per resident', Math.floor(centsPerResident) / 100],
    ['Indicator', INDICATOR_CENTS / 100],
    ['Percent of indicator', indicatorPercent],
  ];

  for (const table of [...expectedTables, perCapitaRows])
    expect(text).toContain(joinRows(table.map(row => row.map(toSheetText))));
  for (const row of expectedKeyFigures)
    expect(text).toContain(`${row.map(toSheetText).join('|')}|`);
});
