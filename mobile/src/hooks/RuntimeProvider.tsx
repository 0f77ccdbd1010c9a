import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AppRuntime } from '../store/AppRuntime';
import { RuntimeContext } from './useRuntime';

interface RuntimeProviderProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  // No cleanup: Android unmounts the root with its activity, and the headless task continues.
  useEffect(() => void runtime.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext>
  );
}
