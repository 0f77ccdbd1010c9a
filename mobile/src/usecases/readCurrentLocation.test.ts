import { DAY_MS } from '@aftermark/domain';
import { describe, expect, it, vi } from 'vitest';
import { createTestClock } from '../../../test/support/phone/testClock';
import { createTestLifecycle } from '../../../test/support/phone/testDevice';
import type { LocationPermission, LocationReading } from '../services/Geolocator';
import { readCurrentLocation } from './readCurrentLocation';

/** Each fix has the number of its request as `accuracyM`. `onFix` runs before it is returned. */
function createServices(permission: LocationPermission = 'granted') {
  const clock = createTestClock();
  const onFix = vi.fn();
  const location = {
    getPermission: async () => permission,
    requestPermission: vi.fn(async () => permission),
    async getCurrentLocation(): Promise<LocationReading> {
      const receivedAtMs = clock.getMonotonicTimeMs();
      onFix();
      const accuracyM = onFix.mock.calls.length;
      return { status: 'success', fix: { lat: 44, lng: -72, accuracyM, receivedAtMs } };
    },
  };
  return { clock, location, lifecycle: createTestLifecycle(), onFix };
}

const OPTIONS = { canPrompt: true };
const [FIRST_FIX, SECOND_FIX] = [{ fix: { accuracyM: 1 } }, { fix: { accuracyM: 2 } }];

describe('readCurrentLocation', () => {
  it.each([
    ['accepts a fix that is 30 s old', [30_000], FIRST_FIX],
    ['asks again after a stale fix', [30_001, 0], SECOND_FIX],
    ['rejects fixes older than 30 s', [30_001, 30_001], { status: 'timeout' }],
  ])('%s', async (_behavior, agesMs, expectedResult) => {
    const services = createServices();
    for (const ageMs of agesMs)
      services.onFix.mockImplementationOnce(() => services.clock.advanceTime(ageMs));
    expect(await readCurrentLocation(services, OPTIONS)).toMatchObject(expectedResult);
  });

  it.each([
    ['forward', DAY_MS, 0, FIRST_FIX],
    ['back', -DAY_MS, 30_001, SECOND_FIX],
  ])('ignores a wall clock that is set %s', async (_direction, offsetMs, ageMs, expectedResult) => {
    const services = createServices();
    services.onFix.mockImplementationOnce(() => {
      services.clock.shiftWallClock(offsetMs);
      services.clock.advanceTime(ageMs);
    });
    expect(await readCurrentLocation(services, OPTIONS)).toMatchObject(expectedResult);
  });

  it('asks again after the phone slept, which the monotonic clock does not count', async () => {
    const services = createServices();
    services.onFix.mockImplementationOnce(() =>
      [false, true].forEach(services.lifecycle.setForeground),
    );
    expect(await readCurrentLocation(services, OPTIONS)).toMatchObject(SECOND_FIX);
  });

  it.each([
    ['undetermined', 'unavailable'],
    ['denied', 'denied'],
    ['approximate', 'approximate'],
  ] as const)(
    'neither prompts nor reads with a permission that is %s',
    async (permission, status) => {
      const services = createServices(permission);
      expect(await readCurrentLocation(services, { canPrompt: false })).toEqual({ status });
      expect(services.location.requestPermission).not.toHaveBeenCalled();
      expect(services.onFix).not.toHaveBeenCalled();
    },
  );
});
