import { expect, it } from 'vitest';
import { createMunicipalityResolver } from './municipalityNames';

const MUNICIPALITIES = [
  'Montpelier city',
  'East Montpelier town',
  'Barre city',
  'Barre town',
  'Union City city',
  'Union township',
  'St. Johnsbury town',
  'De Graff village',
  'Millbrook',
  'Unincorporated Alder County',
  'Berlin town',
].map(name => ({ id: name, name, active: name !== 'Berlin town' }));

it.each([
  ['MONTPELIER', 'Montpelier city'],
  ['E Montpelier', 'East Montpelier town'],
  ['Barre Town', 'Barre town'],
  ['City of Barre', 'Barre city'],
  ['Union City', 'Union City city'],
  ['Union Twp', 'Union township'],
  ['Saint Johnsbury', 'St. Johnsbury town'],
  ['Degraff', 'De Graff village'],
  ['Village of Millbrook', 'Millbrook'],
  ['Unincorporated', 'Unincorporated Alder County'],
  ['Barre', null],
  ['Montpelier Town', null],
  ['Berlin', null],
])('resolves %s to %s', (name, expectedId) => {
  expect(createMunicipalityResolver(MUNICIPALITIES, [])(name)).toBe(expectedId);
});

it("prefers an admin's mapping while its municipality is active", () => {
  const resolveMunicipality = createMunicipalityResolver(MUNICIPALITIES, [
    { name: 'Montpelier', municipalityId: 'Barre city' },
    { name: 'Millbrook', municipalityId: 'Berlin town' },
  ]);
  expect(['Montpelier', 'Millbrook'].map(resolveMunicipality)).toEqual(['Barre city', 'Millbrook']);
});
