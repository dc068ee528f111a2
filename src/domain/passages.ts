import type { TextRange } from './text';

// About half a screen, so that scrolling to a passage shows a match inside it.
const MAX_PASSAGE_LENGTH = 500;
// A longer paragraph is cut between words, which bounds the size of a native text view.
const MAX_PARAGRAPH_LENGTH = 2_000;

/** A part of a page's text that is small enough for one row of a virtualized list. */
export interface Passage extends TextRange {
  pageIndex: number;
}

/** Returns the offset after the line break or space that ends the passage. */
function findPassageEnd(text: string, start: number): number {
  if (text.length - start <= MAX_PASSAGE_LENGTH) return text.length;
  const candidate = text.slice(start, start + MAX_PARAGRAPH_LENGTH);
  const breakOffsets = [candidate.lastIndexOf('\n', MAX_PASSAGE_LENGTH), candidate.indexOf('\n')];
  const breakOffset = breakOffsets.find((offset) => offset !== -1);
  if (breakOffset !== undefined) return start + breakOffset + 1;
  if (start + candidate.length === text.length) return text.length;
  return start + (candidate.lastIndexOf(' ') + 1 || candidate.replace(/[\uD800-\uDBFF]$/, '').length);
}

/** The passages of a page cover its text without gaps. A page without text has one empty passage. */
export function splitIntoPassages(pageTexts: readonly string[]): Passage[] {
  return pageTexts.flatMap((text, pageIndex) => {
    const passages: Passage[] = [];
    let start = 0;
    do {
      const end = findPassageEnd(text, start);
      passages.push({ pageIndex, start, end });
      start = end;
    } while (start < text.length);
    return passages;
  });
}

/** Returns the parts of `ranges` inside `passage`, as offsets from its start. */
export function clipRanges(ranges: readonly TextRange[], passage: TextRange): TextRange[] {
  return ranges
    .filter(({ start, end }) => start < passage.end && end > passage.start)
    .map(({ start, end }) => ({
      start: Math.max(start, passage.start) - passage.start,
      end: Math.min(end, passage.end) - passage.start,
    }));
}
