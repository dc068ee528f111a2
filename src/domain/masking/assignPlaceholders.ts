import { followsTitle } from './detectors/nameContext';
import type { IdentifierSpan, MaskingResult, Replacement } from './maskingResult';
import { createPlaceholderIssuer, listPlaceholders } from './placeholders';
import type { Note } from './text/Note';
import { replaceRanges } from './text/ranges';
import { listFoldedWords } from './text/tokenizeText';

// Enough to tell phone numbers apart, whether or not they have a country or area code.
const PHONE_KEY_LENGTH = 7;

interface NameMention {
  words: string[];
  /** The folded title before the name, or ''. */
  title: string;
}

/**
 * Maps each word of a full name to that name, or to null when two people share the word. A word with a title
 * has its own key, so that "Mrs Lee" is not taken for her son "Tom Lee" and restored as "Mrs Tom Lee".
 */
function indexFullNames(names: NameMention[]): Map<string, string | null> {
  const fullNamesByKey = new Map<string, string | null>();
  for (const { words, title } of names.filter((name) => name.words.length > 1)) {
    const fullName = words.join(' ');
    for (const key of words.flatMap((word) => [word, title + word])) {
      const isShared = fullNamesByKey.has(key) && fullNamesByKey.get(key) !== fullName;
      fullNamesByKey.set(key, isShared ? null : fullName);
    }
  }
  return fullNamesByKey;
}

/** Replaces ordered `spans`. Mentions of one thing, such as "Ann Lee" and "ann", share a placeholder. */
export function assignPlaceholders(
  { text, words: noteWords }: Note,
  spans: readonly IdentifierSpan[],
): Omit<MaskingResult, 'candidates'> {
  const titlesByOffset = new Map(
    noteWords.filter(followsTitle).map((word) => [word.start, word.previous.folded]),
  );
  const mentions = spans.map((span) => {
    const originalText = text.slice(span.start, span.end);
    return {
      ...span,
      originalText,
      words: listFoldedWords(originalText),
      title: titlesByOffset.get(span.start) ?? '',
    };
  });
  const fullNamesByKey = indexFullNames(mentions.filter(({ kind }) => kind === 'person'));
  const issuePlaceholder = createPlaceholderIssuer(listPlaceholders(text));
  const placeholdersByKey = new Map<string, string>();
  const replacementsByKey = new Map<string, Replacement>();

  const maskedText = replaceRanges(text, mentions, ({ kind, originalText, words, title }) => {
    let identity = words.join(' ');
    if (kind === 'person') identity = fullNamesByKey.get(title + identity) ?? identity;
    if (kind === 'phone') identity = originalText.replace(/\D/g, '').slice(-PHONE_KEY_LENGTH) || identity;
    const placeholder = placeholdersByKey.get(`${kind} ${identity}`) ?? issuePlaceholder(kind);
    placeholdersByKey.set(`${kind} ${identity}`, placeholder);
    replacementsByKey.set(placeholder + originalText, { placeholder, originalText, kind });
    return placeholder;
  });
  return { maskedText, replacements: [...replacementsByKey.values()] };
}
