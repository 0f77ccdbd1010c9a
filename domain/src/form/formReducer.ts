// Every change to an open form goes through `reduceForm`. An action records an entry or changes a
// source; an entered value changes only by an action that names its field.
import { addressPointSchema, normalizeAddress, type AddressPoint } from '../addresses';
import { clearStaleAnswers } from '../duplicates/duplicateAnswers';
import type { Position } from '../geography/position';
import type { Municipality } from '../municipalities/municipalitySchemas';
import { deriveValues, getSiteQuery } from './deriveValues';
import {
  DERIVABLE_NAMES,
  getCountyPoint,
  type AddressQuestionKind,
  type DerivableName,
  type FormSources,
  type FormState,
} from './formSources';
import { isBlankInput, type AssessmentFormValues } from './formValues';
import { createPin } from './locationRules';
import type { SiteFacts } from './siteFacts';
import { splitStreetUnit } from './splitStreetUnit';

export type FormChanges = Partial<AssessmentFormValues>;
type Fix = Position & { accuracyM: number };

export type FormAction =
  /** Typed text or a tapped option. */
  | { type: 'enterValues'; changes: FormChanges }
  /** `replacedNames` are the entered fields that the control's label says it replaces. */
  | { type: 'chooseAddress'; point: AddressPoint; replacedNames?: DerivableName[] }
  | { type: 'chooseMunicipality'; municipality: Pick<Municipality, 'id' | 'lat' | 'lng'> }
  | { type: 'movePin'; position: Position }
  /** The device is not at the property. The pin goes to the center of `municipality`. */
  | { type: 'clearPin'; municipality: Position }
  /** "Use my location". */
  | { type: 'locateDevice'; fix: Fix }
  /** The assessor prefers the county's value or position to the current one. */
  | { type: 'acceptSource'; name: 'structureValue' | 'lat' }
  | { type: 'dismissQuestion'; kind: AddressQuestionKind }
  /** The position that the app read by itself. */
  | { type: 'receiveFix'; fix: Fix }
  /** The address nearest to the pin. With `shouldFill`, it replaces a street that was not entered. */
  | { type: 'receiveNearestAddress'; point: AddressPoint | null; shouldFill?: boolean }
  /** The addresses near the pin cannot be looked up now. */
  | { type: 'receiveLookupFailure' }
  | { type: 'receiveSite'; site: SiteFacts };

function setValues({ values, sources }: FormState, changes: FormChanges): FormState {
  return { values: { ...values, ...changes }, sources };
}

function setSources({ values, sources }: FormState, changes: Partial<FormSources>): FormState {
  return { values, sources: { ...sources, ...changes } };
}

function setEntered(state: FormState, changes: FormChanges): FormState {
  const enteredNames = DERIVABLE_NAMES.filter(
    name => name in changes || state.sources.enteredNames.includes(name),
  );
  const unattributedNames = state.sources.unattributedNames?.filter(name => !(name in changes));
  const sourceChanges = { enteredNames, ...(unattributedNames && { unattributedNames }) };
  return setValues(setSources(state, sourceChanges), changes);
}

function clearEntered(state: FormState, names: readonly DerivableName[]): FormState {
  const enteredNames = state.sources.enteredNames.filter(name => !names.includes(name));
  return setSources(state, { enteredNames });
}

function isSameStreet({ values }: FormState, street: string | null): boolean {
  return normalizeAddress(values.street).streetKey === normalizeAddress(street).streetKey;
}

/** Drops what belonged to the previous building. Emptied fields and a GPS pin follow the next one. */
function clearAddressSources(state: FormState): FormState {
  const { values } = state;
  const names = DERIVABLE_NAMES.filter(name =>
    name === 'lat' ? values.locationSource !== 'pin' : isBlankInput(values[name]),
  );
  return setSources(clearEntered(state, names), {
    point: null,
    template: null,
    site: null,
    dismissedQuestions: [],
    ...(state.sources.unattributedNames && { unattributedNames: [] }),
  });
}

function enterValues(state: FormState, changes: FormChanges): FormState {
  const { street } = changes;
  if (street === undefined || isSameStreet(state, street)) return setEntered(state, changes);
  const addressStatus = isBlankInput(street) ? null : 'entered';
  return setEntered(clearAddressSources(state), {
    addressPointId: null,
    addressStatus,
    ...changes,
  });
}

function setPoint(state: FormState, candidate: AddressPoint | null): FormState {
  // A list's entry has more properties, which a draft does not need.
  const point = candidate && addressPointSchema.parse(candidate);
  const { municipalityId } = getCountyPoint(state.sources) ?? state.values;
  const isSameBuilding =
    point !== null &&
    isSameStreet(state, point.street) &&
    (point.municipalityId ?? municipalityId) === municipalityId;
  return setValues(setSources(isSameBuilding ? state : clearAddressSources(state), { point }), {
    addressPointId: point?.addressPointId ?? null,
    addressStatus: point && 'matched',
  });
}

