import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../primitives';

export const municipalityInputSchema = z.object({
  name: createRequiredTextSchema(LIMITS.nameLength, 'Enter a name.'),
  county: createRequiredTextSchema(LIMITS.nameLength, 'Enter the county.'),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const newMunicipalitySchema = municipalityInputSchema.extend({
  externalPlaceId: createOptionalTextSchema(LIMITS.nameLength),
});

export const municipalitySchema = newMunicipalitySchema.extend({
  id: idSchema,
  orgId: idSchema,
  active: z.boolean(),
});

export type Municipality = z.output<typeof municipalitySchema>;

export const placeSchema = municipalityInputSchema.extend({
  externalPlaceId: z.string(),
  state: z.string(),
});

export type Place = z.output<typeof placeSchema>;

export const placeResultSchema = placeSchema.extend({
  /** Whether one of the organization's municipalities already stands for the place. */
  isListed: z.boolean().default(false),
});

export type PlaceResult = z.output<typeof placeResultSchema>;

/** For display: adds the county to each name that several of `municipalities` have. */
export function qualifyMunicipalityNames(municipalities: readonly Municipality[]): Municipality[] {
  const names = municipalities.map(({ name }) => name.toLowerCase());
  const repeatedNames = new Set(names.filter((name, index) => names.indexOf(name) !== index));
  return municipalities.map(municipality =>
    repeatedNames.has(municipality.name.toLowerCase())
      ? { ...municipality, name: `${municipality.name} (${municipality.county})` }
      : municipality,
  );
}
