import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme/ThemeContext';
import { SPACING } from './theme/tokens';

// Most reads finish within a frame, and a spinner that flashes makes them feel slower.
const SPINNER_DELAY_MS = 200;

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { colors } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.container}>
      {isSpinnerVisible && <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />}
      {isSpinnerVisible && message !== undefined && (
        <Text aria-live="polite" color="textSecondary" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
});