function chooseAddress(
  state: FormState,
  point: AddressPoint,
  replacedNames: readonly DerivableName[],
): FormState {
  const { values, sources } = state;
  // A unit that was typed into the street would be lost with that street.
  const hasEnteredUnit = sources.enteredNames.includes('unit') && !isBlankInput(values.unit);
  const hasTypedUnit =
    values.street !== sources.point?.street &&
    normalizeAddress(values.street).unitKey !== normalizeAddress(point.street).unitKey;
  const unit = hasTypedUnit && !hasEnteredUnit && splitStreetUnit(values.street ?? '').unit;
  const changes = { street: point.street, ...(unit && { unit }) };
  return clearEntered(setEntered(setPoint(state, point), changes), replacedNames);
}

function chooseMunicipality(
  state: FormState,
  { id, lat, lng }: Pick<Municipality, 'id' | 'lat' | 'lng'>,
): FormState {
  const hasChanged = id !== state.values.municipalityId;
  return setSources(setEntered(state, { municipalityId: id }), {
    municipalityCenter: { lat, lng },
    ...(hasChanged && {
      site: null,
      dismissedQuestions: state.sources.dismissedQuestions.filter(
        kind => kind === 'intended_address',
      ),
    }),
  });
}

function acceptSource(state: FormState, name: DerivableName): FormState {
  const valuedPointId = getCountyPoint(state.sources)?.addressPointId ?? null;
  return setSources(clearEntered(state, [name]), {
    ...(name === 'structureValue' && { valuedPointId }),
    ...(name === 'lat' && { fix: null }),
  });
}

function receiveNearestAddress(
  state: FormState,
  point: AddressPoint | null,
  shouldFill: boolean,
): FormState {
  const { values, sources } = state;
  const isMeasured = values.locationSource === 'gps' || values.locationSource === 'pin';
  const nextState =
    point?.municipalityId && isMeasured
      ? setSources(state, { defaultMunicipalityId: point.municipalityId })
      : state;
  const hasEnteredStreet = sources.enteredNames.includes('street') && !isBlankInput(values.street);
  if (hasEnteredStreet || !(shouldFill || values.addressStatus === 'to_verify')) return nextState;
  // The address follows the pin here, so the pin must not follow the address.
  const enteredNames = sources.enteredNames.filter(name => !isBlankInput(values[name]));
  return setSources(setPoint(nextState, point), { enteredNames });
}

/** An unattributed value that equals the county's is taken to come from it, and then follows it. */
function receiveSite(state: FormState, site: SiteFacts): FormState {
  const { unattributedNames } = state.sources;
  if (!unattributedNames) return setSources(state, { site });
  return unattributedNames.reduce(
    (current, name) => {
      const derivedState = acceptSource(current, name);
      const value = current.values[name];
      return !isBlankInput(value) && deriveValues(derivedState)[name] === value
        ? derivedState
        : current;
    },
    setSources(state, { site, unattributedNames: [] }),
  );
}

function applyAction(state: FormState, action: FormAction): FormState {
  switch (action.type) {
    case 'enterValues':
      return enterValues(state, action.changes);
    case 'chooseAddress':
      return chooseAddress(state, action.point, action.replacedNames ?? []);
    case 'chooseMunicipality':
      return chooseMunicipality(state, action.municipality);
    case 'movePin':
      return setEntered(state, createPin(action.position, 'pin'));
    case 'clearPin': {
      const { lat, lng } = action.municipality;
      return setSources(acceptSource(state, 'lat'), { municipalityCenter: { lat, lng } });
    }
    case 'locateDevice': {
      const fix = createPin(action.fix, 'gps');
      return setEntered(setSources(state, { fix }), fix);
    }
    case 'acceptSource':
      return acceptSource(state, action.name);
    case 'dismissQuestion':
      return setSources(state, {
        dismissedQuestions: [...state.sources.dismissedQuestions, action.kind],
      });
    case 'receiveFix':
      return setSources(state, { fix: state.sources.fix ?? createPin(action.fix, 'gps') });
    case 'receiveNearestAddress':
      return receiveNearestAddress(state, action.point, action.shouldFill ?? false);
    case 'receiveLookupFailure':
      return isBlankInput(state.values.street)
        ? setValues(state, { addressStatus: 'to_verify' })
        : state;
    case 'receiveSite':
      return action.site.queryKey === JSON.stringify(getSiteQuery(state))
        ? receiveSite(state, action.site)
        : state;
  }
}

export function reduceForm(state: FormState, action: FormAction): FormState {
  const nextState = applyAction(state, action);
  const values = deriveValues(nextState);
  return setValues(nextState, { ...values, ...clearStaleAnswers(state.values, values) });
}
