import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useTextScale';
import { BORDER_WIDTHS, createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** For a chip on a card, whose background is too close to the plain chip's. */
  isOutlined?: boolean;
  /** For a filter whose items need the user's work. */
  isHighlighted?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  'aria-label'?: string;
}

interface ChipRowProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  isOutlined,
  isHighlighted,
  icon,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[
        styles.chip,
        isNarrow && styles.narrow,
        isOutlined && styles.outlined,
        isHighlighted && styles.highlighted,
        isSelected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size="xs" color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ label, role = 'group', children }: ChipRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
  narrow: { paddingHorizontal: SPACING.md },
  highlighted: {
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: tones.warning.solid,
    backgroundColor: tones.warning.background,
  },
  outlined: {
    justifyContent: 'center',
    maxWidth: '100%',
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
