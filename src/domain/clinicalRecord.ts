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

/** Guides both the practitioner, as a field's placeholder, and the model. */
export const SECTION_DESCRIPTIONS: Record<string, string> = {
  Subjective: 'What the patient reports',
  Objective: 'What the clinician observed or measured',
  Data: 'Reported and observed facts, without interpretation',
  Assessment: 'The clinician’s interpretation and view of progress',
  Behavior: 'How the patient presented',
  Intervention: 'What the clinician did',
  Response: 'How the patient responded',
  Plan: 'Homework, next focus and referrals',
  Summary: 'A short account of the session',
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

export function createEmptySections(template: RecordTemplate): RecordSections {
  return Object.fromEntries(TEMPLATE_SECTIONS[template].map((label) => [label, '']));
}

/** Plain text for pasting into another record system. Empty sections are left out. */
export function formatSections(sections: RecordSections): string {
  return Object.entries(sections)
    .flatMap(([label, text]) => (text === '' ? [] : `${label}\n${text}`))
    .join('\n\n');
}
