import { attachAccent, isUnspacedCharacter } from './characters';
import type { Fragment } from './fragments';

export interface Line {
  fragments: Fragment[];
  left: number;
  right: number;
  /** The baseline and size of the largest fragment, so that a superscript does not move the line. */
  baseline: number;
  fontSize: number;
}

/** A narrower line ended by choice, not because the next word did not fit. */
export const MIN_WRAPPED_WIDTH_EM = 14;
const MAX_LABEL_GAP_EM = 12;
// Narrower than the gutter between two columns.
const MAX_WORD_GAP_EM = 0.6;
const OVERPRINT_OFFSET_EM = 0.1;

export function createLine(fragment: Fragment): Line {
  const { left, right, baseline, fontSize } = fragment;
  return { fragments: [fragment], left, right, baseline, fontSize };
}

export function addFragment(line: Line, fragment: Fragment): void {
  // Some programs make text bold by drawing it twice.
  const isOverprint = line.fragments.some(
    ({ text, left }) =>
      text === fragment.text && Math.abs(left - fragment.left) < OVERPRINT_OFFSET_EM * fragment.fontSize,
  );
  if (isOverprint) return;
  line.fragments.push(fragment);
  line.left = Math.min(line.left, fragment.left);
  line.right = Math.max(line.right, fragment.right);
  if (fragment.fontSize > line.fontSize) {
    line.baseline = fragment.baseline;
    line.fontSize = fragment.fontSize;
  }
}

function shareBaseline(first: Fragment | Line, second: Fragment | Line): boolean {
  const tolerance = Math.min(first.fontSize, second.fontSize, Math.max(first.fontSize, second.fontSize) / 2);
  return Math.abs(first.baseline - second.baseline) <= tolerance;
}

/** Negative when the two overlap. */
export function getHorizontalGap(
  first: { left: number; right: number },
  second: { left: number; right: number },
): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** A table is drawn row by row and a column top to bottom, so drawing order tells cells from columns. */
function groupConsecutiveFragments(fragments: readonly Fragment[]): Line[] {
  const lines: Line[] = [];
  fragments.forEach((fragment, index) => {
    const line = lines.at(-1);
    const previous = fragments[index - 1];
    if (line && previous && (shareBaseline(previous, fragment) || shareBaseline(line, fragment))) {
      attachAccent(previous, fragment);
      addFragment(line, fragment);
    } else {
      lines.push(createLine(fragment));
    }
  });
  return lines;
}

function areParts(first: Line, second: Line): boolean {
  const fontSize = Math.min(first.fontSize, second.fontSize);
  return (
    Math.abs(first.baseline - second.baseline) < fontSize / 4 &&
    getHorizontalGap(first, second) < MAX_WORD_GAP_EM * fontSize
  );
}

/** A flattened form draws all its labels and then all its values. Both are narrower than a column's lines. */
function isValueOf(label: Line, value: Line): boolean {
  const { fontSize } = label;
  return (
    Math.abs(label.baseline - value.baseline) < fontSize / 2 &&
    value.left > label.right &&
    value.left - label.right < MAX_LABEL_GAP_EM * fontSize &&
    value.right - value.left < MIN_WRAPPED_WIDTH_EM * fontSize &&
    label.fragments.some(
      ({ text, left, right }) =>
        right === label.right && text.endsWith(':') && right - left < MIN_WRAPPED_WIDTH_EM * fontSize,
    ) &&
    !value.fragments.some(({ text }) => text.endsWith(':'))
  );
}

/** Returns lines in drawing order. A part that is drawn later, such as a word in another font, joins its line. */
export function createLines(fragments: readonly Fragment[]): Line[] {
  const lines: Line[] = [];
  for (const part of groupConsecutiveFragments(fragments)) {
    // Vertical writing can be drawn one character at a time, beside the characters of the next column.
    const isStacked = part.fragments.length === 1 && isUnspacedCharacter(part.fragments[0]?.text ?? '');
    const line = isStacked
      ? undefined
      : lines.find((candidate) => areParts(candidate, part) || isValueOf(candidate, part));
    if (line) part.fragments.forEach((fragment) => addFragment(line, fragment));
    else lines.push(part);
  }
  return lines;
}
