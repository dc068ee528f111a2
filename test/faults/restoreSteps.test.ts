import { cpSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import {
  discardReplacedData,
  listReplacedData,
  reactivateReplacedData,
} from '../../src/database/backup/replacedData';
import { updateSettings } from '../../src/database/settings';
import {
  createBackupBytes,
  createInstall,
  dumpTables,
  listFiles,
  readBackupBytes,
  restoreBackup,
} from '../backup/backupSupport';
import { interceptOperations } from '../backup/interceptOperations';
import { seedEveryTable } from '../backup/seedEveryTable';
import { addPatient } from '../builders';
import { createTestServices, type TestServices } from '../createTestServices';

type Flow = (services: TestServices) => Promise<unknown>;

let backup: Buffer;
let original: TestServices;
let restored: TestServices;
let tablesByName: Record<string, string>;

/** Copies what a killed process would leave behind: its files, journals included, and the secure store. */
async function cloneInstall(services: TestServices) {
  const clone = createTestServices();
  cpSync(services.databaseDirectory, clone.databaseDirectory, { recursive: true });
  for (const name of ['databaseLocator', 'aiKey'] as const) {
    const value = await services.secureStore.getItem(name);
    if (value !== null) await clone.secureStore.setItem(name, value);
  }
  return clone;
}

async function identifyActiveData(services: TestServices) {
  const tables = JSON.stringify(await dumpTables(services));
  return Object.keys(tablesByName).find((name) => tablesByName[name] === tables) ?? 'partial';
}

/** Launches the install and describes everything that it holds. */
async function describeInstall(services: TestServices) {
  const active = await identifyActiveData(services);
  // A kept database may have its -wal and -shm files, which count with it.
  const fileCount = new Set(listFiles(services).map((name) => name.replace(/-(wal|shm)$/, ''))).size;
  const replaced = [];
  for (const { fileName } of await listReplacedData(services.secureStore)) {
    await reactivateReplacedData(services, fileName);
    replaced.push(await identifyActiveData(services));
  }
  return { active, replaced, fileCount };
}

/** Runs `flow` once, and clones the install before each of its operations and after the last. */
async function cloneAtEachOperation(install: TestServices, flow: Flow) {
  const services = await cloneInstall(install);
  const clones: TestServices[] = [];
  await flow(interceptOperations(services, async () => clones.push(await cloneInstall(services))));
  return [...clones, services];
}

/** Runs `flow` once for each of its operations, with that one failing. The last run has no failure. */
async function failEachOperation(install: TestServices, flow: Flow) {
  const installs: TestServices[] = [];
  for (let operationCount = Infinity; installs.length <= operationCount;) {
    const services = await cloneInstall(install);
    let operationIndex = 0;
    const failingServices = interceptOperations(services, () => {
      if (operationIndex++ === installs.length) throw new Error('disk I/O error');
    });
    await Promise.allSettled([flow(failingServices)]);
    if (operationIndex <= installs.length) operationCount = installs.length;
    installs.push(services);
  }
  return installs;
}

async function listDistinctOutcomes(installs: TestServices[]) {
  const outcomes: unknown[] = [];
  for (const services of installs) {
    const outcome = await describeInstall(services);
    if (!outcomes.some((other) => isDeepStrictEqual(other, outcome))) outcomes.push(outcome);
  }
  return outcomes;
}

async function getReplacedFileName({ secureStore }: TestServices) {
  return (await listReplacedData(secureStore))[0].fileName;
}

beforeAll(async () => {
  backup = await createBackupBytes(seedEveryTable);
  original = await createInstall(async (database) => {
    await addPatient(database, { fullName: 'Current' });
    await updateSettings(database, { aiProvider: 'gemini', aiBaseUrl: 'https://ai.example' });
  });
  await original.secureStore.setItem('aiKey', 'secret');
  restored = await cloneInstall(original);
  await restoreBackup(restored, backup);
  tablesByName = {
    old: JSON.stringify(await dumpTables(original)),
    new: JSON.stringify(await dumpTables(restored)),
  };
});

describe.each([
  ['a kill', cloneAtEachOperation],
  ['an error', failEachOperation],
])('%s at each step', (_name, interruptFlow) => {
  it('of a restore leaves the old data, or the new data with the old kept', async () => {
    const installs = await interruptFlow(original, (services) => restoreBackup(services, backup));

    expect(installs.length).toBeGreaterThan(100);
    expect(await listDistinctOutcomes(installs)).toEqual([
      { active: 'old', replaced: [], fileCount: 1 },
      { active: 'new', replaced: ['old'], fileCount: 2 },
    ]);
  });

  it('of bringing data back keeps both versions', async () => {
    const fileName = await getReplacedFileName(restored);

    const installs = await interruptFlow(restored, (services) => reactivateReplacedData(services, fileName));

    expect(await listDistinctOutcomes(installs)).toEqual([
      { active: 'new', replaced: ['old'], fileCount: 2 },
      { active: 'old', replaced: ['new'], fileCount: 2 },
    ]);
  });

  it('of a discard leaves the replaced data whole or gone', async () => {
    const fileName = await getReplacedFileName(restored);

    const installs = await interruptFlow(restored, (services) => discardReplacedData(services, [fileName]));

    expect(await listDistinctOutcomes(installs)).toEqual([
      { active: 'new', replaced: ['old'], fileCount: 2 },
      { active: 'new', replaced: [], fileCount: 1 },
    ]);
  });

  it('of a backup changes nothing and leaves no file', async () => {
    const installs = await interruptFlow(original, (services) => readBackupBytes(services));

    expect(await listDistinctOutcomes(installs)).toEqual([{ active: 'old', replaced: [], fileCount: 1 }]);
  });
});

it('leaves the AI key beside another host at no step of a restore', async () => {
  const installs = await cloneAtEachOperation(original, (services) => restoreBackup(services, backup));

  const states = new Set<string>();
  for (const services of installs)
    states.add(`${await identifyActiveData(services)} ${await services.secureStore.getItem('aiKey')}`);

  expect([...states]).toEqual(['old secret', 'old null', 'new null']);
});
