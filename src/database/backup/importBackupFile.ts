import type { PickedFile } from '../../services/FilePickerService';
import type { Services } from '../../services/Services';
import { generateFileName } from '../databaseFiles';
import { BackupError } from './BackupError';
import { isPossibleBackupSize } from './backupFormat';

function assertBackupSize(byteCount: number): void {
  if (!isPossibleBackupSize(byteCount))
    throw new BackupError('notBackup', `byteCount ${byteCount} is not a positive multiple of the page size`);
}

/** Copies the picked file to a scratch file and returns its name. The caller deletes it. */
export async function importBackupFile(
  { sqlite, files, random }: Pick<Services, 'sqlite' | 'files' | 'random'>,
  pickedFile: PickedFile,
): Promise<string> {
  try {
    if (pickedFile.byteCount !== null) assertBackupSize(pickedFile.byteCount);
    const uri = await pickedFile.createLocalCopy();
    assertBackupSize(await files.getByteCount(uri));
    const fileName = generateFileName(random, 'scratch');
    await sqlite.importFile(uri, fileName);
    return fileName;
  } finally {
    // The next launch deletes a copy that remains.
    await Promise.allSettled([pickedFile.deleteCopies()]);
  }
}
