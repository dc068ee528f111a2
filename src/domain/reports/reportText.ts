import { z } from 'zod';
import type { DraftKey } from '../draft';
import { cleanLine, removeDictationPlaceholders } from '../text';
import type { ReportType } from './reportOptions';

/** What the clinician types for a report. It is stored only as a draft, one for each patient and type. */
export type ReportText = {
  purpose: string;
  recipient: string;
  location: string;
  summary: string;
  recommendations: string;
};

export const EMPTY_REPORT_TEXT: ReportText = {
  purpose: '',
  recipient: '',
  location: '',
  summary: '',
  recommendations: '',
};

const lineSchema = z.string().transform(cleanLine);
const multilineSchema = z.string().transform((text) => removeDictationPlaceholders(text).trim());

export const reportTextSchema: z.ZodType<ReportText, ReportText> = z.object({
  purpose: lineSchema,
  recipient: lineSchema,
  location: lineSchema,
  summary: multilineSchema,
  recommendations: multilineSchema,
});

export function createReportDraftKey(patientId: string, type: ReportType): DraftKey {
  return { formName: `${type}Report`, subjectId: patientId, patientId };
}
