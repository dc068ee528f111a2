import type { IdentifierSpan } from './maskingResult';
import type { Note } from './text/Note';

/** Returns the parts of `span` that `isClaimed` leaves, without the punctuation and connectors at a cut. */
function listUnclaimedParts(
  note: Note,
  span: IdentifierSpan,
  isClaimed: Uint8Array,
  tokenIndexByOffset: Uint32Array,
): IdentifierSpan[] {
  const parts: IdentifierSpan[] = [];
  let openPart: IdentifierSpan | null = null;
  for (let index = tokenIndexByOffset[span.start] ?? 0; ; index++) {
    const token = note.tokens[index];
    if (!token || token.start >= span.end) return parts;
    if (isClaimed.subarray(token.start, token.end).includes(1)) openPart = null;
    else if (token.type === 'digits' || note.isContentWord(token)) {
      if (openPart) openPart.end = token.end;
      else parts.push((openPart = { start: token.start, end: token.end, kind: span.kind }));
    }
  }
}

/** Two detectors can each find one half of "Ann Lee-Moreau". */
function joinNameParts(note: Note, orderedSpans: IdentifierSpan[]): IdentifierSpan[] {
  const joinedSpans: IdentifierSpan[] = [];
  for (const span of orderedSpans) {
    const previous = joinedSpans.at(-1);
    const isSameName =
      previous?.kind === 'person' &&
      span.kind === 'person' &&
      /^[ -]$/.test(note.text.slice(previous.end, span.start));
    if (isSameName) previous.end = span.end;
    else joinedSpans.push({ ...span });
  }
  return joinedSpans;
}

/**
 * Returns ordered spans without overlap. An earlier entry of `spans` wins, and a later one keeps the rest of its
 * words, so that losing an overlap never uncovers text. Placeholders in the note are never part of a span.
 */
export function resolveOverlaps(note: Note, spans: readonly IdentifierSpan[]): IdentifierSpan[] {
  const isClaimed = new Uint8Array(note.text.length);
  const tokenIndexByOffset = new Uint32Array(note.text.length).fill(note.tokens.length);
  note.tokens.forEach((token, index) => {
    tokenIndexByOffset.fill(index, token.previous.end, token.end);
    if (token.type === 'placeholder') isClaimed.fill(1, token.start, token.end);
  });
  const resolvedSpans = spans.flatMap((span) => {
    const hasOverlap = isClaimed.subarray(span.start, span.end).includes(1);
    const parts = hasOverlap ? listUnclaimedParts(note, span, isClaimed, tokenIndexByOffset) : [span];
    for (const part of parts) isClaimed.fill(1, part.start, part.end);
    return parts;
  });
  return joinNameParts(
    note,
    resolvedSpans.sort((first, second) => first.start - second.start),
  );
}
