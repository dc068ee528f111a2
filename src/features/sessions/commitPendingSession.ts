import type { Database } from '../../database/Database';
import { deleteDraft } from '../../database/drafts';
import { saveSession } from '../../database/sessions';
import { sessionSchema, toSessionFormValues } from '../../domain/session';
import { loadSessionFormSource } from './sessionForm';

/**
 * Saves what the session editor holds, from its draft, in the caller's transaction.
 * The editor validates and stores that draft before it opens a screen that calls this.
 */
export async function commitPendingSession(
  transaction: Database,
  ids: { patientId: string; sessionId: string },
  now: number,
): Promise<void> {
  const { session, patient, draft, draftKey } = await loadSessionFormSource(transaction, ids);
  if (session && !draft) return;
  const fields = sessionSchema.parse({ ...(session && toSessionFormValues(session, '.')), ...draft });
  await saveSession(transaction, { id: ids.sessionId, patientId: patient.id }, fields, now);
  await deleteDraft(transaction, draftKey);
}
