import {
  formatInteger,
  STRUCTURE_TYPE_SHORT_LABELS,
  STRUCTURE_TYPES,
  type StructureType,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Row, useEqualWidthStyle } from '../../components/ui';
import { SIZES } from '../../theme';

export function StructureTypeCounts({
  counts,
}: {
  counts: Record<StructureType, number>;
}): ReactNode {
  const widthStyle = useEqualWidthStyle(SIZES.minStatTileWidth);
  return (
    <Card>
      <Row isWrapping style={styles.row}>
        {STRUCTURE_TYPES.map(type => {
          const label = STRUCTURE_TYPE_SHORT_LABELS[type];
          const count = formatInteger(counts[type]);
          return (
            <Column key={type} role="group" aria-label={`${label}: ${count}`} style={widthStyle}>
              <AppText variant="largeStrong">{count}</AppText>
              <AppText variant="small" color="mutedText">
                {label}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { columnGap: 0 } });
