import { describe, expect, it } from 'vitest';
import { createCompleteFields } from '../../../test/support/data/completeFields';
import {
  applyActions,
  BARRE,
  BERLIN,
  createBlankState,
  createSiteAction,
  getPosition,
  MUNICIPALITIES,
  POINTS,
} from '../../../test/support/data/formCounty';
import { getAddressFields, type AddressPoint } from '../addresses';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { formatAddress } from '../presentation/format';
import { findAddressQuestion } from './addressQuestion';
import { deriveStructure } from './deriveStructure';
import { findCountyValueOffer } from './deriveValues';
import { reduceForm, type FormAction, type FormChanges } from './formReducer';
import type { FormState } from './formSources';
import {
  createCorrectionState,
  createTemplateState,
  restoreFormState,
  toFormDraft,
} from './formState';
import { splitStreetUnit } from './splitStreetUnit';

const enterValues = (changes: FormChanges): FormAction => ({ type: 'enterValues', changes });
const chooseAddress = (point: AddressPoint): FormAction => ({ type: 'chooseAddress', point });
const fillForm = (...actions: FormAction[]) => applyActions(createBlankState(), ...actions);
const findQuestion = (state: FormState) => findAddressQuestion(state, MUNICIPALITIES);
const answerQuestion = (state: FormState, index = 0) =>
  applyActions(state, findQuestion(state)!.answers[index]!.action);

const FIX = { ...getPosition(15), accuracyM: 5 };
const RECEIVE_FIX: FormAction = { type: 'receiveFix', fix: FIX };
const USE_COUNTY_VALUE: FormAction = { type: 'acceptSource', name: 'structureValue' };
const CHOOSE_BERLIN: FormAction = { type: 'chooseMunicipality', municipality: BERLIN };
const USE_MY_LOCATION: FormAction[] = [
  { type: 'locateDevice', fix: FIX },
  { type: 'receiveNearestAddress', point: POINTS.neighbor, shouldFill: true },
];

function startAnotherUnit(overrides: Partial<AssessmentFields>) {
  const fields = { municipalityId: BARRE.id, unit: null, ...getPosition(3), ...overrides };
  return createTemplateState(
    'another_unit',
    { id: 'first', ...createCompleteFields(fields) },
    BARRE,
  );
}

describe('the address', () => {
  it.each([[[chooseAddress(POINTS.house)]], [USE_MY_LOCATION]])(
    'keeps a chosen address and a typed unit through %j',
    actions => {
      const state = fillForm(
        chooseAddress(POINTS.house),
        enterValues({ unit: 'Apt 2' }),
        ...actions,
      );
      expect(formatAddress(state.values)).toBe('52 Canal St, Apt 2');
    },
  );

  it('replaces the unit, ZIP code and municipality of the previous address', () => {
    const { values } = fillForm(chooseAddress(POINTS.apartment), chooseAddress(POINTS.otherTown));
    expect(values).toMatchObject({ unit: null, postalCode: '05602', municipalityId: BERLIN.id });
  });

  it('clears them when the street is retyped', () => {
    const { values } = fillForm(chooseAddress(POINTS.otherTown), enterValues({ street: '1 Elm' }));
    expect(values).toEqual({
      ...createBlankState().values,
      incidentId: values.incidentId,
      street: '1 Elm',
      addressStatus: 'entered',
    });
  });

  it('keeps a typed ZIP+4, and a unit typed into the street, when a suggestion is chosen', () => {
    const typing = enterValues({ street: '52 canal st #2', postalCode: '05641-1234' });
    expect(fillForm(typing, chooseAddress(POINTS.house)).values).toMatchObject({
      street: '52 Canal St',
      unit: '#2',
      postalCode: '05641-1234',
    });
  });

  it("does not read the last letter of a county's street as a unit", () => {
    const { lettered } = POINTS;
    const state = fillForm(enterValues({ street: '9409 heron way p' }), chooseAddress(lettered));
    expect(formatAddress(state.values)).toBe('9409 Heron Way P');
    expect(findCountyValueOffer(state)).toBe(9_000_000);
    const record = { id: 'first', ...toFormDraft(state).fields };
    const { values } = createTemplateState('another_unit', record, BARRE, lettered);
    expect(values.street).toBe('9409 Heron Way P');
  });

  it('discards a lookup that arrives after the address has changed', () => {
    const state = reduceForm(createBlankState(), enterValues({ street: '52 Canal St' }));
    const editedState = reduceForm(state, enterValues({ street: '52 Elm St' }));
    expect(reduceForm(editedState, createSiteAction(state))).toEqual(editedState);
  });

  it.each([
    ['66 Prospect St Apt 1', '66 Prospect St', 'Apt 1'],
    ['66 Prospect St, Unit 2-B', '66 Prospect St', 'Unit 2-B'],
    ['66 Prospect St#4', '66 Prospect St', '#4'],
    ['66 Prospect St rear', '66 Prospect St', 'rear'],
    ['Apt 1, 66 Prospect St', '66 Prospect St', 'Apt 1'],
    ['5 VT Route 14', '5 VT Route 14', null],
  ])('splits %j into %j and %j', (line, street, unit) => {
    expect(splitStreetUnit(line)).toEqual({ street, unit });
  });
});

