import { z } from 'zod';
import { MINUTE_MS } from './calendarDate';
import { feeTextSchema, formatFeeText } from './money';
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
const MAX_DURATION_MIN = 240;

export interface SessionFields {
  startsAt: number;
  durationMin: number;
  status: SessionStatus;
  notes: string;
  tags: string[];
  isCalendarEnabled: boolean;
  /** The amount charged for this session, or null when it is not charged. */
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

/** The fields of a session as typed. */
export type SessionFormValues = Omit<SessionFields, 'durationMin' | 'feeCents'> & {
  duration: string;
  fee: string;
};

function isValidDuration(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= MIN_DURATION_MIN && Number(text) <= MAX_DURATION_MIN;
}

export const sessionSchema: z.ZodType<SessionFields, SessionFormValues> = z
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
  })
  .transform(({ duration, fee, ...fields }) => ({ ...fields, durationMin: Number(duration), feeCents: fee }));

export function toSessionFormValues(session: SessionFields, decimalSeparator: string): SessionFormValues {
  return {
    startsAt: session.startsAt,
    duration: String(session.durationMin),
    status: session.status,
    notes: session.notes,
    tags: session.tags,
    isCalendarEnabled: session.isCalendarEnabled,
    fee: formatFeeText(session.feeCents, decimalSeparator),
    isPaid: session.isPaid,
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

export function getSessionEnd(session: Pick<SessionFields, 'startsAt' | 'durationMin'>): number {
  return session.startsAt + session.durationMin * MINUTE_MS;
}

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
