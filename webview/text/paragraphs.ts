import { isUnspacedCharacter, LOWER_CASE_START } from './characters';
import { getHorizontalGap, MIN_WRAPPED_WIDTH_EM, type Line } from './lines';
import { getLineText } from './lineText';
import type { Block } from './readingOrder';

export interface Paragraph {
  text: string;
  left: number;
  right: number;
  top: number;
}

interface PlacedLine extends Line {
  text: string;
  blockRight: number;
}

const LINE_END_HYPHEN = /\p{L}[-\u2010\u00AD]$/u;
const LIST_MARKER = /^(?:[•◦▪●○■☐☑*–—\uF000-\uF0FF-]|\(?(?:\d{1,2}|\p{L})[.)]\s)/u;
const MIN_CELL_GAP_EM = 1.5;

/** The lower quartile of the distances between baselines, in units of the font size. */
function getLineSpacing(lines: readonly Line[]): number {
  const spacings = lines
    .map((line, index) => (line.baseline - (lines[index - 1]?.baseline ?? Infinity)) / line.fontSize)
    .filter((spacing) => spacing > 0.8 && spacing < 2.6)
    .sort((first, second) => first - second);
  return spacings[Math.floor(spacings.length / 4)] ?? 1.2;
}

function isTableRow({ fragments, fontSize }: Line): boolean {
  return fragments.some(
    (fragment, index) =>
      getHorizontalGap(fragments[index - 1] ?? fragment, fragment) > MIN_CELL_GAP_EM * fontSize,
  );
}

/** True when `previous` ended only because the next word did not fit. A phone wraps such text at its own width. */
function isWrapped(previous: PlacedLine, next: PlacedLine): boolean {
  const { fontSize } = previous;
  if (previous.right - previous.left < MIN_WRAPPED_WIDTH_EM * fontSize) return false;
  if (Math.abs(next.fontSize - fontSize) > 0.15 * fontSize) return false;
  if (LIST_MARKER.test(next.text) || isTableRow(previous) || isTableRow(next)) return false;
  if (LOWER_CASE_START.test(next.text)) return true;
  const isIndented = next.left - previous.left > fontSize / 2;
  return (
    !isIndented && !/[.:!?。]$/.test(previous.text) && previous.blockRight - previous.right < 4 * fontSize
  );
}

function isHyphenated(previous: PlacedLine, next: PlacedLine): boolean {
  return LINE_END_HYPHEN.test(previous.text.slice(-3)) && /^[\p{L}\p{N}]/u.test(next.text);
}

function continuesParagraph(previous: PlacedLine, next: PlacedLine, maxSpacing: number): boolean {
  const spacing = (next.baseline - previous.baseline) / next.fontSize;
  if (spacing > 0 && spacing <= maxSpacing) return true;
  const startsColumn = spacing <= 0;
  return (
    LOWER_CASE_START.test(next.text) &&
    (isHyphenated(previous, next) || (startsColumn && isWrapped(previous, next)))
  );
}

function joinHyphenatedWord(text: string, nextText: string, getPageText: () => string): string {
  const prefix = /\p{L}+$/u.exec(text.slice(-40, -1))?.[0].toLowerCase() ?? '';
  const suffix = /^\p{Ll}+/u.exec(nextText)?.[0];
  // A typesetter's hyphen looks the same as the one in "self-esteem", so only evidence of a compound keeps it.
  const isCompound =
    suffix === undefined || prefix === 'self' || getPageText().includes(`${prefix}-${suffix}`);
  return (isCompound ? text : text.slice(0, -1)) + nextText;
}

function getSeparator(previous: PlacedLine, next: PlacedLine): string {
  const isVertical = isUnspacedCharacter(previous.text) && isUnspacedCharacter(next.text);
  if (!isVertical && !isWrapped(previous, next)) return '\n';
  return isUnspacedCharacter(previous.text.slice(-1)) && isUnspacedCharacter(next.text.charAt(0)) ? '' : ' ';
}

export function createParagraphs(blocks: readonly Block[]): Paragraph[] {
  const lines = blocks.flatMap((block) =>
    block.lines.map((line): PlacedLine => ({ ...line, text: getLineText(line), blockRight: block.right })),
  );
  const maxSpacing = 1.25 * Math.max(1.2, getLineSpacing(lines));
  let pageText: string | undefined;
  const getPageText = (): string => (pageText ??= lines.map(({ text }) => text.toLowerCase()).join('\n'));

  const paragraphs: Paragraph[] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const paragraph = paragraphs.at(-1);
    if (!previous || !paragraph || !continuesParagraph(previous, line, maxSpacing)) {
      paragraphs.push({
        text: line.text,
        left: line.left,
        right: line.right,
        top: line.baseline - line.fontSize,
      });
      return;
    }
    paragraph.text = isHyphenated(previous, line)
      ? joinHyphenatedWord(paragraph.text, line.text, getPageText)
      : paragraph.text + getSeparator(previous, line) + line.text;
    paragraph.left = Math.min(paragraph.left, line.left);
    paragraph.right = Math.max(paragraph.right, line.right);
  });
  return paragraphs;
}
