import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import {
  createSessionFields,
  sessionSchema,
  toSessionFormValues,
  type SessionFormValues,
  type SessionSubmission,
} from '../../domain/session';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../ui/FormatterProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useDraftForm, type DraftForm, type Submission } from '../forms/useDraftForm';
import { DRAFT_FAILURE_TEXT } from '../forms/useLeaveGuard';
import { useSettings } from '../storage/StorageContext';
import { saveSubmission } from './saveSubmission';
import type { SessionFormSource } from './sessionForm';
import { useSaveQuestions, type SavePurpose } from './useSaveQuestions';
import { useStoredCalendarSwitch } from './useStoredCalendarSwitch';

/** Each function resolves false when the user went back or has been told about a problem. */
export interface SessionFormController extends Omit<
  DraftForm<SessionFormValues, SessionSubmission>,
  'validateForm'
> {
  baseValues: SessionFormValues;
  saveForm(): Promise<boolean>;
  /** Stores the form as a draft, with the answers that a save needs, for `commitPendingSession`. */
  prepareForRecord(): Promise<boolean>;
  storeDraft(): Promise<boolean>;
}

export function useSessionForm(source: SessionFormSource, initialStartsAt?: number): SessionFormController {
  const { sessionId, patient, session, draftKey, draft } = source;
  const { clock } = useServices();
  const { locale } = useFormatter();
  const { calendarSync } = useSettings();
  const dialogs = useDialogs();
  const askSaveQuestions = useSaveQuestions(session);

  const now = clock.getTime();
  const defaultStartsAt =
    initialStartsAt ?? roundToNearestMinutes(now, { nearestTo: 5, roundingMethod: 'floor' }).getTime();
  const baseValues = toSessionFormValues(
    session ?? { ...createSessionFields(defaultStartsAt, now, calendarSync), feeCents: patient.feeCents },
    locale.decimalSeparator,
    patient.feeCents,
  );
  const { form, writer, isRestored, validateForm } = useDraftForm({
    draftKey,
    baseValues,
    draft,
    isNew: session === null,
    schema: sessionSchema,
  });
  useStoredCalendarSwitch(form, writer, session && baseValues);

  async function confirmForm(purpose: SavePurpose): Promise<Submission<SessionSubmission> | null> {
    const submission = await validateForm();
    const answers = submission && (await askSaveQuestions(submission.fields, purpose));
    if (!answers) return null;
    form.setValue('status', answers.status);
    form.setValue('changeScope', answers.changeScope);
    return validateForm();
  }

  async function saveForm(): Promise<boolean> {
    const submission = await confirmForm('save');
    if (!submission) return false;
    return submission.commit((transaction, savedAt) =>
      saveSubmission(transaction, { id: sessionId, patientId: patient.id }, submission.fields, savedAt),
    );
  }

  async function storeDraft(): Promise<boolean> {
    if (await writer.exposeDraft()) return true;
    await dialogs.showMessage(DRAFT_FAILURE_TEXT);
    return false;
  }

  async function prepareForRecord(): Promise<boolean> {
    return (await confirmForm('record')) !== null && storeDraft();
  }

  return { form, writer, isRestored, baseValues, saveForm, prepareForRecord, storeDraft };
}
