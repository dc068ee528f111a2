import { findPlaceholderRanges } from '../masking/editMasking';
import type { TextRange } from '../text';

export type UnsupportedKind = 'number' | 'quotation' | 'medication' | 'risk' | 'placeholder';

export interface UnsupportedSpan extends TextRange {
  text: string;
  kind: UnsupportedKind;
}

const PATTERNS: [UnsupportedKind, RegExp][] = [
  ['number', /\d+(?:[.,]\d+)?(?!\d*\])/g],
  ['risk', /suicid\w+|self-harm|abuse/gi],
];

/** Returns the parts of `sectionText` that `notesText` does not support, in order and without overlap. */
export function findUnsupportedContent(sectionText: string, notesText: string): UnsupportedSpan[] {
  const unsupportedSpans = PATTERNS.flatMap(([kind, pattern]) =>
    [...sectionText.matchAll(pattern)]
      .filter(([text]) => !notesText.toLowerCase().includes(text.toLowerCase()))
      .map(({ 0: text, index }) => ({ start: index, end: index + text.length, text, kind })),
  );
  const placeholderSpans = findPlaceholderRanges(sectionText).map((range) => ({
    ...range,
    text: sectionText.slice(range.start, range.end),
    kind: 'placeholder' as const,
  }));
  return [...unsupportedSpans, ...placeholderSpans].sort((first, second) => first.start - second.start);
}
