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
