import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Column } from '../Layout';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { Scrim } from './Scrim';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onDismiss: () => void;
}

export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  // The field and the buttons come last, and on a small phone the keyboard leaves room for little else.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollViewRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <Scrim alignment="center" onDismiss={onDismiss}>
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
          <Column gap="sm" style={styles.actions}>
            {children}
          </Column>
        </ScrollView>
      </View>
    </Scrim>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: { flexShrink: 1, margin: SPACING.xl, borderRadius: 24, backgroundColor: colors.surface },
  content: { gap: SPACING.sm, padding: 20 },
  actions: { marginTop: SPACING.sm },
}));
