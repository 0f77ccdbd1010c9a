import { NOT_RECORDED_LABEL, type FieldComparison } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { BORDER_WIDTHS, createStylesHook, SPACING } from '../../theme';
import { AppText, Badge, Card, Column, Row } from '../ui';

interface FieldComparisonTableProps {
  leftTitle: string;
  rightTitle: string;
  comparisons: ReadonlyArray<Omit<FieldComparison, 'name'>>;
}

/** Two records side by side, with the differing fields first. */
export function FieldComparisonTable({
  leftTitle,
  rightTitle,
  comparisons,
}: FieldComparisonTableProps): ReactNode {
  const styles = useStyles();
  const sortedComparisons = [
    ...comparisons.filter(comparison => comparison.isDifferent),
    ...comparisons.filter(comparison => !comparison.isDifferent),
  ];
  return (
    <Card style={styles.table}>
      <Row gap="md" style={styles.header}>
        <AppText variant="bodyStrong" style={styles.cell}>
          {leftTitle}
        </AppText>
        <AppText variant="bodyStrong" style={styles.cell}>
          {rightTitle}
        </AppText>
      </Row>
      {sortedComparisons.map(({ label, leftValue, rightValue, isDifferent }, rowIndex) => (
        <Column
          key={rowIndex}
          role="group"
          aria-label={label}
          gap="xs"
          style={[styles.row, isDifferent && styles.differentRow]}
        >
          <Row isWrapping style={styles.labelRow}>
            <AppText variant="overline" color="mutedText">
              {label}
            </AppText>
            {isDifferent && <Badge label="Differs" tone="warning" />}
          </Row>
          <Row gap="md">
            {[leftValue, rightValue].map((value, columnIndex) => (
              <AppText
                key={columnIndex}
                variant={isDifferent && value !== null ? 'bodyStrong' : 'body'}
                color={value === null ? 'mutedText' : 'text'}
                style={styles.cell}
              >
                {value ?? NOT_RECORDED_LABEL}
              </AppText>
            ))}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  header: { padding: SPACING.md, backgroundColor: colors.inset },
  row: { padding: SPACING.md, borderTopWidth: BORDER_WIDTHS.thin, borderTopColor: colors.border },
  differentRow: { backgroundColor: tones.warning.background },
  labelRow: { justifyContent: 'space-between' },
  cell: { flex: 1, alignSelf: 'flex-start' },
}));
