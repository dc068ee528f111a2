import fc from 'fast-check';
import { buildMaskingPatient } from '../../../test/masking/buildMaskingPatient';
import { listLabelledNotes } from '../../../test/masking/labelledNotes';
import { normalizeSearchText } from '../searchText';
import { maskPatientNames } from './editMasking';
import { maskIdentifiers } from './maskIdentifiers';

const PARAMETERS = { seed: 20270110, numRuns: 400 };

// The prefix keeps these from forming an ordinary word.
const namePartArbitrary = fc
  .array(fc.constantFrom('zá', 'kré', 'vlo', 'ñu', 'çi', 'thö', 'bru', 'ło', 'quô', 'dri', 'ista', 'mente'), {
    minLength: 2,
    maxLength: 3,
  })
  .map((syllables) => `Xa${syllables.join('')}`);

const spellingArbitrary = fc.constantFrom<(part: string) => string>(
  (part) => part,
  (part) => part.toLowerCase(),
  (part) => part.toUpperCase(),
  (part) => part.normalize('NFD'),
  normalizeSearchText,
  (part) => `${part}'s`,
  (part) => `${part.toUpperCase().normalize('NFD')}’S`,
  (part) => `${part}s`,
);

const contextArbitrary = fc.constantFrom(
  '# arrived late.',
  'saw the # today and will call',
  'Works at # on Monday',
  '(#) 20 mg',
  'the # scale was 12',
  'a # disse que não dorme',
  'habló con # en la sesión',
  'user #_99 and #@example.org',
  '"#"\n- in #',
);

const caseArbitrary = fc
  .record({
    parts: fc.array(namePartArbitrary, { minLength: 3, maxLength: 5 }),
    joiner: fc.constantFrom(' ', '-', ' de ', " O'"),
    mentions: fc.array(fc.tuple(fc.nat(), spellingArbitrary, contextArbitrary), {
      minLength: 1,
      maxLength: 6,
    }),
  })
  .map(({ parts, joiner, mentions }) => ({
    parts,
    patient: buildMaskingPatient({ preferredName: parts[0], fullName: parts.slice(1).join(joiner) }),
    text: mentions
      .map(([index, spell, context]) => context.replaceAll('#', spell(parts[index % parts.length] ?? '')))
      .join(' '),
  }));

function listSurvivingParts(text: string, parts: string[]): string[] {
  return parts.filter((part) => normalizeSearchText(text).includes(normalizeSearchText(part)));
}

it('maskIdentifiers leaves no part of the patient name in any case, accent form or possessive', () => {
  fc.assert(
    fc.property(caseArbitrary, ({ text, patient, parts }) => {
      expect(listSurvivingParts(maskIdentifiers(text, patient).maskedText, parts)).toEqual([]);
    }),
    PARAMETERS,
  );
});

it('maskPatientNames leaves no part of the patient name', () => {
  fc.assert(
    fc.property(caseArbitrary, ({ text, patient, parts }) => {
      expect(listSurvivingParts(maskPatientNames(text, patient), parts)).toEqual([]);
    }),
    PARAMETERS,
  );
});

describe('for shuffled words of the labelled notes', () => {
  const shuffledNoteArbitrary = fc
    .constantFrom(...listLabelledNotes())
    .chain(({ text, patient }) =>
      fc.shuffledSubarray(text.split(' ')).map((words) => ({ text: words.join(' '), patient })),
    );

  it('maskPatientNames accepts the output of maskIdentifiers', () => {
    fc.assert(
      fc.property(shuffledNoteArbitrary, ({ text, patient }) => {
        const { maskedText } = maskIdentifiers(text, patient);

        expect(maskPatientNames(maskedText, patient)).toBe(maskedText);
      }),
      PARAMETERS,
    );
  });

  it('the replacements list exactly the placeholders in maskedText', () => {
    fc.assert(
      fc.property(shuffledNoteArbitrary, ({ text, patient }) => {
        const { maskedText, replacements } = maskIdentifiers(text, patient);

        expect(new Set(replacements.map(({ placeholder }) => placeholder))).toEqual(
          new Set(maskedText.match(/\[[^\]]*\]/g)),
        );
      }),
      PARAMETERS,
    );
  });
});
