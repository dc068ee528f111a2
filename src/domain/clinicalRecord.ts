export const RECORD_TEMPLATES = ['SOAP', 'DAP', 'BIRP', 'FREE'] as const;
export type RecordTemplate = (typeof RECORD_TEMPLATES)[number];

export const TEMPLATE_LABELS: Record<RecordTemplate, string> = {
  SOAP: 'SOAP',
  DAP: 'DAP',
  BIRP: 'BIRP',
  FREE: 'Free summary',
};

export const TEMPLATE_SECTIONS: Record<RecordTemplate, readonly string[]> = {
  SOAP: ['Subjective', 'Objective', 'Assessment', 'Plan'],
  DAP: ['Data', 'Assessment', 'Plan'],
  BIRP: ['Behavior', 'Intervention', 'Response', 'Plan'],
  FREE: ['Summary'],
};

/** Section text by label, in display order. */
export type RecordSections = Record<string, string>;

export interface ClinicalRecord {
  id: string;
  sessionId: string;
  template: RecordTemplate;
  sections: RecordSections;
  /** The exact text that was sent to the AI service, or '' for a record written without it. */
  sourceText: string;
  /** Null for a record written without AI. */
  model: string | null;
  generatedAt: number;
  editedAt: number | null;
}

export function getRecordTitle(template: RecordTemplate): string {
  return template === 'FREE' ? TEMPLATE_LABELS.FREE : `${TEMPLATE_LABELS[template]} record`;
}
