import type { Session } from '@aftermark/domain';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Preferences } from '../types/preferences';
import type { LicenseState, SessionState } from '../types/session';
import type { SyncStatus } from '../types/sync';
import type { AppDispatch, RootState } from './createStore';
import { updatePreferences } from './preferencesSlice';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useSessionState(): SessionState {
  return useAppSelector(state => state.session);
}

/** For signed-in screens. After a sign-out it keeps its last value until they unmount. */
export function useSession(): Session {
  const session = useAppSelector(
    state => state.session,
    (previous, next) => previous === next || next.phase !== 'signed_in',
  );
  if (session.phase !== 'signed_in') {
    throw new Error(`useSession requires phase signed_in, but the phase is ${session.phase}`);
  }
  return session;
}

export function useSyncStatus(): SyncStatus {
  return useAppSelector(state => state.sync);
}

export function useIsOnline(): boolean {
  return useAppSelector(state => state.sync.isOnline);
}

export function useLicenseState(): LicenseState {
  return useAppSelector(state => state.sync.licenseState);
}

export function usePreferences(): Preferences {
  return useAppSelector(state => state.preferences);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const dispatch = useAppDispatch();
  return useCallback(changes => void dispatch(updatePreferences(changes)), [dispatch]);
}
