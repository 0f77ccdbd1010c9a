import { MINUTE_MS } from '@aftermark/domain';
import type { LifecycleService } from '../../../mobile/src/services/DeviceServices';

export function createLifecycleService(): LifecycleService {
  let backgroundTimer: ReturnType<typeof setInterval> | undefined;
  return {
    subscribeToForeground: listener => {
      const notifyListener = (): void => listener(!document.hidden);
      document.addEventListener('visibilitychange', notifyListener);
      return () => document.removeEventListener('visibilitychange', notifyListener);
    },
    scheduleBackgroundTask: async (intervalMinutes, task) => {
      clearInterval(backgroundTimer);
      backgroundTimer = setInterval(task, intervalMinutes * MINUTE_MS);
    },
  };
}
