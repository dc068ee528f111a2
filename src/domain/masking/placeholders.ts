import type { TextRange } from '../text';
import { IDENTIFIER_KINDS, type IdentifierKind, type Replacement } from './maskingResult';

export const PATIENT_PLACEHOLDER = '[patient]';
export const PLACEHOLDER_PATTERN = new RegExp(`\\[(?:${IDENTIFIER_KINDS.join('|')})(?: \\d{1,5})?\\]`, 'gi');

/** Returns the longest text that `placeholder` replaced, such as "Ann Lee" rather than "Ann". */
export function findOriginalText(replacements: readonly Replacement[], placeholder: string): string | null {
  return replacements
    .filter((replacement) => replacement.placeholder === placeholder.toLowerCase())
    .reduce<string | null>(
      (longest, { originalText }) => (originalText.length > (longest?.length ?? 0) ? originalText : longest),
      null,
    );
}

/** Returns a function that issues the next placeholder of a kind, skipping `reservedPlaceholders`. */
export function createPlaceholderIssuer(reservedPlaceholders: string[]): (kind: IdentifierKind) => string {
  const reserved = new Set(reservedPlaceholders.map((placeholder) => placeholder.toLowerCase()));
  const lastNumberByKind = new Map<IdentifierKind, number>();
  return (kind) => {
    if (kind === 'patient') return PATIENT_PLACEHOLDER;
    let number = (lastNumberByKind.get(kind) ?? 0) + 1;
    while (reserved.has(`[${kind} ${number}]`)) number++;
    lastNumberByKind.set(kind, number);
    return `[${kind} ${number}]`;
  };
}

export function listPlaceholders(text: string): string[] {
  return text.match(PLACEHOLDER_PATTERN) ?? [];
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
