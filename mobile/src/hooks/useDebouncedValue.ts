import { useEffect, useState } from 'react';
import { useServices } from './useRuntime';

/** Returns `value` once it has not changed for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const { clock } = useServices();
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(
    () => clock.startTimer(() => setDebouncedValue(value), delayMs),
    [clock, value, delayMs],
  );
  return debouncedValue;
}
