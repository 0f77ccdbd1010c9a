import { createRoot } from 'react-dom/client';
import { App } from '../../mobile/App';
import { createAppRuntime } from '../../mobile/src/createAppRuntime';
import { createBrowserServices } from './createBrowserServices';
import { emulateTextScale } from './emulateTextScale';
import { emulateTouch } from './emulateTouch';
import { createPhoneControlStore } from './phoneControls';
import './phone.css';

const phoneId = new URLSearchParams(location.search).get('id') ?? 'phone';
const controlStore = createPhoneControlStore(phoneId);
const root = createRoot(document.getElementById('root')!);

/** Never resolves, so that the page holds the phone's lock until it unloads. */
function runPhone(): Promise<never> {
  const services = createBrowserServices(phoneId, controlStore);
  root.render(<App runtime={createAppRuntime(services, { serverUrl: location.origin })} />);
  return new Promise(() => undefined);
}

emulateTextScale(controlStore);
emulateTouch();

// Browser tests operate the controls through this property.
Object.assign(window, { phoneControlStore: controlStore });

// Only one page at a time can open a phone's SQLite pool.
root.render(
  <p className="lock-notice">This phone is open in another tab. Close that tab to continue.</p>,
);
void navigator.locks.request(phoneId, runPhone);
