import fc from 'fast-check';
import { buildPatient } from '../../../test/builders';
import { maskIdentifiers } from '../../domain/masking/maskIdentifiers';
import type { AiProvider } from '../../domain/settings';
import { AI_PROVIDERS } from '../../domain/structuring/aiConnection';
import { prepareOutgoingText } from '../../domain/structuring/outgoingText';
import { createHttpStructuringService } from './createHttpStructuringService';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 400 };

function removeAccents(text: string) {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

// These syllables form no word of the three languages, and none of the request's fixed text.
const namePart = fc
  .tuple(
    fc.constantFrom('Zo', 'Kré', 'Vlu', 'Ñaq', 'Íx', 'Thra', 'Çuz'),
    fc.array(fc.constantFrom('qua', 'zé', 'vik', 'jõ', 'xu', 'kür'), { minLength: 1, maxLength: 3 }),
  )
  .map(([first, rest]) => first + rest.join(''));

const changeSpelling = fc.constantFrom<(name: string) => string>(
  (name) => name,
  (name) => name.toLowerCase(),
  (name) => name.toUpperCase(),
  (name) => name.normalize('NFD'),
  removeAccents,
);

const sentencePattern = fc.constantFrom(
  'NAME slept better.',
  'spoke with NAME about work',
  'NAME’s mood improved.',
  "Reviewed NAME's diary.",
  'Sessão com NAME, relatou ansiedade.',
  'hoy NAME dijo que durmió mejor',
  'Mother said "NAME is calmer".',
  '(NAME) arrived late;',
  'Plan:\n-NAME keeps the diary.',
  'Met with the couple/NAME.',
);

const scenario = fc
  .record({
    parts: fc.array(namePart, { minLength: 1, maxLength: 4 }),
    separator: fc.constantFrom(' ', '-', ' de '),
    preferredName: namePart,
  })
  .chain(({ parts, separator, preferredName }) => {
    const fullName = parts.join(separator);
    const sentence = fc
      .tuple(sentencePattern, fc.constantFrom(fullName, preferredName, ...parts), changeSpelling)
      .map(([pattern, name, spell]) => pattern.replace('NAME', spell(name)));
    return fc.record({
      patient: fc.constant(buildPatient({ fullName, preferredName })),
      nameParts: fc.constant([...parts, preferredName]),
      notes: fc.array(sentence, { minLength: 1, maxLength: 5 }).map((sentences) => sentences.join(' ')),
      typedText: sentence,
    });
  });

async function captureRequest(provider: AiProvider, text: string) {
  const fetch = jest.fn().mockRejectedValue(new Error('No network'));
  const connection = { provider, baseUrl: 'https://ai.example', model: 'model-1', apiKey: 'key' };
  const service = createHttpStructuringService(connection, { fetch });
  await Promise.allSettled([service.structure('SOAP', text, new AbortController().signal)]);
  const [url, { headers, body }] = fetch.mock.lastCall;
  return JSON.stringify([url, headers, body]);
}

function listLeakedParts(requestText: string, nameParts: string[]) {
  const foldedText = removeAccents(requestText).toLowerCase();
  return nameParts.filter((part) => foldedText.includes(removeAccents(part).toLowerCase()));
}

it.each(AI_PROVIDERS)('sends %s no part of a name that is in the notes', async (provider) => {
  await fc.assert(
    fc.asyncProperty(scenario, async ({ patient, nameParts, notes }) => {
      const { text, needsReview } = prepareOutgoingText(maskIdentifiers(notes, patient).maskedText, patient);

      expect(needsReview).toBe(false);
      expect(listLeakedParts(await captureRequest(provider, text), nameParts)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('requires another review, and sends no part of the name, after it is typed back in', async () => {
  await fc.assert(
    fc.asyncProperty(scenario, async ({ patient, nameParts, notes, typedText }) => {
      const editedText = `${maskIdentifiers(notes, patient).maskedText} ${typedText}`;

      const { text, needsReview } = prepareOutgoingText(editedText, patient);

      expect(needsReview).toBe(true);
      expect(listLeakedParts(await captureRequest('gemini', text), nameParts)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
