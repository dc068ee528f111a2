import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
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
import { TEST_FAILURE_TEXTS } from './failureTexts';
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

  // An edit cancels a running test, whose outcome would describe the old values.
  const handleChange = useEffectEvent(() => {
    if (state.status === 'sending') resetRequest();
  });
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

  async function testConnection({ apiKey, ...endpoint }: AiConnection): Promise<void> {
    const outcome = await sendRequest({ endpoint, typedKey: apiKey, template: 'FREE', text: TEST_TEXT });
    if (!outcome) return;
    await dialogs.showMessage(
      outcome.status === 'succeeded'
        ? { title: 'Connection works', message: `${outcome.result.model} answered.` }
        : TEST_FAILURE_TEXTS[outcome.failure],
    );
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
      <Text variant="caption" color="textSecondary" isCentered maxScale={1.6}>
        {isOnline ? 'The test sends fixed text and no notes.' : 'You’re offline. Connect to run the test.'}
      </Text>
      <Button
        label="Test connection"
        variant="secondary"
        isDisabled={!isOnline}
        isBusy={state.status === 'sending'}
        onPress={() => form.handleSubmit(testConnection)()}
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
