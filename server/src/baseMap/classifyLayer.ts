// Tells roads from water, and a road's class, by the Census feature class where a file has one.
// Anything else, such as parcels or railroads, is left out: it would be drawn as water or streets.
import type { FeatureKind } from '@aftermark/domain';
import { toCellText } from '../addresses/import/cellText';
import type { Attributes } from './featureNames';

type Rules<Result> = [pattern: RegExp, result: Result][];
type Theme = 'roads' | 'water' | 'other';

/** MTFCC, and its predecessor CFCC. */
const CENSUS_CODE_HEADER = /^(mtfcc|cfcc)\d*$/i;
const CENSUS_CODE_RULES: Rules<FeatureKind | 'other'> = [
  [/^(S1100|A1\d)$/, 'highway'],
  [/^(S1200|A[23]\d)$/, 'major_road'],
  [/^(S17[12]0|S18\d0|A7[12])$/, 'path'],
  [/^(S1500|S17\d0|A[57]\d)$/, 'service_road'],
  [/^[SA]\d+$/, 'local_road'],
  [/^H\d+$/, 'stream'],
  [/^[A-Z]\d+$/, 'other'],
];

/** NG911's `RoadClass`, functional classes and OpenStreetMap's `highway`. */
const CLASS_HEADER = /class|^highway$|^func|^carto|categor|^f_?system$/i;
const CLASS_RULES: Rules<FeatureKind> = [
  [/ramp|link/i, 'local_road'],
  [/interstate|freeway|expressway|motorway|turnpike/i, 'highway'],
  [/primary|secondary|trunk|arterial|major|highway|^(us|state)\b/i, 'major_road'],
  [/alley|driveway|parking|^service$|^track|vehicular trail/i, 'service_road'],
  [/walk|foot|path|trail|stair|steps|cycle|bridle|pedestrian/i, 'path'],
  [/local|residential|collector|private/i, 'local_road'],
];
/** The Federal Highway Administration's numbers. Other numeric classes differ by county. */
const FUNCTIONAL_CLASS_HEADER = /^(func|f_?system$|fhwa)/i;
const FUNCTIONAL_CLASS_RULES: Rules<FeatureKind> = [
  [/^[12]$/, 'highway'],
  [/^[345]$/, 'major_road'],
];
const ROUTE_NAME_RULES: Rules<FeatureKind> = [
  [/^(I|IH|Interstate)\b\D{0,9}\d+( ?[NSEW]B?)?$/i, 'highway'],
  [/^(([A-Z]{2}|State) )?(US|SR|SH|Route|Rte|Highway|Hwy)[ -]\d+\w?( [NSEW])?$/, 'major_road'],
];

const TITLE_RULES: Rules<Theme> = [
  [
    /\b(rail(road|way)?|contour|sewer|main|parcel|building|footprint|zon(e|ing)|district|boundar(y|ie)|floodplain|watershed)s?\b/,
    'other',
  ],
  [/road|street|highway|\brds?\b/, 'roads'],
  [
    /hydro|\bnhd|flowline|\b(area|linear|surface)?water(s|ways?|bod(y|ies)|courses?)?\b|\b(river|stream|creek|lake|pond)s?\b/,
    'water',
  ],
  [/center ?line/, 'roads'],
];
const WATER_HEADER = /^(hydroid|reach_?code|waterway|water|gnis_?name|stream_?order)$/i;
const WATER_NAME = /^lake |\b(river|riv|creek|crk|brook|brk|stream|lake|lk|pond|reservoir|bayou)$/i;

function applyRules<Result>(rules: Rules<Result>, text: string): Result | undefined {
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}

/** "LakeCounty_StreetCL.zip" gives " street cl zip". */
function toTitleWords(title: string): string {
  return title
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .replace(/\w+ (county|city|township)\b/g, '');
}

function findTheme(titles: string[], headers: string[], names: string[]): Theme {
  if (headers.some(header => WATER_HEADER.test(header))) return 'water';
  for (const title of titles) {
    const theme = applyRules(TITLE_RULES, toTitleWords(title));
    if (theme) return theme;
  }
  return names.filter(name => WATER_NAME.test(name)).length > names.length / 2 ? 'water' : 'roads';
}

/** Returns `null` for a feature that the base map does not show. */
export type Classifier = (
  attributes: Attributes,
  name: string,
  isArea: boolean,
) => FeatureKind | null;

/** `titles` are the names of the layer and of its file; `names`, those of some features. */
export function createClassifier(titles: string[], headers: string[], names: string[]): Classifier {
  const theme = findTheme(titles, headers, names.filter(Boolean));

  function createRuleReader<Result>(
    headerPattern: RegExp,
    rules: Rules<Result>,
  ): (attributes: Attributes) => Result | undefined {
    const matchingHeaders = headers.filter(header => headerPattern.test(header));
    return attributes =>
      matchingHeaders
        .map(header => applyRules(rules, toCellText(attributes[header])))
        .find(Boolean);
  }
  const readCensusKind = createRuleReader(CENSUS_CODE_HEADER, CENSUS_CODE_RULES);
  const readClass = createRuleReader(CLASS_HEADER, CLASS_RULES);
  const readFunctionalClass = createRuleReader(FUNCTIONAL_CLASS_HEADER, FUNCTIONAL_CLASS_RULES);

  function getLineKind(attributes: Attributes, name: string): FeatureKind | 'other' {
    const censusKind = readCensusKind(attributes);
    if (censusKind) return censusKind;
    // An OpenStreetMap extract has roads and water in one layer.
    if (theme !== 'roads' && !attributes.highway) return theme === 'water' ? 'stream' : 'other';
    return (
      readClass(attributes) ??
      readFunctionalClass(attributes) ??
      applyRules(ROUTE_NAME_RULES, name) ??
      'local_road'
    );
  }

  return (attributes, name, isArea) => {
    const kind = getLineKind(attributes, name);
    if (isArea) return kind === 'stream' ? 'water_area' : null;
    return kind === 'other' ? null : kind;
  };
}
