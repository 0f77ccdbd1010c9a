// A field that the assessor has not entered is a function of the sources, and is computed again after
// every action. So it cannot outlive its source, and no source can reach an entered field.
import { GEOCODE_RADIUS_M, normalizeAddress } from '../addresses';
import { getDistanceM, getPinPosition } from '../geography/position';
import { deriveStructure } from './deriveStructure';
import {
  getCountyPoint,
  type DerivableName,
  type FormSources,
  type FormState,
} from './formSources';
import { formatMoneyInput, type AssessmentFormValues } from './formValues';
import { createPin, isPositionInaccurate, type Pin } from './locationRules';
import { toSiteQuery, type SiteQuery } from './siteFacts';

/** The county's value covers the whole parcel, so it never applies to a unit or an outbuilding. */
function getParcelValue({ values, sources }: FormState): number | null {
  const point = getCountyPoint(sources);
  if (!point) return null;
  // The end of a county's street name may parse as a unit, as in "Forest Road 12".
  const isPartOfParcel =
    normalizeAddress(values.street, values.unit).unitKey !==
      normalizeAddress(point.street).unitKey ||
    sources.template?.kind === 'another_unit' ||
    (values.structureType === 'residential' && values.dwellingType === 'outbuilding');
  return isPartOfParcel ? null : point.structureValue;
}

export function isCountyValueUsed({ values, sources }: FormState): boolean {
  return values.structureValue !== '' && !sources.enteredNames.includes('structureValue');
}

/** The county value to offer, in cents. `null` also when another structure there has a record. */
export function findCountyValueOffer(state: FormState): number | null {
  const { structureType } = state.values;
  const hasOtherStructure = state.sources.site?.structures.some(
    other =>
      other.unitKey !== '' ||
      other.dwellingType === 'outbuilding' ||
      (structureType !== null && (other.structureType ?? structureType) !== structureType),
  );
  return hasOtherStructure || isCountyValueUsed(state) ? null : getParcelValue(state);
}

/** A measured position is kept while it is reliable and near the address. */
function derivePin(sources: FormSources): Pin {
  const { template, fix, municipalityCenter } = sources;
  const templatePin = template && getPinPosition(template) ? template : null;
  const measuredPin = templatePin ?? fix;
  const point = templatePin ? sources.point : getCountyPoint(sources);
  if (!point) return measuredPin ?? createPin(municipalityCenter, 'municipality_center');
  const position = measuredPin && getPinPosition(measuredPin);
  const isAtPoint =
    position !== null &&
    measuredPin !== null &&
    measuredPin.locationSource !== 'address_point' &&
    !isPositionInaccurate(measuredPin) &&
    getDistanceM(position, point) <= GEOCODE_RADIUS_M;
  return isAtPoint ? measuredPin : createPin(point, 'address_point');
}

/** Recomputes each field of `state.values` that the assessor has not entered. */
export function deriveValues({ values: currentValues, sources }: FormState): AssessmentFormValues {
  const { enteredNames, point, template } = sources;
  const countyPoint = getCountyPoint(sources);
  const values = { ...currentValues };
  function setDerived<Name extends DerivableName>(
    name: Name,
    value: AssessmentFormValues[Name],
  ): void {
    if (!enteredNames.includes(name)) values[name] = value;
  }

  setDerived('street', point?.street ?? null);
  setDerived('unit', point?.unit ?? template?.unit ?? null);
  setDerived('postalCode', template?.postalCode ?? countyPoint?.postalCode ?? null);
  setDerived(
    'municipalityId',
    template?.municipalityId ?? countyPoint?.municipalityId ?? sources.defaultMunicipalityId,
  );
  if (!enteredNames.includes('lat')) {
    const { lat, lng, locationAccuracyM, locationSource } = derivePin(sources);
    Object.assign(values, { lat, lng, locationAccuracyM, locationSource });
  }
  const structure = deriveStructure({ values, sources });
  setDerived('structureType', structure.structureType);
  setDerived('dwellingType', structure.dwellingType);
  const isValueAccepted = countyPoint?.addressPointId === sources.valuedPointId;
  setDerived(
    'structureValue',
    formatMoneyInput(isValueAccepted ? getParcelValue({ values, sources }) : null),
  );
  return values;
}

/** What to look up for `receiveSite`. It omits what the last result gave, so no result confirms itself. */
export function getSiteQuery({ values, sources }: FormState): SiteQuery {
  return toSiteQuery(deriveValues({ values, sources: { ...sources, site: null } }));
}

/** Whether the form has an address for which `sources.site` is missing or out of date. */
export function needsSiteLookup(state: FormState): boolean {
  const query = getSiteQuery(state);
  return query.street !== null && state.sources.site?.queryKey !== JSON.stringify(query);
}
