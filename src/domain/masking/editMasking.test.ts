import { buildMaskingPatient } from '../../../test/masking/buildMaskingPatient';
import { findPlaceholderRanges, maskCandidate, maskPatientNames, undoReplacement } from './editMasking';
import { maskIdentifiers } from './maskIdentifiers';

const PATIENT = buildMaskingPatient();

describe('undoReplacement', () => {
  it('restores one placeholder in edited text and offers it as a candidate', () => {
    const result = maskIdentifiers('Dario met Rhea Tsosie.', PATIENT);

    expect(undoReplacement({ ...result, maskedText: '[person 2] left [person 1].' }, '[person 2]')).toEqual({
      maskedText: 'Rhea Tsosie left [person 1].',
      replacements: [{ placeholder: '[person 1]', originalText: 'Dario', kind: 'person' }],
      candidates: [{ text: 'Rhea Tsosie', kind: 'person' }],
    });
  });

  it.each(['[patient]', '[person 9]'])('ignores %s', (placeholder) => {
    const result = maskIdentifiers('Marta met Dario.', PATIENT);

    expect(undoReplacement(result, placeholder)).toEqual(result);
  });
});

describe('maskCandidate', () => {
  it('masks whole words in any case with an unused placeholder', () => {
    const candidate = { text: 'Anchor', kind: 'person' } as const;
    const result = {
      maskedText: '[person 1]: Anchor, anchor, anchored',
      replacements: [],
      candidates: [candidate],
    };

    expect(maskCandidate(result, candidate)).toEqual({
      maskedText: '[person 1]: [person 2], [person 2], anchored',
      replacements: [
        { placeholder: '[person 2]', originalText: 'Anchor', kind: 'person' },
        { placeholder: '[person 2]', originalText: 'anchor', kind: 'person' },
      ],
      candidates: [],
    });
  });

  it('masks an undone phone number again', () => {
    const undoneResult = undoReplacement(maskIdentifiers('Call (415) 555-0132.', PATIENT), '[phone 1]');

    expect(maskCandidate(undoneResult, { text: '(415) 555-0132', kind: 'phone' }).maskedText).toBe(
      'Call [phone 1].',
    );
  });

  it('adds no replacement for a candidate that was edited away', () => {
    const candidate = { text: 'Anchor', kind: 'person' } as const;

    expect(
      maskCandidate({ maskedText: 'Calm.', replacements: [], candidates: [candidate] }, candidate),
    ).toEqual({
      maskedText: 'Calm.',
      replacements: [],
      candidates: [],
    });
  });
});

describe('maskPatientNames', () => {
  it.each([
    ['marta told Dario on 3 May', '[patient] told Dario on 3 May'],
    ['Denise Okafor rang.', 'Denise Okafor rang.'],
    ['Denise Okafor rang about Okafor.', 'Denise Okafor rang about [patient].'],
    ['Denise Okafor Marta', 'Denise Okafor [patient]'],
    ['marta.okafor@example.org', '[patient].[patient]@example.org'],
    ['cafe\u0301', 'cafe\u0301'],
  ])('turns "%s" into "%s"', (text, expectedText) => {
    expect(maskPatientNames(text, PATIENT)).toBe(expectedText);
  });

  it('leaves placeholders alone when a name spells their label', () => {
    expect(
      maskPatientNames('[person 1] and [patient]', buildMaskingPatient({ fullName: 'Patient Person' })),
    ).toBe('[person 1] and [patient]');
  });
});

it('findPlaceholderRanges skips other bracketed text', () => {
  expect(findPlaceholderRanges('[patient] [sic] [date 12]')).toEqual([
    { start: 0, end: 9 },
    { start: 16, end: 25 },
  ]);
});
