import type { SignInBrowser } from '../../../mobile/src/services/DeviceServices';
import { SIGN_IN_CALLBACK_PATH } from '../../devPaths';

/** Shows the hosted sign-in page in a sheet over the app, as the system browser does. */
export function createSignInBrowser(): SignInBrowser {
  const redirectUri = location.origin + SIGN_IN_CALLBACK_PATH;

  function openSignInPage(url: string): Promise<string | null> {
    const template = document.querySelector<HTMLTemplateElement>('#system-browser')!;
    const sheet = template.content.firstElementChild!.cloneNode(true) as HTMLElement;
    const frame = sheet.querySelector('iframe')!;
    sheet.querySelector('span')!.textContent = new URL(url).host;
    frame.src = url;
    document.body.append(sheet);

    return new Promise<string | null>(resolve => {
      sheet.querySelector('button')!.onclick = () => resolve(null);
      frame.onload = () => {
        const frameUrl = frame.contentDocument?.URL;
        if (frameUrl?.startsWith(redirectUri)) resolve(frameUrl);
      };
    }).finally(() => sheet.remove());
  }

  return { redirectUri, openSignInPage };
}
