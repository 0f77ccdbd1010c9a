import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from './useRuntime';

/** Whether the screen is focused and the app is in the foreground. A sensor runs only then. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => lifecycle.subscribeToForeground(setIsForeground), [lifecycle]);
  return isFocused && isForeground;
}
