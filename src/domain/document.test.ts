import { documentDetailsSchema, suggestDocumentDate } from './document';

it.each([
  ['the creation day', new Date(2024, 4, 14, 12).getTime(), '2024-05-14'],
  ['today without a creation time', null, '2027-03-15'],
  ['today for a future creation time', new Date(2030, 0, 1).getTime(), '2027-03-15'],
  ['today for an unset scanner clock', 0, '2027-03-15'],
])('suggests %s', (_description, createdAt, expectedDate) => {
  expect(suggestDocumentDate(createdAt, '2027-03-15')).toBe(expectedDate);
});

it.each([
  ['  ', 'Enter a name for this document.'],
  ['a'.repeat(256), 'Use at most 255 characters.'],
])('rejects an invalid fileName (%#)', (fileName, expectedMessage) => {
  const result = documentDetailsSchema.safeParse({ fileName, documentDate: '2027-03-15' });

  expect(result.error?.issues[0].message).toBe(expectedMessage);
});
