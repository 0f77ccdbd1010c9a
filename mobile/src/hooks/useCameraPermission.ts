import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { PermissionStatus } from '../services/common';
import { useServices } from './useRuntime';

/** Returns `null` until the status is known. It is read again on a return from system settings. */
export function useCameraPermission({
  canPrompt,
}: {
  canPrompt: boolean;
}): PermissionStatus | null {
  const { camera, lifecycle } = useServices();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  useFocusEffect(
    useCallback(() => {
      void (canPrompt ? camera.requestPermission() : camera.getPermission()).then(setPermission);
      return lifecycle.subscribeToForeground(isForeground => {
        if (isForeground) void camera.getPermission().then(setPermission);
      });
    }, [camera, lifecycle, canPrompt]),
  );
  return permission;
}
