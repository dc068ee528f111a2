import { randomUUID } from 'node:crypto';
import type { Database } from '../src/database/Database';
import { saveScore } from '../src/database/scores';
import { groupScoresByScale, type ScoreFields, type ScoreScale } from '../src/domain/score';
import { TEST_NOW } from './builders';

/** List the dates oldest first. */
export function buildSeries(totalByDate: Record<string, number>, scale: ScoreScale = 'PHQ-9') {
  const scores = Object.entries(totalByDate).map(([scoreDate, total]) => ({
    id: randomUUID(),
    patientId: 'patient',
    scale,
    total,
    scoreDate,
  }));
  return groupScoresByScale(scores)[0];
}

export async function addScore(database: Database, patientId: string, overrides: Partial<ScoreFields> = {}) {
  const id = randomUUID();
  const fields: ScoreFields = { scale: 'PHQ-9', total: 18, scoreDate: '2027-01-05', ...overrides };
  await saveScore(database, { id, patientId }, fields, TEST_NOW);
  return id;
}
