import { PLACEHOLDER_PATTERN } from '../masking/placeholders';
import { identifyMedication } from '../masking/text/medications';
import { findPatternRanges } from '../masking/text/ranges';
import { listFoldedWords, tokenizeText, type Token } from '../masking/text/tokenizeText';
import type { TextRange } from '../text';
import { detectLanguage } from './detectLanguage';
import { findUnsupportedNumbers } from './findUnsupportedNumbers';
import { findUnsupportedRiskTerms } from './findUnsupportedRiskTerms';

export type UnsupportedKind = 'number' | 'quotation' | 'medication' | 'risk' | 'placeholder';

export interface UnsupportedSpan extends TextRange {
  text: string;
  kind: UnsupportedKind;
}

// An apostrophe between letters neither opens nor closes a quotation.
const QUOTATION_PATTERN =
  /"[^"\n]{1,500}"|“[^“”\n]{1,500}”|«[^«»\n]{1,500}»|(?<![\p{L}\d])['‘](?:[^'‘’\n]|(?<=\p{L})['’](?=\p{L})){1,500}['’](?![\p{L}\d])/gu;
// Wider than the placeholders that masking issues, since a model can invent or translate one.
const LEFTOVER_PLACEHOLDER = new RegExp(
  `${PLACEHOLDER_PATTERN.source}|\\[\\p{L}{2,20}[ _-]?\\d{1,5}\\]|\\[(?:name|client|paciente|nome|nombre)\\]`,
  'giu',
);
const OMISSION = /\.{3}|…|\[[^\]]{0,40}\]/;

/** Compares words only, since a quotation gains capitals and punctuation that dictated notes lack. */
function findUnsupportedQuotations(sectionText: string, notesText: string): TextRange[] {
  const joinWords = (text: string): string => ` ${listFoldedWords(text.replace(/['’]/g, '')).join(' ')} `;
  const noteWords = joinWords(notesText);
  return findPatternRanges(sectionText, QUOTATION_PATTERN).filter(({ start, end }) =>
    sectionText
      .slice(start, end)
      .split(OMISSION)
      .map(joinWords)
      .some((fragment) => fragment.trim() !== '' && !noteWords.includes(fragment)),
  );
}

/** A brand supports its generic name, and the reverse. */
function findUnsupportedMedications(sectionTokens: Token[], noteTokens: Token[]): TextRange[] {
  const supportedMedications = new Set(noteTokens.map((token) => identifyMedication(token.folded)));
  return sectionTokens.filter((token) => {
    const medication = identifyMedication(token.folded);
    return medication !== null && !supportedMedications.has(medication);
  });
}

/**
 * Returns the parts of `sectionText` that `notesText` does not support, in order and without overlap.
 * `sectionText` has its placeholders restored, and `notesText` is unmasked.
 */
export function findUnsupportedContent(sectionText: string, notesText: string): UnsupportedSpan[] {
  const language = detectLanguage(`${notesText} ${sectionText}`);
  const sectionTokens = tokenizeText(sectionText);
  const noteTokens = tokenizeText(notesText);
  const toSpans = (kind: UnsupportedKind, ranges: TextRange[]): UnsupportedSpan[] =>
    ranges.map(({ start, end }) => ({ start, end, text: sectionText.slice(start, end), kind }));

  const spans = [
    ...toSpans('quotation', findUnsupportedQuotations(sectionText, notesText)),
    ...toSpans('placeholder', findPatternRanges(sectionText, LEFTOVER_PLACEHOLDER)),
    ...toSpans('risk', findUnsupportedRiskTerms(sectionText, notesText, language)),
    ...toSpans('medication', findUnsupportedMedications(sectionTokens, noteTokens)),
    ...toSpans('number', findUnsupportedNumbers(sectionText, sectionTokens, noteTokens, language)),
  ].sort((first, second) => first.start - second.start);

  const outermostSpans: UnsupportedSpan[] = [];
  for (const span of spans) {
    if (span.start >= (outermostSpans.at(-1)?.end ?? 0)) outermostSpans.push(span);
  }
  return outermostSpans;
}
