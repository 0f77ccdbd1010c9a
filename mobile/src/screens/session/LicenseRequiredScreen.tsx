import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { LicenseRow } from '../../components/license/LicenseRow';
import { Button, Card, EmptyState, Notice, Screen } from '../../components/ui';
import { useLicenseState, useSession } from '../../store/hooks';
import { useSyncNowMutation } from '../../store/syncEndpoints';
import { SYNC_FAILURE_MESSAGES } from '../../sync/syncSummary';
import type { RootScreenProps } from '../../types/navigation';

export function LicenseRequiredScreen({
  navigation,
}: RootScreenProps<'LicenseRequired'>): ReactNode {
  const { user, organization } = useSession();
  const isFocused = useIsFocused();
  const isExpired = useLicenseState() === 'expired';
  const [syncNow, { isLoading, data: failure }] = useSyncNowMutation();
  const renewalContact = user.role === 'admin' ? 'your server’s operator' : 'your administrator';

  useEffect(() => {
    if (isFocused && !isExpired) navigation.goBack();
  }, [isExpired, isFocused, navigation]);

  return (
    <Screen
      offlineMessage="Offline. Checking the license needs a connection."
      footer={
        <>
          <Button label="Retry" icon="refresh" isLoading={isLoading} onPress={() => syncNow()} />
          <Button
            label={user.role === 'reviewer' ? 'View saved records' : 'View my assessments'}
            variant="secondary"
            onPress={() =>
              navigation.popTo('Tabs', { screen: user.role === 'reviewer' ? 'Review' : 'Home' })
            }
          />
        </>
      }
    >
      <EmptyState
        icon="key-outline"
        tone="warning"
        title="License required"
        message={`New assessments and sync are paused. Your work stays on this phone and is sent after renewal. Ask ${renewalContact} to renew the license.`}
      />
      {failure && !isLoading && <Notice tone="error" message={SYNC_FAILURE_MESSAGES[failure]} />}
      <Card>
        <LicenseRow organization={organization} />
      </Card>
    </Screen>
  );
}
