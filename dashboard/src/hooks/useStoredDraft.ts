// Input lives in the tab's session storage, so it outlasts a reload and the sign-in page. The key
// names the user, and signing out clears the storage.
import { readSessionStorageValue } from '@mantine/hooks';
import { useState, useSyncExternalStore } from 'react';
import { useSession } from '../session/SessionContext';

export interface DraftStore<Draft> {
  /** Includes the updates that have not rendered yet. */
  getDraft(): Draft;
  updateDraft(changes: Partial<Draft>): void;
  /** Removes the stored copy, so that the next mount starts again. */
  discardDraft(): void;
  subscribe(listener: () => void): () => void;
}

function createDraftStore<Draft>(key: string, initialDraft: Draft): DraftStore<Draft> {
  const listeners = new Set<() => void>();
  let draft = { ...initialDraft, ...readSessionStorageValue<Draft | undefined>({ key }) };
  return {
    getDraft: () => draft,
    updateDraft(changes) {
      draft = { ...draft, ...changes };
      listeners.forEach(listener => listener());
      sessionStorage.setItem(key, JSON.stringify(draft));
    },
    discardDraft: () => sessionStorage.removeItem(key),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** `name` must not change while the component is mounted. */
export function useStoredDraft<Draft>(
  name: string,
  createDraft: () => Draft,
): [Draft, DraftStore<Draft>] {
  const { user } = useSession();
  const [store] = useState(() => createDraftStore(`${user.id}:${name}`, createDraft()));
  return [useSyncExternalStore(store.subscribe, store.getDraft), store];
}
