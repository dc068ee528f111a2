import type { IdentifierKind, IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import { findPatternRanges } from '../text/ranges';
import type { Token } from '../text/tokenizeText';

export function createSpan(first: Token, last: Token, kind: IdentifierKind): IdentifierSpan {
  return { start: first.start, end: last.end, kind };
}

/** Returns a span for each match of the global `pattern` in the folded text. */
export function findPatternSpans(note: Note, pattern: RegExp, kind: IdentifierKind): IdentifierSpan[] {
  return findPatternRanges(note.foldedText, pattern).map((range) => ({ ...range, kind }));
}

/** Calls `matchAt` for each token that the previous span does not cover, which keeps a scan linear. */
export function scanTokens(
  tokens: readonly Token[],
  matchAt: (token: Token) => IdentifierSpan | null,
): IdentifierSpan[] {
  const spans: IdentifierSpan[] = [];
  let coveredEnd = 0;
  for (const token of tokens) {
    const span = token.start < coveredEnd ? null : matchAt(token);
    if (!span) continue;
    spans.push(span);
    coveredEnd = span.end;
  }
  return spans;
}

/** Returns the last token reached from `start` by repeating `step` at most `maxStepCount` times. */
export function extendRun(start: Token, maxStepCount: number, step: (current: Token) => Token | null): Token {
  let current = start;
  for (let stepCount = 0; stepCount < maxStepCount; stepCount++) {
    const reached = step(current);
    if (!reached) break;
    current = reached;
  }
  return current;
}
