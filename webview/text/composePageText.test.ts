import fc from 'fast-check';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import type { Annotation } from './annotations';
import { composePageText } from './composePageText';

const FONT_SIZE = 10;
const CHARACTER_WIDTH = 5;

/** Horizontal text at a point of the page, whose y axis points up. */
function buildItem(str: string, x: number, y: number, overrides: Partial<TextItem> = {}): TextItem {
  const transform = [FONT_SIZE, 0, 0, FONT_SIZE, x, y];
  const width = str.length * CHARACTER_WIDTH;
  return {
    str,
    dir: 'ltr',
    transform,
    width,
    height: FONT_SIZE,
    fontName: 'f1',
    hasEOL: false,
    ...overrides,
  };
}

function buildColumn(lines: string[], x = 0, y = 700) {
  return lines.map((line, index) => buildItem(line, x, y - 12 * index));
}

function buildField(overrides: Partial<Annotation>): Annotation {
  return { subtype: 'Widget', fieldType: 'Tx', rect: [50, 697, 150, 711], ...overrides };
}

describe('reading order', () => {
  it('orders single lines from top to bottom in any drawing order', () => {
    const items = buildColumn(['One', 'Two', 'Three', 'Four', 'Five']);
    fc.assert(
      fc.property(fc.shuffledSubarray(items, { minLength: items.length }), (shuffledItems) => {
        expect(composePageText(shuffledItems, [])).toBe('One\nTwo\nThree\nFour\nFive');
      }),
      { seed: 5 },
    );
  });

  it('reads one column to its end before the next', () => {
    const items = [...buildColumn(['Left 1', 'Left 2']), ...buildColumn(['Right 1', 'Right 2'], 200)];

    expect(composePageText(items, [])).toBe('Left 1\nLeft 2\n\nRight 1\nRight 2');
  });

  it('separates two columns of prose that are drawn row by row', () => {
    const leftLines = Array.from({ length: 3 }, () => 'worry keeps her awake at night and');
    const rightLines = Array.from({ length: 3 }, () => 'therapy continues each week since');
    const items = [...buildColumn(leftLines), ...buildColumn(rightLines, 200)].sort(
      (first, second) => second.transform[5] - first.transform[5],
    );

    expect(composePageText(items, [])).toBe([...leftLines, ...rightLines].join(' '));
  });

  it('keeps the rows of a table whose cells are sentences', () => {
    const items = [700, 688, 676].flatMap((y) => [
      buildItem('Worry keeps her awake at night', 0, y),
      buildItem('Practice slow breathing in bed', 200, y),
    ]);

    expect(composePageText(items, []).split('\n')).toEqual(
      Array(3).fill('Worry keeps her awake at night Practice slow breathing in bed'),
    );
  });

  it('puts values that are drawn after all the labels beside them', () => {
    const items = [...buildColumn(['Name:', 'Diagnosis:']), ...buildColumn(['Ana', 'Insomnia'], 100)];

    expect(composePageText(items, [])).toBe('Name: Ana\nDiagnosis: Insomnia');
  });

  it('keeps two columns of labels apart', () => {
    const items = [...buildColumn(['Name:', 'Phone:']), ...buildColumn(['Date:', 'City:'], 100)];

    expect(composePageText(items, [])).toBe('Name:\nPhone:\n\nDate:\nCity:');
  });

  it('reads a table row by row', () => {
    const items = [
      buildItem('PHQ-9', 0, 700),
      buildItem('18', 200, 700),
      buildItem('GAD-7', 0, 688),
      buildItem('9', 200, 688),
    ];

    expect(composePageText(items, [])).toBe('PHQ-9 18\nGAD-7 9');
  });

  it('moves a footer that is drawn first to the end', () => {
    expect(composePageText([buildItem('Footer', 0, 30), buildItem('Body', 0, 700)], [])).toBe(
      'Body\n\nFooter',
    );
  });

  it('puts a word that is drawn later into its line', () => {
    const items = [
      buildItem('Feels', 0, 700),
      buildItem('today', 55, 700),
      buildItem('Next', 0, 688),
      buildItem('calm', 30, 700),
    ];

    expect(composePageText(items, [])).toBe('Feels calm today\nNext');
  });

  it('reads a rotated page along its own lines', () => {
    const items = [
      buildItem('Second', 0, 0, { transform: [0, 10, -10, 0, 112, 50] }),
      buildItem('First', 0, 0, { transform: [0, 10, -10, 0, 100, 50] }),
    ];

    expect(composePageText(items, [])).toBe('First\nSecond');
  });

  it('keeps a diagonal watermark out of the lines that it crosses', () => {
    const watermark = buildItem('COPY', 0, 0, { transform: [40, 40, -40, 40, 20, 690] });
    const [first, second] = buildColumn(['Slept well', 'Ate well']);

    expect(composePageText([first, watermark, second], [])).toBe('Slept well\nAte well\n\nCOPY');
  });

  it('reads Hebrew from the right, and Latin words inside it from the left', () => {
    const items = [
      buildItem('עולם', 0, 700),
      buildItem('CBT', 25, 700),
      buildItem('group', 45, 700),
      buildItem('שלום', 75, 700),
    ];

    expect(composePageText(items, [])).toBe('שלום CBT group עולם');
  });
});

