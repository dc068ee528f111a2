import { LOWER_CASE_START } from './characters';
import type { Fragment } from './fragments';
import { addFragment, createLine, MIN_WRAPPED_WIDTH_EM, type Line } from './lines';

const MIN_GUTTER_EM = 1;
const MIN_PROSE_ROW_COUNT = 3;
const MAX_ROW_DISTANCE_EM = 3;

/** Returns the x of the gutter's right edge when `line` is two wide parts that both continue a sentence. */
function findGutter({ fragments, left, right, fontSize }: Line): number | undefined {
  if (!LOWER_CASE_START.test(fragments[0]?.text ?? '')) return undefined;
  const minWidth = MIN_WRAPPED_WIDTH_EM * fontSize;
  return fragments.find((fragment, index) => {
    const previousRight = fragments[index - 1]?.right ?? left;
    return (
      fragment.left - previousRight >= MIN_GUTTER_EM * fontSize &&
      previousRight - left >= minWidth &&
      right - fragment.left >= minWidth &&
      LOWER_CASE_START.test(fragment.text)
    );
  })?.left;
}

function crossesGutter({ fragments, fontSize }: Line, gutterX: number): boolean {
  return fragments.some(
    ({ left, right }) => left < gutterX - fontSize / 4 && right > gutterX - 0.75 * fontSize,
  );
}

/** Groups consecutive lines that leave the gutter empty. A line that crosses it is a section of its own. */
function groupSections(lines: readonly Line[], gutterX: number): Line[][] {
  const sections: Line[][] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const continuesSection =
      previous &&
      Math.abs(line.baseline - previous.baseline) <= MAX_ROW_DISTANCE_EM * line.fontSize &&
      !crossesGutter(previous, gutterX) &&
      !crossesGutter(line, gutterX);
    if (continuesSection) sections.at(-1)?.push(line);
    else sections.push([line]);
  });
  return sections;
}

function selectColumn(rows: readonly Line[], isInColumn: (fragment: Fragment) => boolean): Line[] {
  return rows.flatMap(({ fragments }) => {
    const [first, ...others] = fragments.filter(isInColumn);
    if (!first) return [];
    const line = createLine(first);
    others.forEach((fragment) => addFragment(line, fragment));
    return [line];
  });
}

/** Separates two columns of prose that are drawn row by row, as some OCR programs do. A table keeps its rows. */
export function separateColumns(lines: Line[]): Line[] {
  const proseRows = lines.filter((line) => findGutter(line) !== undefined);
  if (proseRows.length < MIN_PROSE_ROW_COUNT) return lines;
  const gutterX = Math.min(...proseRows.map((line) => findGutter(line) ?? Infinity));
  const isLeft = ({ left, fontSize }: Fragment): boolean => left < gutterX - fontSize / 2;
  return groupSections(lines, gutterX).flatMap((rows) =>
    rows.filter((row) => proseRows.includes(row)).length < MIN_PROSE_ROW_COUNT
      ? rows
      : [...selectColumn(rows, isLeft), ...selectColumn(rows, (fragment) => !isLeft(fragment))],
  );
}
