import { sql } from 'kysely';
import { z } from 'zod';
import type { SqliteService } from '../../services/SqliteService';
import type { Database } from '../Database';
import { isWrongKeyError } from '../databaseErrors';
import { readSchemaVersion } from '../migrateDatabase';
import type { DatabaseFile } from '../openDatabase';
import { BackupError } from './BackupError';
import { listTableNames } from './tableCatalog';
import { withConnection } from './withConnection';

// docs/backup.md describes the format. Every later release must read what this module writes.
const FORMAT_VERSION = 1;
const MANIFEST_TABLE_NAME = 'backup_manifest';
const PAGE_BYTE_COUNT = 4_096;
const MAX_DATE_MS = 8.64e15;

const manifestSchema = z.object({ createdAt: z.number().min(0).max(MAX_DATE_MS) });

export interface BackupManifest {
  createdAt: number;
  schemaVersion: number;
}

/** The only check that needs no passphrase, because an encrypted file has no readable header. */
export function isPossibleBackupSize(byteCount: number): boolean {
  return byteCount > 0 && byteCount % PAGE_BYTE_COUNT === 0;
}

export async function writeManifest(database: Database, createdAt: number): Promise<void> {
  const table = sql.id(MANIFEST_TABLE_NAME);
  await sql`CREATE TABLE ${table} (formatVersion INTEGER NOT NULL, createdAt INTEGER NOT NULL)`.execute(
    database,
  );
  await sql`INSERT INTO ${table} VALUES (${FORMAT_VERSION}, ${createdAt})`.execute(database);
}

async function readManifest(database: Database, schemaVersion: number): Promise<BackupManifest> {
  if (schemaVersion < 1 || !(await listTableNames(database)).includes(MANIFEST_TABLE_NAME))
    throw new BackupError(
      'notBackup',
      `No ${MANIFEST_TABLE_NAME} table, or user_version is ${schemaVersion}`,
    );
  const { rows } = await sql<{ formatVersion?: number }>`
    SELECT * FROM ${sql.id(MANIFEST_TABLE_NAME)} LIMIT 1
  `.execute(database);
  const formatVersion = Number(rows[0]?.formatVersion);
  if (formatVersion > FORMAT_VERSION)
    throw new BackupError('newerVersion', `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`);
  const manifest = manifestSchema.safeParse(rows[0]);
  if (!manifest.success) throw new BackupError('damaged', `${MANIFEST_TABLE_NAME} has no valid createdAt`);
  return { createdAt: manifest.data.createdAt, schemaVersion };
}

async function assertIntactPages(database: Database): Promise<void> {
  const { rows } = await sql<{ quick_check: string }>`PRAGMA quick_check(1)`.execute(database);
  if (rows[0]?.quick_check !== 'ok') throw new BackupError('damaged', 'PRAGMA quick_check reported an error');
}

/** Reads the manifest and every page, each of which SQLCipher authenticates. */
export async function verifyBackup(sqlite: SqliteService, file: DatabaseFile): Promise<BackupManifest> {
  let isKeyAccepted = false;
  try {
    return await withConnection(sqlite, file, async (database) => {
      const schemaVersion = await readSchemaVersion(database);
      isKeyAccepted = true;
      const manifest = await readManifest(database, schemaVersion);
      await assertIntactPages(database);
      return manifest;
    });
  } catch (error) {
    // A page that fails authentication gives the same error as a wrong key, which already fails on page 1.
    if (!isKeyAccepted && isWrongKeyError(error))
      throw new BackupError('wrongPassphrase', 'Page 1 failed authentication');
    throw error;
  }
}
