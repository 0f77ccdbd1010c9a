// Where the input and the county's list disagree, or the municipality is only a default, the form
// asks instead of choosing. A form with an open question is not submitted.
import { SAME_ADDRESS_RADIUS_M } from '../duplicates/matchRecords';
import { getDistanceM, getPinPosition, type Position } from '../geography/position';
import type { Municipality } from '../municipalities/municipalitySchemas';
import { formatDistance, insertNoBreakSpaces } from '../presentation/format';
import type { FormAction } from './formReducer';
import { getCountyPoint, type AddressQuestionKind, type FormState } from './formSources';
import { isBlankInput } from './formValues';

/** A phone that is farther from the center of a municipality is probably not in it. */
const MUNICIPALITY_RADIUS_M = 5_000;

export interface AddressAnswer {
  label: string;
  action: FormAction;
}

export interface AddressQuestion {
  kind: AddressQuestionKind;
  message: string;
  /** The likelier answer first. */
  answers: [AddressAnswer, ...AddressAnswer[]];
}

type Municipalities = readonly Pick<Municipality, 'id' | 'name' | 'lat' | 'lng' | 'active'>[];
type QuestionFinder = (state: FormState, municipalities: Municipalities) => AddressQuestion | null;

function createQuestion(
  kind: AddressQuestionKind,
  message: string,
  answer: AddressAnswer,
  keepLabel: string,
): AddressQuestion {
  const keepAnswer: AddressAnswer = { label: keepLabel, action: { type: 'dismissQuestion', kind } };
  return { kind, message, answers: [answer, keepAnswer] };
}

/** `null` while the pin has not been placed. */
function measureFromPin(
  { values }: FormState,
  position: Position,
): { meters: number; text: string } | null {
  const pin = getPinPosition(values);
  if (!pin) return null;
  const meters = getDistanceM(pin, position);
  return { meters, text: insertNoBreakSpaces(formatDistance(meters)) };
}

const findIntendedAddressQuestion: QuestionFinder = (state, municipalities) => {
  const point = state.sources.site?.intendedPoint;
  if (!point || state.values.addressPointId !== null || state.sources.template) return null;
  const municipality = municipalities.find(({ id }) => id === point.municipalityId);
  const address = municipality ? `${point.street} in ${municipality.name}` : point.street;
  const distance = measureFromPin(state, point);
  const source = distance
    ? `The county lists it ${distance.text} from your pin.`
    : 'It is in the county’s list.';
  const replacedNames = municipality && ['municipalityId' as const];
  return createQuestion(
    'intended_address',
    `Did you mean ${address}? ${source}`,
    { label: `Use ${point.street}`, action: { type: 'chooseAddress', point, replacedNames } },
    'Keep what I typed',
  );
};

const findOtherMunicipalityQuestion: QuestionFinder = ({ values, sources }, municipalities) => {
  const point = getCountyPoint(sources);
  const listed = municipalities.find(({ id }) => id === point?.municipalityId);
  const current = municipalities.find(({ id }) => id === values.municipalityId);
  if (!point || !listed || !current || listed === current) return null;
  if (!sources.enteredNames.includes('municipalityId')) return null;
  return createQuestion(
    'municipality',
    `The county lists ${point.street} in ${listed.name}, not in ${current.name}.`,
    { label: `Use ${listed.name}`, action: { type: 'chooseMunicipality', municipality: listed } },
    `Keep ${current.name}`,
  );
};

const findDefaultMunicipalityQuestion: QuestionFinder = ({ values, sources }, municipalities) => {
  const { enteredNames, point, template, site } = sources;
  const certainPoint = point ?? (site?.isAmbiguous ? null : site?.point);
  if (enteredNames.includes('municipalityId') || template || certainPoint?.municipalityId) {
    return null;
  }
  const municipality = municipalities.find(({ id }) => id === values.municipalityId);
  if (!municipality || !municipalities.some(other => other.active && other !== municipality)) {
    return null;
  }
  return {
    kind: 'municipality',
    message: `Is this address in ${municipality.name}? If not, choose its municipality.`,
    answers: [
      { label: `Yes, ${municipality.name}`, action: { type: 'chooseMunicipality', municipality } },
    ],
  };
};