describe('line ends', () => {
  it.each([
    [
      'a wrapped sentence',
      ['She reports that her sleep has been', 'better.'],
      'She reports that her sleep has been better.',
    ],
    ['short lines', ['Dr. Berg', 'North Clinic'], 'Dr. Berg\nNorth Clinic'],
    [
      'a list',
      ['The plan for the next weeks has parts', 'a) diary'],
      'The plan for the next weeks has parts\na) diary',
    ],
    ['a hyphenated word', ['Referred for anx-', 'iety'], 'Referred for anxiety'],
    ['a compound with "self"', ['Low self-', 'esteem'], 'Low self-esteem'],
    [
      'a compound that the page also has whole',
      ['A follow-up. Next follow-', 'up'],
      'A follow-up. Next follow-up',
    ],
    ['a hyphen before a digit', ['Scored the PHQ-', '9'], 'Scored the PHQ-9'],
  ])('handles %s', (_description, lines, expectedText) => {
    expect(composePageText(buildColumn(lines), [])).toBe(expectedText);
  });

  it('continues a sentence at the top of the next column', () => {
    const items = [
      ...buildColumn(['Week 1', 'She reports that her sleep has been']),
      ...buildColumn(['better.'], 200),
    ];

    expect(composePageText(items, [])).toBe('Week 1\nShe reports that her sleep has been better.');
  });

  it('reads vertical Japanese that is drawn one character at a time', () => {
    const items = [...buildColumn(['不', '安'], 8), ...buildColumn(['仕', '事'], 0)];

    expect(composePageText(items, [])).toBe('不安\n\n仕事');
  });

  it('joins wrapped Japanese without a space', () => {
    const items = [buildItem('眠れな', 0, 700, { width: 300 }), buildItem('い', 0, 688)];

    expect(composePageText(items, [])).toBe('眠れない');
  });
});

describe('characters', () => {
  it.each([
    ['ﬁrst eﬀort', 'first effort'],
    ['1º m²', '1º m²'],
    ['a\u0000b', 'ab'],
    ['it´s', 'it´s'],
    ['R E P O R T', 'REPORT'],
    ['االكتئاب', 'الاكتئاب'],
    ['חרדה )קלה(', 'חרדה (קלה)'],
  ])('reads %j as %j', (text, expectedText) => {
    expect(composePageText([buildItem(text, 0, 700)], [])).toBe(expectedText);
  });

  it('puts an accent on the letter that is drawn under it', () => {
    expect(composePageText([buildItem('Jos´', 0, 700), buildItem('e', 15, 700)], [])).toBe('José');
  });

  it('reads text that is drawn twice for bold once', () => {
    expect(composePageText([buildItem('Plan', 0, 700), buildItem('Plan', 0.3, 700)], [])).toBe('Plan');
  });

  it('joins the parts of a word that changes font', () => {
    expect(composePageText([buildItem('an', 0, 700), buildItem('xiety', 10, 700)], [])).toBe('anxiety');
  });
});

describe('fields and annotations', () => {
  it.each<[string, Partial<Annotation>, string]>([
    ['a text value', { fieldValue: 'Ana' }, 'Answer: Ana'],
    ['the drawn text of a field without a value', { fieldValue: '', textContent: ['Ana'] }, 'Answer: Ana'],
    [
      'the label of a choice',
      { fieldType: 'Ch', fieldValue: ['w'], options: [{ exportValue: 'w', displayValue: 'Weekly' }] },
      'Answer: Weekly',
    ],
    ['a ticked box', { fieldType: 'Btn', fieldValue: 'Yes', exportValue: 'Yes' }, 'Answer: ☑'],
    [
      'nothing for an unselected radio button',
      { fieldType: 'Btn', fieldValue: '1', buttonValue: '2' },
      'Answer:',
    ],
    ['nothing for a password', { fieldValue: 'secret', password: true }, 'Answer:'],
    ['nothing for a hidden field', { fieldValue: 'internal', hidden: true }, 'Answer:'],
  ])('reads %s', (_description, field, expectedText) => {
    expect(composePageText([buildItem('Answer:', 0, 700)], [buildField(field)])).toBe(expectedText);
  });

  it.each<[string, Partial<Annotation>, string]>([
    ['typed text that exists only as rich text', { richText: { str: 'Ask again' } }, 'Ask again'],
    ['the comment of a shape', { subtype: 'Square', contentsObj: { str: 'Ask again' } }, 'Ask again'],
    ['nothing for hidden typed text', { annotationFlags: 2, contentsObj: { str: 'Ask again' } }, ''],
  ])('reads %s', (_description, overrides, expectedText) => {
    const annotation: Annotation = { subtype: 'FreeText', rect: [0, 697, 100, 711], ...overrides };

    expect(composePageText([], [annotation])).toBe(expectedText);
  });

  it('shows the unchecked box beside a checked one', () => {
    const items = [buildItem('Yes', 15, 700), buildItem('No', 115, 700)];
    const fields = [
      buildField({ fieldType: 'Btn', rect: [0, 698, 10, 708], fieldValue: 'no', buttonValue: 'yes' }),
      buildField({ fieldType: 'Btn', rect: [100, 698, 110, 708], fieldValue: 'no', buttonValue: 'no' }),
    ];

    expect(composePageText(items, fields)).toBe('☐ Yes ☑ No');
  });

  it('puts a long answer below its question', () => {
    const items = [buildItem('Reason', 0, 700), buildItem('Goals', 0, 600)];
    const field = buildField({ rect: [0, 620, 300, 690], fieldValue: 'Worry\rPoor sleep' });

    expect(composePageText(items, [field])).toBe('Reason\n\nWorry\nPoor sleep\n\nGoals');
  });

  it('keeps a note in the margin out of the sentence beside it', () => {
    const items = buildColumn(['She reports that her sleep has been', 'better.']);
    const note: Annotation = {
      subtype: 'FreeText',
      rect: [300, 697, 400, 711],
      contentsObj: { str: 'Ask again' },
    };

    expect(composePageText(items, [note])).toBe('She reports that her sleep has been better.\n\nAsk again');
  });
});
