import type { TextRange } from '../../text';

/** `pattern` must have the global flag. */
export function findPatternRanges(text: string, pattern: RegExp): TextRange[] {
  return [...text.matchAll(pattern)].map(({ 0: match, index }) => ({
    start: index,
    end: index + match.length,
  }));
}

/** `ranges` must be ordered and must not overlap. */
export function replaceRanges<Range extends TextRange>(
  text: string,
  ranges: readonly Range[],
  getReplacementText: (range: Range) => string,
): string {
  const parts = ranges.map(
    (range, index) => text.slice(ranges[index - 1]?.end ?? 0, range.start) + getReplacementText(range),
  );
  return parts.join('') + text.slice(ranges.at(-1)?.end ?? 0);
}