describe('the municipality', () => {
  it('asks about an address that the county lists in another town', () => {
    const state = fillForm(RECEIVE_FIX, enterValues({ street: '7 Quarry Road' }));
    expect(findQuestion(state)?.message).toContain('Did you mean 7 Quarry Rd in Berlin?');
    const answeredState = answerQuestion(state);
    expect(answeredState.values).toMatchObject({
      municipalityId: BERLIN.id,
      ...getPosition(21_000),
    });
    expect(findQuestion(answeredState)).toBeNull();
    expect(findQuestion(answerQuestion(state, 1))?.message).toContain('Is this address in Barre?');
  });

  it.each([
    ['52 Canal St', undefined],
    ['9 Ridge Rd', undefined],
    ['12 Main St', 'municipality'],
    ['70 Canal St', 'municipality'],
    ['1 Elm St', 'municipality'],
  ])('asks for the typed %j the question %j', (street, expectedKind) => {
    expect(findQuestion(fillForm(RECEIVE_FIX, enterValues({ street })))?.kind).toBe(expectedKind);
  });

  it('keeps a chosen municipality, and asks once when the county disagrees', () => {
    const state = fillForm(CHOOSE_BERLIN, chooseAddress(POINTS.house));
    expect(state.values.municipalityId).toBe(BERLIN.id);
    expect(findQuestion(state)?.message).toBe(
      'The county lists 52 Canal St in Barre, not in Berlin.',
    );
    expect(answerQuestion(state).values.municipalityId).toBe(BARRE.id);
    const keptState = answerQuestion(state, 1);
    expect(findQuestion(keptState)).toBeNull();
    expect(findQuestion(applyActions(keptState, chooseAddress(POINTS.neighbor)))).not.toBeNull();
  });
});

