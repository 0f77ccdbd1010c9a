import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'ListHeaderComponent'> {
  /** Content above the cards, spaced like them. */
  header?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

// A record that arrives at the top of a list must appear, not be scrolled out of view.
const SCROLL_ANCHORING = { disabled: true };

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualized column of cards, for a `Screen` with the `list` layout. */
export function CardList<Item>({ header, ...listProps }: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
});
