const MAX_DISPLAY_LENGTH = 40;

/** Shortens a value of the file for display, without cutting a surrogate pair. */
export function truncateText(text: string): string {
  if (text.length <= MAX_DISPLAY_LENGTH) return text;
  return `${text.slice(0, MAX_DISPLAY_LENGTH).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function quoteValue(text: string): string {
  return `“${truncateText(text)}”`;
}
