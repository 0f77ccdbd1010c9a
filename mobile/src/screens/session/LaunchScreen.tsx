import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Caption, Column, Logo } from '../../components/ui';
import { useServices } from '../../hooks/useRuntime';
import { createStylesHook, SPACING, useAppTheme } from '../../theme';

/** An ordinary launch ends sooner. The migration after an update may not. */
const PROGRESS_DELAY_MS = 1_000;

/** Continues the native launch screen while the database opens. */
export function LaunchScreen(): ReactNode {
  const { clock } = useServices();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => clock.startTimer(() => setIsSlow(true), PROGRESS_DELAY_MS), [clock]);
  return (
    <View accessible role="progressbar" aria-label="Opening Aftermark" style={styles.screen}>
      <Column isFlexible />
      <Logo />
      <Column isFlexible>
        {isSlow && (
          <Column gap="sm" style={styles.progress}>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Caption isCentered>Opening your saved work…</Caption>
          </Column>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  progress: { padding: SPACING.xl },
}));
