import { formatSections } from '../../domain/clinicalRecord';
import type { DraftKey } from '../../domain/draft';
import { recordSchema, type RecordFormValues } from '../../domain/recordForm';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useDraftForm, type DraftForm, type Submission } from '../forms/useDraftForm';
import { useLeaveGuard } from '../forms/useLeaveGuard';

interface RecordFormOptions {
  draftKey: DraftKey;
  baseValues: RecordFormValues;
  draft: Partial<RecordFormValues> | null;
  isNew: boolean;
}

/** The guarded draft form of a new or saved record. It refuses a record whose sections are all empty. */
export function useRecordForm(options: RecordFormOptions): DraftForm<RecordFormValues, RecordFormValues> {
  const dialogs = useDialogs();
  const draftForm = useDraftForm({ ...options, schema: recordSchema });
  useLeaveGuard(draftForm.writer);

  async function validateForm(): Promise<Submission<RecordFormValues> | null> {
    const submission = await draftForm.validateForm();
    if (!submission || formatSections(submission.fields.sections) !== '') return submission;
    await dialogs.showMessage({ title: 'This record is empty', message: 'Write in at least one section.' });
    return null;
  }
  return { ...draftForm, validateForm };
}
