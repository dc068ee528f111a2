import { buildMaskingPatient } from '../../../test/masking/buildMaskingPatient';
import { listLabelledNotes } from '../../../test/masking/labelledNotes';
import { maskIdentifiers, type MaskingPatient } from './maskIdentifiers';

function getMaskedText(text: string, fields: Partial<MaskingPatient> = {}): string {
  return maskIdentifiers(text, buildMaskingPatient(fields)).maskedText;
}

describe('the patient name', () => {
  it.each([
    ['Marta Okafor', 'Marta Okafor arrived.', '[patient] arrived.'],
    ['Marta Okafor', 'MARTA’s sleep; Ms okafor agreed.', '[patient]’s sleep; Ms [patient] agreed.'],
    ['José Muñoz', 'jose and Sr. MUNOZ', '[patient] and Sr. [patient]'],
    ["Sean O'Rourke", 'saw O’Rourke, then ORourke', 'saw [patient], then [patient]'],
    ['Ana da Silva', 'falei da Silva e de Ana da Silva', 'falei da [patient] e de [patient]'],
    ['Ana Lee', 'Ana ate a banana and fell asleep.', '[patient] ate a banana and fell asleep.'],
    ['Ximena Duval', 'Xime and XD, typed as Ximnea', '[patient] and [patient], typed as [patient]'],
    ['田中 太郎', '今日は田中太郎さんが来た', '今日は[patient]さんが来た'],
    ['Анна Петрова', 'анна пришла', '[patient] пришла'],
  ])('masks %s in "%s"', (fullName, text, expectedText) => {
    expect(getMaskedText(text, { fullName })).toBe(expectedText);
  });

  it.each([
    ['Will Long', 'Will says he will try. Long pause.', '[patient] says he will try. Long pause.'],
    ['Hope Price', 'hope said she lost hope at the price', '[patient] said she lost hope at the price'],
    ['Faith Ade', 'faith is doubting her faith', '[patient] is doubting her faith'],
    ['An Do', 'An Do will do an exercise.', '[patient] will do an exercise.'],
    ['May Chen', 'May moved house in May.', '[patient] moved house in May.'],
    ['Clara Dias', 'a clara teve uma ideia clara há 3 dias', 'a [patient] teve uma ideia clara há 3 dias'],
    [
      'Tom Beck',
      'Beck scored 20 on the Beck Depression Inventory.',
      '[patient] scored 20 on the Beck Depression Inventory.',
    ],
  ])('keeps the ordinary use of %s in "%s"', (fullName, text, expectedText) => {
    expect(getMaskedText(text, { fullName })).toBe(expectedText);
  });

  it('masks the preferred name', () => {
    expect(getMaskedText('Tuca was calm.', { preferredName: 'Tuca' })).toBe('[patient] was calm.');
  });

  it.each([
    ['Denise Okafor rang about Marta.', '[person 1] rang about [patient].'],
    ['Her mother Mrs Okafor rang.', 'Her mother Mrs [person 1] rang.'],
  ])('treats the relative in "%s" as another person', (text, expectedText) => {
    expect(getMaskedText(text)).toBe(expectedText);
  });
});

describe('stored fields', () => {
  it.each([
    [
      { emergencyContact: 'Comfort Ade (aunt)' },
      'comfort offered no comfort',
      '[person 1] offered no comfort',
    ],
    [{ birthDate: '1991-04-17' }, 'form says 17 4 91', 'form says [date 1]'],
    [{ phone: '55 50 13 21' }, 'try 55 50 13 21 later', 'try [phone 1] later'],
  ])('masks %j', (fields, text, expectedText) => {
    expect(getMaskedText(text, fields)).toBe(expectedText);
  });
});

