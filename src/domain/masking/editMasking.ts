import type { TextRange } from '../text';
import { maskIdentifiers } from './maskIdentifiers';
import type { Candidate, MaskingPatient, MaskingResult } from './maskingResult';
import {
  createPlaceholderIssuer,
  findOriginalText,
  listPlaceholders,
  PATIENT_PLACEHOLDER,
  PLACEHOLDER_PATTERN,
} from './placeholders';

export function findPlaceholderRanges(text: string): TextRange[] {
  return [...text.matchAll(PLACEHOLDER_PATTERN)].map(({ 0: match, index }) => ({
    start: index,
    end: index + match.length,
  }));
}

/** Restores the text of `placeholder` and offers it as a candidate. `[patient]` cannot be undone. */
export function undoReplacement(result: MaskingResult, placeholder: string): MaskingResult {
  const kind = result.replacements.find((replacement) => replacement.placeholder === placeholder)?.kind;
  const text = findOriginalText(result.replacements, placeholder);
  if (!kind || text === null || placeholder === PATIENT_PLACEHOLDER) return result;
  return {
    maskedText: result.maskedText.split(placeholder).join(text),
    replacements: result.replacements.filter((replacement) => replacement.placeholder !== placeholder),
    candidates: [...result.candidates, { text, kind }],
  };
}

export function maskCandidate(result: MaskingResult, candidate: Candidate): MaskingResult {
  const placeholder = createPlaceholderIssuer([
    ...listPlaceholders(result.maskedText),
    ...result.replacements.map((replacement) => replacement.placeholder),
  ])(candidate.kind);
  return {
    maskedText: result.maskedText.split(candidate.text).join(placeholder),
    replacements: [
      ...result.replacements,
      { placeholder, originalText: candidate.text, kind: candidate.kind },
    ],
    candidates: result.candidates.filter(({ text }) => text !== candidate.text),
  };
}

/** Masks only the patient's names. Returns `text` unchanged when it holds none. */
export function maskPatientNames(text: string, patient: MaskingPatient): string {
  const result = maskIdentifiers(text, patient);
  return result.replacements.map(({ placeholder }) => placeholder).reduce(undoReplacement, result).maskedText;
}
