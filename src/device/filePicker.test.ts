import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { filePicker } from './filePicker';
import { files } from './files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { pdf: 'com.adobe.pdf', allFiles: 'public.item' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const PICKED_URIS = { ios: 'file:///tmp/app-Inbox/Ana.pdf', android: 'content://downloads/7' };
const LOCAL_URI = 'file:///cache/uuid/import';
const FILE_TO_SAVE = { uri: LOCAL_URI, fileName: 'Backup', mimeType: 'application/octet-stream' };

let deletedUris: string[];

beforeEach(() => {
  deletedUris = [];
  jest.spyOn(files, 'deleteTemporaryFile').mockImplementation(async (uri) => void deletedUris.push(uri));
});
afterEach(() => jest.restoreAllMocks());

async function pickFile(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(pick).mockResolvedValue([{ uri: PICKED_URIS[platform], name: 'Ana.pdf', size: 9 }] as never);
  const [file] = await filePicker.pickFiles({ kind: 'pdf', allowsMultiple: true });
  return file;
}

it('asks iOS for a copy of the file', async () => {
  await pickFile('ios');

  expect(pick).toHaveBeenLastCalledWith(expect.objectContaining({ mode: 'import' }));
});

it.each([
  ['ios', [PICKED_URIS.ios]],
  ['android', []],
] as const)(
  'deletes only a copy, never the original, of a file refused early on %s',
  async (platform, expectedUris) => {
    const file = await pickFile(platform);

    await file.deleteCopies();

    expect(deletedUris).toEqual(expectedUris);
  },
);

it.each(['ios', 'android'] as const)('deletes the local copy on %s', async (platform) => {
  const file = await pickFile(platform);
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri: '', localUri: LOCAL_URI }]);
  await file.createLocalCopy();

  await file.deleteCopies();

  expect(deletedUris).toEqual([LOCAL_URI]);
});

it.each([
  ['android', 'write failed: ENOSPC (No space left on device)', 'ENOSPC'],
  ['ios', '“Ana.pdf” couldn’t be moved because there isn’t enough space.', 'ENOSPC'],
  ['ios', '“Ana.pdf” couldn’t be moved.', 'an unknown error'],
] as const)(
  'rejects a failed copy on %s without the file name: %s',
  async (platform, copyError, expectedReason) => {
    const file = await pickFile(platform);
    jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', sourceUri: '', copyError }]);

    await expect(file.createLocalCopy()).rejects.toEqual(
      new Error(`keepLocalCopy failed with ${expectedReason} for a file with byteCount 9`),
    );
  },
);

it('resolves no files when picking is cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFiles({ kind: 'pdf', allowsMultiple: true })).toEqual([]);
});

it('passes on any other picker error', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(filePicker.pickFiles({ kind: 'pdf', allowsMultiple: true })).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

it('saves a copy, because iOS would otherwise move the source', async () => {
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: '', name: null, error: null }]);

  expect(await filePicker.saveFile(FILE_TO_SAVE)).toBe(true);
  expect(saveDocuments).toHaveBeenLastCalledWith(
    expect.objectContaining({ sourceUris: [LOCAL_URI], copy: true }),
  );
});

it('rejects when the save dialog resolves with an error', async () => {
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: '', name: null, error: 'ENOSPC' }]);

  await expect(filePicker.saveFile(FILE_TO_SAVE)).rejects.toThrow('ENOSPC');
});

it('resolves false when saving is cancelled', async () => {
  jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.saveFile(FILE_TO_SAVE)).toBe(false);
});
