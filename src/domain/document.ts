import { z } from 'zod';
import { toCalendarDate, type CalendarDate } from './calendarDate';
import { cleanLine, removeDictationPlaceholders } from './text';

const MAX_NAME_LENGTH = 255;
// Scanners without a clock write 1970 or 1980 into the file.
const EARLIEST_CREATION_DATE = '1993-01-01';

export const documentDetailsSchema = z.object({
  fileName: z
    .string()
    .transform(cleanLine)
    .pipe(
      z
        .string()
        .min(1, 'Enter a name for this document.')
        .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
    ),
  documentDate: z.string(),
});

export type DocumentDetails = z.input<typeof documentDetailsSchema>;

export const pageTextSchema = z.object({ text: z.string().transform(removeDictationPlaceholders) });

export type PageTextValues = z.input<typeof pageTextSchema>;

/** The `formName` of the draft of one page's text. */
export function getPageFormName(pageIndex: number): string {
  return `documentPage:${pageIndex}`;
}

/** Suggests the day on which the file was created, unless that is unknown or implausible. */
export function suggestDocumentDate(createdAt: number | null, today: CalendarDate): CalendarDate {
  if (createdAt === null) return today;
  const creationDate = toCalendarDate(createdAt);
  return creationDate >= EARLIEST_CREATION_DATE && creationDate <= today ? creationDate : today;
}
