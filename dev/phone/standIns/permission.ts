import type { PermissionStatus } from '../../../mobile/src/services/common';
import type { PhoneControlStore } from '../phoneControls';

interface PermissionMethods {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** A request grants an undetermined permission, as if the user had accepted the prompt. */
export function createPermissionMethods(
  { getControls, updateControls }: PhoneControlStore,
  controlName: 'locationPermission' | 'cameraPermission',
): PermissionMethods {
  return {
    getPermission: async () => getControls()[controlName],
    requestPermission: async () => {
      if (getControls()[controlName] === 'undetermined')
        updateControls({ [controlName]: 'granted' });
      return getControls()[controlName];
    },
  };
}
