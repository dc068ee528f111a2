import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactNode } from 'react';
import type { BackupFailure } from '../../database/backup/BackupError';
import { Button } from '../../ui/Button';
import { CardGroup } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/Screen';
import { RESTORE_FAILURE_MESSAGES } from './backupTexts';
import { ErrorBanner } from './ErrorBanner';
import { PassphraseField } from './PassphraseField';

interface RestorePassphraseFormProps {
  displayName: string;
  passphrase: string;
  failure: BackupFailure | undefined;
  onChange: (passphrase: string) => void;
  onChangeFile: () => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function RestorePassphraseForm(props: RestorePassphraseFormProps): ReactNode {
  const { displayName, passphrase, failure, onChange, onChangeFile, onSubmit, onClose } = props;
  const failureMessage = failure && RESTORE_FAILURE_MESSAGES[failure];
  const isPassphraseWrong = failure === 'wrongPassphrase';
  const [missingError, setMissingError] = useState<string>();

  function submitForm(): void {
    if (passphrase === '') setMissingError('Enter the backup’s passphrase.');
    else onSubmit();
  }

  return (
    <ScrollScreen
      header={<Header title="Restore" onBack={onClose} />}
      footer={
        <>
          <ErrorBanner message={isPassphraseWrong ? undefined : failureMessage} />
          <Button label="Open backup" onPress={submitForm} />
        </>
      }
    >
      <CardGroup>
        <ListRow
          leading={<IconTile glyph={FileLock} />}
          title={displayName}
          subtitle="Choose another file"
          onPress={onChangeFile}
        />
      </CardGroup>
      <PassphraseField
        label="Passphrase"
        hint="The one you chose when you made this backup."
        error={isPassphraseWrong ? failureMessage : missingError}
        value={passphrase}
        onChangeText={(text) => {
          setMissingError(undefined);
          onChange(text);
        }}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
