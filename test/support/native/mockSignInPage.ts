import { jest } from '@jest/globals';
import { Linking, Platform } from 'react-native';
import { deviceModules } from './deviceModules';

const IOS_VERSION = '16.4';

/** Makes the system browser redirect with `code`, or close without a redirect when it is `null`. */
export function mockSignInPage(code: string | null): void {
  function buildRedirectUrl(signInUrl: string): string {
    const query = new URL(signInUrl).searchParams;
    return `${query.get('redirect_uri')}?code=${code}&state=${query.get('state')}`;
  }

  if (Platform.OS === 'ios') {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(IOS_VERSION);
    deviceModules.RNInAppBrowser.openAuth.mockImplementation(async url =>
      code === null ? { type: 'cancel' } : { type: 'success', url: buildRedirectUrl(url) },
    );
    return;
  }
  // Android delivers the redirect as an intent before the Custom Tab closes.
  deviceModules.RNInAppBrowser.open.mockImplementation(async ({ url }) => {
    await Promise.resolve();
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    if (code !== null) handleUrl({ url: buildRedirectUrl(url) });
    return { type: 'cancel' };
  });
}
