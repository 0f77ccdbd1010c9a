import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER_WIDTHS, RADII, SIZES, SPACING, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { text, background, border } = useAppTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background, borderColor: border }]}>
      {icon && <Icon name={icon} size="xs" style={{ color: text }} />}
      <AppText variant="smallStrong" style={{ color: text }}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: SIZES.badge,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTHS.thin,
    borderRadius: RADII.dialog,
  },
});
