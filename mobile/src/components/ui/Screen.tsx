import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../store/hooks';
import { BORDER_WIDTHS, createStylesHook, SIZES, SPACING } from '../../theme';
import { Toolbar } from './Layout';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  header?: ReactNode;
  /** Actions that stay visible under the content. */
  footer?: ReactNode;
  /**
   * `scroll` pads, spaces and scrolls the children. `list` is for a `CardList`, which does that
   * itself. `fill` gives the children the full width, also on a tablet.
   */
  layout?: 'scroll' | 'list' | 'fill';
  scrollRef?: Ref<ScrollView>;
  /** The text of the offline banner; `null` hides the banner. */
  offlineMessage?: string | null;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  scrollRef,
  offlineMessage = 'Offline. Your work is saved on this phone.',
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {!isOnline && offlineMessage !== null && <OfflineBanner message={offlineMessage} />}
      {header}
      {layout === 'scroll' ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.column, styles.scrollContent]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, layout === 'list' && styles.column]}>{children}</View>
      )}
      <View
        style={[Boolean(footer) && styles.footer, !hasTabBar && { paddingBottom: insets.bottom }]}
      >
        {footer ? <Toolbar style={[styles.column, styles.footerContent]}>{footer}</Toolbar> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: SIZES.maxContentWidth },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footer: {
    borderTopWidth: BORDER_WIDTHS.thin,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
