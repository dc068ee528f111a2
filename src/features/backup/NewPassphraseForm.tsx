import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { MIN_PASSPHRASE_LENGTH, validateNewPassphrase, type PassphraseErrors } from '../../domain/backup';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { ScrollScreen } from '../../ui/Screen';
import type { TextInputHandle } from '../../ui/TextInput';
import { ErrorBanner } from './ErrorBanner';
import { Footnote } from './Footnote';
import { PassphraseField } from './PassphraseField';

export interface PassphraseValues {
  passphrase: string;
  confirmation: string;
}

interface NewPassphraseFormProps {
  values: PassphraseValues;
  errorMessage: string | undefined;
  onChange: (values: PassphraseValues) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function NewPassphraseForm(props: NewPassphraseFormProps): ReactNode {
  const { values, errorMessage, onChange, onSubmit, onClose } = props;
  const [errors, setErrors] = useState<PassphraseErrors | null>(null);
  const passphraseRef = useRef<TextInputHandle>(null);
  const confirmationRef = useRef<TextInputHandle>(null);

  function changeValues(changes: Partial<PassphraseValues>): void {
    setErrors(null);
    onChange({ ...values, ...changes });
  }

  function submitForm(): void {
    const nextErrors = validateNewPassphrase(values.passphrase, values.confirmation);
    setErrors(nextErrors);
    if (nextErrors) {
      (nextErrors.passphrase ? passphraseRef : confirmationRef).current?.focus();
      return;
    }
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <ScrollScreen
      header={<Header title="Back up" onBack={onClose} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Create backup" onPress={submitForm} />
        </>
      }
    >
      <Footnote>Choose a passphrase to encrypt the file. You’ll need it to restore.</Footnote>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message="A forgotten passphrase can’t be recovered, and the backup won’t open without it. Keep it somewhere other than this phone."
      />
      <PassphraseField
        ref={passphraseRef}
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Four or five unrelated words work well.`}
        error={errors?.passphrase}
        value={values.passphrase}
        onChangeText={(passphrase) => changeValues({ passphrase })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => confirmationRef.current?.focus()}
      />
      <PassphraseField
        ref={confirmationRef}
        label="Passphrase again"
        error={errors?.confirmation}
        value={values.confirmation}
        onChangeText={(confirmation) => changeValues({ confirmation })}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
