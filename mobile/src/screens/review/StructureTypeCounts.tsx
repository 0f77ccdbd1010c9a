import {
  formatInteger,
  STRUCTURE_TYPE_SHORT_LABELS,
  STRUCTURE_TYPES,
  type StructureType,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Row } from '../../components/ui';
import { useIsLargeText } from '../../hooks/useTextScale';

export function StructureTypeCounts({
  counts,
}: {
  counts: Record<StructureType, number>;
}): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row isWrapping>
        {STRUCTURE_TYPES.map(type => {
          const label = STRUCTURE_TYPE_SHORT_LABELS[type];
          const count = formatInteger(counts[type]);
          return (
            <Column
              key={type}
              role="group"
              aria-label={`${label}: ${count}`}
              style={[styles.cell, isLargeText && styles.halfCell]}
            >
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

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  halfCell: { flexBasis: '40%', minWidth: 'auto' },
});
