import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { cleanText, MAX_TEXT_LENGTH } from '../../../domain/structuring/outgoingText';
import { Card } from '../../../ui/Card';
import { useFormatter } from '../../../ui/FormatterProvider';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { TextInput } from '../../../ui/TextInput';
import { Touchable } from '../../../ui/Touchable';
import { DraftStatusLabel } from '../../forms/DraftIndicators';
import { useTextInputBinding } from '../../forms/useTextInputBinding';
import { CardAction } from '../CardAction';
import { MaskedText } from '../MaskedText';
import type { SheetForm } from './sheetForm';

interface OutgoingTextCardProps {
  sheetForm: SheetForm;
  /** The destination, or null until AI is set up. */
  host: string | null;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

function OutgoingTextInput({ form }: Pick<SheetForm, 'form'>): ReactNode {
  const { inputProps } = useTextInputBinding(form.control, 'maskedText', { isMultiline: true });
  return (
    <TextInput
      aria-label="Text to send"
      placeholder="Type or dictate your notes"
      autoFocus
      style={styles.text}
      {...inputProps}
    />
  );
}

export function OutgoingTextCard({
  sheetForm,
  host,
  isEditing,
  onEditingChange,
}: OutgoingTextCardProps): ReactNode {
  const { form, writer } = sheetForm;
  const formatter = useFormatter();
  const text = useWatch({ control: form.control, name: 'maskedText' });
  const { length } = cleanText(text);
  return (
    <Card>
      <Column>
        <Row>
          <Text variant="secondary" weight="semibold" color="textSecondary" style={styles.title}>
            Only this text leaves your phone
          </Text>
          <CardAction
            label={isEditing ? 'Finish editing' : 'Edit text'}
            icon={isEditing ? Check : PenLine}
            onPress={() => onEditingChange(!isEditing)}
          />
        </Row>
        {host !== null && (
          <Text variant="caption" color="textSecondary" maxScale={1.3}>
            To {host}
          </Text>
        )}
      </Column>
      {isEditing ? (
        <OutgoingTextInput form={form} />
      ) : (
        <Touchable onPress={() => onEditingChange(true)} style={styles.text}>
          <MaskedText text={text} />
        </Touchable>
      )}
      <Row isWrapping>
        <DraftStatusLabel writer={writer} />
        <Text
          variant="caption"
          color={length > MAX_TEXT_LENGTH ? 'danger' : 'textSecondary'}
          isTabular
          style={styles.count}
        >
          {formatter.formatInteger(length)} / {formatter.formatInteger(MAX_TEXT_LENGTH)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  text: { minHeight: 120 },
  count: { marginLeft: 'auto' },
});
