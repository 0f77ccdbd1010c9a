import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BORDER_WIDTHS, RADII, SIZES, SPACING, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

interface BadgeFrameProps {
  label: string | undefined;
  textColor: string;
  style: StyleProp<ViewStyle>;
  /** The graphic before the label. */
  children: ReactNode;
}

/** The size and text style that all badges share. */
export function BadgeFrame({ label, textColor, style, children }: BadgeFrameProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.frame, style]}>
      {children}
      {label !== undefined && (
        <AppText variant="smallStrong" style={{ color: textColor }}>
          {label}
        </AppText>
      )}
    </Row>
  );
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { text, background, border } = useAppTheme().tones[tone];
  return (
    <BadgeFrame
      label={label}
      textColor={text}
      style={[styles.outlined, { backgroundColor: background, borderColor: border }]}
    >
      {icon && <Icon name={icon} size="xs" style={{ color: text }} />}
    </BadgeFrame>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: SIZES.badge, maxWidth: '100%', paddingHorizontal: SPACING.sm },
  outlined: { borderWidth: BORDER_WIDTHS.thin, borderRadius: RADII.dialog },
});
