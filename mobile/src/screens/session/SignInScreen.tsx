import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LicenseRow } from '../../components/license/LicenseRow';
import {
  AppText,
  Button,
  Caption,
  Card,
  Column,
  Logo,
  Notice,
  OfflineBanner,
  Screen,
} from '../../components/ui';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useIsVeryShortScreen } from '../../hooks/useTextScale';
import { getErrorMessage } from '../../store/appError';
import { usePreferences } from '../../store/hooks';
import { useSignInMutation } from '../../store/sessionEndpoints';
import { SIZES, SPACING } from '../../theme';

export function SignInScreen({ wasRevoked }: { wasRevoked: boolean }): ReactNode {
  const { lastOrganization } = usePreferences();
  const [signIn, { isLoading, error }] = useSignInMutation();
  // The banner of `Screen` follows the sync coordinator, which does not run without a session.
  const isOffline = useConnectionState()?.isConnected === false;
  const isVeryShort = useIsVeryShortScreen();
  const signInButton = (
    <Button label="Sign in" icon="log-in" isLoading={isLoading} onPress={() => signIn()} />
  );
  return (
    <Screen
      offlineMessage={null}
      header={isOffline && <OfflineBanner message="Offline. Signing in needs a connection." />}
      footer={isVeryShort && signInButton}
    >
      <Column gap="lg" style={styles.content}>
        <Column gap="md" style={styles.brand}>
          <Logo />
          <AppText role="heading" variant="display">
            Aftermark
          </AppText>
          {!isVeryShort && (
            <AppText variant="large" color="mutedText" isCentered>
              Damage assessment that works without a&nbsp;signal.
            </AppText>
          )}
        </Column>
        {wasRevoked && !error && (
          <Notice
            tone="warning"
            title="You were signed out"
            message="Your work is still on this phone. Sign in again to send it."
          />
        )}
        {error && <Notice tone="error" title="Sign-in failed" message={getErrorMessage(error)} />}
        <Card style={styles.card}>
          <LicenseRow organization={lastOrganization} />
          {!isVeryShort && signInButton}
        </Card>
        <Caption isCentered>
          {isLoading
            ? 'Getting this phone ready to work offline…'
            : 'Sign in once while online, then work offline.'}
        </Caption>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    padding: SPACING.sm,
  },
  brand: { alignItems: 'center', paddingBottom: SPACING.xl },
  card: { gap: SPACING.md, padding: SPACING.lg },
});
