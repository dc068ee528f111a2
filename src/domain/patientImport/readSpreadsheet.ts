import Papa from 'papaparse';
import { decodeText } from './decodeText';
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from './findHeaderIndex';
import { qualifyRelativeHeaders } from './matchHeader';
import {
  FILE_TOO_LARGE,
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
  type FileRefusal,
  type SpreadsheetResult,
  type SpreadsheetRow,
} from './spreadsheet';

const HEADER_SEARCH_LENGTH = 20_000;

// ZIP holds .xlsx, .ods and .numbers. The second is the compound file of .xls.
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const OTHER_FORMAT_START = /^\s*(?:%PDF-|\{\\rtf|<[?!a-z]|\[?\s*\{\s*")/i;
// Control characters other than tab and line feed, the zero-width space, and a byte order mark inside the text.
const INVISIBLE_CHARACTERS = /[\x00-\x08\x0B-\x1F\x7F-\x9F\u200B\uFEFF]/g;

const REFUSALS = {
  workbook: {
    title: 'Save it as CSV first',
    message: [
      'This file is a spreadsheet workbook.\n',
      'Excel: File › Save As › CSV UTF-8',
      'Numbers: File › Export To › CSV',
      'Google Sheets: File › Download › CSV',
    ].join('\n'),
  },
  contactCard: {
    title: 'This is a contact card file',
    message:
      'Import the cards into Google Contacts or Outlook, export them from there as CSV, then choose that file.',
  },
  notCsv: {
    title: 'This isn’t a readable CSV file',
    message: 'Open your list in a spreadsheet app, save it as CSV UTF-8, then choose that file.',
  },
  empty: { title: 'This file has no patients', message: 'Choose a file with one patient in each row.' },
  tooManyRows: {
    title: 'This list is too long',
    message: 'The limit is 5,000 rows. Split the list into smaller files and import each one.',
  },
  tooManyColumns: {
    title: 'This list has too many columns',
    message: `The limit is ${MAX_COLUMN_COUNT}. Delete the columns that you don’t need, then try again.`,
  },
} satisfies Record<string, FileRefusal>;

function refuseFile(refusal: FileRefusal): SpreadsheetResult {
  return { status: 'refused', refusal };
}

/** Papa guesses from the header line alone, because titles and decimal commas in other lines mislead it. */
function guessDelimiter(text: string): string {
  const start = text.trimStart().slice(0, HEADER_SEARCH_LENGTH);
  const lines = start
    .split('\n')
    .filter((line) => /\p{L}/u.test(line))
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((line) => Papa.parse<string[]>(line));
  const headerLine = lines[findHeaderIndex(lines.map((line) => line.data[0] ?? []))];
  if (!headerLine) return Papa.parse(start, { skipEmptyLines: true }).meta.delimiter;
  // In a list of one column, the comma of "Duarte, Helena" is part of the value.
  return headerLine.data[0]?.length === 1 ? '\t' : headerLine.meta.delimiter;
}

/** Papa supports one line ending for each file, and an edited file can mix them. */
function normalizeText(text: string): string {
  return text
    .replace(/\r\n?|\v/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replaceAll('\u00A0', ' ');
}

/** Papa treats a quote as plain text when a space precedes it. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

/** Stops at the first damaged row, or as soon as the row limit is certain to be exceeded. */
function parseRows(text: string): { rows: SpreadsheetRow[]; damagedRowNumber: number | null } {
  const delimiter = guessDelimiter(text);
  const rows: SpreadsheetRow[] = [];
  let rowNumber = 0;
  let damagedRowNumber: number | null = null;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber++;
      const cells = data.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) rows.push({ rowNumber, cells });
      if (errors.length > 0) damagedRowNumber = rowNumber;
      if (errors.length > 0 || rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) parser.abort();
    },
  });
  return { rows, damagedRowNumber };
}

export function readSpreadsheet(bytes: Uint8Array): SpreadsheetResult {
  if (bytes.length > MAX_FILE_BYTE_COUNT) return refuseFile(FILE_TOO_LARGE);
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte)))
    return refuseFile(REFUSALS.workbook);

  const text = decodeText(bytes);
  if (text.includes('\0') || OTHER_FORMAT_START.test(text.slice(0, 100))) return refuseFile(REFUSALS.notCsv);
  if (/^\s*BEGIN:VCARD/i.test(text)) return refuseFile(REFUSALS.contactCard);

  const { rows, damagedRowNumber } = parseRows(normalizeText(text));
  if (damagedRowNumber !== null) {
    return refuseFile({
      title: `Row ${damagedRowNumber} has a stray quotation mark`,
      message: 'The rows after it can’t be told apart. Remove the mark, save the file and try again.',
    });
  }
  if (rows.some((row) => row.cells.length > MAX_COLUMN_COUNT)) return refuseFile(REFUSALS.tooManyColumns);

  const headerIndex = findHeaderIndex(rows.map((row) => row.cells));
  const dataRows = rows.slice(headerIndex + 1);
  if (dataRows.length === 0) return refuseFile(REFUSALS.empty);
  if (dataRows.length > MAX_ROW_COUNT) return refuseFile(REFUSALS.tooManyRows);
  const headerRow = rows[headerIndex];
  const headers = headerRow
    ? qualifyRelativeHeaders(headerRow.cells, rows[headerIndex - 1]?.cells ?? [])
    : null;
  return { status: 'read', spreadsheet: { headers, rows: dataRows } };
}
