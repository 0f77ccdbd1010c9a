import type { ReactNode } from 'react';
import { createStylesHook, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Toolbar } from './Layout';

export function OfflineBanner({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <Toolbar aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size="sm" color="white" />
      <AppText variant="captionStrong" color="white">
        {message}
      </AppText>
    </Toolbar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.banner,
  },
}));
