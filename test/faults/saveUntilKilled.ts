// The child process of killDuringSave.test.ts. It prints the id of each committed session.
import { writeSync } from 'node:fs';
import { FakeFileService } from '../../dev/FakeFileService';
import { runInTransaction } from '../../src/database/Database';
import { deleteDraft, saveDraft } from '../../src/database/drafts';
import { openDatabase } from '../../src/database/openDatabase';
import { saveSession } from '../../src/database/sessions';
import { buildSession } from '../builders';
import { createNodeSqlite } from '../nodeSqlite';

const [directory, key, patientId, runName] = process.argv.slice(2);

async function saveUntilKilled() {
  const database = await openDatabase(createNodeSqlite(directory, new FakeFileService()), {
    fileName: 'practice.db',
    key,
  });
  for (let saveIndex = 0; ; saveIndex++) {
    const id = `${runName}-${saveIndex}`;
    const notes = `Note ${id}. ${'Sentence that fills several pages. '.repeat(300)}`;
    const draftKey = { formName: 'session', subjectId: id, patientId };
    await saveDraft(database, draftKey, { notes }, 0);
    await runInTransaction(database, async (transaction) => {
      await saveSession(transaction, { id, patientId }, buildSession({ notes }), 0);
      await deleteDraft(transaction, draftKey);
    });
    // Synchronous, so that the acknowledgement is not lost in a buffer.
    writeSync(process.stdout.fd, `${id}\n`);
  }
}

void saveUntilKilled();
