import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { Scrim } from './Scrim';

interface SheetProps extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
  /** Takes the full height and leaves scrolling to the children, for a virtualized list. */
  isFullHeight?: boolean;
}

export function Sheet({ title, onDismiss, isFullHeight, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Scrim alignment="flex-end" onDismiss={onDismiss}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, isFullHeight && styles.fullHeight]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton label="Close" icon={X} color="textSecondary" onPress={onDismiss} />
        </Row>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </Scrim>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    marginTop: SPACING.lg,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: { paddingLeft: 20, paddingRight: SPACING.sm, paddingVertical: SPACING.md },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
