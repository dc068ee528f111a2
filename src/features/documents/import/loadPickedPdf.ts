import { isDiskFullError } from '../../../database/databaseErrors';
import { checkPdfBytes, checkPdfSize } from '../../../domain/pdfFile';
import type { PickedFile } from '../../../services/FilePickerService';
import type { FileService } from '../../../services/FileService';
import type { ImportRefusal } from './importOutcome';

export interface LoadedPdf {
  bytes: Uint8Array;
  base64: string;
  contentHash: string;
}

type LoadResult = { pdf: LoadedPdf } | { refusal: ImportRefusal };

async function readPickedPdf(files: FileService, file: PickedFile): Promise<LoadResult> {
  const reportedSizeRefusal = file.byteCount === null ? null : checkPdfSize(file.byteCount);
  if (reportedSizeRefusal) return { refusal: reportedSizeRefusal };

  // The provider's size can be missing or wrong, so the copy is measured before it is read into memory.
  const uri = await file.createLocalCopy();
  const sizeRefusal = checkPdfSize(await files.getByteCount(uri));
  if (sizeRefusal) return { refusal: sizeRefusal };

  const bytes = await files.readBytes(uri);
  const refusal = checkPdfBytes(bytes);
  if (refusal) return { refusal };
  const [base64, contentHash] = await Promise.all([files.readBase64(uri), files.computeHash(bytes)]);
  return { pdf: { bytes, base64, contentHash } };
}

/** Reads a picked file into memory and deletes its unencrypted copies. Never rejects. */
export async function loadPickedPdf(files: FileService, file: PickedFile): Promise<LoadResult> {
  try {
    return await readPickedPdf(files, file);
  } catch (error) {
    return { refusal: isDiskFullError(error) ? 'diskFull' : 'copyFailed' };
  } finally {
    await deletePickedCopies([file]);
  }
}

/** A copy that cannot be deleted now is deleted at the next launch. */
export async function deletePickedCopies(pickedFiles: readonly PickedFile[]): Promise<void> {
  await Promise.allSettled(pickedFiles.map((file) => file.deleteCopies()));
}
