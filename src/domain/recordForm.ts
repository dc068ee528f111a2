import { z } from 'zod';
import {
  createEmptySections,
  TEMPLATE_SECTIONS,
  type RecordSections,
  type RecordTemplate,
} from './clinicalRecord';
import type { Replacement } from './masking/maskingResult';
import { detectLanguage } from './recordReview/detectLanguage';
import { restorePlaceholders } from './recordReview/restorePlaceholders';
import { removeDictationPlaceholders } from './text';

/** How the AI service produced an unaccepted record. */
export interface Generation {
  model: string;
  sourceText: string;
  /** `sourceText` with its placeholders restored. The sections are checked against it. */
  restoredSourceText: string;
}

export interface RecordFormValues {
  template: RecordTemplate;
  sections: RecordSections;
  /** Null for a record written by hand, and for a saved record. */
  generation: Generation | null;
}

export const recordSchema: z.ZodType<RecordFormValues, RecordFormValues> = z.object({
  template: z.custom<RecordTemplate>(),
  sections: z.record(
    z.string(),
    z.string().transform((text) => removeDictationPlaceholders(text).trim()),
  ),
  generation: z.custom<Generation | null>(),
});

export function createEmptyRecordValues(template: RecordTemplate): RecordFormValues {
  return { template, sections: createEmptySections(template), generation: null };
}

/** Restores the placeholders of a reply. A reply that fell back to one section becomes a free summary. */
export function createGeneratedRecordValues(
  request: { template: RecordTemplate; sourceText: string; replacements: readonly Replacement[] },
  { sections, model }: { sections: RecordSections; model: string },
): RecordFormValues {
  const { template, sourceText, replacements } = request;
  const language = detectLanguage(sourceText);
  // A placeholder that the user deleted was never sent, so in a reply it is invented and must stay unknown.
  const sentReplacements = replacements.filter(({ placeholder }) => sourceText.includes(placeholder));
  const restoreText = (text: string): string => restorePlaceholders(text, sentReplacements, language);
  return {
    template: TEMPLATE_SECTIONS[template].every((label) => label in sections) ? template : 'FREE',
    sections: Object.fromEntries(Object.entries(sections).map(([label, text]) => [label, restoreText(text)])),
    generation: { model, sourceText, restoredSourceText: restoreText(sourceText) },
  };
}
