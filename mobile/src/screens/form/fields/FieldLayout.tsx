import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/ui';
import { useIsLargeText, useIsNarrowScreen } from '../../../hooks/useTextScale';
import { SPACING } from '../../../theme';

/** Two fields side by side, or stacked when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="md" isWrapping style={styles.fieldRow}>
      {children}
    </Row>
  );
}

/** Two equal columns. On a narrow screen, a label that exceeds its column takes a whole row. */
export function ChoiceGrid({ children }: { children: ReactNode }): ReactNode {
  const isNarrow = useIsNarrowScreen();
  if (useIsLargeText()) return <Column gap="sm">{children}</Column>;
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, !isNarrow && styles.halfCell]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fieldRow: { alignItems: 'flex-start' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Just under half, so that pixel rounding cannot wrap the second cell.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: SPACING.xs },
  halfCell: { flexBasis: '40%' },
});
