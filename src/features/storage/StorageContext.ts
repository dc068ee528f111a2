import { createContext } from 'react';
import type { Database } from '../../database/Database';
import type { OpenStorageResult } from '../../database/openStorage';
import type { Emitter } from '../../domain/Emitter';
import type { Settings } from '../../domain/settings';
import { useRequiredContext } from '../../services/useRequiredContext';

/** `openCount` tells one connection from the next, because React can batch the 'opening' state between them away. */
export type StorageState =
  { status: 'opening'; progressMessage?: string } | (OpenStorageResult & { openCount: number });

export interface ReopenOptions {
  /** Shown in place of the screens. */
  progressMessage?: string;
  /** Runs after the screens are gone and before the database closes. Skipped when none is open. */
  beforeClose?: (database: Database) => Promise<void>;
}

export interface Storage {
  state: StorageState;
  /** Emits after each successful `useWrite` operation. */
  writeEvents: Emitter;
  /** Emits just before every screen unmounts, because the database closes or turns out to be damaged. */
  teardownEvents: Emitter;
  /** Reloads the settings and every query on screen. `useWrite` calls it. Never rejects. */
  refreshData(): Promise<void>;
  /**
   * Closes the database, runs `whileClosed`, and opens whichever database is then active. Every screen unmounts.
   * It reopens even when `whileClosed` fails, and then rejects with that error.
   */
  reopenStorage(whileClosed?: () => Promise<void>, options?: ReopenOptions): Promise<void>;
}

export const StorageContext = createContext<Storage | null>(null);
StorageContext.displayName = 'StorageContext';

export function useStorage(): Storage {
  return useRequiredContext(StorageContext);
}

function useReadyState(): Extract<StorageState, { status: 'ready' }> {
  const { state } = useStorage();
  if (state.status !== 'ready') throw new Error(`Storage status is '${state.status}', expected 'ready'`);
  return state;
}

export function useDatabase(): Database {
  return useReadyState().database;
}

export function useSettings(): Settings {
  return useReadyState().settings;
}
