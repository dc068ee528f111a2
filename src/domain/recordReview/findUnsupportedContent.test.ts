import { findUnsupportedContent } from './findUnsupportedContent';

function listFlags(sectionText: string, notesText: string): string[] {
  return findUnsupportedContent(sectionText, notesText).map(({ kind, text }) => `${kind}: ${text}`);
}

it.each([
  ['Slept 2 hours.', 'slept two hours'],
  ['Slept twenty-three hours.', 'slept 23h'],
  ['Takes 150 mg.', 'takes one fifty in the morning'],
  ['Takes 2.5 mg and walks 10,000 steps.', 'takes 2,5mg and walks ten thousand steps'],
  ['Sleeps 7.5 hours, twice a week.', 'sleeps seven and a half hours 2x a week'],
  ['PHQ-9 was 14 at 9:00.', 'phq was 14 at 9am'],
  ['1. Diary\n2. One of the first steps', 'diary and steps'],
  ['Dorme 23 horas há 150 dias.', 'ela dorme vinte e três horas há cento e cinquenta dias'],
  ['Falou dos filhos com uma amiga.', 'falou com amiga sobre os filhos'],
  ['Duerme treinta y dos horas.', 'el paciente duerme 32 horas'],
  ['Said "I can’t cope... at all."', 'she said i cant cope with it at all'],
  ['The patient’s and the parents’ views differ.', 'views differ'],
  ['Takes Sertraline.', 'on zoloft'],
  ['Usa fluoxetina.', 'ela usa fluoxetine'],
  ['Denies suicidal ideation and self-harm.', 'denies SI, no cutting'],
  ['Nega ideação suicida.', 'não pensa em se matar'],
  ['Reads a magazine at a concert in April.', 'reads'],
])('accepts "%s" for the notes "%s"', (sectionText, notesText) => {
  expect(listFlags(sectionText, notesText)).toEqual([]);
});

it.each([
  ['Slept 3 hours.', 'slept 13 hours', ['number: 3']],
  ['Takes 2.5 mg.', 'takes 25 mg for 2 or 5 days', ['number: 2.5']],
  ['Return in three weeks.', 'return soon', ['number: three']],
  ['Faltou 2 vezes.', 'falou dos filhos e não veio', ['number: 2']],
  ['Said “I am 100% fine”.', 'said she was fine', ['quotation: “I am 100% fine”']],
  ["Feels 'utterly lost'.", 'feels lost', ["quotation: 'utterly lost'"]],
  ['Takes citalopram 20 mg.', 'takes escitalopram', ['medication: citalopram', 'number: 20']],
  ['Takes quazepam.', 'takes pills', ['medication: quazepam']],
  ['No suicidal ideation or self-harm.', 'low mood', ['risk: suicidal', 'risk: self-harm']],
  ['Denies SI.', 'low mood', ['risk: SI']],
  ['Niega ideación suicida.', 'dice que si duerme está mejor', ['risk: suicida']],
  ['Histórico de abuso e automutilação.', 'ela não dorme', ['risk: abuso', 'risk: automutilação']],
  [
    'Met [person 4] and [pessoa 2] [sic].',
    'met [person 4]',
    ['placeholder: [person 4]', 'placeholder: [pessoa 2]'],
  ],
])('flags "%s" for the notes "%s"', (sectionText, notesText, expectedFlags) => {
  expect(listFlags(sectionText, notesText)).toEqual(expectedFlags);
});

it('returns offsets into a section with decomposed accents', () => {
  expect(findUnsupportedContent('Cafe\u0301 at 5', 'cafe')).toEqual([
    { start: 9, end: 10, text: '5', kind: 'number' },
  ]);
});
