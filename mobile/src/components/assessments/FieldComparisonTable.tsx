import { NOT_RECORDED_LABEL, type FieldComparison } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useIsLargeText } from '../../hooks/useTextScale';
import { BORDER_WIDTHS, createStylesHook, SPACING } from '../../theme';
import { AppText, Badge, Caption, Card, Column, Row } from '../ui';

interface FieldComparisonTableProps {
  leftTitle: string;
  rightTitle: string;
  comparisons: ReadonlyArray<Omit<FieldComparison, 'name'>>;
}

/** Two records side by side, or stacked for large text, with the differing fields first. */
export function FieldComparisonTable({
  leftTitle,
  rightTitle,
  comparisons,
}: FieldComparisonTableProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const titles = [leftTitle, rightTitle];
  const sortedComparisons = [
    ...comparisons.filter(comparison => comparison.isDifferent),
    ...comparisons.filter(comparison => !comparison.isDifferent),
  ];
  return (
    <Card style={styles.table}>
      {!isStacked && (
        <Row gap="md" style={styles.header}>
          {titles.map(title => (
            <AppText key={title} variant="bodyStrong" style={styles.cell}>
              {title}
            </AppText>
          ))}
        </Row>
      )}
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
          <Row gap="md" isWrapping={isStacked}>
            {[leftValue, rightValue].map((value, columnIndex) => (
              <Column key={columnIndex} style={isStacked ? styles.stackedCell : styles.cell}>
                {isStacked && <Caption>{titles[columnIndex]}</Caption>}
                <AppText
                  variant={isDifferent && value !== null ? 'bodyStrong' : 'body'}
                  color={value === null ? 'mutedText' : 'text'}
                >
                  {value ?? NOT_RECORDED_LABEL}
                </AppText>
              </Column>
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
  stackedCell: { width: '100%' },
  cell: { flex: 1, alignSelf: 'flex-start' },
}));
