import { z } from 'zod';
import { MINUTE_MS } from './calendarDate';
import { getSessionAmount, isChargedAsMissed } from './fee';
import { feeTextSchema, formatFeeText } from './money';
import {
  DEFAULT_REPEAT_VALUES,
  parseRecurrence,
  REPEAT_INTERVALS_WEEKS,
  type ChangeScope,
  type Recurrence,
  type RepeatFormValues,
} from './recurrence';
import { normalizeSearchText } from './searchText';
import { cleanLine, removeDictationPlaceholders } from './text';

export const SESSION_STATUSES = ['scheduled', 'done', 'missed', 'cancelled'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const SESSION_STATUS_LABELS: Record<SessionStatus, string> = {
  scheduled: 'Scheduled',
  done: 'Done',
  missed: 'Missed',
  cancelled: 'Cancelled',
};

export const DEFAULT_DURATION_MIN = 50;
const MIN_DURATION_MIN = 10;
export const MAX_DURATION_MIN = 240;

export interface SessionFields {
  startsAt: number;
  durationMin: number;
  status: SessionStatus;
  notes: string;
  tags: string[];
  isCalendarEnabled: boolean;
  /** Null when the session is not charged. It is owed only while the status is done or missed. */
  feeCents: number | null;
  isPaid: boolean;
}

export interface Session extends SessionFields {
  id: string;
  patientId: string;
  seriesId: string | null;
  calendarEventId: string | null;
  createdAt: number;
  updatedAt: number;
}

export type TimeSlot = Pick<SessionFields, 'startsAt' | 'durationMin'>;

/** The user's answers that affect a save without being columns of the session. */
interface SaveChoices {
  isMissedCharged: boolean;
  changeScope: ChangeScope;
}

/** The fields of a session as typed. `fee` is the amount that applies if the session is charged. */
export interface SessionFormValues
  extends Omit<SessionFields, 'durationMin' | 'feeCents'>, RepeatFormValues, SaveChoices {
  duration: string;
  fee: string;
}

/** A valid form, before the fee rule is applied to its `feeCents`. */
export interface SessionSubmission extends SessionFields, SaveChoices {
  recurrence: Recurrence | null;
}

function isValidDuration(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= MIN_DURATION_MIN && Number(text) <= MAX_DURATION_MIN;
}

export const sessionSchema: z.ZodType<SessionSubmission, SessionFormValues> = z
  .object({
    startsAt: z.number(),
    duration: z
      .string()
      .trim()
      .refine(isValidDuration, `Enter ${MIN_DURATION_MIN} to ${MAX_DURATION_MIN} minutes.`),
    status: z.enum(SESSION_STATUSES),
    // Blank notes are stored as '' so that SQL can test for "no notes".
    notes: z.string().transform((notes) => removeDictationPlaceholders(notes).trim()),
    tags: z.array(z.string()).transform(cleanTags),
    isCalendarEnabled: z.boolean(),
    fee: feeTextSchema,
    isPaid: z.boolean(),
    isMissedCharged: z.boolean(),
    repeatWeeks: z.literal(REPEAT_INTERVALS_WEEKS).nullable(),
    repeatCount: z.string(),
    repeatUntil: z.string().nullable(),
    changeScope: z.enum(['single', 'following']),
  })
  .transform(({ duration, fee, repeatWeeks, repeatCount, repeatUntil, ...fields }, context) => {
    const result = parseRecurrence(fields.startsAt, { repeatWeeks, repeatCount, repeatUntil });
    if ('error' in result) {
      context.addIssue({ code: 'custom', path: ['repeatCount'], message: result.error });
      return z.NEVER;
    }
    return { ...fields, durationMin: Number(duration), feeCents: fee, recurrence: result.recurrence };
  });

export function toSessionFormValues(
  session: SessionFields,
  decimalSeparator: string,
  patientFeeCents: number | null = null,
): SessionFormValues {
  return {
    startsAt: session.startsAt,
    duration: String(session.durationMin),
    status: session.status,
    notes: session.notes,
    tags: session.tags,
    isCalendarEnabled: session.isCalendarEnabled,
    fee: formatFeeText(getSessionAmount(session, patientFeeCents), decimalSeparator),
    isPaid: session.isPaid,
    isMissedCharged: isChargedAsMissed(session),
    ...DEFAULT_REPEAT_VALUES,
    changeScope: 'single',
  };
}

export function getInitialStatus(startsAt: number, now: number): SessionStatus {
  return startsAt > now ? 'scheduled' : 'done';
}

export function createSessionFields(
  startsAt: number,
  now: number,
  isCalendarEnabled: boolean,
): SessionFields {
  return {
    startsAt,
    durationMin: DEFAULT_DURATION_MIN,
    status: getInitialStatus(startsAt, now),
    notes: '',
    tags: [],
    isCalendarEnabled,
    feeCents: null,
    isPaid: false,
  };
}

export function getSessionEnd(session: TimeSlot): number {
  return session.startsAt + session.durationMin * MINUTE_MS;
}

/** True for a session that has ended and is still scheduled. */
export function isAttendanceDue(session: TimeSlot & Pick<SessionFields, 'status'>, now: number): boolean {
  return session.status === 'scheduled' && getSessionEnd(session) <= now;
}

/** The statuses of a session that keeps its time from being used for another. */
export const BUSY_STATUSES: readonly SessionStatus[] = ['scheduled', 'done'];

/** Drops blank tags, and tags that repeat an earlier one except for case or accents. */
export function cleanTags(tags: readonly string[]): string[] {
  const tagsByNormalizedText = new Map<string, string>();
  for (const tag of tags.map(cleanLine)) {
    const normalizedTag = normalizeSearchText(tag);
    if (normalizedTag !== '' && !tagsByNormalizedText.has(normalizedTag))
      tagsByNormalizedText.set(normalizedTag, tag);
  }
  return [...tagsByNormalizedText.values()];
}
