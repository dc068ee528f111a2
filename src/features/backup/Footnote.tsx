import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';

/** Explains the card above it. */
export function Footnote({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: SPACING.xs, marginBottom: SPACING.xs },
});
