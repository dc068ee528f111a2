import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface HeaderProps {
  title?: string;
  onBack: () => void;
  /** Replaces the back arrow, for example with "Cancel". */
  backLabel?: string;
  /** A plain `Button` or an `IconButton`. */
  action?: ReactNode;
}

/** The bar of a pushed screen. */
export function Header({ title, onBack, backLabel, action }: HeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <View style={styles.leadingSide}>
        {backLabel === undefined ? (
          <View style={styles.backArrow}>
            <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
          </View>
        ) : (
          <Button label={backLabel} variant="plain" onPress={onBack} />
        )}
      </View>
      {title !== undefined && (
        <Text role="heading" weight="semibold" numberOfLines={1} maxScale={1.3} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.trailingSide}>{action}</View>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  addAction?: { label: string; onPress: () => void };
  /** Sits before the add button. */
  accessory?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, addAction, accessory }: TabHeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.tabHeader}>
      <Text role="heading" variant="display" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </Text>
      {accessory}
      {addAction && <IconButton variant="primary" icon={Plus} {...addAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: SPACING.lg },
  leadingSide: { flexGrow: 1, minWidth: 56, alignItems: 'flex-start' },
  trailingSide: { flexGrow: 1, minWidth: 56, alignItems: 'flex-end' },
  backArrow: { marginLeft: -SPACING.md },
  title: { flexShrink: 1 },
  tabHeader: { minHeight: 64, paddingLeft: SPACING.lg + SPACING.xs, paddingRight: SPACING.lg },
  tabTitle: { flex: 1 },
});
