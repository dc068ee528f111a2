import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakes } from '../dev/createFakes';
import { createMemoryStorage } from '../dev/KeyValueStorage';
import { openStorage } from '../src/database/openStorage';
import { TEST_NOW } from './builders';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeExternalFiles } from './FakeExternalFiles';
import { createFakePdfWebView } from './FakePdfWebView';
import { createNodeSqlite } from './nodeSqlite';
import { renderTestPdf } from './renderTestPdf';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const cleanupTasks: (() => unknown)[] = [];

afterAll(async () => {
  for (const cleanupTask of cleanupTasks.reverse()) await cleanupTask();
});

function TestSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{children}</SafeAreaProvider>;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** A fresh phone: fakes, a stopped clock at `TEST_NOW`, and an empty directory for real encrypted files. */
export function createTestServices() {
  const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'practice-test-'));
  cleanupTasks.push(() => rmSync(databaseDirectory, { recursive: true }));
  const externalFiles = new FakeExternalFiles();
  const pdfWebView = createFakePdfWebView();
  const fakes = createFakes({
    baseClock: { getTime: () => TEST_NOW, getMonotonicTime: () => 0 },
    storage: createMemoryStorage(),
    externalFiles,
    renderPdf: renderTestPdf,
  });
  return {
    ...fakes,
    databaseDirectory,
    externalFiles,
    pdfWebView,
    random: {
      createId: () => randomUUID(),
      getRandomBytes: async (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
    },
    sqlite: fakes.sqliteFaults.wrapService(createNodeSqlite(databaseDirectory, fakes.files)),
    DatePicker: FakeDatePicker,
    PdfWebView: pdfWebView.Component,
    SafeAreaProvider: TestSafeAreaProvider,
  };
}

/** Opens a connection of the test's own to the active database, and closes it after the file's tests. */
export async function openTestDatabase(services = createTestServices()) {
  const result = await openStorage(services);
  if (result.status !== 'ready') throw new Error(`openStorage failed with '${result.failure}'`);
  cleanupTasks.push(() => result.database.destroy());
  return result.database;
}
