import fc from 'fast-check';
import { clipRanges, splitIntoPassages } from './passages';

const pageTextArbitrary = fc
  .array(fc.tuple(fc.constantFrom('word ', '\n', '字', '😀'), fc.nat(1_500)), { maxLength: 8 })
  .map((runs) => runs.map(([text, count]) => text.repeat(count)).join(''));

function listPassageTexts(pageText: string) {
  return splitIntoPassages([pageText]).map(({ start, end }) => pageText.slice(start, end));
}

it('covers any page without gaps', () => {
  fc.assert(
    fc.property(pageTextArbitrary, (pageText) => listPassageTexts(pageText).join('') === pageText),
    { seed: 5 },
  );
});

it('never exceeds 2,000 characters or splits a surrogate pair', () => {
  fc.assert(
    fc.property(pageTextArbitrary, (pageText) =>
      listPassageTexts(pageText).every((text) => text.length <= 2_000 && !/\p{Cs}/u.test(text)),
    ),
    { seed: 5 },
  );
});

it('cuts at a line break', () => {
  const line = `${'a'.repeat(300)}\n`;

  expect(listPassageTexts(line + line)).toEqual([line, line]);
});

it('gives a page without text one empty passage', () => {
  expect(splitIntoPassages(['a', ''])[1]).toEqual({ pageIndex: 1, start: 0, end: 0 });
});

it('clips a match that begins in the previous passage', () => {
  const ranges = [
    { start: 0, end: 3 },
    { start: 8, end: 14 },
  ];

  expect(clipRanges(ranges, { start: 10, end: 20 })).toEqual([{ start: 0, end: 4 }]);
});
