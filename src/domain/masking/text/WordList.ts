/**
 * A set of folded words (see `foldWord`), parsed on first use so that importing a list costs nothing.
 * Whitespace separates entries, and an underscore joins the words of a phrase.
 */
export class WordList {
  private entries: Set<string> | null = null;

  constructor(private readonly source: string) {}

  has(entry: string): boolean {
    this.entries ??= new Set(this.source.trim().replaceAll('\n', ' ').split(/ +/));
    return this.entries.has(entry);
  }
}