/** The form put the pin at the device by default, and the county's list has the street elsewhere. */
function isDefaultPinOffStreet({ values, sources }: FormState): boolean {
  return (
    sources.site?.isPinOffStreet === true &&
    values.locationSource === 'gps' &&
    !sources.enteredNames.includes('lat') &&
    !sources.template &&
    !sources.point
  );
}

const findNeighborQuestion: QuestionFinder = state => {
  const { values, sources } = state;
  const neighbor = sources.site?.neighborPoint;
  const distance = neighbor && measureFromPin(state, neighbor);
  if (!distance || sources.template || sources.point) return null;
  const isPlacedElsewhere =
    values.locationSource === 'pin' && distance.meters > SAME_ADDRESS_RADIUS_M;
  if (!isPlacedElsewhere && !isDefaultPinOffStreet(state)) return null;
  return createQuestion(
    'position',
    `This address is not in the county’s list. The closest number, ${neighbor.street}, is ${distance.text} from your pin.`,
    { label: 'Move the pin there', action: { type: 'movePin', position: neighbor } },
    'The property is at my pin',
  );
};

const findPositionQuestion: QuestionFinder = (state, municipalities) => {
  const { values, sources } = state;
  const action: FormAction = { type: 'acceptSource', name: 'lat' };
  const point = getCountyPoint(sources);
  if (point) {
    const distance = sources.enteredNames.includes('lat') && measureFromPin(state, point);
    if (!distance || distance.meters <= SAME_ADDRESS_RADIUS_M) return null;
    const message = `The county lists ${point.street} ${distance.text} from your pin.`;
    return createQuestion(
      'position',
      message,
      { label: 'Move the pin there', action },
      'Keep my pin',
    );
  }

  const municipality = municipalities.find(({ id }) => id === values.municipalityId);
  if (!municipality || municipality.id === sources.defaultMunicipalityId) return null;
  const isAtDevice = values.locationSource === 'gps' && !sources.template;
  const distance = isAtDevice && measureFromPin(state, municipality);
  if (!distance || distance.meters <= MUNICIPALITY_RADIUS_M) return null;
  return createQuestion(
    'position',
    `The pin is at your phone’s position, ${distance.text} from the center of ${municipality.name}.`,
    { label: `Move the pin to ${municipality.name}`, action },
    'The property is at my pin',
  );
};

const findUnlistedStreetQuestion: QuestionFinder = (state, municipalities) => {
  const municipality = municipalities.find(({ id }) => id === state.values.municipalityId);
  if (!municipality || !isDefaultPinOffStreet(state)) return null;
  return {
    kind: 'position',
    message: `The county does not list this street in ${municipality.name}, so the pin is at your phone’s position.`,
    answers: [
      { label: 'I am at the property', action: { type: 'dismissQuestion', kind: 'position' } },
      {
        label: `Use the center of ${municipality.name}`,
        action: { type: 'clearPin', municipality },
      },
    ],
  };
};

const QUESTION_FINDERS = [
  findIntendedAddressQuestion,
  findOtherMunicipalityQuestion,
  findDefaultMunicipalityQuestion,
  findNeighborQuestion,
  findPositionQuestion,
  findUnlistedStreetQuestion,
];

/** The first open question. `sources.site` must be current; see `needsSiteLookup`. */
export function findAddressQuestion(
  state: FormState,
  municipalities: Municipalities,
): AddressQuestion | null {
  if (isBlankInput(state.values.street)) return null;
  const questions = QUESTION_FINDERS.map(findQuestion => findQuestion(state, municipalities));
  const { dismissedQuestions } = state.sources;
  return (
    questions.find(question => question && !dismissedQuestions.includes(question.kind)) ?? null
  );
}
