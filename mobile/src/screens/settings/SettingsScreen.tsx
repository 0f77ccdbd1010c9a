import { formatByteCount, ROLE_LABELS, type Option } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { OrganizationCard } from '../../components/license/OrganizationCard';
import { PhotoStorageRow } from '../../components/photos/PhotoStorageRow';
import { SyncSummaryCard } from '../../components/sync/SyncSummaryCard';
import {
  Badge,
  Button,
  Caption,
  Card,
  Divider,
  LinkCard,
  ListRow,
  PageTitle,
  Screen,
  ScreenSection,
  SegmentedControl,
} from '../../components/ui';
import { useManualSync } from '../../hooks/useManualSync';
import { useServices } from '../../hooks/useRuntime';
import { usePreferences, useSession, useUpdatePreferences } from '../../store/hooks';
import { useSignOutMutation } from '../../store/sessionEndpoints';
import { useGetDatabaseSizeQuery, useGetUnsentCountsQuery } from '../../store/syncEndpoints';
import { getSignOutWarning } from '../../sync/syncSummary';
import type { TabScreenProps } from '../../types/navigation';
import type { Preferences } from '../../types/preferences';

const PHOTO_UPLOAD_OPTIONS: Option<Preferences['photoUpload']>[] = [
  { value: 'any_network', label: 'Any network' },
  { value: 'wifi_only', label: 'Wi-Fi only' },
];

const THEME_OPTIONS: Option<Preferences['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function SignOutButton(): ReactNode {
  const { data: counts } = useGetUnsentCountsQuery();
  const [signOut] = useSignOutMutation();
  const warning = counts ? getSignOutWarning(counts) : null;
  return (
    <ActionButton
      label="Sign out"
      icon="log-out-outline"
      confirmation={{
        icon: warning ? 'warning' : undefined,
        title: warning ? 'Sign out with unsynced work?' : 'Sign out?',
        message: warning ?? 'You will need a connection to sign in again.',
        confirmLabel: warning ? 'Sign out anyway' : 'Sign out',
        cancelLabel: 'Stay signed in',
        isDestructive: warning !== null,
      }}
      runAction={() => signOut()}
    />
  );
}

function StorageCard(): ReactNode {
  const { data: databaseBytes } = useGetDatabaseSizeQuery();
  return (
    <Card>
      <ListRow
        icon="server"
        title="Assessments and addresses"
        description={
          databaseBytes === undefined
            ? undefined
            : `${formatByteCount(databaseBytes)} on this phone`
        }
      />
      <Divider />
      <PhotoStorageRow />
    </Card>
  );
}

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { user, organization } = useSession();
  const { deviceInfo } = useServices();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { isSyncing, startSync } = useManualSync();
  return (
    <Screen>
      <PageTitle overline={organization.jurisdictionName} title="Settings" />
      <Card>
        <ListRow icon="person" title={user.displayName} description={user.email}>
          <Badge label={ROLE_LABELS[user.role]} tone="accent" />
        </ListRow>
      </Card>
      <OrganizationCard />

      <ScreenSection title="Sync">
        <SyncSummaryCard onPress={() => navigation.navigate('SyncStatus')} />
        <Button label="Sync now" icon="sync" isLoading={isSyncing} onPress={startSync} />
      </ScreenSection>
      <ScreenSection>
        <SegmentedControl
          label="Upload photos on"
          hint="Assessments are small and are always sent on any network."
          options={PHOTO_UPLOAD_OPTIONS}
          value={preferences.photoUpload}
          onChange={photoUpload => updatePreferences({ photoUpload })}
        />
      </ScreenSection>
      <ScreenSection>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={theme => updatePreferences({ theme })}
        />
      </ScreenSection>
      <ScreenSection title="This phone">
        <StorageCard />
        <LinkCard
          onPress={() => navigation.navigate('Diagnostics')}
          icon="pulse"
          title="Diagnostics"
          description="Details to share with support"
        />
      </ScreenSection>
      <ScreenSection>
        <SignOutButton />
        <Caption isCentered>
          Aftermark {deviceInfo.appVersion} (build {deviceInfo.buildNumber})
        </Caption>
      </ScreenSection>
    </Screen>
  );
}
