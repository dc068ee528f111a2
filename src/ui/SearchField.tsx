import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { TextInput } from './TextInput';
import { createThemedStyles } from './theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/tokens';

// Far below SQLite's limit on the length of a pattern.
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.frame}>
      <Icon glyph={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton label="Clear search" icon={X} color="textSecondary" onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { paddingLeft: SPACING.md, borderRadius: RADIUS.field, backgroundColor: colors.surfaceMuted },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm },
}));
