import type { PhoneControls, PhoneControlStore } from '../phoneControls';

interface PermissionMethods<Status> {
  getPermission(): Promise<Status>;
  requestPermission(): Promise<Status>;
}

/** A request grants an undetermined permission, as if the user had accepted the prompt. */
export function createPermissionMethods<Name extends 'locationPermission' | 'cameraPermission'>(
  { getControls, updateControls }: PhoneControlStore,
  controlName: Name,
): PermissionMethods<PhoneControls[Name]> {
  return {
    getPermission: async () => getControls()[controlName],
    requestPermission: async () => {
      if (getControls()[controlName] === 'undetermined')
        updateControls({ [controlName]: 'granted' });
      return getControls()[controlName];
    },
  };
}
