import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { cleanText, MAX_TEXT_LENGTH, MIN_TEXT_LENGTH } from '../../../domain/structuring/outgoingText';
import { formatCount } from '../../../domain/text';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Card';
import { Checkbox } from '../../../ui/Checkbox';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import type { AiSetup } from '../../ai/useAiSetup';
import { useIsOnline } from '../../ai/useIsOnline';
import type { SheetForm } from './sheetForm';

interface SendFooterProps {
  sheetForm: SheetForm;
  setup: AiSetup;
  onSend: () => void;
  onOpenSettings: () => void;
}

export function SendFooter({ sheetForm, setup, onSend, onOpenSettings }: SendFooterProps): ReactNode {
  const isOnline = useIsOnline();
  const { length } = cleanText(useWatch({ control: sheetForm.form.control, name: 'maskedText' }));
  const isKeyMissing = setup.endpoint === null || setup.keyStatus === 'missing';

  function findDisabledReason(): string | null {
    if (!isOnline) return 'You’re offline. Connect to send, or write the record by hand.';
    if (isKeyMissing) return 'No AI key is set.';
    if (length < MIN_TEXT_LENGTH) return `Write at least ${MIN_TEXT_LENGTH} characters to send.`;
    if (length > MAX_TEXT_LENGTH)
      return `Remove ${formatCount(length - MAX_TEXT_LENGTH, 'character')} to send.`;
    return sheetForm.isReviewed ? null : 'Tick the box above to send.';
  }

  const disabledReason = findDisabledReason();
  return (
    <>
      <View style={styles.divider}>
        <Divider inset={0} />
      </View>
      <Checkbox
        label="I removed identifiers"
        isChecked={sheetForm.isReviewed}
        onChange={sheetForm.setIsReviewed}
      />
      <Text variant="caption" color="textSecondary" isCentered maxScale={1.6} aria-live="polite">
        {disabledReason ?? 'You’ll read the result before it is saved.'}
      </Text>
      <Row>
        {isKeyMissing && (
          <Button label="Set up AI" variant="secondary" onPress={onOpenSettings} style={styles.button} />
        )}
        <Button label="Send" isDisabled={disabledReason !== null} onPress={onSend} style={styles.button} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Separates the checkbox from the list that scrolls behind it.
  divider: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.sm },
  button: { flex: 1 },
});
