import { readSpreadsheet } from './readSpreadsheet';
import { MAX_FILE_BYTE_COUNT } from './spreadsheet';

const HEADERS = ['Nome', 'Valor'];
const CELL_ROWS = [
  ['Conceição, João', '180,50'],
  ['Inês Araújo', '120'],
];
const LIST = 'Nome;Valor\nConceição, João;180,50\nInês Araújo;120\n';

function readCells(content: string | Buffer) {
  const result = readSpreadsheet(Buffer.from(content));
  if (result.status === 'refused') return result.refusal.title;
  return [result.spreadsheet.headers, ...result.spreadsheet.rows.map((row) => row.cells)];
}

function createList(rowCount: number) {
  return `Name\n${'Ana\n'.repeat(rowCount)}`;
}

describe('readSpreadsheet', () => {
  it.each([
    ['UTF-8', Buffer.from(LIST)],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${LIST}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${LIST}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${LIST}`, 'utf16le').swap16()],
    ['UTF-16LE without a byte order mark', Buffer.from(LIST, 'utf16le')],
    ['Windows-1252', Buffer.from(LIST, 'latin1')],
  ])('decodes %s', (_, bytes) => {
    expect(readCells(bytes)).toEqual([HEADERS, ...CELL_ROWS]);
  });

  it('decodes a Windows-1252 list that is too short for chardet', () => {
    expect(readCells(Buffer.from('Nome\nJosé Muñoz', 'latin1'))).toEqual([['Nome'], ['José Muñoz']]);
  });

  it('decodes a Windows-1252 list whose only accent is its last byte', () => {
    expect(readCells(Buffer.from('Nome\nJosé', 'latin1'))).toEqual([['Nome'], ['José']]);
  });

  it('decodes the curly apostrophe and the euro sign of Windows-1252', () => {
    const bytes = Buffer.from('Name,Fee\nSean O\x92Brien and the others,\x8060', 'latin1');

    expect(readCells(bytes)[1]).toEqual(['Sean O’Brien and the others', '€60']);
  });

  it.each(['utf8', 'latin1'] as const)('decodes a single %s accent after 100 KB of English', (encoding) => {
    const text = `Name,Notes\n${'Ann,Referred for the treatment of anxiety in the spring\n'.repeat(2_000)}José,`;

    expect(readCells(Buffer.from(text, encoding)).at(-1)).toEqual(['José', '']);
  });

  it.each([
    ['tabs', LIST.replaceAll(';', '\t')],
    ['pipes', LIST.replaceAll(';', '|')],
    ['commas and spaces before quotes', 'Nome, Valor\n"Conceição, João", "180,50"\n Inês Araújo , 120'],
    ['CR line endings', LIST.replaceAll('\n', '\r')],
    ['mixed line endings', LIST.replace('\n', '\r\n')],
    ['a sep= line', `sep=;\n${LIST}`],
    ['titles that contain commas', `Clínica Aurora, São Paulo, SP\nPacientes\n\n${LIST}`],
    ['a label that is also a column name', `Nome;Dra. Marsh\n${LIST}`],
    ['empty rows', LIST.replaceAll('\n', '\n;\n  \n')],
  ])('reads a file with %s', (_, text) => {
    expect(readCells(text)).toEqual([HEADERS, ...CELL_ROWS]);
  });

  it('keeps the commas in a list of one column', () => {
    expect(readCells('Patients\nName\nDuarte, Helena')).toEqual([['Name'], ['Duarte, Helena']]);
  });

  it('keeps the first row of a list without a header', () => {
    expect(readCells('Ana Lima,Active\nRui Lopes,Active')).toEqual([
      null,
      ['Ana Lima', 'Active'],
      ['Rui Lopes', 'Active'],
    ]);
  });

  it('numbers rows as a spreadsheet app does', () => {
    const result = readSpreadsheet(Buffer.from('My list\n\nName,Notes\nAna,"One\nTwo"\n\nRui,'));

    expect(result).toMatchObject({ spreadsheet: { rows: [{ rowNumber: 4 }, { rowNumber: 6 }] } });
  });

  it('reads a list of exactly 5,000 rows', () => {
    expect(readCells(createList(5_000))).toHaveLength(5_001);
  });

  it.each([
    ['an .xlsx file', 'PK\x03\x04', 'Save it as CSV first'],
    ['an .xls file', Buffer.from([0xd0, 0xcf, 0x11, 0xe0]), 'Save it as CSV first'],
    ['a vCard', 'BEGIN:VCARD\nFN:Ana', 'This is a contact card file'],
    ['a PDF', '%PDF-1.7\n1 0 obj', 'This isn’t a readable CSV file'],
    ['an image', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'This isn’t a readable CSV file'],
    ['an empty file', '', 'This file has no patients'],
    ['a header without rows', 'Name,Phone\n', 'This file has no patients'],
    ['an unclosed quote', 'Name,Notes\nAna,"Calm\nRui,Tired', 'Row 2 has a stray quotation mark'],
    ['5,001 rows', createList(5_001), 'This list is too long'],
    ['501 columns', `Name${',x'.repeat(500)}\nAna`, 'This list has too many columns'],
    ['a file over 5 MB', Buffer.alloc(MAX_FILE_BYTE_COUNT + 1, 'a'), 'This file is too large'],
  ])('refuses %s', (_, content, expectedTitle) => {
    expect(readCells(content)).toBe(expectedTitle);
  });
});
