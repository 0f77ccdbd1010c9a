import { offsetPosition, type Position, type StructureType } from '@aftermark/domain';
import { createRandomGenerator, type RandomGenerator } from '../../test/support/data/random';
import { DEMO_ORIGIN } from './demoPositions';

export const DEMO_COUNTY_NAME = 'Alder County';

const BLOCK_LENGTH_M = 170;
const LOT_WIDTH_M = 28;
const SETBACK_M = 14;

interface TownPlan {
  name: string;
  postalCode: string;
  eastM: number;
  /** Streets that follow the river, from south to north. */
  riverStreets: string[];
  /** Streets that cross the river, from west to east. */
  crossStreets: string[];
}

const TOWN_PLANS: TownPlan[] = [
  {
    name: 'Millbrook',
    postalCode: '05999',
    eastM: 0,
    riverStreets: ['Orchard Ave', 'Depot St', 'Water St', 'Canal St', 'Main St', 'Prospect St'],
    crossStreets: ['Ferry Ln', 'Elm St', 'Bridge St', 'School St', 'Tannery Rd', 'Maple Ave'],
  },
  {
    name: 'East Alder',
    postalCode: '05998',
    eastM: 1_250,
    riverStreets: ['Meadow Ln', 'River Rd', 'Foundry St', 'High St'],
    crossStreets: ['Quarry Rd', 'Church St', 'Granite Ave'],
  },
  {
    name: 'Stony Ford',
    postalCode: '05997',
    eastM: -1_150,
    riverStreets: ['Creamery Rd', 'Old Mill Rd'],
    crossStreets: ['Ford Rd', 'Sugarhouse Ln'],
  },
];

export interface DemoAddress extends Position {
  street: string;
  unit: string | null;
  postalCode: string;
  municipalityName: string;
  structureType: StructureType;
  siteType: string;
  unitCount: number | null;
  parcelId: string;
  valueDollars: number;
  riverDistanceM: number;
}

/** Meters along the river, and north of it. */
export type ValleyPoint = [eastM: number, northOfRiverM: number];

interface DemoStreet {
  name: string;
  ends: [ValleyPoint, ValleyPoint];
  addresses: DemoAddress[];
}

/** Converts a distance along the river and a distance north of it to a position. */
export function getValleyPosition(eastM: number, northOfRiverM: number): Position {
  const riverNorthM = 190 * Math.sin(eastM / 620) - 0.28 * eastM;
  return offsetPosition(
    DEMO_ORIGIN,
    eastM + 45 * Math.sin(northOfRiverM / 260),
    riverNorthM + northOfRiverM,
  );
}

function chooseStructureType(random: RandomGenerator, streetName: string): StructureType {
  const fraction = random.getFraction();
  if (fraction < 0.03) return 'public_infrastructure';
  if (fraction < (/Main|Depot|Foundry/.test(streetName) ? 0.45 : 0.08)) return 'business';
  return fraction < 0.2 && streetName.endsWith('Rd') ? 'agricultural' : 'residential';
}

const SITE_TYPES: Record<StructureType, string> = {
  residential: 'Single Family Dwelling',
  business: 'Commercial',
  agricultural: 'Farm',
  public_infrastructure: 'Town Government Facility',
};

/** Meadow Ln is a mobile home park. */
function getSiteType(structureType: StructureType, streetName: string, lotIndex: number): string {
  const isMobileHome = streetName === 'Meadow Ln' || lotIndex % 11 === 5;
  return structureType === 'residential' && isMobileHome
    ? 'Mobile Home'
    : SITE_TYPES[structureType];
}

function generateStreet(random: RandomGenerator, town: TownPlan, streetName: string): DemoStreet {
  const followsRiver = town.riverStreets.includes(streetName);
  const [parallelStreets, crossingStreets] = followsRiver
    ? [town.riverStreets, town.crossStreets]
    : [town.crossStreets, town.riverStreets];
  const axisM =
    (parallelStreets.indexOf(streetName) - (parallelStreets.length - 1) / 2) * BLOCK_LENGTH_M;
  const blockNumber = 10 + [...town.riverStreets, ...town.crossStreets].indexOf(streetName);
  const halfLengthM = (crossingStreets.length * BLOCK_LENGTH_M) / 2;
  const startM = -halfLengthM - random.getInteger(0, 240);
  const lotCount = 2 * Math.round((halfLengthM + random.getInteger(0, 240) - startM) / LOT_WIDTH_M);

  const getAxisPoint = (alongM: number): ValleyPoint =>
    followsRiver ? [town.eastM + alongM, axisM] : [town.eastM + axisM, alongM];
  const addresses = Array.from({ length: lotCount }, (_item, lotIndex): DemoAddress[] => {
    const alongM = startM + (lotIndex * LOT_WIDTH_M) / 2 + random.getGaussian(2);
    const acrossM =
      axisM + (lotIndex % 2 === 0 ? 1 : -1) * (SETBACK_M + Math.abs(random.getGaussian(6)));
    const isCornerLot =
      !followsRiver && Math.abs((Math.abs(alongM) % BLOCK_LENGTH_M) - BLOCK_LENGTH_M / 2) < 32;
    const [eastM, northOfRiverM] = followsRiver ? [alongM, acrossM] : [acrossM, alongM];
    if (isCornerLot || Math.abs(northOfRiverM) < 30 || random.getFraction() < 0.15) return [];

    const structureType = chooseStructureType(random, streetName);
    const building = {
      ...getValleyPosition(town.eastM + eastM, northOfRiverM),
      street: `${lotIndex + 1} ${streetName}`,
      postalCode: town.postalCode,
      municipalityName: town.name,
      structureType,
      valueDollars: 1_000 * random.getInteger(110, structureType === 'residential' ? 340 : 780),
      riverDistanceM: Math.abs(northOfRiverM),
    };
    const hasApartments = structureType === 'residential' && random.getFraction() < 0.03;
    return (hasApartments ? ['Apt 1', 'Apt 2', 'Apt 3'] : [null]).map(unit => ({
      ...building,
      unit,
      siteType: hasApartments ? 'Multi-Family' : getSiteType(structureType, streetName, lotIndex),
      unitCount: structureType === 'residential' ? 1 : null,
      parcelId: `${town.postalCode.slice(2)}-${blockNumber}-${String(lotIndex + 1).padStart(3, '0')}`,
    }));
  }).flat();
  const endM = startM + (lotCount * LOT_WIDTH_M) / 2;
  return { name: streetName, ends: [getAxisPoint(startM), getAxisPoint(endM)], addresses };
}

/** The streets of the fictional Alder County: three towns along the Mill River. */
export function generateDemoStreets(): DemoStreet[] {
  const random = createRandomGenerator(1);
  return TOWN_PLANS.flatMap(town =>
    [...town.riverStreets, ...town.crossStreets].map(streetName =>
      generateStreet(random, town, streetName),
    ),
  );
}

export function generateDemoAddresses(): DemoAddress[] {
  return generateDemoStreets().flatMap(street => street.addresses);
}
