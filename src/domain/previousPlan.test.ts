import { getTextEnding } from './previousPlan';

it('starts the ending of a long text at a word', () => {
  expect(getTextEnding(`${'sleeping '.repeat(100)}better.`)).toBe(`…${'sleeping '.repeat(30)}better.`);
});

it('keeps surrogate pairs whole in a text without spaces', () => {
  expect(getTextEnding('𠮷'.repeat(400))).toMatch(/^…𠮷+$/u);
});
