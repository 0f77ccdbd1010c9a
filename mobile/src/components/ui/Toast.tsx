import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';

type ToastKind = 'success' | 'error';
type ShowToast = (message: string, kind?: ToastKind) => void;

const TOAST_DURATIONS_MS: Record<ToastKind, number> = { success: 3_000, error: 7_000 };

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.viewport, { marginBottom: insets.bottom }]}>
          <SlideIn style={styles.toast}>
            <Icon
              name={toast.kind === 'error' ? 'alert-circle' : 'checkmark-circle'}
              color="white"
            />
            <AppText variant="bodyStrong" color="white">
              {toast.message}
            </AppText>
          </SlideIn>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewport: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SIZES.button + SPACING.xxl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.banner,
  },
}));
