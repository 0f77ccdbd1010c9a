import { formatInteger } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER_WIDTHS, SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { useEqualWidthStyle } from './Layout';

interface StatTileProps {
  label: string;
  value: number;
  stripeColor: string;
  /** Two tiles fill a wrapping row instead of four. */
  isLarge?: boolean;
}

export function StatTile({ label, value, stripeColor, isLarge }: StatTileProps): ReactNode {
  const widthStyle = useEqualWidthStyle(isLarge ? SIZES.minHalfWidth : SIZES.minStatTileWidth);
  return (
    <Card
      role="group"
      aria-label={`${label}: ${formatInteger(value)}`}
      style={[styles.tile, !isLarge && styles.compact, widthStyle, { borderTopColor: stripeColor }]}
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
  tile: { flexGrow: 1, gap: 0, paddingVertical: SPACING.sm, borderTopWidth: BORDER_WIDTHS.stripe },
  compact: { paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
});
