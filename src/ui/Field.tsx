import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme/ThemeContext';
import { RADIUS, SPACING } from './theme/tokens';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" role="alert" aria-live="polite" style={styles.inset}>
      <Icon glyph={CircleAlert} size={16} color="danger" />
      <Text variant="secondary" weight="medium" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, error, hint, children }: PropsWithChildren<FieldProps>): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.field}>
      <Text aria-hidden variant="secondary" weight="medium" style={styles.inset}>
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.inset}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** Puts fields side by side, or stacks them when they do not fit. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.fieldRow}>
      {Children.map(children, (child) => (
        <View style={styles.fieldCell}>{child}</View>
      ))}
    </View>
  );
}

export function useFieldFrameStyle({
  hasError,
  isFocused,
}: {
  hasError: boolean;
  isFocused?: boolean;
}): ViewStyle[] {
  const styles = useStyles();
  if (hasError) return [styles.frame, styles.invalidFrame];
  return isFocused ? [styles.frame, styles.focusedFrame] : [styles.frame];
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  field: { gap: 6 },
  inset: { marginHorizontal: SPACING.xs },
  message: { flex: 1 },
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fieldCell: { flexGrow: 1, flexShrink: 1, flexBasis: 165 * fontScale },
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
}));
