import { NOT_RECORDED_LABEL } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useTextScale';
import { SIZES, type Tone } from '../../theme';
import { AppText, Caption } from './AppText';
import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Layout';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Marks a row whose card opens another screen. */
  hasChevron?: boolean;
  trailing?: ReactNode;
  /** Badges under the description. */
  children?: ReactNode;
}

/** The standard content of a card: icon, title and description. */
export function ListRow({
  title,
  description,
  icon,
  tone,
  hasChevron,
  trailing,
  children,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  // A zero-width space lets an e-mail address wrap at its "@" instead of inside a word.
  const addBreakPoint = (text: string): string =>
    isLargeText ? text.replace('@', '\u200b@') : text;
  return (
    <Row gap="md" style={styles.row}>
      {icon && !isLargeText && <IconCircle icon={icon} tone={tone} />}
      <Column gap="xs" isFlexible>
        <Column>
          <AppText variant="largeStrong">{addBreakPoint(title)}</AppText>
          {description ? <Caption>{addBreakPoint(description)}</Caption> : null}
        </Column>
        {children ? <Row isWrapping>{children}</Row> : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size="sm" />}
    </Row>
  );
}

/** A card with one `ListRow` that opens another screen. */
export function LinkCard({
  onPress,
  stripeColor,
  style,
  ...rowProps
}: ListRowProps & Pick<CardProps, 'onPress' | 'stripeColor' | 'style'>): ReactNode {
  return (
    <Card onPress={onPress} stripeColor={stripeColor} style={style}>
      <ListRow {...rowProps} hasChevron />
    </Card>
  );
}

/** A label and its value, on one line when both fit. */
export function ValueRow({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <Row gap="xs" isWrapping style={styles.valueRow}>
      <AppText color="mutedText">{label}</AppText>
      {value === null ? (
        <AppText color="mutedText">{NOT_RECORDED_LABEL}</AppText>
      ) : (
        <AppText variant="bodyStrong" selectable style={styles.value}>
          {value}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.avatar },
  valueRow: { justifyContent: 'space-between' },
  // In a wrapping row, a word without a break would otherwise set the width.
  value: { maxWidth: '100%' },
});
