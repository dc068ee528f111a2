/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

/** iOS dictation can leave its placeholder, U+FFFC, in the text. */
export function removeDictationPlaceholders(text: string): string {
  return text.replaceAll('\uFFFC', '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Cleans the value of a single-line field. */
export function cleanLine(text: string): string {
  return collapseWhitespace(removeDictationPlaceholders(text)).normalize('NFC');
}

/** Returns "1 session" or "2 sessions". */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns the upper-case first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
