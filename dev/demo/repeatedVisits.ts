import { offsetPosition } from '@aftermark/domain';
import type { DemoAddress } from './demoCounty';
import type { Visit } from './planVisits';

/** Three visits to the home at `address` that disagree, each with facts that the others lack. */
export function planRepeatedVisits(address: DemoAddress): Visit[] {
  const { street, postalCode } = address;
  const home = {
    street,
    postalCode,
    structureType: 'residential',
    addressStatus: 'entered',
    locationAccuracyM: 5,
  } as const;
  return [
    {
      address,
      assessorIndex: 2,
      progress: 0.1,
      script: {
        photoCaptions: [],
        fields: {
          ...home,
          ...offsetPosition(address, -3, 2),
          street: street.replace(/St$/, 'Street'),
          designation: 'minor',
          contactName: 'Ray Lund',
          contactRole: 'tenant',
          contactPhone: '8025550177',
          specialNeeds: true,
          specialNeedsCategories: ['oxygen'],
          specialNeedsNote: 'Concentrator, 4 hours of battery',
        },
      },
    },
    {
      address,
      assessorIndex: 0,
      progress: 0.6,
      script: {
        photoCaptions: ['Front', 'Water line', 'Interior'],
        fields: {
          ...home,
          ...offsetPosition(address, 6, 0),
          designation: 'major',
          damagePercent: 60,
          structureValue: 210_000_00,
          contentsValue: 40_000_00,
          waterDepthInches: 30,
          utilities: ['water'],
          insured: 'yes',
          floodInsured: 'no',
          contactName: 'Maria Holt',
          contactRole: 'owner',
          contactPhone: '8025550142',
        },
      },
    },
    {
      address,
      assessorIndex: 1,
      progress: 1,
      script: {
        photoCaptions: ['Front'],
        fields: {
          ...home,
          ...offsetPosition(address, 0, 0),
          designation: 'major',
          dwellingType: 'single_family',
          primaryResidence: true,
          utilities: ['electric'],
        },
      },
    },
  ];
}
