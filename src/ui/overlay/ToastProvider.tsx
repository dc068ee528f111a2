import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../../services/useRequiredContext';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { FadeIn } from './FadeIn';

const TOAST_DURATION_MS = 2_500;
const ACTION_TOAST_DURATION_MS = 6_000;
// Clears the tab bar or a screen's footer.
const BOTTOM_OFFSET = 76;

interface Toast {
  /** Never patient text: a screen reader announces it even while the app is locked. */
  message: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);
ToastContext.displayName = 'ToastContext';

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <FadeIn
          role="status"
          style={[styles.toast, !toast.action && styles.passive, { bottom: bottom + BOTTOM_OFFSET }]}
        >
          <Text variant="secondary" weight="medium" color="background" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <Text variant="secondary" weight="semibold" color="primarySubtle">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </FadeIn>
      )}
    </ToastContext>
  );
}

/** Returns the function that shows a brief confirmation. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext);
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
