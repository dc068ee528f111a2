import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import {
  addToLabelLine,
  insertParagraph,
  listAddedTexts,
  type AddedText,
  type Annotation,
} from './annotations';
import { normalizeCharacters } from './characters';
import { separateColumns } from './columns';
import { createFragments, type Fragment } from './fragments';
import { createLines } from './lines';
import { createParagraphs, type Paragraph } from './paragraphs';
import { orderBlocks } from './readingOrder';

function countCharacters(fragments: readonly Fragment[]): number {
  return fragments.reduce((count, { text }) => count + text.length, 0);
}

function layOutText(fragments: readonly Fragment[], addedTexts: readonly AddedText[]): Paragraph[] {
  const lines = separateColumns(createLines(fragments));
  const separateTexts: AddedText[] = [];
  for (const addedText of addedTexts) if (!addToLabelLine(addedText, lines)) separateTexts.push(addedText);
  const paragraphs = createParagraphs(orderBlocks(lines));
  for (const addedText of separateTexts) insertParagraph(addedText, paragraphs);
  return paragraphs;
}

/** Returns a page's text as a person reads it. Text at another angle, such as a watermark, comes last. */
export function composePageText(items: readonly TextItem[], annotations: readonly Annotation[]): string {
  const [[mainAngleDegrees, mainFragments] = [0, []], ...otherGroups] = [...createFragments(items)].sort(
    ([, first], [, second]) => countCharacters(second) - countCharacters(first),
  );
  const paragraphs = [
    ...layOutText(mainFragments, listAddedTexts(annotations, mainAngleDegrees)),
    ...otherGroups.flatMap(([, fragments]) => layOutText(fragments, [])),
  ];
  return normalizeCharacters(paragraphs.map(({ text }) => text).join('\n\n'))
    .replace(/ {2,}/g, ' ')
    .replace(/^ | $/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
