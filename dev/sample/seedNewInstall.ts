import { closeDatabase } from '../../src/database/createDatabase';
import { runInTransaction } from '../../src/database/Database';
import { openStorage } from '../../src/database/openStorage';
import type { Services } from '../../src/services/Services';
import { seedDocuments } from './seedDocuments';
import { seedPatients } from './seedPatients';
import { seedProfile } from './seedProfile';
import { seedScores } from './seedScores';

/** Fills the sample practice in, unless a database already exists. */
export async function seedNewInstall(services: Services): Promise<void> {
  if ((await services.sqlite.listFileNames()).length > 0) return;
  const result = await openStorage(services);
  if (result.status !== 'ready') throw new Error(`openStorage failed with '${result.failure}' while seeding`);
  const now = services.clock.getTime();
  await runInTransaction(result.database, async (transaction) => {
    await seedPatients(transaction, now);
    await seedDocuments(transaction, now);
    await seedScores(transaction, now);
    await seedProfile(transaction);
  });
  await closeDatabase(result.database);
}
