import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText, Column, Icon, Toolbar, Touchable } from '../../components/ui';
import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import type { AddressActions } from './useAddressActions';

/** Unlike a toast it has no timeout, because a wrong house is often noticed at the next one. */
export function UndoBar({ actions }: { actions: AddressActions }): ReactNode {
  const styles = useStyles();
  const { lastMarking, undoOutcomes } = actions;
  useEffect(() => {
    if (lastMarking) AccessibilityInfo.announceForAccessibility(lastMarking.message);
  }, [lastMarking]);
  if (!lastMarking) return null;
  return (
    <Column role="status">
      <Toolbar style={styles.bar}>
        <Icon name="checkmark-circle" size="sm" color="white" />
        <Column isFlexible style={styles.message}>
          <AppText variant="captionStrong" color="white">
            {lastMarking.message}
          </AppText>
        </Column>
        <Touchable onPress={() => void undoOutcomes(lastMarking.outcomeIds)} style={styles.button}>
          <Icon name="arrow-undo" size="sm" color="white" />
          <AppText variant="bodyStrong" color="white">
            Undo
          </AppText>
        </Touchable>
      </Toolbar>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { paddingLeft: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.banner },
  message: { paddingVertical: SPACING.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
  },
}));
