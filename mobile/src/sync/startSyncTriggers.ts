import { createThrottle, MINUTE_MS, OVERSIGHT_ROLES } from '@aftermark/domain';
import type { Unsubscribe } from '../services/common';
import type { ConnectionState } from '../services/DeviceNetwork';
import type { SyncContext } from './SyncContext';
import type { SyncCoordinator } from './SyncCoordinator';

export const SYNC_INTERVAL_MINUTES = 15;

/** The minimum time between two pulls for notifications. Most connected phones are assessors'. */
const OVERSIGHT_PULL_INTERVAL_MS = 1_000;
const ASSESSOR_PULL_INTERVAL_MS = 3_000;
/** A request's headers cost as much as ten summaries, so pulls without a pause get a longer interval. */
const SUSTAINED_PULL_COUNT = 8;
const SUSTAINED_PULL_INTERVAL_MS = 8_000;

/** Syncs now, and on each change of connection, foreground, server notification and interval. */
export function startSyncTriggers(
  { services: { clock, lifecycle, network }, token, getSession }: SyncContext,
  coordinator: SyncCoordinator,
  serverUrl: string,
): Unsubscribe {
  const pullIntervalMs = OVERSIGHT_ROLES.includes(getSession().user.role)
    ? OVERSIGHT_PULL_INTERVAL_MS
    : ASSESSOR_PULL_INTERVAL_MS;
  const pullThrottle = createThrottle<void>({
    callback() {
      // Each notification would download the same unreadable page again.
      if (coordinator.getStatus().failure !== 'update_required') coordinator.requestPull();
    },
    getIntervalMs: (_key, callCount) =>
      callCount < SUSTAINED_PULL_COUNT ? pullIntervalMs : SUSTAINED_PULL_INTERVAL_MS,
    startTimer: clock.startTimer,
  });
  let closeSocket: Unsubscribe | undefined;
  let cancelInterval: Unsubscribe | undefined;
  let isForeground = true;
  let connection: ConnectionState | undefined;

  // A new socket connects at once, whereas the old one would first wait out its backoff.
  function handleDeviceChange(): void {
    closeSocket?.();
    closeSocket =
      isForeground && connection?.isConnected !== false
        ? network.connectLiveUpdates({
            baseUrl: serverUrl,
            token,
            onChanges: () => pullThrottle.requestCall(),
          })
        : undefined;
    coordinator.requestSync();
  }

  function scheduleInterval(): void {
    cancelInterval = clock.startTimer(() => {
      coordinator.requestPull();
      scheduleInterval();
    }, SYNC_INTERVAL_MINUTES * MINUTE_MS);
  }

  const subscriptions = [
    network.subscribeToConnection(state => {
      // The system also reports changes that do not matter here, such as signal strength.
      if (JSON.stringify(state) === JSON.stringify(connection)) return;
      connection = state;
      coordinator.setOnline(state.isConnected);
      handleDeviceChange();
    }),
    lifecycle.subscribeToForeground(isNowForeground => {
      isForeground = isNowForeground;
      handleDeviceChange();
    }),
  ];
  handleDeviceChange();
  scheduleInterval();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    closeSocket?.();
    cancelInterval?.();
    pullThrottle.cancelCalls();
  };
}
