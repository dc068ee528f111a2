import { getHorizontalGap, type Line } from './lines';

/** Lines that are drawn one below another: a column, or a part of one. */
export interface Block {
  lines: Line[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const MAX_LINE_DISTANCE_EM = 5;

function continuesBlock(block: Block, line: Line, pageLines: readonly Line[]): boolean {
  const distanceEm = (line.baseline - block.bottom) / line.fontSize;
  if (distanceEm <= 0 || distanceEm > MAX_LINE_DISTANCE_EM || getHorizontalGap(block, line) >= 0)
    return false;
  // A line that is drawn at another time can belong between the two.
  const top = block.bottom + line.fontSize / 2;
  const bottom = line.baseline - line.fontSize / 2;
  return !pageLines.some(
    (other) => other.baseline > top && other.baseline < bottom && getHorizontalGap(other, line) < 0,
  );
}

function createBlocks(lines: readonly Line[]): Block[] {
  const blocks: Block[] = [];
  for (const line of lines) {
    const { left, right, baseline, fontSize } = line;
    const block = blocks.at(-1);
    if (block && continuesBlock(block, line, lines)) {
      block.lines.push(line);
      block.left = Math.min(block.left, left);
      block.right = Math.max(block.right, right);
      block.bottom = baseline;
    } else {
      blocks.push({ lines: [line], left, right, top: baseline - 0.7 * fontSize, bottom: baseline });
    }
  }
  return blocks;
}

/**
 * Orders blocks from top to bottom, which moves a footer that is drawn first to the end. Blocks that stand
 * side by side keep their drawing order, so columns and table cells are not interleaved.
 */
export function orderBlocks(lines: readonly Line[]): Block[] {
  const blocks = createBlocks(lines);
  const rowIndexByBlock = new Map<Block, number>();
  let rowIndex = 0;
  let rowBottom = -Infinity;
  for (const block of [...blocks].sort((first, second) => first.top - second.top)) {
    if (block.top > rowBottom) rowIndex++;
    rowBottom = Math.max(rowBottom, block.bottom);
    rowIndexByBlock.set(block, rowIndex);
  }
  return blocks.sort(
    (first, second) => (rowIndexByBlock.get(first) ?? 0) - (rowIndexByBlock.get(second) ?? 0),
  );
}
