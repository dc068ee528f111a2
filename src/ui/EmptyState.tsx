import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconTile, type IconGlyph } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { SPACING } from './theme/tokens';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
  /** For use inside a list or scroll view. Otherwise it fills and scrolls the remaining space. */
  isInline?: boolean;
}

/** Explains why there is nothing to show. The children are the buttons that say what to do next. */
export function EmptyState({ icon, tone, title, message, isInline, children }: EmptyStateProps): ReactNode {
  const content = (
    <Column gap="sm" style={styles.content}>
      <IconTile glyph={icon} tone={tone} size={isInline ? 64 : 88} />
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
  if (isInline) return content;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  content: { alignItems: 'center', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.sm, alignSelf: 'stretch' },
  message: { width: '100%', maxWidth: 320 },
  actions: { marginTop: SPACING.sm, minWidth: 220, maxWidth: '100%' },
});
