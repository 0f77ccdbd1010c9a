import { describe, expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter } from 'react-native';
import {
  DEVICE_POSITION,
  deviceModules,
  emitCachedFix,
  emitLocationFix,
  getPermissionStatus,
} from '../../../../test/support/native/deviceModules';
import { createTestClock } from '../../../../test/support/phone/testClock';
import { createGeolocator, FIX_TIMEOUT_MS, REFINEMENT_TIMEOUT_MS } from './geolocator';

jest.useFakeTimers();

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const { startObserving, stopObserving } = deviceModules.RNCGeolocation;
const clock = createTestClock();
const location = createGeolocator(clock);

function emitError(code: number): void {
  DeviceEventEmitter.emit('geolocationError', { ...ERROR_CODES, code });
}

async function readLocation(emitEvents: () => void, elapsedMs = 0) {
  const request = location.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(0);
  emitCachedFix();
  emitEvents();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  expect(stopObserving).toHaveBeenCalledTimes(1);
  return request;
}

describe('getCurrentLocation', () => {
  test('skips a cached fix, an invalid fix and a transient error, and waits for accuracy', async () => {
    const result = await readLocation(() => {
      emitLocationFix({ accuracyM: -1 });
      emitError(ERROR_CODES.POSITION_UNAVAILABLE);
      emitLocationFix({ accuracyM: 1_400 });
      clock.advanceTime(2_000);
      emitLocationFix({ accuracyM: 8 });
    });
    expect(result).toEqual({
      status: 'success',
      fix: { ...DEVICE_POSITION, accuracyM: 8, receivedAtMs: clock.getMonotonicTimeMs() },
    });
    expect(startObserving).toHaveBeenCalledWith(
      expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 }),
    );
  });

  test.each([11_000, 86_400_000, -86_400_000])(
    'returns the current fix when the wall clock is off by %i ms',
    async offsetMs => {
      jest.setSystemTime(jest.getRealSystemTime() + offsetMs);
      expect(await readLocation(emitLocationFix)).toMatchObject({ fix: DEVICE_POSITION });
    },
  );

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

test('a coarse grant on Android and reduced accuracy on iOS are approximate', async () => {
  getPermissionStatus.mockImplementation(name => (name.includes('FINE') ? 'denied' : 'granted'));
  deviceModules.RNPermissions.checkLocationAccuracy.mockResolvedValue('reduced');
  expect(await location.getPermission()).toBe('approximate');
  expect(await location.requestPermission()).toBe('approximate');
});
