import { PHONE_REDIRECT_URI } from '@aftermark/domain';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import type { SignInBrowser } from '../DeviceServices';

export function createSignInBrowser(): SignInBrowser {
  return {
    redirectUri: PHONE_REDIRECT_URI,
    async openSignInPage(url) {
      const result = await InAppBrowser.openAuth(url, PHONE_REDIRECT_URI, {
        // iOS shares no cookies with Safari or the next user, and shows no consent prompt.
        ephemeralWebSession: true,
        // Otherwise Android closes the page when the user switches to a password manager.
        showInRecents: true,
      });
      return result.type === 'success' ? result.url : null;
    },
  };
}