describe('the pin', () => {
  it('goes to a typed address 12 km away, and back to the device with the next one', () => {
    const state = fillForm(...USE_MY_LOCATION, enterValues({ street: '9 Ridge Road' }));
    expect(state.values).toMatchObject({
      ...getPosition(12_000),
      locationSource: 'address_point',
      locationAccuracyM: null,
    });
    expect(applyActions(state, enterValues({ street: '52 Canal St' })).values).toMatchObject({
      ...getPosition(15),
      locationSource: 'gps',
    });
  });

  it('leaves an inaccurate fix for the chosen address', () => {
    const fix = { ...FIX, accuracyM: 51 };
    const { values } = fillForm({ type: 'receiveFix', fix }, chooseAddress(POINTS.house));
    expect(values.locationSource).toBe('address_point');
  });

  it('stays where it was placed by hand, with a question when the address is far away', () => {
    const position = getPosition(5);
    const state = fillForm({ type: 'movePin', position }, chooseAddress(POINTS.distant));
    expect(state.values).toMatchObject(position);
    expect(findQuestion(state)?.message).toMatch(/9 Ridge Rd 7\.5\smi from your pin/);
    expect(answerQuestion(state).values).toMatchObject(getPosition(12_000));
  });

  const typeUnlistedAddress = (street: string, eastM = 15) =>
    fillForm(
      { type: 'receiveFix', fix: { ...FIX, ...getPosition(eastM) } },
      { type: 'chooseMunicipality', municipality: BARRE },
      enterValues({ street }),
    );

  it.each([
    ['56 Canal St', 15, undefined],
    ['56 Canal', 15, undefined],
    ['11 Ridge Rd', 12_300, undefined],
    ['Town garage', 15, undefined],
    ['11 Ridge Rd', 15, 'Move the pin there'],
    ['5 Park Ln', -50, 'Move the pin there'],
    ['1 Elm St', 15, 'I am at the property'],
    ['9 Quarry Rd', 15, 'I am at the property'],
  ])('of the unlisted %j, with the device at %i m, offers %j', (street, eastM, expectedLabel) => {
    expect(findQuestion(typeUnlistedAddress(street, eastM))?.answers[0].label).toBe(expectedLabel);
  });

  it('moves to the closest listed number, and is questioned again for the next address', () => {
    const state = typeUnlistedAddress('62 Canal St', 2_000);
    expect(findQuestion(state)?.message).toMatch(/60 Canal St, is 1\.2\smi from your pin/);
    expect(findQuestion(answerQuestion(state, 1))).toBeNull();
    const movedState = answerQuestion(state);
    expect(movedState.values).toMatchObject(getPosition(50));
    expect(findQuestion(movedState)).toBeNull();
    const retypedState = applyActions(movedState, enterValues({ street: '11 Ridge Rd' }));
    expect(answerQuestion(retypedState).values).toMatchObject(getPosition(12_000));
  });

  it('leaves the device for an unlisted street, unless the assessor is there', () => {
    const state = typeUnlistedAddress('1 Elm St');
    const clearedState = answerQuestion(state, 1);
    expect(clearedState.values).toMatchObject({
      lng: BARRE.lng,
      locationSource: 'municipality_center',
    });
    const locatedState = applyActions(state, ...USE_MY_LOCATION);
    for (const answeredState of [clearedState, locatedState, answerQuestion(state)])
      expect(findQuestion(answeredState)).toBeNull();
  });

  it('gets a question for an unlisted address in a distant municipality', () => {
    const state = fillForm(RECEIVE_FIX, enterValues({ street: '1 Elm St' }), CHOOSE_BERLIN);
    expect(answerQuestion(state).values).toMatchObject({
      lng: BERLIN.lng,
      locationSource: 'municipality_center',
    });
  });
});

describe('the county value', () => {
  const state = fillForm(chooseAddress(POINTS.house), USE_COUNTY_VALUE);

  it.each([
    chooseAddress(POINTS.neighbor),
    enterValues({ street: '54 Canal St' }),
    enterValues({ unit: 'Apt 2' }),
    enterValues({ dwellingType: 'outbuilding' }),
  ])('is cleared by %j', action => {
    expect(state.values.structureValue).toBe('300,000');
    expect(applyActions(state, action).values.structureValue).toBe('');
  });

  it('stays through another spelling, and through another address once it was edited', () => {
    const respelling = enterValues({ street: '52 Canal Street' });
    expect(applyActions(state, respelling).values.structureValue).toBe('300,000');
    const actions = [enterValues({ structureValue: '310k' }), chooseAddress(POINTS.neighbor)];
    expect(applyActions(state, ...actions).values.structureValue).toBe('310k');
  });

  it('is not offered for another unit, or beside another assessed structure', () => {
    const houseState = fillForm(chooseAddress(POINTS.house));
    expect(findCountyValueOffer(houseState)).toBe(30_000_000);
    const unitState = startAnotherUnit(getAddressFields(POINTS.house));
    expect(findCountyValueOffer(applyActions(unitState, chooseAddress(POINTS.house)))).toBeNull();
    const shop = { ...houseState.values, id: 'shop', structureType: 'business' } as const;
    const siteAction = createSiteAction(houseState, [shop]);
    expect(findCountyValueOffer(reduceForm(houseState, siteAction))).toBeNull();
  });
});

