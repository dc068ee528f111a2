import { detectLanguage, type NoteLanguage } from '../../recordReview/detectLanguage';
import { ALLOWED_PHRASES } from '../wordLists/allowedPhrases';
import { DETERMINERS } from '../wordLists/grammar';
import { classifyWord, isNounLikeName, type WordClass } from './classifyWord';
import { foldInPlace, getPreviousWord, matchPhrase, tokenizeText, type Token } from './tokenizeText';

const MIN_CAPITALIZED_WORD_COUNT = 2;

function collectAllowedPhraseTokens(words: Token[]): Set<Token> {
  const phraseTokens = new Set<Token>();
  for (const first of words) {
    const last = matchPhrase(first, ALLOWED_PHRASES);
    for (let token = first; last && token !== last.next; token = token.next) phraseTokens.add(token);
  }
  return phraseTokens;
}

/** The analysis of one text that all detectors share. */
export class Note {
  /** Has the same offsets as `text`. */
  readonly foldedText: string;
  readonly tokens: Token[];
  readonly words: Token[];
  readonly language: NoteLanguage;
  /** False for dictated and all-capitals notes, where letter case says nothing about a word. */
  readonly isCased: boolean;
  private readonly classesByWord: Map<string, WordClass>;
  private readonly allowedPhraseTokens: Set<Token>;

  /** `sourceNote` is the note that `text` was derived from. It only saves classifying the same words again. */
  constructor(
    readonly text: string,
    sourceNote?: Note,
  ) {
    this.foldedText = foldInPlace(text);
    this.tokens = tokenizeText(text);
    this.words = this.tokens.filter((token) => token.type === 'word');
    this.language = detectLanguage(text);
    this.classesByWord = sourceNote?.language === this.language ? sourceNote.classesByWord : new Map();
    this.allowedPhraseTokens = collectAllowedPhraseTokens(this.words);
    this.isCased = this.words.filter((word) => word.isCapitalized).length >= MIN_CAPITALIZED_WORD_COUNT;
  }

  /** Returns null for digits, placeholders and boundaries. */
  getWordClass(token: Token): WordClass | null {
    if (token.type !== 'word') return null;
    // The first half of "don't" or "won't".
    if (token.next.folded === 't' && /^['’]$/.test(token.next.separator)) return 'function';
    // No list covers other scripts, so only a capital letter marks a name in them.
    if (!token.isCapitalized && !/^[a-z]/.test(token.folded)) return 'ordinary';
    const wordClass = this.classesByWord.get(token.folded) ?? classifyWord(token.folded, this.language);
    this.classesByWord.set(token.folded, wordClass);
    if (wordClass !== 'function' && this.allowedPhraseTokens.has(token)) return 'allowed';
    const isNoun =
      wordClass === 'name' &&
      !token.isCapitalized &&
      !(token.isUpperCase && this.isCased) &&
      (this.isCased || this.followsDeterminer(token)) &&
      isNounLikeName(token.folded, this.language);
    return isNoun ? 'ordinary' : wordClass;
  }

  followsDeterminer(token: Token): boolean {
    return DETERMINERS[this.language].has(getPreviousWord(token));
  }

  /** True for a word that has no meaning other than a name, or that no list holds. */
  isUncommonWord(token: Token): boolean {
    const wordClass = this.getWordClass(token);
    return wordClass === 'name' || wordClass === 'unknown';
  }

  isContentWord(token: Token): boolean {
    return token.type === 'word' && this.getWordClass(token) !== 'function';
  }
}
