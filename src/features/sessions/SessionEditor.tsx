import { useNavigation } from '@react-navigation/native';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { deleteSubjectDrafts } from '../../database/drafts';
import { deleteSession, saveSession } from '../../database/sessions';
import {
  createSessionFields,
  SESSION_STATUS_LABELS,
  SESSION_STATUSES,
  sessionSchema,
  toSessionFormValues,
} from '../../domain/session';
import { useServices } from '../../services/ServicesContext';
import { Button, IconButton } from '../../ui/Button';
import { CardGroup } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { Header } from '../../ui/Header';
import { Row } from '../../ui/Layout';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { ScrollScreen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { PreviousPlan } from '../agenda/PreviousPlan';
import { CalendarSwitchRow } from '../calendar/CalendarSwitchRow';
import { RestoredDraftBanner } from '../forms/DraftIndicators';
import { useDraftForm } from '../forms/useDraftForm';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { SessionRecords } from '../records/SessionRecords';
import { useSettings } from '../storage/StorageContext';
import { useWrite } from '../storage/useWrite';
import { NotesCard } from './NotesCard';
import { ScheduleRow } from './ScheduleRow';
import type { SessionFormSource } from './sessionForm';
import { TagEditor } from './TagEditor';

const STATUS_OPTIONS = SESSION_STATUSES.map((value) => ({ value, label: SESSION_STATUS_LABELS[value] }));

interface SessionEditorProps {
  source: SessionFormSource;
  initialStartsAt?: number;
  focusesNotes?: boolean;
}

export function SessionEditor({ source, initialStartsAt, focusesNotes }: SessionEditorProps): ReactNode {
  const { sessionId, patient, session, draftKey, draft } = source;
  const patientId = patient.id;
  const navigation = useNavigation();
  const { clock } = useServices();
  const { locale } = useFormatter();
  const { calendarSync } = useSettings();
  const dialogs = useDialogs();
  const showToast = useToast();
  const executeWrite = useWrite();

  const now = clock.getTime();
  const defaultStartsAt =
    initialStartsAt ?? roundToNearestMinutes(now, { nearestTo: 5, roundingMethod: 'floor' }).getTime();
  const baseValues = toSessionFormValues(
    session ?? createSessionFields(defaultStartsAt, now, calendarSync),
    locale.decimalSeparator,
  );
  const { form, writer, isRestored, validateForm } = useDraftForm({
    draftKey,
    baseValues,
    draft,
    isNew: session === null,
    schema: sessionSchema,
  });
  useLeaveGuard(writer);

  const [saveForm] = useSingleFlight(async () => {
    const submission = await validateForm();
    if (!submission) return;
    const { fields, commit } = submission;
    if (
      !(await commit((transaction, savedAt) =>
        saveSession(transaction, { id: sessionId, patientId }, fields, savedAt),
      ))
    )
      return;
    showToast({ message: 'Session saved' });
    navigation.goBack();
  });

  /** Record screens read this form's values from its draft, and save them along with the record. */
  async function prepareForRecord(): Promise<boolean> {
    if (!(await validateForm())) return false;
    if (await writer.exposeDraft()) return true;
    await dialogs.showMessage({
      title: 'Couldn’t keep the draft',
      message: 'Your text is still here. Check the phone’s free storage, then try again.',
    });
    return false;
  }

  async function openAiSheet(): Promise<void> {
    if (await prepareForRecord()) navigation.navigate('AiSheet', { patientId, sessionId });
  }

  async function deleteAndClose(): Promise<void> {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Delete this session?',
      message: 'Its notes and records are deleted with it. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const removeSession = session ? deleteSession : deleteSubjectDrafts;
    if (
      !(await executeWrite((database) => removeSession(database, sessionId), {
        failureTitle: 'Couldn’t delete',
      }))
    )
      return;
    await writer.discardChanges();
    showToast({ message: 'Session deleted' });
    navigation.goBack();
  }

  const header = (
    <Header
      title={patient.fullName}
      onBack={navigation.goBack}
      action={<Button label="Save" variant="plain" onPress={saveForm} />}
    />
  );
  const footer = (
    <Row>
      <Button label="Structure with AI" icon={Sparkles} onPress={openAiSheet} style={styles.mainAction} />
      <IconButton
        label="Delete session"
        icon={Trash}
        variant="neutral"
        color="danger"
        isSquare
        onPress={deleteAndClose}
      />
    </Row>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      {isRestored && <RestoredDraftBanner />}
      <Controller
        control={form.control}
        name="status"
        render={({ field }) => (
          <SegmentedControl
            label="Status"
            options={STATUS_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <CardGroup>
        <ScheduleRow form={form} isNew={session === null} />
        <CalendarSwitchRow form={form} session={session} />
      </CardGroup>
      <PreviousPlan patientId={patientId} before={baseValues.startsAt} />
      <NotesCard form={form} writer={writer} isFocusedInitially={focusesNotes} />
      <TagEditor form={form} />
      <SessionRecords patientId={patientId} sessionId={sessionId} prepareForRecord={prepareForRecord} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  mainAction: { flex: 1 },
});
