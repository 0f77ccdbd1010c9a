import type { Unsubscribe } from './common';

export interface LifecycleService {
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Asks the operating system to run `task` periodically. A later call replaces `task`. */
  scheduleBackgroundTask(intervalMinutes: number, task: () => Promise<void>): Promise<void>;
}
