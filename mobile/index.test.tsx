import { afterAll, afterEach, describe, expect, jest, test } from '@jest/globals';
import '@shopify/flash-list/jestSetup';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState, type AppStateStatus } from 'react-native';
import { createFakeApi } from '../test/fake-api/createFakeApi';
import {
  DEVICE_POSITION,
  deviceModules,
  emitCachedFix,
  emitLocationFix,
} from '../test/support/native/deviceModules';
import { mockNetworking } from '../test/support/native/mockNetworking';
import { mockSignInPage } from '../test/support/native/mockSignInPage';
import { sqliteProxy } from '../test/support/native/storageModules';
import { expo } from '../test/support/native/viewLibraries';
import { writeCredentials } from './src/repositories/credentialRepository';
import type { AppRuntime } from './src/store/AppRuntime';

jest.mock('../api-client/src/connectLiveUpdates', () => ({
  connectLiveUpdates: () => () => undefined,
}));
configure({ asyncUtilTimeout: 60_000 });

const api = createFakeApi();
const requests = mockNetworking(api);
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const appStateListeners = new Set<(appState: AppStateStatus) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

process.env.EXPO_PUBLIC_SERVER_URL = `${api.url}/`;
jest.requireActual('./index');

const [Root] = expo.registerRootComponent.mock.lastCall!;
const runHeadlessTask = registerHeadlessTask.mock.lastCall![1]();
const { runtime } = (Root as () => { props: { runtime: AppRuntime } })().props;
const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

/** A browser renders a string outside a `Text`, and a phone does not. */
function expectNoRawText(): void {
  const views = screen.root.findAll(({ type }) => typeof type === 'string' && type !== 'Text');
  const children = views.flatMap(view => view.children);
  expect(children.filter(child => typeof child === 'string')).toEqual([]);
}

async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }), { nativeEvent: {} });
  expectNoRawText();
}

/** The test renderer has no layout pass, and the map draws nothing before one. */
function emitLayoutEvents(): void {
  const event = {
    persist: jest.fn(),
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  };
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', event);
  }
}

function emitAppState(appState: AppStateStatus): void {
  act(() => [...appStateListeners].forEach(listener => listener(appState)));
}

async function signIn(userId: string): Promise<void> {
  mockSignInPage(api.createToken(userId));
  render(<Root />);
  await pressControl('button', 'Sign in');
}

afterEach(async () => {
  // The sync coordinator updates the store outside `act`.
  const errors = consoleError.mock.calls.filter(([message]) => !String(message).includes('act('));
  await act(() => runtime.sessions.signOut());
  expect(errors).toEqual([]);
});
afterAll(() => runtime.stop());

describe('the entry point', () => {
  test('the headless task loads the session itself, and shares its runtime with the app', async () => {
    const { token, client } = api.organization.assessor;
    await writeCredentials(runtime.services.keychain, {
      token,
      session: await client.getSession(),
    });

    await runHeadlessTask({ taskId: 'sync', timeout: false });
    expect(requests.map(({ url }) => url.split('?')[0])).toContain(`${api.url}/sync`);
    expect(deviceModules.RNBackgroundFetch.finish).toHaveBeenCalledWith('sync');

    render(<Root />);
    await screen.findByRole('button', { name: 'New assessment' });
    expect(sqliteProxy.open).toHaveBeenCalledTimes(1);
  });

  test('an assessor signs in and submits a house, and its photos reach the server', async () => {
    const { startObserving } = deviceModules.RNCGeolocation;
    const emitFixes = () => [emitCachedFix, emitLocationFix].forEach(emitFix => emitFix());
    startObserving.mockImplementation(() => void Promise.resolve().then(emitFixes));
    await signIn(api.organization.assessor.user.id);
    await pressControl('button', 'New assessment');
    await pressControl('button', 'Use my location');
    await screen.findByText(/Type the address/);
    // On iOS 26 a full-screen back swipe would close the form when its map is panned.
    const formScreen = screen.UNSAFE_root.findAll(
      ({ props }) =>
        'fullScreenSwipeEnabled' in props && props.screenId?.startsWith('AssessmentForm'),
    )[0];
    expect(formScreen.props.fullScreenSwipeEnabled).toBe(false);
    fireEvent.changeText(screen.getByLabelText('Street address'), '31 Onward St');
    await pressControl('button', 'Next: Structure');
    await pressControl('radio', /^Residential/);
    await pressControl('radio', /^Major/);
    for (const title of ['Values', 'Insurance', 'Contact', 'Special needs', 'Photos']) {
      await pressControl('button', new RegExp(`^${title},`));
    }

    await pressControl('button', 'Open camera');
    fireEvent(await screen.findByTestId('camera'), 'started');
    await act(async () => undefined);
    await pressControl('button', 'Shutter');
    await screen.findByText('1 of 20 photos');

    // The phone is locked and carried to another house, where it has no fix yet.
    startObserving.mockImplementationOnce(() => undefined);
    emitAppState('background');
    expect(screen.getByTestId('camera').props.isActive).toBe(false);
    emitAppState('active');
    expect(screen.getByTestId('camera').props.isActive).toBe(true);
    await pressControl('button', 'Shutter');
    await screen.findByText('2 of 20 photos');
    emitFixes();
    await pressControl('button', 'Done');
    await pressControl('button', 'Submit');

    await screen.findByRole('button', { name: /^31 Onward St/ });
    await waitFor(() => expect(api.state.filesByRemoteKey.size).toBe(2));
    const { assessments } = await api.organization.reviewer.client.pullChanges();
    expect(assessments).toMatchObject([
      { ...DEVICE_POSITION, street: '31 Onward St', designation: 'major', status: 'submitted' },
    ]);
    expect(assessments[0].photos).toMatchObject([DEVICE_POSITION, { lat: null, lng: null }]);
    // React Native writes the header with the multipart boundary.
    expect(requests.find(({ data }) => data.formData)!.headers).not.toHaveProperty('content-type');
  });

  test('an admin opens every tab, and a build without a Maps key draws the grid', async () => {
    await signIn(api.organization.admin.user.id);
    for (const tabName of ['Review', 'Admin', 'Settings', 'Map']) {
      fireEvent.press(await screen.findByLabelText(tabName));
      await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
      expectNoRawText();
    }
    await waitFor(() => {
      emitLayoutEvents();
      expect(screen.getByText(/^No map tiles/)).toBeTruthy();
    });
  });
});
