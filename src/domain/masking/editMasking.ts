import type { TextRange } from '../text';
import { scanTokens } from './detectors/spans';
import type { Candidate, MaskingPatient, MaskingResult } from './maskingResult';
import { maskRemainingNames } from './maskRemainingNames';
import {
  createPlaceholderIssuer,
  findOriginalText,
  listPlaceholders,
  PATIENT_PLACEHOLDER,
  PLACEHOLDER_PATTERN,
} from './placeholders';
import { Note } from './text/Note';
import { findPatternRanges, replaceRanges } from './text/ranges';
import { listFoldedWords, tokenizeText } from './text/tokenizeText';

export function findPlaceholderRanges(text: string): TextRange[] {
  return findPatternRanges(text, PLACEHOLDER_PATTERN);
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

/** Finds whole-word occurrences of `candidate` in any case or accent form. */
function findOccurrences(text: string, { text: candidateText, kind }: Candidate): TextRange[] {
  const expectedWords = listFoldedWords(candidateText);
  // The "(" and "+" of a phone number are not part of a token.
  const prefix = candidateText.slice(0, tokenizeText(candidateText)[0]?.start);
  return scanTokens(tokenizeText(text), (first) => {
    let last = first;
    const isMatch = expectedWords.every((word, index) => {
      if (index > 0) last = last.next;
      return last.folded === word;
    });
    if (!isMatch || expectedWords.length === 0) return null;
    return {
      start: first.start - (first.separator.endsWith(prefix) ? prefix.length : 0),
      end: last.end,
      kind,
    };
  });
}

export function maskCandidate(result: MaskingResult, candidate: Candidate): MaskingResult {
  const { maskedText, replacements } = result;
  const occurrences = findOccurrences(maskedText, candidate);
  const issuePlaceholder = createPlaceholderIssuer([
    ...listPlaceholders(maskedText),
    ...replacements.map((replacement) => replacement.placeholder),
  ]);
  const placeholder = issuePlaceholder(candidate.kind);
  const originalTexts = new Set(occurrences.map(({ start, end }) => maskedText.slice(start, end)));
  return {
    maskedText: replaceRanges(maskedText, occurrences, () => placeholder),
    replacements: [
      ...replacements,
      ...[...originalTexts].map((originalText) => ({ placeholder, originalText, kind: candidate.kind })),
    ],
    candidates: result.candidates.filter(({ text }) => text !== candidate.text),
  };
}

/** The check at Send. Masks only the patient's names, and returns `text` unchanged when it holds none. */
export function maskPatientNames(text: string, patient: MaskingPatient): string {
  return maskRemainingNames(new Note(text), patient).note.text;
}
