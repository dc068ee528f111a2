import type { SqliteConnection, SqliteService } from '../src/services/SqliteService';

const WRITE_STATEMENT = /^\s*(insert|update|delete|create)\b/i;
const READ_STATEMENT = /^\s*select\b/i;

/** Makes the statements of a real SQLite service fail or wait on demand. */
export class SqliteFaults {
  isDiskFull = false;
  doReadsFail = false;
  isFileDamaged = false;
  private heldReads: { released: Promise<void>; release: () => void } | null = null;

  /** Keeps every read pending, which shows the loading states, until it is called with false. */
  setReadsHeld(areHeld: boolean): void {
    this.heldReads?.release();
    this.heldReads = null;
    if (!areHeld) return;
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    this.heldReads = { released, release };
  }

  wrapService<Service extends SqliteService>(service: Service): Service {
    return {
      ...service,
      openConnection: async (fileName: string, key: string) =>
        this.wrapConnection(await service.openConnection(fileName, key)),
    };
  }

  private wrapConnection(connection: SqliteConnection): SqliteConnection {
    return {
      executeStatement: async (sql, parameters) => {
        if (this.isDiskFull && WRITE_STATEMENT.test(sql)) throw new Error('database or disk is full');
        if (READ_STATEMENT.test(sql)) {
          await this.heldReads?.released;
          if (this.doReadsFail) throw new Error('disk I/O error');
          if (this.isFileDamaged) throw new Error('database disk image is malformed');
        }
        return connection.executeStatement(sql, parameters);
      },
      close: () => connection.close(),
    };
  }
}
