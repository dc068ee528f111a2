import type { Database } from '../../src/database/Database';
import { saveScore } from '../../src/database/scores';
import { addCalendarDays, toCalendarDate } from '../../src/domain/calendarDate';
import type { ScoreScale } from '../../src/domain/score';

interface SampleSeries {
  patientId: string;
  scale: ScoreScale;
  /** The day of each score is its patient's session day, `dayOffset` days from today, in an earlier week. */
  dayOffset: number;
  totalByWeeksAgo: Record<number, number>;
}

const SAMPLE_SERIES: SampleSeries[] = [
  {
    patientId: 'sample-helena',
    scale: 'PHQ-9',
    dayOffset: 0,
    totalByWeeksAgo: { 14: 18, 11: 17, 9: 14, 6: 15, 4: 11, 1: 8 },
  },
  { patientId: 'sample-maya', scale: 'GAD-7', dayOffset: 0, totalByWeeksAgo: { 5: 16, 3: 13, 1: 9 } },
  { patientId: 'sample-maya', scale: 'PHQ-9', dayOffset: 0, totalByWeeksAgo: { 5: 7, 1: 7 } },
  { patientId: 'sample-noah', scale: 'PHQ-9', dayOffset: 0, totalByWeeksAgo: { 6: 13, 4: 12, 2: 16 } },
  { patientId: 'sample-jose', scale: 'GAD-7', dayOffset: 1, totalByWeeksAgo: { 2: 11 } },
];

export async function seedScores(database: Database, now: number): Promise<void> {
  for (const { patientId, scale, dayOffset, totalByWeeksAgo } of SAMPLE_SERIES) {
    for (const [weeksAgo, total] of Object.entries(totalByWeeksAgo)) {
      const scoreDate = addCalendarDays(toCalendarDate(now), dayOffset - Number(weeksAgo) * 7);
      const identity = { id: `${patientId}-${scale}-${weeksAgo}`, patientId };
      await saveScore(database, identity, { scale, total, scoreDate }, now);
    }
  }
}
