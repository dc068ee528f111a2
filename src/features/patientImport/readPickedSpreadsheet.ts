import type * as SpreadsheetReader from '../../domain/patientImport/readSpreadsheet';
import {
  FILE_TOO_LARGE,
  MAX_FILE_BYTE_COUNT,
  type SpreadsheetResult,
} from '../../domain/patientImport/spreadsheet';
import type { PickedFile } from '../../services/FilePickerService';
import type { FileService } from '../../services/FileService';

/** Evaluates papaparse and chardet on first use. Metro evaluates a static import at startup. */
function loadSpreadsheetReader(): typeof SpreadsheetReader {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run `import()`.
  return require('../../domain/patientImport/readSpreadsheet') as typeof SpreadsheetReader;
}

/** Deletes the unencrypted copy of `file` in every outcome. */
export async function readPickedSpreadsheet(
  files: FileService,
  file: PickedFile,
): Promise<SpreadsheetResult> {
  const tooLargeResult: SpreadsheetResult = { status: 'refused', refusal: FILE_TOO_LARGE };
  try {
    if ((file.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) return tooLargeResult;
    const uri = await file.createLocalCopy();
    // Some providers report no size, so the copy is measured before it is loaded into memory.
    if ((await files.getByteCount(uri)) > MAX_FILE_BYTE_COUNT) return tooLargeResult;
    return loadSpreadsheetReader().readSpreadsheet(await files.readBytes(uri));
  } finally {
    await file.deleteCopies();
  }
}
