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
  isLarge?: boolean;
}

export function StatTile({ label, value, stripeColor, isLarge }: StatTileProps): ReactNode {
  return (
    <Card
      role="group"
      aria-label={`${label}: ${formatInteger(value)}`}
      style={[styles.tile, !isLarge && styles.compact, { borderTopColor: stripeColor }]}
    >
      <AppText variant="smallStrong" color="mutedText" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <AppText variant={isLarge ? 'display' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
        {formatInteger(value)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minWidth: 'auto',
    gap: 0,
    paddingVertical: SPACING.sm,
    borderTopWidth: BORDER_WIDTHS.stripe,
  },
  compact: { paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
});
