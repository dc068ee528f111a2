/**
 * A set of words, usually folded (see `foldWord`), parsed on first use so that importing a list costs nothing.
 * Whitespace separates entries, and an underscore joins the words of a phrase.
 */
export class WordList {
  private entries: Set<string> | null = null;
  private phraseWords: Set<string> | null = null;

  constructor(private readonly source: string) {}

  has(entry: string): boolean {
    this.entries ??= new Set(this.source.trim().replace(/\n */g, ' ').split(' '));
    return this.entries.has(entry);
  }

  /** True when `word` occurs in an entry of several words. */
  hasPhraseWord(word: string): boolean {
    this.phraseWords ??= new Set(
      this.source
        .match(/\b[a-z]+_\w+/g)
        ?.join('_')
        .split('_'),
    );
    return this.phraseWords.has(word);
  }
}
