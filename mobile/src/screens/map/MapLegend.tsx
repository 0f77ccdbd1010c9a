import { DESIGNATION_COLORS, DESIGNATION_LABELS, DESIGNATIONS } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../components/ui';
import { RADII, SPACING } from '../../theme';

export function MapLegend(): ReactNode {
  return (
    <Row role="group" aria-label="Legend" gap="xs" isWrapping style={styles.legend}>
      {DESIGNATIONS.map(designation => (
        <Row key={designation} gap="xs">
          <View
            style={[styles.swatch, { backgroundColor: DESIGNATION_COLORS[designation].background }]}
          />
          <AppText variant="caption">{DESIGNATION_LABELS[designation]}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-between', paddingVertical: SPACING.md },
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: RADII.pill },
});
