import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { saveDraft } from '../../../database/drafts';
import { TEMPLATE_LABELS, type RecordTemplate } from '../../../domain/clinicalRecord';
import { createGeneratedRecordValues, type RecordFormValues } from '../../../domain/recordForm';
import type { ScreenProps } from '../../../navigation/routes/RootRoutes';
import { useToast } from '../../../ui/overlay/ToastProvider';
import { useDialogs } from '../../../ui/overlay/useDialogs';
import { QueryFallbackScreen } from '../../../ui/QueryFallback';
import { useAiSetup } from '../../ai/useAiSetup';
import { useStructuringRequest } from '../../ai/useStructuringRequest';
import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { NewRecordEditor } from '../NewRecordEditor';
import { ReviewStep } from './ReviewStep';
import { SendingStep } from './SendingStep';
import { loadSheetSource, useSheetForm, type SheetSource } from './sheetForm';

interface SheetResult {
  values: RecordFormValues;
  isStored: boolean;
}

interface AiSheetProps {
  source: SheetSource;
  reloadSource: () => Promise<unknown>;
}

/** The steps share one screen, so that discarding a result returns to the edited text. */
function AiSheet({ source, reloadSource }: AiSheetProps): ReactNode {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const showToast = useToast();
  const setup = useAiSetup();
  const sheetForm = useSheetForm(source);
  const { state, sendRequest, resetRequest } = useStructuringRequest();
  const [template, setTemplate] = useState<RecordTemplate>('SOAP');
  const [result, setResult] = useState<SheetResult | null>(null);

  function confirmReplacement(): Promise<boolean> {
    return dialogs.askConfirmation({
      title: 'Replace the unfinished record?',
      message: 'This session has a record that isn’t saved yet. The new result takes its place.',
      confirmLabel: 'Send and replace',
      isDestructive: true,
    });
  }

  async function sendText(sourceText: string): Promise<void> {
    const submission = await sheetForm.validateForm();
    if (!submission || !setup.endpoint || (source.draft && !(await confirmReplacement()))) return;
    const outcome = await sendRequest({ endpoint: setup.endpoint, template, text: sourceText });
    if (outcome?.status !== 'succeeded') return;
    const { replacements } = submission.fields;
    const values = createGeneratedRecordValues({ template, sourceText, replacements }, outcome.result);
    const isStored = await submission.commit((transaction, now) =>
      saveDraft(transaction, source.draftKey, values, now),
    );
    if (values.template !== template)
      showToast({ message: `The reply wasn’t in ${TEMPLATE_LABELS[template]} form, so it’s one summary` });
    setResult({ values, isStored });
    resetRequest();
  }

  async function returnToReview(): Promise<void> {
    await sheetForm.reinstateDraft();
    // A write does not wait for its reload, and `source.draft` would still offer the discarded record.
    await reloadSource();
    setResult(null);
  }

  function openSettings(): void {
    // A failure such as "Key invalid" would still show after its cause was corrected.
    resetRequest();
    navigation.navigate('AiSettings');
  }

  if (result) {
    return (
      <NewRecordEditor
        source={source}
        initialValues={result.values}
        isDraftWriteDue={!result.isStored}
        onDiscarded={returnToReview}
      />
    );
  }
  if (state.status === 'sending' || state.status === 'succeeded')
    return <SendingStep host={setup.host} onCancel={resetRequest} />;
  const { draft } = source;
  return (
    <ReviewStep
      patient={source.patient}
      sheetForm={sheetForm}
      setup={setup}
      template={template}
      failure={state.status === 'failed' ? state.failure : null}
      onTemplateChange={setTemplate}
      onOpenUnfinishedRecord={draft && (() => setResult({ values: draft, isStored: true }))}
      onOpenSettings={openSettings}
      onSend={sendText}
    />
  );
}

export function AiSheetScreen({ navigation, route }: ScreenProps<'AiSheet'>): ReactNode {
  const query = useDatabaseQuery(['aiSheet', route.key], (database) =>
    loadSheetSource(database, route.params),
  );
  // A failed reload keeps `data`, and with it the form and its text.
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return <AiSheet source={query.data} reloadSource={query.refetch} />;
}
