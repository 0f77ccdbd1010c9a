import { randomUUID } from 'node:crypto';
import {
  createFormState,
  createSiteFacts,
  getSiteQuery,
  offsetPosition,
  reduceForm,
  type AddressPoint,
  type FormAction,
  type FormState,
  type MatchRecord,
} from '@aftermark/domain';

export const getPosition = (eastM: number) => offsetPosition({ lat: 44, lng: -72 }, eastM, 0);

export const BARRE = { id: randomUUID(), name: 'Barre', active: true, ...getPosition(1_000) };
export const BERLIN = { id: randomUUID(), name: 'Berlin', active: true, ...getPosition(20_000) };
export const MUNICIPALITIES = [BARRE, BERLIN];

let pointCount = 0;

function createPoint(street: string, eastM: number, overrides: Partial<AddressPoint> = {}) {
  return {
    addressPointId: String(++pointCount),
    street,
    unit: null,
    postalCode: '05641',
    municipalityId: BARRE.id,
    structureValue: null,
    siteType: null,
    unitCount: null,
    parcelId: null,
    ...getPosition(eastM),
    ...overrides,
  };
}

const IN_BERLIN = { municipalityId: BERLIN.id, postalCode: '05602' };

export const POINTS = {
  house: createPoint('52 Canal St', 0, { structureValue: 30_000_000, siteType: 'Single Family' }),
  neighbor: createPoint('54 Canal St', 20, { structureValue: 13_000_000 }),
  apartment: createPoint('60 Canal St', 50, { unit: 'Apt 1', structureValue: 40_000_000 }),
  mobileHome: createPoint('3 Park Ln', 80, { siteType: 'Mobile Home' }),
  unmapped: createPoint('70 Canal St', 90, { municipalityId: null }),
  distant: createPoint('9 Ridge Rd', 12_000),
  lettered: createPoint('9409 Heron Way P', 3_000, { structureValue: 9_000_000 }),
  otherTown: createPoint('7 Quarry Rd', 21_000, IN_BERLIN),
  barreMain: createPoint('12 Main St', 2_000, { structureValue: 11_000_000 }),
  berlinMain: createPoint('12 Main St', 22_000, { ...IN_BERLIN, siteType: 'Commercial' }),
};

export function createBlankState(): FormState {
  return createFormState(randomUUID(), BARRE);
}

export function createSiteAction(state: FormState, records: MatchRecord[] = []): FormAction {
  const site = createSiteFacts(getSiteQuery(state), Object.values(POINTS), records, true);
  return { type: 'receiveSite', site };
}

/** Applies `actions`, each followed by the lookup that a form makes. */
export function applyActions(state: FormState, ...actions: FormAction[]): FormState {
  return actions.reduce((current, action) => {
    const next = reduceForm(current, action);
    return reduceForm(next, createSiteAction(next));
  }, state);
}