describe('other identifiers', () => {
  it.each([
    ['Call (415) 555-0132 or +44 7700 900412.', 'Call [phone 1] or [phone 2].'],
    ['cell is four one five double five five oh one three two', 'cell is [phone 1]'],
    ['o zap dela é nove cinco cinco cinco cinco zero um meia oito', 'o zap dela é [phone 1]'],
    ['Write to a.b+c@mail.example.org.', 'Write to [email 1].'],
    ['send it to jo dot tran at gmail dot com today', 'send it to [email 1] today'],
    ['su correo es luz punto roa arroba hotmail punto com', 'su correo es [email 1]'],
    ['See https://example.org/a?b=1, or @night.owl.', 'See [link 1], or [link 2].'],
    ['Member ID XJQ555019283, CPF 123.456.789-09.', 'Member ID [id 1], CPF [id 2].'],
    ['Moved to 14 Larkspur Close, Flat 2 last year.', 'Moved to [address 1] last year.'],
    ['Mora na Rua das Acácias, 215, ap 302 com a mãe.', 'Mora na [address 1] com a mãe.'],
    ['Seen 3/14/2026, 2026-03-15 and on 22/12.', 'Seen [date 1], [date 2] and on [date 3].'],
    ['born october first nineteen ninety five', 'born [date 1]'],
    ['la cita es el veintidós de marzo de 2027', 'la cita es el [date 1]'],
    [
      'Works at Target; son goes to Fenwick Academy.',
      'Works at [organization 1]; son goes to [organization 2].',
    ],
    ['ela trabalha na construtora ipê branco', 'ela trabalha na [organization 1]'],
    [
      'she moved to beaverton with her boyfriend tavita',
      'she moved to [place 1] with her boyfriend [person 1]',
    ],
    [
      'Brother Frank had a frank talk with Dr. Beck.',
      'Brother [person 1] had a frank talk with Dr. [person 2].',
    ],
    ['She worries about Tavita’s anxiety.', 'She worries about [person 1]’s anxiety.'],
    ['Ela disse que a terapia de João acabou.', 'Ela disse que a terapia de [person 1] acabou.'],
    ['He takes Tavita to school.', 'He takes [person 1] to school.'],
    ['ele é motorista da viação cometa', 'ele é motorista da [organization 1]'],
    ['Ela viu o Valdir na Localiza.', 'Ela viu o [person 1] na [organization 1].'],
    ['she attends grace baptist church', 'she attends [organization 1]'],
  ])('masks "%s"', (text, expectedText) => {
    expect(getMaskedText(text)).toBe(expectedText);
  });

  it.each([
    'PHQ-9 14, pain 6/10, BP 148/92, on call 24/7.',
    'Taper sertraline 150-100-50 mg, then Zyban 150 mg.',
    'Scores were 18 14 12 9 from 2019-2021. CPT 90837, F41.1.',
    'Asperger’s, the Hamilton scale and Wise Mind, since March 2024.',
    'owes $1,250,000 and it is a 20 minute drive',
    'fissura oito de dez e medo de sair na rua com a mãe',
    'Inventario de Beck 24, síndrome de Tourette.',
    'Gave the California Verbal Learning Test and the Toronto Alexithymia Scale.',
    'Hoy el Test de la Familia de Porot fue normal.',
    'She takes Zoloft 50 mg and Zepbound.',
    'Fasted on Yom Kippur, and read up on the Four Horsemen.',
    'Reason for Referral:\nDifficulty With Concentration, back @ work, calm @home.',
    '',
  ])('keeps "%s"', (text) => {
    expect(getMaskedText(text)).toBe(text);
  });
});

describe('placeholders', () => {
  it('gives every mention of one person the same placeholder', () => {
    expect(maskIdentifiers('Rhea Tsosie rang. Later rhea and Dario came.', buildMaskingPatient())).toEqual({
      maskedText: '[person 1] rang. Later [person 1] and [person 2] came.',
      replacements: [
        { placeholder: '[person 1]', originalText: 'Rhea Tsosie', kind: 'person' },
        { placeholder: '[person 1]', originalText: 'rhea', kind: 'person' },
        { placeholder: '[person 2]', originalText: 'Dario', kind: 'person' },
      ],
      candidates: [],
    });
  });

  it.each([
    ['Mrs Kowalski and her son Adam Kowalski', 'Mrs [person 1] and her son [person 2]'],
    ['Dr. Sam Patel rang. Dr. Patel agrees.', 'Dr. [person 1] rang. Dr. [person 1] agrees.'],
  ])('joins a titled surname to a full name only with the same title in "%s"', (text, expectedText) => {
    expect(getMaskedText(text)).toBe(expectedText);
  });

  it('skips a number that the text already uses', () => {
    expect(getMaskedText('[person 1] met Dario.')).toBe('[person 1] met [person 2].');
  });

  it('offers an uncertain name as a candidate', () => {
    const { candidates } = maskIdentifiers(
      'She misses the old Lantern Club crowd. The Anchor closed.',
      buildMaskingPatient(),
    );

    expect(candidates).toEqual([{ text: 'Anchor', kind: 'person' }]);
  });
});

describe('the labelled notes', () => {
  const results = listLabelledNotes().map((note) => ({
    ...note,
    ...maskIdentifiers(note.text, note.patient),
  }));
  const getShare = (outcomes: boolean[]): number => outcomes.filter(Boolean).length / outcomes.length;

  it('have at least 90% of their identifiers replaced', () => {
    const outcomes = results.flatMap(({ identifiers, replacements }) =>
      identifiers.map(({ text }) => replacements.some(({ originalText }) => originalText.includes(text))),
    );

    expect(getShare(outcomes)).toBeGreaterThanOrEqual(0.9);
  });

  it('keep at least 95% of their clinical content', () => {
    const outcomes = results.flatMap(({ preserved, maskedText }) =>
      preserved.map((text) => maskedText.includes(text)),
    );

    expect(getShare(outcomes)).toBeGreaterThanOrEqual(0.95);
  });
});
