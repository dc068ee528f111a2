import { rotatePoint } from './fragments';
import { addFragment, getHorizontalGap, type Line } from './lines';
import type { Paragraph } from './paragraphs';

/** The members of a `getAnnotations` result that carry text. pdf.js types the result as `any`. */
export interface Annotation {
  subtype: string;
  rect: [number, number, number, number];
  annotationFlags?: number;
  hidden?: boolean;
  password?: boolean;
  pushButton?: boolean;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  options?: { exportValue: string; displayValue: string }[];
  exportValue?: string;
  buttonValue?: string | null;
  /** The lines that the annotation draws. */
  textContent?: string[];
  contentsObj?: { str: string };
  richText?: { str: string } | null;
}

/** Text that a person added to the page: a field's value, typed text or a comment. */
export interface AddedText extends Paragraph {
  bottom: number;
  isField: boolean;
}

const COMMENT_SUBTYPES = [
  'Text',
  'Highlight',
  'Underline',
  'StrikeOut',
  'Squiggly',
  'Caret',
  'Square',
  'Circle',
  'Ink',
];
const CHECKED_BOX = '☑';
const UNCHECKED_BOX = '☐';
const HIDDEN_FLAG = 0b10;
const BLANK_OR_LABEL = /:$|__|\.{4}|……/;
// A taller box is an area for a long answer, below its label.
const MAX_INLINE_HEIGHT_EM = 4;

function readFieldValue(field: Annotation): string {
  const { fieldType, fieldValue, options = [], textContent = [] } = field;
  if (field.hidden || field.password || field.pushButton) return '';
  if (fieldType === 'Btn') {
    const isChecked =
      fieldValue && fieldValue !== 'Off' && fieldValue === (field.exportValue ?? field.buttonValue);
    return isChecked ? CHECKED_BOX : UNCHECKED_BOX;
  }
  const values = [fieldValue ?? []].flat();
  if (fieldType === 'Ch') {
    return values
      .map((value) => options.find(({ exportValue }) => exportValue === value)?.displayValue ?? value)
      .join(', ');
  }
  return values.join('') || textContent.join('\n');
}

function readAnnotationText(annotation: Annotation): string {
  const { subtype, annotationFlags = 0, contentsObj, richText, textContent = [] } = annotation;
  if (annotationFlags & HIDDEN_FLAG) return '';
  if (subtype === 'Widget') return readFieldValue(annotation);
  if (subtype !== 'FreeText' && !COMMENT_SUBTYPES.includes(subtype)) return '';
  return contentsObj?.str.trim() || richText?.str || textContent.join('\n');
}

/** An unchecked box matters only beside a checked one, where "Yes ☑ No" could be read as either answer. */
function isInformative({ text, top, bottom }: AddedText, addedTexts: readonly AddedText[]): boolean {
  if (text !== UNCHECKED_BOX) return text !== '';
  const middle = (top + bottom) / 2;
  return addedTexts.some(
    (other) => other.text === CHECKED_BOX && other.top < middle && other.bottom > middle,
  );
}

/** Returns the added text from top to bottom, in the reading coordinates of text at `angleDegrees`. */
export function listAddedTexts(annotations: readonly Annotation[], angleDegrees: number): AddedText[] {
  return annotations
    .map((annotation): AddedText => {
      const [startX, startY, endX, endY] = annotation.rect;
      const start = rotatePoint(startX, startY, angleDegrees);
      const end = rotatePoint(endX, endY, angleDegrees);
      return {
        text: readAnnotationText(annotation).replace(/\r\n?/g, '\n').trim(),
        left: Math.min(start.x, end.x),
        right: Math.max(start.x, end.x),
        top: Math.min(start.y, end.y),
        bottom: Math.max(start.y, end.y),
        isField: annotation.subtype === 'Widget',
      };
    })
    .filter((addedText, _index, addedTexts) => isInformative(addedText, addedTexts))
    .sort((first, second) => first.top - second.top);
}

function canJoinLine(addedText: AddedText, line: Line): boolean {
  const { text, top, bottom, isField } = addedText;
  const lineMiddle = line.baseline - line.fontSize / 3;
  if (lineMiddle < top || lineMiddle > bottom) return false;
  if (text.includes('\n') || bottom - top > MAX_INLINE_HEIGHT_EM * line.fontSize) return false;
  // A note in the margin would otherwise split the sentence beside it.
  return isField || line.fragments.some((fragment) => BLANK_OR_LABEL.test(fragment.text));
}

/** Puts an answer on the line of its label. Returns false when it has no such line. */
export function addToLabelLine(addedText: AddedText, lines: readonly Line[]): boolean {
  const [line] = lines
    .filter((candidate) => canJoinLine(addedText, candidate))
    .sort((first, second) => getHorizontalGap(first, addedText) - getHorizontalGap(second, addedText));
  if (!line) return false;
  const { text, left, right } = addedText;
  const { baseline, fontSize } = line;
  addFragment(line, { text: ` ${text} `, left, right, baseline, fontSize, index: -1, followsSpace: false });
  return true;
}

/** Inserts `addedText` after the nearest paragraph that starts above it, in its own column if there is one. */
export function insertParagraph(addedText: AddedText, paragraphs: Paragraph[]): void {
  const paragraphsAbove = paragraphs
    .filter(({ top }) => top <= (addedText.top + addedText.bottom) / 2)
    .sort((first, second) => first.top - second.top);
  const previous =
    paragraphsAbove.findLast((paragraph) => paragraph.left < addedText.right) ?? paragraphsAbove.at(-1);
  paragraphs.splice(previous ? paragraphs.indexOf(previous) + 1 : 0, 0, addedText);
}
