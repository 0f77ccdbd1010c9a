import { STATE_NAMES_BY_CODE } from '../geography/states';
import { isWithinTypos } from './isWithinTypos';

/** The authority that numbers a route. `unspecified` ("Route 2") is compatible with any other. */
export type RouteSystem = keyof typeof ROUTE_SYSTEMS;

const HIGHWAY = '(?:ROUTE|RTE|RT|HIGHWAY|HWY)';
const ROAD = `(?:${HIGHWAY}|ROAD|RD)`;
const ROAD_TYPE = `(?: ?${ROAD})?`;
const STATES = Object.entries(STATE_NAMES_BY_CODE).flat().join('|').toUpperCase();

/** US and state routes share a `keyword`, because residents call both "Route 2". */
const ROUTE_SYSTEMS = {
  interstate: { keyword: 'INTERSTATE', pattern: `(?:INTERSTATE|IH|I)(?: ${HIGHWAY})?` },
  federal: { keyword: 'ROUTE', pattern: `(?:US|U S|USH|UNITED STATES)${ROAD_TYPE}` },
  county: { keyword: 'COUNTY ROAD', pattern: `(?:COUNTY|CNTY|CTY|CO|CR|C R|CTH)${ROAD_TYPE}` },
  town: { keyword: 'TOWNSHIP ROAD', pattern: `(?:TOWNSHIP|TOWN|TWP|TR|TH)${ROAD_TYPE}` },
  farm: {
    keyword: 'FARM ROAD',
    pattern: `(?:(?:FARM|RANCH)(?: TO MARKET)?|FM|F M|RM)${ROAD_TYPE}`,
  },
  private: { keyword: 'PRIVATE ROAD', pattern: `(?:PRIVATE|PVT|PR)${ROAD_TYPE}` },
  state: {
    keyword: 'ROUTE',
    pattern:
      `(?:STATE )?(?:${HIGHWAY} )?[MK](?= ?\\d)|` + // Michigan and Kansas
      `(?:STATE|SR|S R|SH|STH)${ROAD_TYPE}|ST (?:${HIGHWAY}|RD)|` +
      `(?!NE \\d)(?:${STATES})(?: STATE)?(?: ${HIGHWAY})?`,
  },
  unspecified: { keyword: 'ROUTE', pattern: `${HIGHWAY}|CARRETERA|CARR` },
};

const SYSTEM_NAMES = Object.keys(ROUTE_SYSTEMS) as RouteSystem[];
const MODIFIERS = '(?:(?:OLD|[NSEW]|[NS][EW]|(?:NORTH|SOUTH)(?:EAST|WEST)?|EAST|WEST) )*?';
const ROUTE_TYPES = SYSTEM_NAMES.map(name => `(${ROUTE_SYSTEMS[name].pattern})`).join('|');
const ROUTE_TYPE_ONLY = new RegExp(`^${MODIFIERS}(?:${ROUTE_TYPES})(?: #| NO)?$`);
/** Letters number a route only after a word for a road: "Hwy NN" is one, "Georgia NW" is not. */
const ROUTE_LETTERS = `(?<=${ROAD}|COUNTY|CR|CTH|SR) (?!ST|RD|DR|LN|CT|PL|AV|RT)[A-Z]{1,2}`;
const ROUTE_NAME = new RegExp(
  `^(${MODIFIERS})(?:${ROUTE_TYPES})(?: #| NO)?` +
    `((?: [A-Z]?)?\\d+(?:[A-Z]| [A-D]$)?|${ROUTE_LETTERS})\\b(?: ${ROAD}\\b)?(.*)$`,
);

/** True when the word after `words` would be a route number, as after "N COUNTY ROAD". */
export function endsWithRouteType(words: string[]): boolean {
  return ROUTE_TYPE_ONLY.test(words.join(' '));
}

const ROUTE_TYPE_WORDS = (
  'ROUTE ROAD HIGHWAY STATE COUNTY TOWNSHIP INTERSTATE PRIVATE FARM RANCH ' +
  'NORTH SOUTH EAST WEST NORTHEAST NORTHWEST SOUTHEAST SOUTHWEST'
).split(' ');
/** As in "NORTH COUNTY ROAD". */
const MAX_ROUTE_TYPE_WORD_COUNT = 3;

/** Corrects "COUTNY ROAD 47", whose number would otherwise be read as a unit. */
export function correctRouteType(words: string[]): string[] {
  const numberIndex = words.findIndex(word => /^\d/.test(word));
  const typedWords = words.slice(0, numberIndex);
  if (numberIndex < 1 || numberIndex > MAX_ROUTE_TYPE_WORD_COUNT || endsWithRouteType(typedWords))
    return words;
  const correctedWords = typedWords.map(
    word => ROUTE_TYPE_WORDS.find(other => isWithinTypos(word, other, 1)) ?? word,
  );
  return endsWithRouteType(correctedWords)
    ? [...correctedWords, ...words.slice(numberIndex)]
    : words;
}

/** Rewrites a numbered route in one spelling: "VT 14 N" and "STATE HWY 14 N" give "ROUTE 14 N". */
export function parseRouteName(text: string): { text: string; system: RouteSystem } | null {
  const match = ROUTE_NAME.exec(text);
  if (!match) return null;
  const system = SYSTEM_NAMES.find((_name, index) => match[index + 2] !== undefined)!;
  const [routeNumber, remainder] = match.slice(-2) as [string, string];
  const number = routeNumber.replace(/ /g, '').replace(/(\d)([NSEW])$/, '$1 $2');
  return { text: `${match[1]}${ROUTE_SYSTEMS[system].keyword} ${number}${remainder}`, system };
}
