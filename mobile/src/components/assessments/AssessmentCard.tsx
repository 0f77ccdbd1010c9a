import { DESIGNATION_COLORS, formatAddress, type AssessmentFields } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, RADII, SIZES, useTheme } from '../../theme';
import { AppText, Card, Column, Icon, Row } from '../ui';
import { DesignationBadge } from './DesignationBadge';

interface AssessmentCardProps {
  assessment: Pick<AssessmentFields, 'street' | 'unit' | 'designation'>;
  /** The parts of the second line. Empty parts are omitted. */
  details: ReadonlyArray<string | null | undefined>;
  /** Fills the square at the left, over a placeholder icon. */
  thumbnail?: ReactNode;
  onPress?: () => void;
  /** Badges after the designation. */
  children?: ReactNode;
}

export function AssessmentCard({
  assessment,
  details,
  thumbnail,
  onPress,
  children,
}: AssessmentCardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { designation } = assessment;
  return (
    <Card
      stripeColor={designation ? DESIGNATION_COLORS[designation].background : colors.inputBorder}
      onPress={onPress}
    >
      <Row gap="md">
        <View aria-hidden style={styles.thumbnail}>
          <Icon name="home-outline" size="lg" />
          <View style={StyleSheet.absoluteFill}>{thumbnail}</View>
        </View>
        <Column gap="xs" isFlexible>
          <Column>
            <AppText variant="largeStrong">{formatAddress(assessment)}</AppText>
            <AppText variant="caption" color="mutedText">
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </Column>
          <Row gap="xs" isWrapping>
            {designation && <DesignationBadge designation={designation} />}
            {children}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: {
    width: SIZES.thumbnail,
    height: SIZES.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.inset,
  },
}));
