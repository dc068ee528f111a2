import { z } from 'zod';
import type { CalendarDate } from './calendarDate';

export const SCORE_SCALES = ['PHQ-9', 'GAD-7'] as const;
export type ScoreScale = (typeof SCORE_SCALES)[number];

export interface ScoreBand {
  minTotal: number;
  label: string;
  /** Fits inside a chart. */
  shortLabel: string;
}

export interface ScaleDefinition {
  maxTotal: number;
  /** In ascending order. A band ends where the next one starts. */
  bands: readonly [ScoreBand, ...ScoreBand[]];
}

const LOWER_BANDS = [
  { minTotal: 0, label: 'Minimal', shortLabel: 'Minimal' },
  { minTotal: 5, label: 'Mild', shortLabel: 'Mild' },
  { minTotal: 10, label: 'Moderate', shortLabel: 'Moderate' },
] as const;

export const SCALE_DEFINITIONS: Record<ScoreScale, ScaleDefinition> = {
  'PHQ-9': {
    maxTotal: 27,
    bands: [
      ...LOWER_BANDS,
      { minTotal: 15, label: 'Moderately severe', shortLabel: 'Mod. severe' },
      { minTotal: 20, label: 'Severe', shortLabel: 'Severe' },
    ],
  },
  'GAD-7': {
    maxTotal: 21,
    bands: [...LOWER_BANDS, { minTotal: 15, label: 'Severe', shortLabel: 'Severe' }],
  },
};

export interface ScoreFields {
  scale: ScoreScale;
  total: number;
  scoreDate: CalendarDate;
}

export interface Score extends ScoreFields {
  id: string;
  patientId: string;
}

/** The fields of a score as typed. */
export type ScoreFormValues = Omit<ScoreFields, 'total'> & { total: string };

/** The scores of one scale. */
export interface ScoreSeries {
  scale: ScoreScale;
  /** Oldest first, never empty. */
  scores: Score[];
  firstScore: Score;
  latestScore: Score;
  /** The latest total minus the first, or null for a single score. */
  totalChange: number | null;
}

export function getScoreBand(scale: ScoreScale, total: number): ScoreBand {
  const { bands } = SCALE_DEFINITIONS[scale];
  return bands.filter((band) => band.minTotal <= total).at(-1) ?? bands[0];
}

/** Returns one series for each scale that has a score. `scores` must be oldest first. */
export function groupScoresByScale(scores: readonly Score[]): ScoreSeries[] {
  return SCORE_SCALES.flatMap((scale) => {
    const scaleScores = scores.filter((score) => score.scale === scale);
    const firstScore = scaleScores[0];
    const latestScore = scaleScores.at(-1);
    if (!firstScore || !latestScore) return [];
    const totalChange = scaleScores.length > 1 ? latestScore.total - firstScore.total : null;
    return [{ scale, scores: scaleScores, firstScore, latestScore, totalChange }];
  });
}

/** Returns "10 lower", "3 higher" or "No change". */
export function formatTotalChange(totalChange: number): string {
  if (totalChange === 0) return 'No change';
  return `${Math.abs(totalChange)} ${totalChange < 0 ? 'lower' : 'higher'}`;
}

/** The text alternative of a chart. */
export function describeScoreSeries(
  { scale, scores, firstScore, latestScore, totalChange }: ScoreSeries,
  formatDate: (date: CalendarDate) => string,
): string {
  function describeScore({ total, scoreDate }: Score): string {
    return `${total}, ${getScoreBand(scale, total).label.toLowerCase()}, on ${formatDate(scoreDate)}`;
  }

  if (totalChange === null) return `${scale} chart with one score: ${describeScore(latestScore)}.`;
  const totals = scores.map((score) => score.total);
  return [
    `${scale} chart with ${scores.length} scores, ranging from ${Math.min(...totals)} to ${Math.max(...totals)}.`,
    `First: ${describeScore(firstScore)}.`,
    `Latest: ${describeScore(latestScore)}.`,
    `${formatTotalChange(totalChange)} since the first.`,
  ].join(' ');
}

/** Returns null when `text` is not a whole number within the range of `scale`. */
export function parseScoreTotal(scale: ScoreScale, text: string): number | null {
  const isValid = /^\d+$/.test(text.trim()) && Number(text) <= SCALE_DEFINITIONS[scale].maxTotal;
  return isValid ? Number(text) : null;
}

export function createScoreSchema(today: CalendarDate): z.ZodType<ScoreFields, ScoreFormValues> {
  return z
    .object({
      scale: z.enum(SCORE_SCALES),
      total: z.string(),
      scoreDate: z.string().refine((date) => date <= today, 'The date can’t be in the future.'),
    })
    .superRefine(({ scale, total }, context) => {
      if (parseScoreTotal(scale, total) !== null) return;
      const message = `Enter a whole number from 0 to ${SCALE_DEFINITIONS[scale].maxTotal}.`;
      context.addIssue({ code: 'custom', path: ['total'], message });
    })
    .transform((values) => ({ ...values, total: Number(values.total) }));
}
