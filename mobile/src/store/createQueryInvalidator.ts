import type { ChangeTag } from '../database/changeTags';
import type { ChangeListener } from '../database/Database';
import type { Clock } from '../services/Clock';
import { baseApi } from './baseApi';
import type { AppStore } from './createStore';

const AUTOSAVE_DEBOUNCE_MS = 250;

/** Returns the listener that refetches the queries which a committed transaction made stale. */
export function createQueryInvalidator(store: AppStore, clock: Clock): ChangeListener {
  let cancelDebounce: (() => void) | undefined;

  function invalidateQueries(tags: readonly ChangeTag[]): void {
    const runningQueries = store.dispatch(baseApi.util.getRunningQueriesThunk());
    store.dispatch(baseApi.util.invalidateTags([...tags]));

    // RTK Query does not restart a running query, which may have read rows before the commit.
    for (const query of runningQueries) {
      void query.then(() => {
        const isStale = baseApi.util
          .selectInvalidatedBy(store.getState(), tags)
          .some(({ queryCacheKey }) => queryCacheKey === query.queryCacheKey);
        if (isStale) void query.refetch();
      });
    }
  }

  return tags => {
    if (tags.some(tag => tag !== 'DraftFields')) invalidateQueries(tags);
    if (!tags.includes('DraftFields')) return;
    cancelDebounce?.();
    cancelDebounce = clock.startTimer(
      () => invalidateQueries(['Assessments']),
      AUTOSAVE_DEBOUNCE_MS,
    );
  };
}
