import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useBackButton } from '../../../services/useBackButton';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen, ScreenFooter } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';

export function SendingStep({ host, onCancel }: { host: string | null; onCancel: () => void }): ReactNode {
  const { colors } = useTheme();
  useBackButton(onCancel);
  return (
    <Screen>
      <EmptyState icon={Sparkles} title="Structuring your notes" message="This takes up to 30 seconds.">
        <ActivityIndicator aria-label="Sending" size="large" color={colors.primary} />
      </EmptyState>
      <ScreenFooter>
        <Text variant="caption" color="textSecondary" isCentered maxScale={1.4}>
          Waiting for {host}
        </Text>
        <Button label="Cancel sending" variant="neutral" onPress={onCancel} />
      </ScreenFooter>
    </Screen>
  );
}
