import { describe, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { deviceModules } from '../../../../test/support/native/deviceModules';
import { mockSignInPage } from '../../../../test/support/native/mockSignInPage';
import { createLifecycleService, registerHeadlessTask } from './lifecycleService';
import { createDeviceNetwork } from './deviceNetwork';
import { createSharingService } from './sharingService';
import { createSignInBrowser } from './signInBrowser';

function emitAppState(appState: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](appState);
}

describe('lifecycle', () => {
  const lifecycle = createLifecycleService();
  const { configure, finish, status } = deviceModules.RNBackgroundFetch;
  const task = jest.fn(async () => undefined);

  test('an inactive app stays in the foreground', () => {
    const listener = jest.fn();
    lifecycle.subscribeToForeground(listener);
    (['inactive', 'background', 'active'] as const).forEach(emitAppState);
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('the background task outlives the process, and finishes after a run or a timeout', async () => {
    await lifecycle.scheduleBackgroundTask(15, task);
    expect(configure.mock.lastCall![0]).toMatchObject({
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
    DeviceEventEmitter.emit('fetch', { taskId: 'expired', timeout: true });
    DeviceEventEmitter.emit('fetch', { taskId: 'due', timeout: false });
    await waitFor(() => expect(finish.mock.calls).toEqual([['expired'], ['due']]));
    expect(task).toHaveBeenCalledTimes(1);
  });

  test('nothing is scheduled when Background App Refresh is off', async () => {
    status.mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);
    await lifecycle.scheduleBackgroundTask(15, task);
    expect(configure).not.toHaveBeenCalled();
  });

  test('the headless task finishes after a failure or a timeout', async () => {
    const registration = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    registerHeadlessTask(task.mockRejectedValueOnce(new Error('Sync failed')));
    const runTask = registration.mock.lastCall![1]();
    await expect(runTask({ taskId: 'failing', timeout: false })).rejects.toThrow('Sync failed');
    await runTask({ taskId: 'expired', timeout: true });
    expect(finish.mock.calls).toEqual([['failing'], ['expired']]);
    expect(task).toHaveBeenCalledTimes(1);
  });
});

describe('network', () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  const network = createDeviceNetwork();
  const { getCurrentState } = deviceModules.RNCNetInfo;

  test.each([
    ['wifi', true, false, { isConnected: true, isWifi: true, isMetered: false }],
    ['wifi', true, true, { isConnected: true, isWifi: true, isMetered: true }],
    ['cellular', true, true, { isConnected: true, isWifi: false, isMetered: true }],
    ['unknown', null, false, { isConnected: true, isWifi: false, isMetered: false }],
    ['none', false, false, { isConnected: false, isWifi: false, isMetered: false }],
  ])(
    'reads %s (connected: %s, expensive: %s) without a reachability request',
    async (type, isConnected, isConnectionExpensive, expectedState) => {
      getCurrentState.mockResolvedValue({ type, isConnected, details: { isConnectionExpensive } });
      expect(await network.getConnectionState()).toEqual(expectedState);
      expect(fetch).not.toHaveBeenCalled();
    },
  );

  test('reports a change that happened while the app was suspended', async () => {
    const listener = jest.fn();
    const unsubscribe = network.subscribeToConnection(listener);
    getCurrentState.mockResolvedValue({ type: 'ethernet', isConnected: true, details: null });
    emitAppState('active');
    await waitFor(() =>
      expect(listener).toHaveBeenLastCalledWith({
        isConnected: true,
        isWifi: true,
        isMetered: false,
      }),
    );
    unsubscribe();
  });
});

test('closing the sign-in page returns null', async () => {
  mockSignInPage(null);
  expect(await createSignInBrowser().openSignInPage('https://server.invalid')).toBeNull();
});

test('closing the share sheet is not an error', async () => {
  await createSharingService().shareFile({
    uri: 'file:///a.csv',
    mimeType: 'text/csv',
    title: 'List',
  });
  expect(deviceModules.RNShare.open.mock.lastCall![0]).toMatchObject({
    type: 'text/csv',
    failOnCancel: false,
  });
});
