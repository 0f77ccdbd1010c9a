import {
  offsetPosition,
  PUBLIC_ASSISTANCE_CATEGORIES,
  type AssessmentFields,
  type Designation,
  type SpecialNeedsCategory,
} from '@aftermark/domain';
import type { RandomGenerator } from '../../test/support/data/random';
import type { DemoAddress } from './demoCounty';

type Fields = Partial<Omit<AssessmentFields, 'designation'>>;
export type DemoFields = Fields & { designation: Designation };

const FIRST_NAMES = [
  'Ruth',
  'Marcus',
  'Elena',
  'Tom',
  'Aisha',
  'Walter',
  'Linh',
  'Carla',
  'Dev',
  'June',
  'Samir',
];
const LAST_NAMES = [
  'Abbott',
  'Lavoie',
  'Castillo',
  'Tran',
  'Haskell',
  'Mercer',
  'Osei',
  'Pratt',
  'Novak',
  'Doyle',
];
const CARRIERS = ['Alder Mutual', 'Valley Home & Farm', 'Granite Casualty'];

const DAMAGE_PROFILES: Record<
  Designation,
  { percent: [number, number]; depthInches: [number, number]; description: string }
> = {
  affected: {
    percent: [1, 9],
    depthInches: [0, 0],
    description: 'Water in the basement only. Porch steps washed out.',
  },
  minor: {
    percent: [10, 41],
    depthInches: [2, 11],
    description: 'Carpet and lower drywall soaked. The furnace is out.',
  },
  major: {
    percent: [38, 79],
    depthInches: [20, 60],
    description:
      'Water above the outlets on the first floor. The foundation is cracked on the river side.',
  },
  destroyed: {
    percent: [80, 100],
    depthInches: [96, 120],
    description: 'Pushed off its foundation. The rear wall has collapsed.',
  },
};

const SPECIAL_NEEDS: [SpecialNeedsCategory, string][] = [
  ['oxygen', 'Oxygen concentrator, with one spare tank.'],
  ['dialysis', 'Dialysis three times a week. The car was flooded.'],
  ['medical_equipment', 'Insulin needs refrigeration.'],
  ['mobility', 'Uses a wheelchair. The ramp is gone.'],
  ['language', 'Speaks Nepali. A neighbor interprets.'],
];

function chooseDesignation(random: RandomGenerator, { riverDistanceM }: DemoAddress): Designation {
  const effectiveDistanceM = riverDistanceM + random.getGaussian(38);
  if (effectiveDistanceM < 24) return 'destroyed';
  if (effectiveDistanceM < 78) return 'major';
  return effectiveDistanceM < 205 ? 'minor' : 'affected';
}

function generateDamage(random: RandomGenerator, designation: Designation): Fields {
  const { percent, depthInches, description } = DAMAGE_PROFILES[designation];
  const isSevere = designation === 'major' || designation === 'destroyed';
  const hasFuelSpill = isSevere && random.getFraction() < 0.08;
  return {
    damagePercent: random.getInteger(...percent),
    waterDepthInches: random.getInteger(...depthInches),
    damageDescription: random.getFraction() < 0.6 ? description : null,
    utilities: isSevere ? ['electric', 'gas', 'water'] : random.pickItem([[], ['electric']]),
    environmentalIssues: isSevere ? random.pickItem([[], [], [], ['debris'], ['mold']]) : [],
    ...(hasFuelSpill && {
      environmentalIssues: ['fuel_chemical_spill'],
      environmentalNote: 'The heating oil tank tipped over.',
    }),
  };
}

function generateHousehold(random: RandomGenerator, { unit, siteType }: DemoAddress): Fields {
  const [category, specialNeedsNote] = random.pickItem(SPECIAL_NEEDS);
  // The county's list misses a few mobile homes.
  const detachedType =
    random.getFraction() < 0.02 || siteType === 'Mobile Home' ? 'manufactured' : 'single_family';
  return {
    dwellingType: unit ? 'multi_family' : detachedType,
    primaryResidence: random.getFraction() < 0.93,
    ownerOccupied: !unit && random.getFraction() < 0.78,
    ...(random.getFraction() < 0.04 && {
      specialNeeds: true,
      specialNeedsCategories: [category],
      specialNeedsNote,
    }),
  };
}

function generateContact(random: RandomGenerator): Fields {
  const contactName = `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`;
  const isInsured = random.getFraction() < 0.8;
  return {
    contactName,
    contactPhone: `8025550${random.getInteger(100, 199)}`,
    contactEmail: `${contactName.toLowerCase().replace(' ', '.')}@example.com`,
    insured: isInsured ? 'yes' : 'no',
    floodInsured: isInsured && random.getFraction() < 0.3 ? 'yes' : 'no',
    ...(isInsured && {
      carrier: random.pickItem(CARRIERS),
      policyNumber: `HO-${random.getInteger(100_000, 999_999)}`,
    }),
  };
}

/** What an assessor might record at `address`. Damage decreases with the distance from the river. */
export function generateDemoFields(random: RandomGenerator, address: DemoAddress): DemoFields {
  const { street, unit, postalCode, structureType, valueDollars } = address;
  const designation = chooseDesignation(random, address);
  const structureValue = unit ? 90_000_00 : valueDollars * 100;
  const fields: DemoFields = {
    street,
    unit,
    postalCode,
    structureType,
    designation,
    ...offsetPosition(address, random.getGaussian(2), random.getGaussian(2)),
    locationAccuracyM: random.getInteger(4, 12),
    addressStatus: 'entered',
    ...generateDamage(random, designation),
    ...(random.getFraction() < 0.96 && { structureValue, contentsValue: structureValue / 4 }),
    ...(random.getFraction() < 0.8 && generateContact(random)),
    ...(structureType === 'residential' && generateHousehold(random, address)),
    ...(structureType === 'public_infrastructure' && {
      publicAssistanceCategory: random.pickItem(PUBLIC_ASSISTANCE_CATEGORIES),
    }),
  };
  if (structureType === 'residential' && fields.contactName)
    fields.occupantsDisplaced = designation === 'major' || designation === 'destroyed';
  return fields;
}
