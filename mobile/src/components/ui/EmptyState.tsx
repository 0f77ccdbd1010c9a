import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useTextScale';
import { SIZES, SPACING, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="lg" style={[styles.container, !isLargeText && styles.padded]}>
      <IconCircle icon={icon} tone={tone} isLarge />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="mutedText" isCentered>
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button variant="secondary" isCompact {...action} />}
    </Column>
  );
}

export function ErrorState({
  title = 'This could not be loaded',
  message = 'Your saved work is safe. Try again.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    paddingVertical: SPACING.sm,
  },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  text: { alignSelf: 'stretch' },
});
