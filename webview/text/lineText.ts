import type { Fragment } from './fragments';
import { getHorizontalGap, type Line } from './lines';

const RIGHT_TO_LEFT_LETTERS =
  /[\u05D0-\u05F2\u0620-\u064A\u066E-\u06D3\u0750-\u077F\uFB1D-\uFDFF\uFE70-\uFEFC]/g;
const MIN_SPACE_WIDTH_EM = 0.15;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isRightToLeft(text: string): boolean {
  const rightToLeftCount = countMatches(text, RIGHT_TO_LEFT_LETTERS);
  return rightToLeftCount > 0 && 2 * rightToLeftCount >= countMatches(text, /\p{L}/gu);
}

function isLeftToRight(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text) && !isRightToLeft(text);
}

function reverseRuns(fragments: readonly Fragment[], isInRun: (text: string) => boolean): Fragment[] {
  const result: Fragment[] = [];
  let runStart = 0;
  for (const fragment of fragments) {
    if (isInRun(fragment.text)) result.splice(runStart, 0, fragment);
    else runStart = result.push(fragment);
  }
  return result;
}

/** pdf.js has already put the characters inside each fragment in logical order. */
function sortForReading({ fragments }: Line): Fragment[] {
  const leftToRight = [...fragments].sort((first, second) => first.left - second.left);
  const lineText = fragments.map(({ text }) => text).join('');
  if (lineText.search(RIGHT_TO_LEFT_LETTERS) === -1) return leftToRight;
  return isRightToLeft(lineText)
    ? reverseRuns(leftToRight.reverse(), isLeftToRight)
    : reverseRuns(leftToRight, isRightToLeft);
}

function needsSpace(previous: Fragment, next: Fragment): boolean {
  const drawnLater = next.index > previous.index ? next : previous;
  if (drawnLater.followsSpace && Math.abs(next.index - previous.index) === 1) return true;
  const gapEm = getHorizontalGap(previous, next) / Math.max(previous.fontSize, next.fontSize);
  // Text that is written over other text, such as an answer over its blank, is a separate word.
  return gapEm > MIN_SPACE_WIDTH_EM || gapEm < -1;
}

/** Some programs store the mirrored brackets that right-to-left text shows, so that a pair reads ")…(". */
function restoreBrackets(text: string): string {
  if (!/^[^()]*\)[^()]*\(/.test(text) || !isRightToLeft(text)) return text;
  return text.replace(/[()]/g, (bracket) => (bracket === '(' ? ')' : '('));
}

export function getLineText(line: Line): string {
  const fragments = line.fragments.length === 1 ? line.fragments : sortForReading(line);
  const text = fragments
    .map((fragment, index) => {
      const previous = fragments[index - 1];
      return previous && needsSpace(previous, fragment) ? ` ${fragment.text}` : fragment.text;
    })
    .join('');
  return restoreBrackets(text);
}
