import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  type Designation,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTHS, OPACITIES, RADII, SIZES, useAppTheme } from '../../theme';
import { BadgeFrame } from '../ui';

interface DesignationBadgeProps {
  designation: Designation;
  /** Shows only the bars, for a row that already names the designation. */
  isLabelHidden?: boolean;
}

/** The color of a card's stripe. It is neutral for a draft without a designation. */
export function useDesignationColor(designation: Designation | null): string {
  const { colors } = useAppTheme();
  return designation ? DESIGNATION_COLORS[designation].background : colors.inputBorder;
}

export function DesignationBadge({ designation, isLabelHidden }: DesignationBadgeProps): ReactNode {
  const { background, text } = DESIGNATION_COLORS[designation];
  const severityIndex = DESIGNATIONS.indexOf(designation);
  return (
    <BadgeFrame
      label={isLabelHidden ? undefined : DESIGNATION_LABELS[designation]}
      textColor={text}
      style={[styles.badge, { backgroundColor: background }]}
    >
      <View style={styles.bars}>
        {DESIGNATIONS.map((barDesignation, index) => (
          <View
            key={barDesignation}
            style={[
              styles.bar,
              index > severityIndex && styles.emptyBar,
              { height: SIZES.severityBar * (index + 1), backgroundColor: text },
            ]}
          />
        ))}
      </View>
    </BadgeFrame>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.badge },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: BORDER_WIDTHS.thin },
  bar: { width: SIZES.severityBar, borderRadius: BORDER_WIDTHS.thin },
  emptyBar: { opacity: OPACITIES.faint },
});
