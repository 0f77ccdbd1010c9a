import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { isVersionFailure, SYNC_FAILURE_MESSAGES } from '../../sync/syncSummary';
import { Notice } from '../ui';

/** Says whether the app or the server needs an update; renders nothing while they agree. */
export function UpdateNotice(): ReactNode {
  const failure = useAppSelector(state => state.sync.failure);
  return (
    isVersionFailure(failure) && (
      <Notice
        tone="warning"
        icon="arrow-up-circle-outline"
        title={failure === 'update_required' ? 'Update Aftermark' : 'Server update needed'}
        message={SYNC_FAILURE_MESSAGES[failure]}
      />
    )
  );
}
