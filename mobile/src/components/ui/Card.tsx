import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { BORDER_WIDTHS, createFrameStyle, createStylesHook, SPACING } from '../../theme';
import { SectionTitle } from './AppText';
import { Touchable } from './Touchable';

export interface CardProps extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'onLayout' | 'testID'
> {
  title?: string;
  stripeColor?: string;
  onPress?: () => void;
}

export function Card({
  title,
  stripeColor,
  onPress,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  const stripeStyle = stripeColor ? [styles.striped, { borderLeftColor: stripeColor }] : null;
  const containerProps = { ...viewProps, style: [styles.card, stripeStyle, style] };
  const content = (
    <>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...containerProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps}>{content}</View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.sm, padding: SPACING.md, ...createFrameStyle(colors.border, colors.card) },
  striped: { borderLeftWidth: BORDER_WIDTHS.stripe },
}));
