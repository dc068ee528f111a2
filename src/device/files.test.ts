import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { containerPath, File, Paths } from '../../test/fakeExpoFileSystem';
import { files } from './files';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakeExpoFileSystem'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => crypto.randomUUID(),
  digest: (algorithm: string, bytes: Uint8Array) => crypto.subtle.digest(algorithm, bytes),
}));

const INBOX_FILE = 'tmp/app.practice-Inbox/Referral.pdf';

function addFile(relativePath: string) {
  const filePath = path.join(containerPath, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, 'content');
  return `file://${filePath}`;
}

function listFiles() {
  return readdirSync(containerPath, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => statSync(path.join(containerPath, relativePath)).isFile())
    .sort();
}

beforeEach(() => mkdirSync(Paths.cache.path, { recursive: true }));
afterEach(() => {
  jest.restoreAllMocks();
  rmSync(containerPath, { recursive: true });
});

it('reads back a temporary file', async () => {
  const uri = await files.writeTemporaryFile('Relatório 1.pdf', new Uint8Array([1, 2]));

  expect(await files.readBytes(uri)).toEqual(new Uint8Array([1, 2]));
});

it('reads a file as base64', async () => {
  expect(await files.readBase64(addFile('Library/Caches/import'))).toBe('Y29udGVudA==');
});

it('deletes a temporary file with its directory, and tolerates a second call', async () => {
  const uri = await files.writeTemporaryFile('Report.pdf', new Uint8Array(1));

  await files.deleteTemporaryFile(uri);
  await files.deleteTemporaryFile(uri);

  expect(Paths.cache.list()).toEqual([]);
});

it('leaves no partial file when a write fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(files.writeTemporaryFile('Report.pdf', new Uint8Array(1))).rejects.toThrow('ENOSPC');
  expect(Paths.cache.list()).toEqual([]);
});

it('deletes one picked file from the iOS inbox and keeps the others', async () => {
  addFile(INBOX_FILE);

  await files.deleteTemporaryFile(addFile('tmp/app.practice-Inbox/Other.pdf'));

  expect(listFiles()).toEqual([INBOX_FILE]);
});

it.each(['ios', 'android'] as const)(
  'deletes leftover copies and keeps other cache entries on %s',
  async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    addFile('Library/Caches/6F9619FF-8B86-D011-B42D-00C04FC964FF/import');
    addFile('Library/Caches/Print/report.pdf');
    addFile('Library/Caches/ExponentAsset-font.ttf');

    await files.deleteAllTemporaryFiles();

    expect(listFiles()).toEqual(['Library/Caches/ExponentAsset-font.ttf']);
  },
);

it('deletes what the iOS picker left in its inbox after a kill', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  addFile(INBOX_FILE);
  addFile('tmp/WebKit/state');
  addFile('Documents/Inbox/Referral.pdf');

  await files.deleteAllTemporaryFiles();

  expect(listFiles()).toEqual(['Documents/Inbox/Referral.pdf', 'tmp/WebKit/state']);
});

it('hashes bytes with SHA-256', async () => {
  expect(await files.computeHash(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
