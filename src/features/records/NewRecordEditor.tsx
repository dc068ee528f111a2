import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { saveClinicalRecord } from '../../database/clinicalRecords';
import { deleteDraft } from '../../database/drafts';
import { runDeletion } from '../../database/maintenance';
import { getRecordTitle } from '../../domain/clinicalRecord';
import { createEmptyRecordValues, type RecordFormValues } from '../../domain/recordForm';
import { formatCount } from '../../domain/text';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Row } from '../../ui/Layout';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { ScrollScreen } from '../../ui/Screen';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { DraftStatusLabel } from '../forms/DraftIndicators';
import { commitPendingSession } from '../sessions/commitPendingSession';
import { useWrite } from '../storage/useWrite';
import { describeFlags, findFlags } from './flags';
import { RecordByline } from './RecordByline';
import type { NewRecordSource } from './recordSources';
import { SectionEditors } from './SectionEditor';
import { useRecordForm } from './useRecordForm';

interface NewRecordEditorProps {
  source: NewRecordSource;
  initialValues: RecordFormValues;
  /** True when storing `initialValues` as the draft failed, so that this form tries again. */
  isDraftWriteDue?: boolean;
  onDiscarded: () => void;
}

/** An unaccepted record, from the AI service or written by hand. */
export function NewRecordEditor(props: NewRecordEditorProps): ReactNode {
  const { source, initialValues, isDraftWriteDue, onDiscarded } = props;
  const { sessionId, patient, notesText, draftKey } = source;
  const navigation = useNavigation();
  const { random } = useServices();
  const dialogs = useDialogs();
  const showToast = useToast();
  const executeWrite = useWrite();
  const [recordId] = useState(() => random.createId());
  const { form, writer, validateForm } = useRecordForm({
    draftKey,
    baseValues: createEmptyRecordValues(initialValues.template),
    draft: initialValues,
    isNew: true,
  });
  const { template, generation } = form.getValues();

  useEffect(() => {
    if (isDraftWriteDue) writer.updateValues(initialValues);
  }, [isDraftWriteDue, initialValues, writer]);

  async function confirmFlags({ sections }: RecordFormValues): Promise<boolean> {
    const messages = describeFlags(Object.values(sections).flatMap((text) => findFlags(text, generation)));
    if (messages.length === 0) return true;
    return dialogs.askConfirmation({
      title: `Accept with ${formatCount(messages.length, 'flagged item')}?`,
      message: messages.map((message) => `${message}.`).join('\n'),
      confirmLabel: 'Accept anyway',
      cancelLabel: 'Keep reviewing',
    });
  }

  const [acceptRecord] = useSingleFlight(async () => {
    const submission = await validateForm();
    if (!submission || !(await confirmFlags(submission.fields))) return;
    const isSaved = await submission.commit(async (transaction, now) => {
      await commitPendingSession(transaction, { patientId: patient.id, sessionId }, now);
      await saveClinicalRecord(transaction, {
        id: recordId,
        sessionId,
        template,
        sections: submission.fields.sections,
        sourceText: generation?.sourceText ?? '',
        model: generation?.model ?? null,
        generatedAt: now,
        editedAt: null,
      });
    });
    if (!isSaved) return;
    showToast({ message: 'Record saved' });
    navigation.goBack();
  });

  const [discardRecord] = useSingleFlight(async () => {
    const isConfirmed =
      writer.getStatus() === 'unchanged' ||
      (await dialogs.askConfirmation({
        title: 'Discard this record?',
        message: 'Your session notes stay as they are.',
        confirmLabel: 'Discard record',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    const isDeleted = await executeWrite(
      (database) => runDeletion(database, (transaction) => deleteDraft(transaction, draftKey)),
      { failureTitle: 'Couldn’t discard' },
    );
    if (!isDeleted) return;
    await writer.discardChanges();
    onDiscarded();
  });

  const footer = (
    <Row>
      <Button label="Discard" variant="neutral" onPress={discardRecord} style={styles.discard} />
      <Button
        label={generation ? 'Accept' : 'Save record'}
        icon={Check}
        onPress={acceptRecord}
        style={styles.accept}
      />
    </Row>
  );
  return (
    <ScrollScreen
      header={<Header title={getRecordTitle(template)} onBack={navigation.goBack} />}
      footer={footer}
    >
      <RecordByline
        message={generation ? 'AI draft. Read it before you accept.' : 'Written by you. Nothing is sent.'}
        notesText={notesText}
        sourceText={generation?.sourceText ?? ''}
      />
      <SectionEditors form={form} />
      <DraftStatusLabel writer={writer} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  discard: { flexGrow: 1 },
  accept: { flexGrow: 4, flexShrink: 1 },
});
