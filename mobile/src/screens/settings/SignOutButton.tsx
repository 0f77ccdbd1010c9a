import { useState, type ReactNode } from 'react';
import { Button, ConfirmDialog } from '../../components/ui';
import { getErrorMessage } from '../../store/appError';
import { useSignOutMutation } from '../../store/sessionEndpoints';
import { useUnsentCountsQuery } from '../../store/syncEndpoints';
import { getSignOutWarning } from '../../utils/syncSummary';

export function SignOutButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: counts } = useUnsentCountsQuery();
  const [signOut, { isLoading, error }] = useSignOutMutation();
  const warning = counts ? getSignOutWarning(counts) : null;
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="dangerSecondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon={warning ? 'warning' : undefined}
        title={warning ? 'Sign out with unsynced work?' : 'Sign out?'}
        message={warning ?? 'You will need a connection to sign in again.'}
        confirmLabel={warning ? 'Sign out anyway' : 'Sign out'}
        cancelLabel="Stay signed in"
        isDestructive={warning !== null}
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={() => signOut()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
