import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import { AppText, Caption } from './AppText';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because the platform's own is smaller than a gloved finger. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description ? <Caption>{description}</Caption> : null}
      </Column>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: SIZES.input,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: SIZES.badge,
    height: SIZES.badge,
    borderRadius: RADII.pill,
    backgroundColor: colors.page,
  },
}));
