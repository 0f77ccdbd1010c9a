import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/ui';
import { SPACING } from '../../../theme';

/** Two fields side by side. Each takes a style from `fieldRowStyles`. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="md" isWrapping style={styles.fieldRow}>
      {children}
    </Row>
  );
}

/** Two equal columns. A choice whose label needs more than one column takes a row of its own. */
export function ChoiceGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

export const fieldRowStyles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  /** Pushes the other field to the next line when its content needs the width. */
  fitContent: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});

const styles = StyleSheet.create({
  fieldRow: { alignItems: 'flex-start' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Just under half, so that pixel rounding cannot wrap the second cell.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: SPACING.xs },
});
