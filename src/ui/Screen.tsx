import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './theme/ThemeContext';
import { SPACING } from './theme/tokens';

/** The background and top safe area of a screen. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** A screen's main actions, clear of the home bar and kept above the keyboard. */
export function ScreenFooter({
  onHeightChange,
  children,
}: PropsWithChildren<{ onHeightChange?: (height: number) => void }>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height - bottom)}
        style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

interface ScrollScreenProps extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
}

/** A screen whose content scrolls and keeps the focused field above the keyboard and the footer. */
export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + (footer ? 0 : bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
