const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 5_000;
export const MAX_COLUMN_COUNT = 500;

export interface SpreadsheetRow {
  /** From 1, as a spreadsheet app numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface Spreadsheet {
  /** Null when no row has a known column name. */
  headers: string[] | null;
  /** The non-empty rows below the header. */
  rows: SpreadsheetRow[];
}

export interface SpreadsheetColumn {
  columnIndex: number;
  /** The header, or "Column 3" without one. */
  title: string;
  /** The first value of the column. */
  sampleText: string;
}

/** Why a whole file cannot be imported, in the user's words. */
export interface FileRefusal {
  title: string;
  message: string;
}

export type SpreadsheetResult =
  { status: 'read'; spreadsheet: Spreadsheet } | { status: 'refused'; refusal: FileRefusal };

export const FILE_TOO_LARGE: FileRefusal = {
  title: 'This file is too large',
  message: `The limit is ${MAX_FILE_MEGABYTES} MB. Split the list into smaller files and import each one.`,
};

/** Returns the non-empty values of a column. */
export function listColumnValues({ rows }: Spreadsheet, columnIndex: number): string[] {
  return rows.map((row) => row.cells[columnIndex] ?? '').filter((text) => text !== '');
}

/** Returns the columns that hold at least one value. */
export function listFilledColumns({ headers, rows }: Spreadsheet): SpreadsheetColumn[] {
  const columnCount = headers?.length ?? Math.max(0, ...rows.map((row) => row.cells.length));
  return Array.from({ length: columnCount }, (_, columnIndex) => ({
    columnIndex,
    title: headers?.[columnIndex] || `Column ${columnIndex + 1}`,
    sampleText: rows.find((row) => row.cells[columnIndex])?.cells[columnIndex] ?? '',
  })).filter((column) => column.sampleText !== '');
}

/** For a header whose column names are all unknown, which only the user can tell from a patient. */
export function promoteFirstRowToHeader({ rows }: Spreadsheet): Spreadsheet {
  return { headers: rows[0]?.cells ?? [], rows: rows.slice(1) };
}
