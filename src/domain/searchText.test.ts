import fc from 'fast-check';
import { createExcerpt, findMatchRanges, normalizeSearchText } from './searchText';

function listMatchedTexts(text: string, query: string) {
  return findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

describe('normalizeSearchText', () => {
  it.each([
    ['JOSÉ Álvarez', 'jose alvarez'],
    ['Jose\u0301', 'jose'],
    ['  two\n\twords ', 'two words'],
    ['self-harm', 'selfharm'],
    ['ﬁrst', 'first'],
    ['Møller Straße', 'moller strasse'],
    ['don’t', "don't"],
    ['不安\n障害 test', '不安障害 test'],
    ['a\u0000b', 'a b'],
  ])('turns %j into %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

describe('findMatchRanges', () => {
  it.each([
    ['Insônia e INSONIA', 'insonia', ['Insônia', 'INSONIA']],
    ['cafe\u0301 aberto', 'café', ['cafe\u0301']],
    ['panic\n\n  attack', 'panic attack', ['panic\n\n  attack']],
    ['😀 self-harm', 'selfharm', ['self-harm']],
    ['staﬀ', 'f', ['ﬀ']],
    ['anything', ' - ', []],
  ])('finds in %j the query %j', (text, query, expectedTexts) => {
    expect(listMatchedTexts(text, query)).toEqual(expectedTexts);
  });

  it('returns a first range that contains the query, for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'aAé -\nßﬁΣσ不安😀\u0301´'), maxLength: 20 });
    fc.assert(
      fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, query, suffix) => {
        fc.pre(normalizeSearchText(query) !== '');
        const [matchedText = ''] = listMatchedTexts(prefix + query + suffix, query);
        expect(normalizeSearchText(matchedText)).toContain(normalizeSearchText(query));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('createExcerpt', () => {
  it('keeps a short text whole, on one line', () => {
    expect(createExcerpt('History of\ninsomnia.', 'insomnia')).toBe('History of insomnia.');
  });

  it('cuts a long text at word boundaries', () => {
    expect(createExcerpt(`${'before '.repeat(50)}match${' after'.repeat(50)}`, 'match')).toMatch(
      /^…(before )+match( after)+…$/,
    );
  });

  it('returns null without a match', () => {
    expect(createExcerpt('Calm.', 'panic')).toBeNull();
  });
});
