import { useState, type ReactNode } from 'react';
import { normalizeSearchText } from '../../domain/searchText';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { Dialog } from './Dialog';

export interface TypedConfirmation {
  title: string;
  message: string;
  /** Compared without regard to case, accents or spacing. */
  expectedText: string;
  confirmLabel: string;
}

export function TypedConfirmationDialog({
  title,
  message,
  expectedText,
  confirmLabel,
  onClose,
}: TypedConfirmation & { onClose: (isConfirmed: boolean) => void }): ReactNode {
  const [text, setText] = useState('');
  const isMatch = text !== '' && normalizeSearchText(text) === normalizeSearchText(expectedText);
  return (
    <Dialog title={title} message={message} onDismiss={() => onClose(false)}>
      <TextField
        label={`Type ${expectedText} to confirm`}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
      />
      <Button label={confirmLabel} variant="danger" isDisabled={!isMatch} onPress={() => onClose(true)} />
      <Button label="Cancel" variant="plain" onPress={() => onClose(false)} />
    </Dialog>
  );
}
