import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';

interface OptionRowProps {
  /** One short word. */
  title: string;
  value: string;
  onPress: () => void;
}

/** A `ListRow` whose value takes most of the width. */
export function OptionRow({ title, value, onPress }: OptionRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const valueText = (
    <Text color="textSecondary" numberOfLines={3} style={!isLargeText && styles.inlineValue}>
      {value}
    </Text>
  );
  return <ListRow title={title} value={valueText} onPress={onPress} />;
}

const styles = StyleSheet.create({ inlineValue: { flex: 1.9, textAlign: 'right' } });
