import { FakeFileService } from '../../../dev/FakeFileService';
import { FILE_TOO_LARGE, MAX_FILE_BYTE_COUNT } from '../../domain/patientImport/spreadsheet';
import { readPickedSpreadsheet } from './readPickedSpreadsheet';

async function createPickedFile(bytes: Uint8Array, byteCount: number | null) {
  const files = new FakeFileService();
  const uri = await files.writeTemporaryFile('import', bytes);
  const file = {
    name: 'patients.csv',
    byteCount,
    createLocalCopy: jest.fn(async () => uri),
    deleteCopies: () => files.deleteTemporaryFile(uri),
  };
  return { files, file };
}

describe('readPickedSpreadsheet', () => {
  it('refuses a file by its reported size without copying it', async () => {
    const { files, file } = await createPickedFile(new Uint8Array(), MAX_FILE_BYTE_COUNT + 1);

    expect(await readPickedSpreadsheet(files, file)).toEqual({ status: 'refused', refusal: FILE_TOO_LARGE });
    expect(file.createLocalCopy).not.toHaveBeenCalled();
  });

  it('refuses a large file of unreported size without loading it', async () => {
    const { files, file } = await createPickedFile(new Uint8Array(MAX_FILE_BYTE_COUNT + 1), null);
    const readBytes = jest.spyOn(files, 'readBytes');
    jest.spyOn(files, 'getByteCount').mockResolvedValue(MAX_FILE_BYTE_COUNT + 1);

    expect(await readPickedSpreadsheet(files, file)).toEqual({ status: 'refused', refusal: FILE_TOO_LARGE });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['a readable list', 'Name\nAna', 8],
    ['a workbook', 'PK\x03\x04', 4],
    ['a file over the limit', '', MAX_FILE_BYTE_COUNT + 1],
  ])('deletes the copy of %s', async (_, text, byteCount) => {
    const { files, file } = await createPickedFile(Buffer.from(text), byteCount);

    await readPickedSpreadsheet(files, file);

    expect(files.bytesByUri.size).toBe(0);
  });

  it('deletes the copy when reading fails', async () => {
    const { files, file } = await createPickedFile(Buffer.from('Name\nAna'), 8);
    file.createLocalCopy.mockRejectedValue(new Error('keepLocalCopy failed'));

    await expect(readPickedSpreadsheet(files, file)).rejects.toThrow('keepLocalCopy failed');

    expect(files.bytesByUri.size).toBe(0);
  });
});
