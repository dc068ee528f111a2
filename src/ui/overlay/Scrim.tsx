import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/ThemeContext';
import { FadeIn } from './FadeIn';

interface ScrimProps extends PropsWithChildren {
  alignment: 'center' | 'flex-end';
  onDismiss: () => void;
}

/** Dims the screen behind a dialog or sheet, and keeps that above the keyboard. */
export function Scrim({ alignment, onDismiss, children }: ScrimProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <FadeIn style={styles.scrim}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { justifyContent: alignment, paddingTop: top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </FadeIn>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1 },
}));
