import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  BARRE,
  createBlankState,
  createSiteAction,
  getPosition,
  MUNICIPALITIES,
  POINTS,
} from '../../../test/support/data/formCounty';
import { normalizeAddress, proposeStructure } from '../addresses';
import { reduceForm, type FormAction, type FormChanges } from './formReducer';
import type { FormState } from './formSources';
import { restoreFormState, toFormDraft } from './formState';
import { formatMoneyInput } from './formValues';

const points = Object.values(POINTS);
const point = fc.constantFrom(...points);
const position = fc.constantFrom(3, 85, 12_010, 30_000).map(getPosition);
const fix = fc
  .tuple(position, fc.constantFrom(5, 80))
  .map(([center, accuracyM]) => ({ ...center, accuracyM }));

const ENTRIES: FormChanges[] = [
  ...['', '1 Elm St', '52 Canal Street', '12 Main St', '7 Quarry Rd'].map(street => ({ street })),
  ...['', 'Rear'].map(unit => ({ unit })),
  ...['', '05641', '05641-1234', '056'].map(postalCode => ({ postalCode })),
  ...['', '300,000', '200.000'].map(structureValue => ({ structureValue })),
  { structureType: 'residential' },
  { structureType: 'residential', dwellingType: 'outbuilding' },
  { damagePercent: '50', contactName: 'Rosa Peña' },
];

const createArbitrary = (type: string, properties = {}) =>
  fc.record({ type: fc.constant(type), ...properties }) as fc.Arbitrary<FormAction>;

const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: createArbitrary('enterValues', { changes: fc.constantFrom(...ENTRIES) }),
  },
  { weight: 3, arbitrary: fc.constantFrom('lookUp', 'lookUp', 'repeatLookup', 'reopen') },
  { weight: 2, arbitrary: createArbitrary('chooseAddress', { point }) },
  createArbitrary('chooseMunicipality', { municipality: fc.constantFrom(...MUNICIPALITIES) }),
  createArbitrary('movePin', { position }),
  createArbitrary('locateDevice', { fix }),
  createArbitrary('acceptSource', { name: fc.constantFrom('structureValue', 'lat') }),
  createArbitrary('receiveFix', { fix }),
  createArbitrary('receiveNearestAddress', { point: fc.option(point), shouldFill: fc.boolean() }),
  createArbitrary('receiveLookupFailure'),
);

/** The model: what the user has entered, kept without the reducer's own bookkeeping. */
function recordEntries(entries: Record<string, unknown>, action: FormAction): void {
  if (action.type === 'enterValues') Object.assign(entries, action.changes);
  if (action.type === 'chooseAddress') entries.street = action.point.street;
  if (action.type === 'chooseMunicipality') entries.municipalityId = action.municipality.id;
  if (action.type === 'movePin') entries.lng = action.position.lng;
  if (action.type === 'locateDevice') delete entries.lng;
  if (action.type === 'acceptSource') delete entries[action.name === 'lat' ? 'lng' : action.name];
  for (const [name, value] of Object.entries(entries)) if (value === '') delete entries[name];
}

/** The values that the county's points at the form's current street can account for. */
function listSourceValues(
  { values }: FormState,
  defaultIds: Set<unknown>,
): Record<string, unknown[]> {
  const { streetKey } = normalizeAddress(values.street);
  const sitePoints = points.filter(
    ({ street }) => normalizeAddress(street).streetKey === streetKey,
  );
  const isWholeParcel = !values.unit && values.dwellingType !== 'outbuilding';
  return {
    street: sitePoints
      .filter(listed => listed.addressPointId === values.addressPointId)
      .map(listed => listed.street),
    addressPointId: sitePoints.map(listed => listed.addressPointId),
    unit: sitePoints.map(listed => listed.unit),
    postalCode: sitePoints.map(listed => listed.postalCode),
    municipalityId: [...defaultIds, ...sitePoints.map(listed => listed.municipalityId)],
    structureType: sitePoints.map(listed => proposeStructure(listed)?.structureType),
    dwellingType: values.unit?.startsWith('Apt')
      ? ['multi_family']
      : sitePoints.map(listed => proposeStructure(listed)?.dwellingType),
    structureValue: isWholeParcel
      ? sitePoints.map(listed => formatMoneyInput(listed.structureValue))
      : [],
    ...(values.locationSource === 'address_point' && { lng: sitePoints.map(listed => listed.lng) }),
  };
}

it('no sequence of actions changes an entered value or keeps a derived one without its source', () => {
  const derivedNames = new Set<string>();
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 1, maxLength: 25, size: 'max' }), steps => {
      const entries: Record<string, unknown> = {};
      const defaultIds = new Set<unknown>([BARRE.id]);
      let state = createBlankState();
      let siteAction = createSiteAction(state);

      for (const step of steps) {
        if (step === 'reopen') {
          const draft = toFormDraft(state);
          state = restoreFormState(
            JSON.parse(JSON.stringify({ ...draft.fields, ...draft })),
            BARRE,
          );
          expect(toFormDraft(state)).toEqual(draft);
          continue;
        }
        if (step === 'lookUp') siteAction = createSiteAction(state);
        const action = typeof step === 'string' ? siteAction : step;
        state = reduceForm(state, action);
        recordEntries(entries, action);
        if (action.type === 'receiveNearestAddress') defaultIds.add(action.point?.municipalityId);

        expect(state.values).toMatchObject(entries);
        for (const [name, sourceValues] of Object.entries(listSourceValues(state, defaultIds))) {
          const value = state.values[name as keyof FormChanges];
          if (name in entries || !value) continue;
          expect(sourceValues, name).toContain(value);
          derivedNames.add(name);
        }
      }
    }),
    { seed: 16, numRuns: 500 },
  );
  expect(derivedNames.size).toBe(9);
});
