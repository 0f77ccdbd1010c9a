import { describe, expect, it } from 'vitest';
import { createCompleteFields } from '../../../test/support/completeFields';
import { offsetPosition } from '../geography/position';
import { getAddressChanges, getMunicipalityChanges, type LocationChanges } from './locationRules';

const point = {
  addressPointId: '7',
  street: '52 Canal St',
  unit: null,
  postalCode: '05999',
  municipalityId: null,
  structureValue: 21_000_000,
  lat: 44,
  lng: -72,
};

describe('getAddressChanges', () => {
  function getChanges(overrides: LocationChanges) {
    const location = createCompleteFields({ ...offsetPosition(point, 10, 0), ...overrides });
    return getAddressChanges(location, point);
  }

  it('keeps a reliable pin, the municipality and the blank value', () => {
    expect(getChanges({ unit: null })).toEqual({
      street: '52 Canal St',
      unit: null,
      postalCode: '05999',
      addressPointId: '7',
      addressStatus: 'matched',
    });
  });

  it.each<[string, LocationChanges]>([
    ['was never placed', { locationSource: 'municipality_center' }],
    ['is on the previous address point', { locationSource: 'address_point' }],
    ['is an inaccurate fix', { locationAccuracyM: 51 }],
    ['is far away', offsetPosition(point, 101, 0)],
  ])('moves a pin that %s', (_description, overrides) => {
    expect(getChanges(overrides)).toMatchObject({
      lat: point.lat,
      lng: point.lng,
      locationAccuracyM: null,
      locationSource: 'address_point',
    });
  });

  it('keeps a typed unit and drops the unit of the previous address point', () => {
    expect(getChanges({ unit: 'Garage', addressPointId: null }).unit).toBe('Garage');
    expect(getChanges({ unit: 'Apt 2', addressPointId: '6' }).unit).toBeNull();
  });
});

describe('getMunicipalityChanges', () => {
  const municipality = { id: 'millbrook', lat: 45, lng: -73 };

  it('moves only a pin that was never placed', () => {
    const unplacedLocation = createCompleteFields({ locationSource: 'municipality_center' });
    expect(getMunicipalityChanges(unplacedLocation, municipality)).toMatchObject({ lat: 45 });
    expect(getMunicipalityChanges(createCompleteFields(), municipality)).toEqual({
      municipalityId: 'millbrook',
    });
  });
});
