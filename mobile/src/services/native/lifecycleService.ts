import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { LifecycleService } from '../DeviceServices';

/** The system throttles an app that does not report the end of a task. */
async function runTask(taskId: string, task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Android runs `task` in place of the scheduled task when the app has no activity. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) =>
    hasTimedOut ? BackgroundFetch.finish(taskId) : runTask(taskId, task),
  );
}

export function createLifecycleService(): LifecycleService {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', appState => {
        // iOS is `inactive` under a permission prompt or the app switcher.
        if (appState !== 'inactive') listener(appState === 'active');
      });
      return () => subscription.remove();
    },
    async scheduleBackgroundTask(intervalMinutes, task) {
      // `configure` rejects when the user has turned off Background App Refresh.
      if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) return;
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: intervalMinutes,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        taskId => runTask(taskId, task),
        taskId => BackgroundFetch.finish(taskId),
      );
    },
  };
}
