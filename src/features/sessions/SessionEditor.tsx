import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SESSION_STATUS_LABELS, SESSION_STATUSES } from '../../domain/session';
import { Button, IconButton } from '../../ui/Button';
import { CardGroup } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { Row } from '../../ui/Layout';
import { useToast } from '../../ui/overlay/ToastProvider';
import { ScrollScreen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { PreviousPlan } from '../agenda/PreviousPlan';
import { CalendarSwitchRow } from '../calendar/CalendarSwitchRow';
import { SessionFeeCard } from '../fees/SessionFeeCard';
import { RestoredDraftBanner } from '../forms/DraftIndicators';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { SessionRecords } from '../records/SessionRecords';
import { RepeatRows } from '../recurrence/RepeatRows';
import { SeriesRow } from '../recurrence/SeriesRow';
import { NotesCard } from './NotesCard';
import { ScheduleRow } from './ScheduleRow';
import { SessionActions } from './SessionActions';
import type { SessionFormSource } from './sessionForm';
import { TagEditor } from './TagEditor';
import { useDeleteSession } from './useDeleteSession';
import { useSessionForm } from './useSessionForm';

const STATUS_OPTIONS = SESSION_STATUSES.map((value) => ({ value, label: SESSION_STATUS_LABELS[value] }));

export interface SessionEditorProps {
  source: SessionFormSource;
  initialStartsAt?: number;
  focusesNotes?: boolean;
}

export function SessionEditor({ source, initialStartsAt, focusesNotes }: SessionEditorProps): ReactNode {
  const { sessionId, patient, session } = source;
  const patientId = patient.id;
  const navigation = useNavigation();
  const showToast = useToast();
  const controller = useSessionForm(source, initialStartsAt);
  const { form, writer, isRestored, baseValues, prepareForRecord } = controller;
  const deleteSession = useDeleteSession(source, form);
  useLeaveGuard(writer);

  const [saveAndClose] = useSingleFlight(async () => {
    if (!(await controller.saveForm())) return;
    showToast({ message: form.getValues('repeatWeeks') === null ? 'Session saved' : 'Sessions saved' });
    navigation.goBack();
  });

  const [openAiSheet] = useSingleFlight(async () => {
    if (await prepareForRecord()) navigation.navigate('AiSheet', { patientId, sessionId });
  });

  const [deleteAndClose] = useSingleFlight(async () => {
    if (!(await deleteSession())) return;
    await writer.discardChanges();
    navigation.goBack();
  });

  const header = (
    <Header
      title={patient.fullName}
      onBack={navigation.goBack}
      action={<Button label="Save" variant="plain" onPress={saveAndClose} />}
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
        {session === null && <RepeatRows form={form} />}
        {session?.status === 'scheduled' && session.seriesId !== null && (
          <SeriesRow seriesId={session.seriesId} />
        )}
        <CalendarSwitchRow form={form} session={session} />
      </CardGroup>
      <PreviousPlan patientId={patientId} before={baseValues.startsAt} />
      <NotesCard form={form} writer={writer} isFocusedInitially={focusesNotes} />
      <TagEditor form={form} />
      <SessionFeeCard form={form} patientFeeCents={patient.feeCents} session={session} />
      <SessionRecords patientId={patientId} sessionId={sessionId} prepareForRecord={prepareForRecord} />
      {session && <SessionActions session={session} controller={controller} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  mainAction: { flex: 1 },
});
