import { openDatabaseAsync } from 'expo-sqlite';
import { createSqlite } from './sqlite';

const mockRoot = { documentUri: '', cacheUri: '' };
const mockEntryUris = new Set<string>();

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
// Like expo-file-system: a directory's URI ends in a slash, and a move needs its destination directory.
jest.mock('expo-file-system', () => {
  function joinUri([first, ...names]: (string | { uri: string })[]) {
    const baseUri = typeof first === 'string' ? first : first.uri;
    return [baseUri.replace(/\/$/, ''), ...names.map((name) => encodeURIComponent(String(name)))].join('/');
  }
  class Directory {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = `${joinUri(parts)}/`;
    }
    get exists() {
      return mockEntryUris.has(this.uri);
    }
    create(options?: { idempotent?: boolean }) {
      if (this.exists && !options?.idempotent) throw new Error('Directory already exists');
      mockEntryUris.add(this.uri);
    }
  }
  class File {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = joinUri(parts);
    }
    async move({ uri }: File) {
      await Promise.resolve();
      if (!mockEntryUris.has(uri.replace(/[^/]+$/, ''))) throw new Error('Destination directory is absent');
      if (!mockEntryUris.delete(this.uri)) throw new Error('Source file is absent');
      mockEntryUris.add(uri);
    }
  }
  const Paths = {
    get document() {
      return new Directory(mockRoot.documentUri);
    },
    get cache() {
      return new Directory(mockRoot.cacheUri);
    },
  };
  return { Directory, File, Paths };
});

function mockDatabase(cipherVersionRows: object[]) {
  const database = {
    getAllAsync: jest.fn(async (sql: string) => (sql === 'PRAGMA cipher_version' ? cipherVersionRows : [])),
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  return database;
}

describe.each([
  {
    platform: 'iOS',
    documentUri: 'file:///var/mobile/My%20App/Documents',
    cacheUri: 'file:///var/mobile/My%20App/Library/Caches',
    expectedPath: '/var/mobile/My App/Documents/practice',
  },
  {
    platform: 'Android',
    documentUri: 'file:///data/user/0/app/files',
    cacheUri: 'file:///data/user/0/app/cache',
    expectedPath: '/data/user/0/app/files/practice',
  },
])('on $platform', ({ documentUri, cacheUri, expectedPath }) => {
  const sqlite = createSqlite('practice');

  beforeEach(() => {
    Object.assign(mockRoot, { documentUri, cacheUri });
    mockEntryUris.clear();
  });

  it('opens a new connection in the storage directory', async () => {
    mockDatabase([{ cipher_version: '4.7.0' }]);

    await sqlite.openConnection('a.db', 'key');

    expect(openDatabaseAsync).toHaveBeenLastCalledWith(
      'a.db',
      { useNewConnection: true },
      `${expectedPath}/`,
    );
  });

  it('sets the quoted key before any other statement', async () => {
    const database = mockDatabase([{ cipher_version: '4.7.0' }]);

    await sqlite.openConnection('a.db', "it's");

    expect(database.getAllAsync).toHaveBeenNthCalledWith(1, "PRAGMA key = 'it''s'", []);
  });

  it('closes and rejects a build without SQLCipher', async () => {
    const database = mockDatabase([]);

    await expect(sqlite.openConnection('a.db', 'key')).rejects.toThrow('without useSQLCipher');
    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });

  it('returns a decoded path for ATTACH', () => {
    expect(sqlite.getFilePath('a.db')).toBe(`${expectedPath}/a.db`);
  });

  it('lists no files before the directory exists', async () => {
    expect(await sqlite.listFileNames()).toEqual([]);
  });

  it('exports by moving the file to a temporary directory', async () => {
    mockEntryUris.add(`${documentUri}/practice/a.tmp`);

    const uri = await sqlite.exportFile('a.tmp', 'backup.db');

    expect(uri).toBe(`${cacheUri}/uuid/backup.db`);
    expect([...mockEntryUris]).toEqual([`${cacheUri}/uuid/`, uri]);
  });

  it.each([
    ['exists', [`${documentUri}/practice/`]],
    ['is absent', []],
  ])('imports by moving the file when the directory %s', async (_name, existingUris) => {
    for (const uri of [...existingUris, `${cacheUri}/uuid/import`]) mockEntryUris.add(uri);

    await sqlite.importFile(`${cacheUri}/uuid/import`, 'a.tmp');

    expect([...mockEntryUris]).toEqual([`${documentUri}/practice/`, `${documentUri}/practice/a.tmp`]);
  });
});
