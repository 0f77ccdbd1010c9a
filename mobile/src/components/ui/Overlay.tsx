import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useTextScale';
import {
  BORDER_WIDTHS,
  createStylesHook,
  RADII,
  SIZES,
  SPACING,
  useAppTheme,
  type Tone,
} from '../../theme';
import { AppText, MaxFontScaleContext } from './AppText';
import { DoubleTapGuard, useAcceptPress } from './DoubleTapGuard';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { createModalQueue, type ModalQueue } from './modalQueue';
import { SlideIn } from './SlideIn';

export interface OverlayProps {
  isOpen: boolean;
  title: string;
  icon?: IconName;
  tone?: Tone;
  message?: string;
  /** Called for the close button, a tap outside and the system's back action. */
  onClose: () => void;
  children: ReactNode;
}

const ModalQueueContext = createContext<ModalQueue | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue] = useState(() => createModalQueue(callback => requestAnimationFrame(callback)));
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

/** One overlay is visible at a time, and a later one waits for it to close. Do not nest them. */
function Overlay({
  placement,
  title,
  icon,
  tone = 'accent',
  message,
  onClose,
  children,
}: OverlayProps & { placement: 'sheet' | 'dialog' }): ReactNode {
  const { tones } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const acceptPress = useAcceptPress();
  const queue = useContext(ModalQueueContext);
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => queue?.enqueue(() => setIsPresented(true)), [queue]);
  if (!isPresented) return null;

  const isSheet = placement === 'sheet';
  // With large text it scrolls with the content, since it would fill the space above a keyboard.
  const header = (
    <Row style={styles.header}>
      {icon && !isLargeText && <Icon name={icon} size="lg" style={{ color: tones[tone].solid }} />}
      <AppText
        role="heading"
        variant={isSheet && !isLargeText ? 'title' : 'heading'}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="close"
        label="Close"
        color="mutedText"
        onPress={onClose}
        style={styles.closeButton}
      />
    </Row>
  );
  return (
    // A button in a toolbar may render the overlay, which must not inherit the toolbar's limit.
    <MaxFontScaleContext value={undefined}>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={onClose}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={event => acceptPress(event) && onClose()}
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              styles.viewport,
              !isSheet && styles.dialogViewport,
              { paddingTop: insets.top + SPACING.lg },
            ]}
          >
            <SlideIn onAccessibilityEscape={onClose} style={[styles.panel, styles[placement]]}>
              {!isLargeText && header}
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                {isLargeText && header}
                <View
                  style={[styles.content, isSheet && { paddingBottom: insets.bottom + SPACING.lg }]}
                >
                  {message ? <AppText>{message}</AppText> : null}
                  {children}
                </View>
              </ScrollView>
            </SlideIn>
          </View>
          <DoubleTapGuard />
        </KeyboardAvoidingView>
      </Modal>
    </MaxFontScaleContext>
  );
}

export function BottomSheet(props: OverlayProps): ReactNode {
  return props.isOpen && <Overlay {...props} placement="sheet" />;
}

export function Dialog(props: OverlayProps): ReactNode {
  return props.isOpen && <Overlay {...props} placement="dialog" />;
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  dialogViewport: { justifyContent: 'center', padding: SPACING.lg },
  panel: { flexShrink: 1, width: '100%', backgroundColor: isDark ? colors.card : colors.page },
  sheet: {
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
  },
  dialog: {
    maxWidth: SIZES.maxDialogWidth,
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
    borderRadius: RADII.dialog,
  },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  title: { flex: 1, paddingVertical: SPACING.xs },
  closeButton: { alignSelf: 'flex-start' },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
