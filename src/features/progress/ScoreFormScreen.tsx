import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { findDraft } from '../../database/drafts';
import { getPatient } from '../../database/patients';
import { deleteScore, listScores, saveScore } from '../../database/scores';
import { parseCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import type { DraftKey } from '../../domain/draft';
import type { Patient } from '../../domain/patient';
import { createScoreSchema, type Score, type ScoreFormValues, type ScoreScale } from '../../domain/score';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterProvider';
import { Header } from '../../ui/Header';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ScrollScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { RestoredDraftBanner } from '../forms/DraftIndicators';
import { useDraftForm } from '../forms/useDraftForm';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { useWrite } from '../storage/useWrite';
import { ScoreFormFields } from './ScoreFormFields';

interface ScoreFormProps {
  patient: Patient;
  /** Null adds a score. */
  score: Score | null;
  defaultScale: ScoreScale;
  draft: Partial<ScoreFormValues> | null;
}

function createDraftKey(patientId: string, scoreId: string | undefined): DraftKey {
  return { formName: 'score', subjectId: scoreId ?? patientId, patientId };
}

function ScoreForm({ patient, score: initialScore, defaultScale, draft }: ScoreFormProps): ReactNode {
  const patientId = patient.id;
  const navigation = useNavigation();
  const { clock, random } = useServices();
  const formatter = useFormatter();
  const dialogs = useDialogs();
  const executeWrite = useWrite();
  const showToast = useToast();
  // A deletion reloads the query before the screen closes, which would turn this into the form of a new score.
  const [score] = useState(initialScore);
  const [id] = useState(() => score?.id ?? random.createId());
  const today = toCalendarDate(clock.getTime());

  const { form, writer, isRestored, validateForm } = useDraftForm({
    draftKey: createDraftKey(patientId, score?.id),
    baseValues: {
      scale: score?.scale ?? defaultScale,
      total: score ? String(score.total) : '',
      scoreDate: score?.scoreDate ?? today,
    },
    draft,
    isNew: score === null,
    schema: createScoreSchema(today),
  });
  useLeaveGuard(writer);

  const [saveForm, isSaving] = useSingleFlight(async () => {
    const submission = await validateForm();
    if (!submission) return;
    const { fields, commit } = submission;
    if (!(await commit((transaction, now) => saveScore(transaction, { id, patientId }, fields, now)))) return;
    showToast({ message: 'Score saved' });
    navigation.goBack();
  });

  async function deleteAndClose({ scale, total, scoreDate }: Score): Promise<void> {
    const dateText = formatter.formatDate(parseCalendarDate(scoreDate), 'medium');
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Delete this score?',
      message: `The ${scale} total of ${total} on ${dateText} will be removed. This can’t be undone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!(await executeWrite((database) => deleteScore(database, id), { failureTitle: 'Couldn’t delete' })))
      return;
    await writer.discardChanges();
    showToast({ message: 'Score deleted' });
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={
        <Header title={score ? 'Edit score' : 'New score'} backLabel="Cancel" onBack={navigation.goBack} />
      }
      footer={<Button label="Save score" isBusy={isSaving} onPress={saveForm} />}
    >
      <Text variant="title">{patient.fullName}</Text>
      {isRestored && <RestoredDraftBanner />}
      <ScoreFormFields control={form.control} today={today} isNew={score === null} />
      {score && (
        <Button label="Delete score" icon={Trash} variant="danger" onPress={() => deleteAndClose(score)} />
      )}
    </ScrollScreen>
  );
}

export function ScoreFormScreen({ navigation, route }: ScreenProps<'ScoreForm'>): ReactNode {
  const { patientId, scoreId } = route.params;
  const query = useDatabaseQuery(['scoreForm', patientId, scoreId], async (database) => ({
    patient: await getPatient(database, patientId),
    scores: await listScores(database, patientId),
    draft: await findDraft<ScoreFormValues>(database, createDraftKey(patientId, scoreId)),
  }));
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  const { patient, scores, draft } = query.data;
  return (
    <ScoreForm
      patient={patient}
      score={scores.find((score) => score.id === scoreId) ?? null}
      defaultScale={scores.at(-1)?.scale ?? 'PHQ-9'}
      draft={draft}
    />
  );
}
