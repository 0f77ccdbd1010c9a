import { describe, expect, it, vi } from 'vitest';
import type { Clock } from '../services/Clock';
import type { PermissionStatus } from '../services/common';
import type { LocationReading } from '../services/Geolocator';
import { readCurrentLocation } from './readCurrentLocation';

const NOW_MS = 1_000_000;

function createResult(ageMs: number): LocationReading {
  return {
    status: 'success',
    fix: { lat: 44, lng: -72, accuracyM: 5, timestampMs: NOW_MS - ageMs },
  };
}

function createServices(results: LocationReading[], permission: PermissionStatus = 'granted') {
  return {
    clock: { getTimeMs: () => NOW_MS } as Clock,
    location: {
      getPermission: async () => permission,
      requestPermission: vi.fn(async () => permission),
      getCurrentLocation: vi.fn(async () => results.shift()!),
    },
  };
}

describe('readCurrentLocation', () => {
  it.each([
    ['accepts a fix that is 30 s old', [30_000], createResult(30_000)],
    ['asks again after a stale fix', [30_001, 0], createResult(0)],
    ['rejects fixes older than 30 s', [30_001, 30_001], { status: 'timeout' }],
  ])('%s', async (_behavior, agesMs, expectedResult) => {
    const services = createServices(agesMs.map(createResult));
    expect(await readCurrentLocation(services, { canPrompt: true })).toEqual(expectedResult);
  });

  it.each([
    ['undetermined', 'unavailable'],
    ['denied', 'denied'],
  ] as const)('shows no prompt for a permission that is %s', async (permission, status) => {
    const services = createServices([], permission);
    expect(await readCurrentLocation(services, { canPrompt: false })).toEqual({ status });
    expect(services.location.requestPermission).not.toHaveBeenCalled();
    expect(services.location.getCurrentLocation).not.toHaveBeenCalled();
  });
});
