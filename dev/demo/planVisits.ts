import { getDistanceM } from '@aftermark/domain';
import type { RandomGenerator } from '../../test/support/data/random';
import type { DemoAddress } from './demoCounty';
import type { DemoFields } from './demoFields';
import { DEMO_START_POSITION } from './demoPositions';

const FLOOD_REACH_M = 270;
const UNASSESSED_RADIUS_M = 40;
const VISITS_PER_ROUTE = 14;
const SECOND_VISIT_INTERVAL = 80;

export interface Visit {
  address: DemoAddress;
  assessorIndex: number;
  /** 0 at the start of the survey and 1 now. */
  progress: number;
  /** Fixed content, in place of generated content. Such a visit stays Submitted. */
  script?: { fields: DemoFields; photoCaptions: string[] };
}

/** The visits of the survey in order of time, with an occasional second visit to one address. */
export function planVisits(random: RandomGenerator, addresses: DemoAddress[]): Visit[] {
  const damagedAddresses = addresses.filter(
    address =>
      address.riverDistanceM < FLOOD_REACH_M &&
      getDistanceM(address, DEMO_START_POSITION) > UNASSESSED_RADIUS_M &&
      random.getFraction() < 0.8,
  );
  const routeStarts = damagedAddresses.map(() => random.getFraction() * 0.95);
  return damagedAddresses
    .flatMap((address, index): Visit[] => {
      const assessorIndex = Math.floor(index / VISITS_PER_ROUTE);
      const routeStart = assessorIndex % 9 === 8 ? 0.95 : routeStarts[assessorIndex]!;
      const visit = {
        address,
        assessorIndex,
        progress: routeStart + (0.05 * (index % VISITS_PER_ROUTE)) / VISITS_PER_ROUTE,
      };
      if (index % SECOND_VISIT_INTERVAL !== SECOND_VISIT_INTERVAL / 2) return [visit];
      const retypedAddress = {
        ...address,
        street: address.street.replace(/St$/, 'Street').replace(/Rd$/, 'Road'),
      };
      return [
        visit,
        {
          address: retypedAddress,
          assessorIndex: assessorIndex + 1,
          progress: (visit.progress + 3) / 4,
        },
      ];
    })
    .sort((left, right) => left.progress - right.progress);
}
