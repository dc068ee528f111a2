const SPACE_CODE = 32;

/**
 * A large list of folded words that is searched in place, so that it needs no parsing and no extra memory.
 * `source` must be in code unit order, with one space or line break before and after each word.
 */
export class SortedWordList {
  constructor(private readonly source: string) {}

  has(word: string): boolean {
    const { source } = this;
    let low = 1;
    let high = source.length;
    while (low < high) {
      let start = (low + high) >> 1;
      while (source.charCodeAt(start - 1) > SPACE_CODE) start--;
      let end = start;
      while (source.charCodeAt(end) > SPACE_CODE) end++;
      const entry = source.slice(start, end);
      if (entry === word) return true;
      if (entry < word) low = end + 1;
      else high = start;
    }
    return false;
  }
}
