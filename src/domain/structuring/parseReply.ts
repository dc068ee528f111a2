import { TEMPLATE_SECTIONS, type RecordSections, type RecordTemplate } from '../clinicalRecord';
import { parseJson } from './parseJson';
import { StructuringError } from './StructuringError';

type TextEntry = [key: string, text: string];

/** Models that ignore the schema wrap the object in a code fence or a sentence. */
function findJsonObject(replyText: string): object | null {
  const objectText = replyText.slice(replyText.indexOf('{'), replyText.lastIndexOf('}') + 1);
  const value = parseJson(objectText);
  if (typeof value !== 'object' || value === null) return null;
  const isPartOfProse = Object.keys(value).length === 0 && objectText !== replyText.trim();
  return isPartOfProse ? null : value;
}

function listTextEntries(value: object): TextEntry[] {
  return Object.entries(value).map(([key, member]) => [key.trim(), formatValue(member)]);
}

function formatEntries(entries: TextEntry[]): string {
  return entries.flatMap(([key, text]) => (text === '' ? [] : `${key}: ${text}`)).join('\n');
}

function formatValue(value: unknown): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(formatValue).filter(Boolean).join('\n');
  return typeof value === 'object' ? formatEntries(listTextEntries(value)) : String(value).trim();
}

function isSameLabel(key: string, label: string): boolean {
  return key.toLowerCase() === label.toLowerCase();
}

function createSections(labels: readonly string[], entries: TextEntry[]): RecordSections {
  const findText = (label: string): string | undefined =>
    entries.find(([key]) => isSameLabel(key, label))?.[1];
  const hasMissingLabel = labels.some((label) => findText(label) === undefined);
  const hasUnknownText = entries.some(
    ([key, text]) => text !== '' && !labels.some((label) => isSameLabel(key, label)),
  );
  // The unknown key is probably the missing section under another name, and its text must not be dropped.
  if (hasMissingLabel && hasUnknownText) return { Summary: formatEntries(entries) };
  return Object.fromEntries(labels.map((label) => [label, findText(label) ?? '']));
}

/** Returns the sections of `template`, or one `Summary` for another shape. Throws for a reply without text. */
export function parseReply(template: RecordTemplate, replyText: string): RecordSections {
  const replyObject = findJsonObject(replyText);
  const sections = replyObject
    ? createSections(TEMPLATE_SECTIONS[template], listTextEntries(replyObject))
    : { Summary: replyText.trim() };
  if (Object.values(sections).every((text) => text === '')) throw new StructuringError('blocked');
  return sections;
}
