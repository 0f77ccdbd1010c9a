import type { PermissionStatus, Unsubscribe } from '../../mobile/src/services/common';
import type { LocationPermission } from '../../mobile/src/services/Geolocator';
import { DEMO_START_POSITION } from '../demo/demoPositions';

export const NETWORK_MODE_LABELS = {
  wifi: 'Wi-Fi',
  cellular: 'Cellular',
  hotspot: 'Hotspot (metered Wi-Fi)',
  slow: 'Slow (50 kbit/s, 2 s latency)',
  unreliable: 'Drops every third request',
  captive_portal: 'Captive portal',
  offline: 'Offline',
} as const;

/** The simulated hardware state of one phone. */
export interface PhoneControls {
  network: keyof typeof NETWORK_MODE_LABELS;
  lat: number;
  lng: number;
  accuracyM: number;
  locationPermission: LocationPermission;
  cameraPermission: PermissionStatus;
  clockOffsetMs: number;
  isStorageFull: boolean;
  textScale: number;
}

export interface PhoneControlStore {
  getControls(): PhoneControls;
  updateControls(changes: Partial<PhoneControls>): void;
  subscribeToControls(listener: () => void): Unsubscribe;
}

const DEFAULT_CONTROLS: PhoneControls = {
  network: 'wifi',
  ...DEMO_START_POSITION,
  accuracyM: 5,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  clockOffsetMs: 0,
  isStorageFull: false,
  textScale: 1,
};

/** Keeps the controls in localStorage, which the panel and the phone's frame share. */
export function createPhoneControlStore(phoneId: string): PhoneControlStore {
  const storageKey = `${phoneId}:controls`;
  const listeners = new Set<() => void>();
  let controls = DEFAULT_CONTROLS;

  function loadControls(): void {
    controls = { ...DEFAULT_CONTROLS, ...JSON.parse(localStorage.getItem(storageKey) ?? '{}') };
    listeners.forEach(listener => listener());
  }

  loadControls();
  window.addEventListener('storage', event => event.key === storageKey && loadControls());

  return {
    getControls: () => controls,
    updateControls: changes => {
      localStorage.setItem(storageKey, JSON.stringify({ ...controls, ...changes }));
      loadControls();
    },
    subscribeToControls: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
