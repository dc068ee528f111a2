import { createGeneratedRecordValues } from './recordForm';

const REPLACEMENTS = [
  { placeholder: '[patient]', originalText: 'Helena', kind: 'patient' },
  { placeholder: '[person 1]', originalText: 'Marta', kind: 'person' },
] as const;

function createValues(sourceText: string, summary: string) {
  return createGeneratedRecordValues(
    { template: 'SOAP', sourceText, replacements: REPLACEMENTS },
    { sections: { Summary: summary }, model: 'model-1' },
  );
}

it('restores the placeholders that were sent', () => {
  const { sections } = createValues('[patient] met with [person 1].', '[patient] saw [person 1].');

  expect(sections).toEqual({ Summary: 'The patient saw Marta.' });
});

it('leaves a placeholder that was deleted before sending', () => {
  const { sections } = createValues('[patient] met with a friend.', 'Saw [person 1].');

  expect(sections).toEqual({ Summary: 'Saw [person 1].' });
});

it('words [patient] in the language of the notes', () => {
  const { sections } = createValues('[patient] não dormiu, ela disse.', '[patient] não dormiu.');

  expect(sections.Summary).toMatch(/paciente não dormiu/i);
});

it('makes a free summary of a reply without the template’s sections', () => {
  expect(createValues('Slept well.', 'Slept well.').template).toBe('FREE');
});
