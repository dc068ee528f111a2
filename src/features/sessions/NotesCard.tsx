import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SessionFormValues } from '../../domain/session';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { DraftStatusLabel } from '../forms/DraftIndicators';
import type { DraftWriter } from '../forms/DraftWriter';
import { useTextInputBinding } from '../forms/useTextInputBinding';
import type { SessionForm } from './sessionForm';

interface NotesInputProps {
  form: SessionForm;
  isFocusedInitially?: boolean;
}

function NotesInput({ form, isFocusedInitially }: NotesInputProps): ReactNode {
  const { inputProps } = useTextInputBinding(form.control, 'notes', { isMultiline: true });
  return (
    <TextInput
      aria-label="Notes"
      placeholder="What happened in this session?"
      autoFocus={isFocusedInitially}
      style={styles.input}
      {...inputProps}
    />
  );
}

export function NotesCard({
  writer,
  ...inputProps
}: NotesInputProps & { writer: DraftWriter<SessionFormValues> }): ReactNode {
  return (
    <Card>
      <Row isSpread isWrapping>
        <Text aria-hidden variant="secondary" weight="semibold" color="textSecondary">
          Notes
        </Text>
        <DraftStatusLabel writer={writer} />
      </Row>
      <NotesInput {...inputProps} />
      <Row>
        <Icon glyph={Mic} size={14} />
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          Use the keyboard’s microphone to dictate
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 192 },
  hint: { flex: 1 },
});
