import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { BORDER_WIDTHS, createStylesHook, MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { MaxFontScaleContext } from './AppText';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

/** Children are centered vertically. */
export function Row({ gap = 'sm', isWrapping, style, ...columnProps }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Column {...columnProps} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />
  );
}

/** For the children of a wrapping `Row`: equal widths, and fewer on a line as the text grows. */
export function useEqualWidthStyle(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
}

/** A header or a row of controls over the content. Its text scales less than body text. */
export function Toolbar(rowProps: ComponentProps<typeof Row>): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Row role="toolbar" {...rowProps} />
    </MaxFontScaleContext>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: BORDER_WIDTHS.thin, backgroundColor: colors.border },
}));
