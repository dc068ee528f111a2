import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  aiConnectionSchema,
  type AiConnection,
  type AiConnectionFormValues,
} from '../../domain/structuring/aiConnection';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { ScrollScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useSettings } from '../storage/StorageContext';
import { AiConnectionFields } from './AiConnectionFields';
import { RequestFailureCard, RequestSuccessCard } from './RequestOutcomeCard';
import { useAiSettingsActions } from './useAiSettingsActions';
import { useAiSetup } from './useAiSetup';
import { useIsOnline } from './useIsOnline';
import { useStructuringRequest } from './useStructuringRequest';

const TEST_TEXT = 'This is a connection test. We talked about the weather and agreed to meet next week.';

/** Not a draft form, because the key must never reach the database. */
export function AiSettingsScreen({ navigation }: ScreenProps<'AiSettings'>): ReactNode {
  const { aiProvider, aiBaseUrl, aiModel } = useSettings();
  const setup = useAiSetup();
  const isOnline = useIsOnline();
  const { saveConnection, removeKey } = useAiSettingsActions();
  const { state, sendRequest, resetRequest } = useStructuringRequest();
  const dialogs = useDialogs();
  const showToast = useToast();
  const isSavedRef = useRef(false);
  const form = useForm<AiConnectionFormValues, unknown, AiConnection>({
    defaultValues: { provider: aiProvider, baseUrl: aiBaseUrl, model: aiModel, apiKey: '' },
    resolver: zodResolver(aiConnectionSchema),
  });

  // A test result describes only the values that were tested.
  const handleChange = useEffectEvent(resetRequest);
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => handleChange() }), [form]);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await dialogs.askConfirmation({
        title: 'Leave without saving?',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  const [saveForm] = useSingleFlight(() =>
    form.handleSubmit(async (connection) => {
      if (!(await saveConnection(connection))) return;
      isSavedRef.current = true;
      showToast({ message: 'AI settings saved' });
      navigation.goBack();
    })(),
  );

  async function testConnection(): Promise<void> {
    await form.handleSubmit(({ apiKey, ...endpoint }) => {
      Keyboard.dismiss();
      void sendRequest({ endpoint, typedKey: apiKey, template: 'FREE', text: TEST_TEXT });
    })();
  }

  const header = (
    <Header
      title="AI structuring"
      onBack={navigation.goBack}
      action={<Button label="Save" variant="plain" onPress={saveForm} />}
    />
  );
  const footer = (
    <>
      {state.status === 'failed' && <RequestFailureCard failure={state.failure} isConnectionTest />}
      {state.status === 'succeeded' && <RequestSuccessCard model={state.result.model} />}
      {(state.status === 'idle' || state.status === 'sending') && (
        <Text variant="caption" color="textSecondary" isCentered>
          {isOnline
            ? 'The test sends a fixed sentence and no notes.'
            : 'You’re offline. Connect to run the test.'}
        </Text>
      )}
      <Button
        label="Test connection"
        variant="secondary"
        isDisabled={!isOnline}
        isBusy={state.status === 'sending'}
        onPress={testConnection}
      />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message="A provider’s terms may restrict clinical use, and people may read what you send on a free tier. Check the terms first."
      />
      <AiConnectionFields form={form} setup={setup} />
      {setup.keyStatus === 'saved' && <Button label="Remove key" variant="plainDanger" onPress={removeKey} />}
    </ScrollScreen>
  );
}
