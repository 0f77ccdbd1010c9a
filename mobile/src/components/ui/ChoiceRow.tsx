import type { ReactNode } from 'react';
import { useIsLargeText } from '../../hooks/useTextScale';
import { createFrameStyle, createStylesHook, SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface ChoiceProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
  /** Replaces the radio or checkbox mark. */
  icon?: IconName;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  onPress,
  icon,
  trailing,
  isDisabled,
}: ChoiceProps & { role: 'radio' | 'checkbox'; icon: IconName }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.denseRow, isChecked && styles.checked]}
    >
      <Icon name={icon} color={isChecked ? 'accent' : 'mutedText'} />
      <Column style={styles.labels}>
        <AppText variant={isLargeText ? 'body' : 'bodyStrong'}>{label}</AppText>
        {description ? (
          <AppText variant="small" color="mutedText">
            {description}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Touchable>
  );
}

export function RadioRow(props: ChoiceProps): ReactNode {
  const mark = props.isChecked ? 'radio-button-on' : 'radio-button-off';
  return <ChoiceRow {...props} role="radio" icon={props.icon ?? mark} />;
}

export function CheckboxRow(props: ChoiceProps): ReactNode {
  const mark = props.isChecked ? 'checkbox' : 'square-outline';
  return <ChoiceRow {...props} role="checkbox" icon={props.icon ?? mark} />;
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.input,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    ...createFrameStyle(colors.border, colors.page),
  },
  denseRow: { gap: SPACING.xs, paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  checked: { borderColor: colors.accent, backgroundColor: tones.accent.background },
  labels: { flexGrow: 1, flexShrink: 1 },
}));
