import type { Database } from '../../database/Database';
import { deleteDraft } from '../../database/drafts';
import { sessionSchema, toSessionFormValues } from '../../domain/session';
import { saveSubmission } from './saveSubmission';
import { loadSessionFormSource } from './sessionForm';

/**
 * Saves what the session editor holds, from its draft, in the caller's transaction.
 * The editor validates that draft, and stores its answers in it, before it opens a screen that calls this.
 */
export async function commitPendingSession(
  transaction: Database,
  ids: { patientId: string; sessionId: string },
  now: number,
): Promise<void> {
  const { session, patient, draft, draftKey } = await loadSessionFormSource(transaction, ids);
  if (session && !draft) return;
  const savedValues = session && toSessionFormValues(session, '.', patient.feeCents);
  const submission = sessionSchema.parse({ ...savedValues, ...draft });
  await saveSubmission(transaction, { id: ids.sessionId, patientId: patient.id }, submission, now);
  await deleteDraft(transaction, draftKey);
}
