import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useTextScale';
import { SPACING } from '../../theme';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'ListHeaderComponent'> {
  /** Content above the cards, spaced like them. */
  header?: ReactNode;
}

// A record that arrives at the top of a list must appear, not be scrolled out of view.
const SCROLL_ANCHORING = { disabled: true };

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualized column of cards, for a `Screen` with the `list` layout. */
export function CardList<Item>({ header, ...listProps }: CardListProps<Item>): ReactNode {
  const headerStyle = useIsShortScreen() ? styles.denseHeader : styles.header;
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={headerStyle}>{header}</View> : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  denseHeader: { gap: SPACING.sm, marginTop: -SPACING.sm, paddingBottom: SPACING.sm },
  separator: { height: SPACING.md },
});
