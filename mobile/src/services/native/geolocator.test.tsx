import { describe, expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter } from 'react-native';
import {
  DEVICE_POSITION,
  deviceModules,
  emitLocationFix,
  getPermissionStatus,
} from '../../../../test/support/native/deviceModules';
import { createGeolocator, FIX_TIMEOUT_MS, REFINEMENT_TIMEOUT_MS } from './geolocator';

jest.useFakeTimers();

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const { startObserving, stopObserving } = deviceModules.RNCGeolocation;
const location = createGeolocator();

function emitError(code: number): void {
  DeviceEventEmitter.emit('geolocationError', { ...ERROR_CODES, code });
}

async function readLocation(emitEvents: () => void, elapsedMs = 0) {
  const request = location.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(0);
  emitEvents();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  expect(stopObserving).toHaveBeenCalledTimes(1);
  return request;
}

describe('getCurrentLocation', () => {
  test('skips a stale fix, an invalid fix and a transient error, and waits for accuracy', async () => {
    const result = await readLocation(() => {
      emitLocationFix({ accuracyM: 3, ageMs: 60_000 });
      emitLocationFix({ accuracyM: -1 });
      emitError(ERROR_CODES.POSITION_UNAVAILABLE);
      emitLocationFix({ accuracyM: 1_400 });
      emitLocationFix({ accuracyM: 8 });
    });
    expect(result).toEqual({
      status: 'success',
      fix: { ...DEVICE_POSITION, accuracyM: 8, timestampMs: Date.now() },
    });
    expect(startObserving).toHaveBeenCalledWith(
      expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 }),
    );
  });

  test('returns an inaccurate fix when no accurate one follows', async () => {
    const result = await readLocation(
      () => emitLocationFix({ accuracyM: 90 }),
      REFINEMENT_TIMEOUT_MS,
    );
    expect(result).toMatchObject({ status: 'success', fix: { accuracyM: 90 } });
  });

  test('times out without a fix', async () => {
    expect(await readLocation(() => undefined, FIX_TIMEOUT_MS)).toEqual({ status: 'timeout' });
  });

  test('reports a revoked permission', async () => {
    expect(await readLocation(() => emitError(ERROR_CODES.PERMISSION_DENIED))).toEqual({
      status: 'denied',
    });
  });

  test('reports at once that location services are off', async () => {
    deviceModules.RNDeviceInfo.isLocationEnabled.mockResolvedValueOnce(false);
    expect(await location.getCurrentLocation()).toEqual({ status: 'unavailable' });
  });

  test('concurrent calls share one native request', async () => {
    const firstRequest = location.getCurrentLocation();
    expect(await readLocation(emitLocationFix)).toBe(await firstRequest);
    expect(startObserving).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'undetermined', 'denied'],
  ['blocked', 'denied', 'denied'],
  ['unavailable', 'denied', 'denied'],
])(
  'the native permission status %s is %s, and %s after a request',
  async (nativeStatus, expectedStatus, expectedRequestStatus) => {
    getPermissionStatus.mockReturnValue(nativeStatus);
    expect(await location.getPermission()).toBe(expectedStatus);
    expect(await location.requestPermission()).toBe(expectedRequestStatus);
  },
);

test('an approximate location counts as granted', async () => {
  getPermissionStatus.mockImplementation(name => (name.includes('FINE') ? 'denied' : 'granted'));
  expect(await location.getPermission()).toBe('granted');
});
