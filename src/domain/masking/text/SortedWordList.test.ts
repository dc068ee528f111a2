import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SortedWordList } from './SortedWordList';

const WORD_LIST = new SortedWordList('\nant ants bee\ncat zebra\n');

it.each(['ant', 'ants', 'bee', 'cat', 'zebra'])('finds "%s"', (word) => {
  expect(WORD_LIST.has(word)).toBe(true);
});

it.each(['', 'a', 'an', 'bees', 'ebra', 'zz'])('does not find "%s"', (word) => {
  expect(WORD_LIST.has(word)).toBe(false);
});

it.each(['englishWords.ts', 'rareEnglishWords.ts'])('%s is sorted', (fileName) => {
  const [, source = ''] = readFileSync(path.join(__dirname, '../wordLists', fileName), 'utf8').split('`');
  const words = source.slice(1, -1).split(/[ \n]/);

  expect(words.filter((word, index) => word <= (words[index - 1] ?? ''))).toEqual([]);
});
