// The field names of FEMA's Individual Assistance survey, from a third party's transcription. It gives
// the codes of the damage level and the dwelling type only; the other codes are our own.
import { normalizeAddress } from '../addresses';
import type { Assessment } from '../assessments/assessmentSchemas';
import { ASSESSMENT_FIELDS } from '../assessments/fieldTable';
import type { DisplayableFieldName } from '../form/fieldDisplay';
import type { Incident } from '../incidents/incidentSchemas';
import { formatAddress } from '../presentation/format';
import { isDisclosed, type Disclosure } from './disclosure';
import type { ExportRecord } from './exportColumns';
import { getPerilInsuranceField } from './sumRecordGroups';
import type { CellType, RecordColumn } from './table';

export const FEMA_SURVEY_VERSION = '2.7';

/** The fields that the columns read. */
export const FEMA_SOURCE_FIELDS = [
  ...['id', 'street', 'unit', 'postalCode', 'county', 'state', 'lat', 'lng'],
  ...['designation', 'isCounted', 'dwellingType', 'dwellingUnitCount', 'primaryResidence'],
  ...['ownerOccupied', 'insured', 'floodInsured', 'utilities', 'damageDescription', 'visitedAt'],
] as const;

export type FemaRecord = Pick<ExportRecord & Pick<Assessment, 'visitedAt'>, FemaSourceField>;
type FemaSourceField = (typeof FEMA_SOURCE_FIELDS)[number];
type FemaColumn = RecordColumn<FemaRecord>;

function createColumn(
  header: string,
  getCell: FemaColumn['getCell'],
  type: CellType = 'text',
): FemaColumn {
  return { header, type, getCell };
}

/** The owner of a second home also lives elsewhere, so that answer alone implies no renter. */
function getTenure({ ownerOccupied, primaryResidence }: FemaRecord): string | null {
  if (ownerOccupied) return 'owner';
  return ownerOccupied === false && primaryResidence ? 'renter' : null;
}

/** A blank count is unknown only for a whole multi-family building. */
function getUnitCount({
  dwellingUnitCount,
  dwellingType,
  street,
  unit,
}: FemaRecord): number | null {
  const isWholeBuilding =
    dwellingType === 'multi_family' && normalizeAddress(street, unit).unitKey === '';
  return dwellingUnitCount ?? (isWholeBuilding ? null : 1);
}

/** Every file has every column. A withheld or unknown value is empty. */
export function listFemaColumns(
  incident: Pick<Incident, 'name' | 'hazardType' | 'startDate'>,
  disclosure: Disclosure,
  timeZone: string,
): FemaColumn[] {
  const isoDateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const insuranceField = getPerilInsuranceField(incident.hazardType);
  const createPrivateColumn = (
    header: string,
    fieldName: DisplayableFieldName,
    getCell: FemaColumn['getCell'],
  ): FemaColumn =>
    createColumn(
      header,
      isDisclosed(ASSESSMENT_FIELDS[fieldName], disclosure) ? getCell : () => null,
    );

  return [
    // FEMA or the state assigns this number.
    createColumn('incident_id_number', () => null),
    createColumn('incident_begin_date', () => incident.startDate, 'date'),
    createColumn(
      'collection_date',
      ({ visitedAt }) => visitedAt && isoDateFormat.format(new Date(visitedAt)),
      'date',
    ),
    createColumn('event_name', () => incident.name),
    createColumn('street_address', formatAddress),
    createColumn('stateterritory', record => record.state),
    createColumn('county', record => record.county),
    createColumn('zipcode', record => record.postalCode),
    createColumn('what_event_type_caused_the_dama', () => incident.hazardType),
    createPrivateColumn('owner_or_renter', 'ownerOccupied', getTenure),
    createPrivateColumn('is_there_insurance', insuranceField, record =>
      record[insuranceField] === 'unknown' ? null : record[insuranceField],
    ),
    createColumn('level_of_damage_assessed', ({ isCounted, designation }) =>
      isCounted ? designation : 'unaffected',
    ),
    createColumn('choose_the_type_of_dwelling', ({ dwellingType }) =>
      dwellingType === 'manufactured' ? 'manufactured_home' : dwellingType,
    ),
    createColumn('is_this_home_occupied_at_least_', ({ primaryResidence }) => {
      if (primaryResidence === null) return null;
      return primaryResidence ? 'yes' : 'no';
    }),
    // The form records only outages, so an empty list does not mean that the utilities work.
    createColumn('are_the_utilities_functional', ({ utilities }) =>
      utilities.length > 0 ? 'no' : null,
    ),
    createPrivateColumn(
      'additional_narrative',
      'damageDescription',
      record => record.damageDescription,
    ),
    createColumn('date_and_time_of_assessment', record => record.visitedAt, 'timestamp'),
    createColumn('latitude', record => record.lat, 'decimal'),
    createColumn('longitude', record => record.lng, 'decimal'),
    createColumn('dwelling_units', getUnitCount, 'integer'),
  ];
}
