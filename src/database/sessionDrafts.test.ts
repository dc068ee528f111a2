import { addPatient, addSession, TEST_NOW } from '../../test/builders';
import { openTestDatabase } from '../../test/createTestServices';
import { SESSION_FORM_NAME } from '../domain/draft';
import type { Database } from './Database';
import { findDraft, saveDraft } from './drafts';
import { setSessionsPaid } from './fees';
import { cancelSessions, setSessionStatus } from './sessions';

describe.each<[string, object, (database: Database, sessionId: string) => Promise<void>]>([
  [
    'setSessionStatus',
    { status: 'done' },
    (database, id) => setSessionStatus(database, id, 'missed', TEST_NOW),
  ],
  ['cancelSessions', { status: 'done' }, (database, id) => cancelSessions(database, [id], TEST_NOW)],
  ['setSessionsPaid', { isPaid: true }, (database, id) => setSessionsPaid(database, [id], true, TEST_NOW)],
])('%s', (_functionName, supersededValues, writeField) => {
  async function findDraftAfterWrite(values: object) {
    const database = await openTestDatabase();
    const patientId = await addPatient(database);
    const subjectId = await addSession(database, patientId, { status: 'scheduled' });
    const draftKey = { formName: SESSION_FORM_NAME, subjectId, patientId };
    await saveDraft(database, draftKey, values, TEST_NOW);
    await writeField(database, subjectId);
    return findDraft(database, draftKey);
  }

  it('removes only its own field from the draft', async () => {
    const notes = 'Said “no” 🙂\n"Twice" \\';

    expect(await findDraftAfterWrite({ ...supersededValues, notes })).toEqual({ notes });
  });

  it('deletes a draft that has no other field', async () => {
    expect(await findDraftAfterWrite(supersededValues)).toBeNull();
  });
});
