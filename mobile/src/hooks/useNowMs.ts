import { useEffect, useState } from 'react';
import { useServices } from './useRuntime';

const REFRESH_INTERVAL_MS = 30_000;

/** The wall-clock time of this render. The caller re-renders often enough for "3 min ago". */
export function useNowMs(): number {
  const { clock } = useServices();
  const [tickCount, setTickCount] = useState(0);
  useEffect(
    () => clock.startTimer(() => setTickCount(tickCount + 1), REFRESH_INTERVAL_MS),
    [clock, tickCount],
  );
  return clock.getTimeMs();
}
