import type { Municipality } from './municipalitySchemas';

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
