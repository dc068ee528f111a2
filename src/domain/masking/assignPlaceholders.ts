import type { IdentifierSpan, MaskingResult, Replacement } from './maskingResult';
import { createPlaceholderIssuer, listPlaceholders } from './placeholders';
import { replaceRanges } from './text/ranges';
import { listFoldedWords } from './text/tokenize';

// Enough to tell phone numbers apart, whether or not they have a country or area code.
const PHONE_KEY_LENGTH = 7;

/** Maps each word of a full name to that name, or to null when two people share the word. */
function indexFullNames(names: string[][]): Map<string, string | null> {
  const fullNamesByWord = new Map<string, string | null>();
  for (const words of names.filter((name) => name.length > 1)) {
    const fullName = words.join(' ');
    for (const word of words) {
      const isShared = fullNamesByWord.has(word) && fullNamesByWord.get(word) !== fullName;
      fullNamesByWord.set(word, isShared ? null : fullName);
    }
  }
  return fullNamesByWord;
}

/** Replaces ordered `spans`. Mentions of one thing, such as "Ann Lee" and "ann", share a placeholder. */
export function assignPlaceholders(
  text: string,
  spans: readonly IdentifierSpan[],
): Omit<MaskingResult, 'candidates'> {
  const mentions = spans.map((span) => {
    const originalText = text.slice(span.start, span.end);
    return { ...span, originalText, words: listFoldedWords(originalText) };
  });
  const fullNamesByWord = indexFullNames(
    mentions.filter(({ kind }) => kind === 'person').map(({ words }) => words),
  );
  const issuePlaceholder = createPlaceholderIssuer(listPlaceholders(text));
  const placeholdersByKey = new Map<string, string>();
  const replacementsByKey = new Map<string, Replacement>();

  const maskedText = replaceRanges(text, mentions, ({ kind, originalText, words }) => {
    let identity = words.join(' ');
    if (kind === 'person') identity = fullNamesByWord.get(identity) ?? identity;
    if (kind === 'phone') identity = originalText.replace(/\D/g, '').slice(-PHONE_KEY_LENGTH) || identity;
    const placeholder = placeholdersByKey.get(`${kind} ${identity}`) ?? issuePlaceholder(kind);
    placeholdersByKey.set(`${kind} ${identity}`, placeholder);
    replacementsByKey.set(placeholder + originalText, { placeholder, originalText, kind });
    return placeholder;
  });
  return { maskedText, replacements: [...replacementsByKey.values()] };
}
