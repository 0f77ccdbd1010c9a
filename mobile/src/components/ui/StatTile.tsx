import { formatInteger } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER_WIDTHS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  value: number;
  stripeColor: string;
  /** Two tiles fill a wrapping row instead of four. */
  isLarge?: boolean;
}

export function StatTile({ label, value, stripeColor, isLarge }: StatTileProps): ReactNode {
  return (
    <Card
      role="group"
      aria-label={`${label}: ${formatInteger(value)}`}
      style={[
        styles.tile,
        isLarge ? styles.large : styles.compact,
        { borderTopColor: stripeColor },
      ]}
    >
      <AppText variant="smallStrong" color="mutedText">
        {label}
      </AppText>
      <AppText variant={isLarge ? 'display' : 'title'}>{formatInteger(value)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingVertical: SPACING.sm, borderTopWidth: BORDER_WIDTHS.stripe },
  // The minimum widths make the tiles equal, and let large text wrap them onto more lines.
  compact: { minWidth: '21.5%', paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  large: { minWidth: '45%' },
});
