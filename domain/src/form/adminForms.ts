import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { incidentSchema, type Incident } from '../incidents/incidentSchemas';
import { municipalityInputSchema, type Municipality } from '../municipalities/municipalitySchemas';
import { formatInteger } from '../presentation/format';
import { dateSchema, latitudeSchema, longitudeSchema } from '../primitives';
import { formatMoneyInput } from './formValues';
import { countInputSchema, moneyInputSchema } from './inputSchemas';

const US_DATE_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{2}|\d{4})$/;
const COORDINATE_PATTERN = /^([+\-−–]?)\s*(\d+(?:[.,]\d*)?)\s*°?\s*([NSEW]?)$/;

/** "7/10/2027", "07-10-27" or "2027-07-10", to an ISO 8601 date. */
const dateInputSchema = z
  .string()
  .trim()
  .transform(text =>
    text.replace(US_DATE_PATTERN, (_match, month: string, day: string, year: string) =>
      [year.padStart(4, '20'), month.padStart(2, '0'), day.padStart(2, '0')].join('-'),
    ),
  )
  .pipe(z.iso.date('Enter a date like 07/10/2027.'))
  .pipe(dateSchema);

function formatDateInput(date: Date | number): string {
  return format(date, 'MM/dd/yyyy');
}

/** Decimal degrees such as "-72.57" or "72.57° W". `hemispheres` is the positive, then the negative letter. */
function createCoordinateInputSchema(
  rangeSchema: z.ZodNumber,
  hemispheres: 'NS' | 'EW',
): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => {
      const [, sign = '', digits, hemisphere = ''] =
        COORDINATE_PATTERN.exec(text.trim().toUpperCase()) ?? [];
      if (digits === undefined || !hemispheres.includes(hemisphere)) return NaN;
      const isNegative = !['', '+'].includes(sign) || hemisphere === hemispheres[1];
      return Number(digits.replace(',', '.')) * (isNegative ? -1 : 1);
    })
    .pipe(rangeSchema);
}

export function formatCoordinateInput(degrees: number | undefined): string {
  return degrees === undefined ? '' : String(Number(degrees.toFixed(6)));
}

export const municipalityFormSchema = municipalityInputSchema.extend({
  lat: createCoordinateInputSchema(latitudeSchema, 'NS'),
  lng: createCoordinateInputSchema(longitudeSchema, 'EW'),
});
export type MunicipalityFormValues = z.input<typeof municipalityFormSchema>;
export type MunicipalityValues = z.output<typeof municipalityFormSchema>;

export function toMunicipalityFormValues({
  name = '',
  county = '',
  lat,
  lng,
}: Partial<Municipality>): MunicipalityFormValues {
  return { name, county, lat: formatCoordinateInput(lat), lng: formatCoordinateInput(lng) };
}

export const incidentFormSchema = incidentSchema.pick({ name: true, hazardType: true }).extend({
  startDate: dateInputSchema,
  population: countInputSchema.pipe(incidentSchema.shape.population),
  perCapitaIndicator: moneyInputSchema.pipe(incidentSchema.shape.perCapitaIndicator),
});
export type IncidentFormValues = z.input<typeof incidentFormSchema>;
export type IncidentValues = z.output<typeof incidentFormSchema>;

/** Without `incident`, the values of a new one that starts on the day of `nowMs`. */
export function toIncidentFormValues(
  incident: Incident | undefined,
  nowMs: number,
): Partial<IncidentFormValues> {
  return {
    name: incident?.name ?? '',
    hazardType: incident?.hazardType,
    startDate: formatDateInput(incident ? parseISO(incident.startDate) : nowMs),
    population: incident?.population ? formatInteger(incident.population) : '',
    perCapitaIndicator: formatMoneyInput(incident?.perCapitaIndicator ?? null),
  };
}