describe('the structure and dwelling type', () => {
  it('come from the county, else from the last record there, else stay open', () => {
    const countyState = fillForm(chooseAddress(POINTS.mobileHome));
    expect(countyState.values).toMatchObject({
      structureType: 'residential',
      dwellingType: 'manufactured',
    });
    expect(deriveStructure(countyState).note).toBe('From county records: Mobile home.');

    const state = applyActions(countyState, chooseAddress(POINTS.neighbor));
    expect(state.values).toMatchObject({ structureType: null, dwellingType: null });
    const homeState = applyActions(state, enterValues({ structureType: 'residential' }));
    expect(homeState.values.dwellingType).toBeNull();

    const record = { ...homeState.values, id: 'last', dwellingType: 'multi_family' } as const;
    const { values } = reduceForm(state, createSiteAction(state, [record]));
    expect(values).toMatchObject({ structureType: 'residential', dwellingType: 'multi_family' });
  });

  it.each([
    ['single_family', 'Apt 2', 'multi_family'],
    [null, 'Apt 2', 'multi_family'],
    ['single_family', 'Garage', 'outbuilding'],
    ['manufactured', 'Lot 2', 'manufactured'],
  ] as const)('make another unit of a %s home, %j, %s', (dwellingType, unit, expectedType) => {
    const state = startAnotherUnit({ street: '66 Prospect St Apt 1', dwellingType });
    const { values } = applyActions(state, enterValues({ unit }));
    expect(formatAddress(values)).toBe(`66 Prospect St, ${unit}`);
    expect(values.dwellingType).toBe(expectedType);
  });
});

describe('a record without sources, as release 1.0.0 stored it', () => {
  const fields = createCompleteFields({
    ...getAddressFields(POINTS.house),
    ...getPosition(3),
    structureValue: POINTS.house.structureValue,
  });

  it.each([POINTS.house, null])('opens whole with the point %j', point => {
    const state = applyActions(restoreFormState(fields, BARRE, point), enterValues({}));
    expect(toFormDraft(state).fields).toEqual(fields);
  });

  it("loses the county's values with the address, and keeps the others", () => {
    const state = restoreFormState(fields, BARRE, POINTS.house);
    expect(applyActions(state, chooseAddress(POINTS.berlinMain)).values).toMatchObject({
      municipalityId: BERLIN.id,
      postalCode: '05602',
      structureValue: '',
      structureType: 'residential',
    });
  });
});

describe.each([
  ['a correction', createCorrectionState],
  ['a record without sources whose address was typed', restoreFormState],
])('%s', (_name, createState) => {
  const { fields } = toFormDraft(
    fillForm(enterValues({ street: '52 Canal St' }), USE_COUNTY_VALUE),
  );

  function openForm(overrides: Partial<AssessmentFields> = {}) {
    const state = createState({ ...fields, ...overrides }, BARRE);
    return reduceForm(state, createSiteAction(state));
  }

  it("keeps the county's value and ZIP code until its address changes", () => {
    expect(toFormDraft(openForm()).fields).toEqual(fields);
    expect(applyActions(openForm(), chooseAddress(POINTS.otherTown)).values).toMatchObject({
      structureValue: '',
      postalCode: '05602',
    });
  });

  it("keeps values that differ from the county's, or that were typed before the lookup", () => {
    const state = openForm({ structureValue: 100, postalCode: '05641-1234' });
    expect(applyActions(state, chooseAddress(POINTS.otherTown)).values).toMatchObject({
      structureValue: '1',
      postalCode: '05641-1234',
    });
    const actions = [enterValues({ structureValue: '300,000' }), chooseAddress(POINTS.otherTown)];
    expect(applyActions(createState(fields, BARRE), ...actions).values.structureValue).toBe(
      '300,000',
    );
  });
});
