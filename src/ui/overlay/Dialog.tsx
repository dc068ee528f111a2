import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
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
  return (
    <Scrim alignment="center" onDismiss={onDismiss}>
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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
