import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { findDraft } from '../../database/drafts';
import { findNamesake, getPatient, savePatient } from '../../database/patients';
import { toCalendarDate } from '../../domain/calendarDate';
import { NO_SUBJECT_ID, type DraftKey } from '../../domain/draft';
import {
  createEmptyPatientFields,
  createPatientSchema,
  toPatientFormValues,
  type Patient,
  type PatientFormValues,
} from '../../domain/patient';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterProvider';
import { Header } from '../../ui/Header';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ScrollScreen } from '../../ui/Screen';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { RestoredDraftBanner } from '../forms/DraftIndicators';
import { useDraftForm } from '../forms/useDraftForm';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useOfferToCancelFutureSessions } from '../sessions/useOfferToCancelFutureSessions';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { useRead } from '../storage/useRead';
import { PatientFormFields } from './PatientFormFields';
import { useDeletePatient } from './useDeletePatient';

interface PatientFormProps {
  patient: Patient | null;
  draft: Partial<PatientFormValues> | null;
}

function createDraftKey(patientId: string | undefined): DraftKey {
  return { formName: 'patient', subjectId: patientId ?? NO_SUBJECT_ID, patientId: patientId ?? null };
}

function PatientForm({ patient, draft }: PatientFormProps): ReactNode {
  const navigation = useNavigation();
  const executeRead = useRead();
  const { clock, random } = useServices();
  const { locale } = useFormatter();
  const dialogs = useDialogs();
  const showToast = useToast();
  const deletePatient = useDeletePatient();
  const offerToCancelFutureSessions = useOfferToCancelFutureSessions();
  const [patientId] = useState(() => patient?.id ?? random.createId());
  const today = toCalendarDate(clock.getTime());
  const baseValues = toPatientFormValues(patient ?? createEmptyPatientFields(today), locale.decimalSeparator);
  // One at a time: a save that followed a deletion would insert the patient again.
  const [runExclusively] = useSingleFlight((action: () => Promise<void>) => action());

  const { form, writer, isRestored, validateForm } = useDraftForm({
    draftKey: createDraftKey(patient?.id),
    baseValues,
    draft,
    isNew: patient === null,
    schema: createPatientSchema(today),
  });
  useLeaveGuard(writer);

  async function confirmName(fullName: string): Promise<boolean> {
    if (fullName === patient?.fullName) return true;
    const result = await executeRead(async (database) => ({
      namesake: await findNamesake(database, { id: patientId, fullName }),
    }));
    if (!result) return false;
    const { namesake } = result;
    if (!namesake) return true;
    return dialogs.askConfirmation({
      title: 'This name is already in use',
      message: `You have ${namesake.status === 'archived' ? 'an archived' : 'a'} patient named ${namesake.fullName}. Is this another person?`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  async function saveForm(): Promise<void> {
    const submission = await validateForm();
    if (!submission || !(await confirmName(submission.fields.fullName))) return;
    const { fields, commit } = submission;
    if (!(await commit((transaction, now) => savePatient(transaction, patientId, fields, now)))) return;
    if (patient?.status === 'active' && fields.status === 'archived')
      await offerToCancelFutureSessions(patientId);
    showToast({ message: 'Patient saved' });
    navigation.goBack();
  }

  async function deleteAndClose(savedPatient: Patient): Promise<void> {
    const outcome = await deletePatient(savedPatient);
    if (outcome === 'cancelled') return;
    if (outcome === 'deleted') {
      await writer.discardChanges();
    } else {
      // Other edits stay as a draft, and the leave guard asks about them. Saving them must not undo the archiving.
      form.setValue('status', 'archived');
      await writer.resetBaseValues({ ...baseValues, status: 'archived' });
    }
    navigation.dispatch(StackActions.popToTop());
  }

  const header = (
    <Header
      title={patient ? 'Edit patient' : 'New patient'}
      backLabel="Cancel"
      onBack={navigation.goBack}
      action={<Button label="Save" variant="plain" onPress={() => runExclusively(saveForm)} />}
    />
  );
  return (
    <ScrollScreen header={header}>
      {isRestored && <RestoredDraftBanner />}
      <PatientFormFields form={form} writer={writer} today={today} />
      {patient && (
        <Button
          label="Delete patient"
          icon={Trash}
          variant="danger"
          onPress={() => runExclusively(() => deleteAndClose(patient))}
        />
      )}
    </ScrollScreen>
  );
}

export function PatientFormScreen({ navigation, route }: ScreenProps<'PatientForm'>): ReactNode {
  const { patientId } = route.params;
  const query = useDatabaseQuery(['patientForm', patientId], async (database) => ({
    patient: patientId === undefined ? null : await getPatient(database, patientId),
    draft: await findDraft<PatientFormValues>(database, createDraftKey(patientId)),
  }));
  // A failed reload keeps `data`, and with it the form and its text.
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return <PatientForm {...query.data} />;
}
