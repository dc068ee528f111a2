import fc from 'fast-check';
import { RECORD_TEMPLATES, TEMPLATE_SECTIONS } from '../clinicalRecord';
import { parseReply } from './parseReply';
import { StructuringError } from './StructuringError';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

it.each([
  ['keys in another case and order', '{"plan":"P","DATA":"D"}', { Data: 'D', Assessment: '', Plan: 'P' }],
  ['a null value', '{"Data":"D","Assessment":null}', { Data: 'D', Assessment: '', Plan: '' }],
  ['a list', '{"Plan":["Diary","Exposure"]}', { Data: '', Assessment: '', Plan: 'Diary\nExposure' }],
  ['a nested object', '{"Data":{"PHQ-9":8}}', { Data: 'PHQ-9: 8', Assessment: '', Plan: '' }],
  [
    'an extra key beside every section',
    '{"Data":"D","Assessment":"A","Plan":"P","language":"en"}',
    { Data: 'D', Assessment: 'A', Plan: 'P' },
  ],
  ['a translated key', '{"Dados":"D","Plan":"P"}', { Summary: 'Dados: D\nPlan: P' }],
  ['invalid JSON', '{"Data": D}', { Summary: '{"Data": D}' }],
  ['prose around an empty object', 'Drew {} on the board.', { Summary: 'Drew {} on the board.' }],
])('parses %s', (_name, replyText, expectedSections) => {
  expect(parseReply('DAP', replyText)).toEqual(expectedSections);
});

it.each(['', ' \n', '{}', '{"Data":"","Assessment":" ","Plan":""}'])('throws blocked for %j', (replyText) => {
  expect(() => parseReply('DAP', replyText)).toThrow(new StructuringError('blocked'));
});

it('returns any section text unchanged, whatever surrounds the object', () => {
  const sectionText = fc.string({ unit: 'binary' }).map((text) => `a${text}z`);
  const sections = fc.record({ Data: sectionText, Assessment: sectionText, Plan: sectionText });
  const wrapper = fc.constantFrom(['', ''], ['```json\n', '\n```'], ['Here it is: ', ' Done.']);

  fc.assert(
    fc.property(sections, wrapper, (expectedSections, [prefix, suffix]) => {
      expect(parseReply('DAP', prefix + JSON.stringify(expectedSections) + suffix)).toEqual(expectedSections);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns the template’s sections or one Summary for any reply with text', () => {
  const key = fc.oneof(fc.constantFrom('Plan', 'Summary', 'data', '__proto__'), fc.string());
  const objectText = fc
    .dictionary(key, fc.jsonValue())
    .map((value) => JSON.stringify({ ...value, Plan: 'text', Summary: 'text' }));
  const replyText = fc.oneof(
    objectText,
    fc.string().map((text) => `text ${text}`),
  );

  fc.assert(
    fc.property(fc.constantFrom(...RECORD_TEMPLATES), replyText, (template, text) => {
      const sections = parseReply(template, text);

      expect([TEMPLATE_SECTIONS[template], ['Summary']]).toContainEqual(Object.keys(sections));
      expect(Object.values(sections).join()).toContain('text');
    }),
    PROPERTY_OPTIONS,
  );
});
