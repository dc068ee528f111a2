import { createInstructions } from './instructions';

it.each([
  'Use only what the notes say',
  'do not support a section, its value is an empty string',
  'Copy placeholders',
  'in the language of the notes',
])('states the rule "%s"', (rule) => {
  expect(createInstructions('SOAP')).toContain(rule);
});

it('names each key of the template with its meaning', () => {
  expect(createInstructions('BIRP')).toContain(
    '- Behavior: How the patient presented\n- Intervention: What the clinician did\n- Response:',
  );
});
