import type { Replacement } from '../masking/maskingResult';
import { restorePlaceholders } from './restorePlaceholders';

const REPLACEMENTS: Replacement[] = [
  { placeholder: '[patient]', originalText: 'Marta', kind: 'patient' },
  { placeholder: '[person 1]', originalText: 'Rhea', kind: 'person' },
  { placeholder: '[person 1]', originalText: 'Rhea Tsosie', kind: 'person' },
  { placeholder: '[organization 1]', originalText: 'A$& Co', kind: 'organization' },
];

it.each([
  ['[person 1] works at [organization 1].', 'Rhea Tsosie works at A$& Co.'],
  ['[Person 1] rang.', 'Rhea Tsosie rang.'],
  ['[person 7] rang.', '[person 7] rang.'],
])('restores "%s" as "%s"', (text, expectedText) => {
  expect(restorePlaceholders(text, REPLACEMENTS, 'en')).toBe(expectedText);
});

it.each([
  [
    'en',
    '[patient] slept. [Patient] ate, and [patient]’s mood rose.',
    'The patient slept. The patient ate, and the patient’s mood rose.',
  ],
  ['en', 'Plan:\n- [patient] will walk', 'Plan:\n- The patient will walk'],
  ['en', 'The [patient] met Ms. [patient].', 'The patient met the patient.'],
  ['en', 'The client [patient] is calm.', 'The patient is calm.'],
  ['en', 'The patient, [patient], is calm.', 'The patient is calm.'],
  ['pt', '[patient] falou da mãe do [patient].', 'O paciente falou da mãe do paciente.'],
  ['pt', 'A [patient] saiu. De [patient], nada.', 'A paciente saiu. Do paciente, nada.'],
  ['es', 'Se pidió a [patient] el diario de [patient].', 'Se pidió al paciente el diario del paciente.'],
  ['es', 'La paciente [patient] llegó.', 'La paciente llegó.'],
] as const)('words [patient] in %s: "%s"', (language, text, expectedText) => {
  expect(restorePlaceholders(text, REPLACEMENTS, language)).toBe(expectedText);
});
