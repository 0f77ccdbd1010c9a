import { createContext, useContext } from 'react';
import type { DeviceServices } from '../services/DeviceServices';
import type { AppRuntime } from '../store/AppRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider');
  return runtime;
}

export function useServices(): DeviceServices {
  return useRuntime().services;
}
