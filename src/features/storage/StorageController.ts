import { QueryCache, QueryClient } from '@tanstack/react-query';
import { closeDatabase } from '../../database/createDatabase';
import type { Database } from '../../database/Database';
import { isCorruptionError } from '../../database/databaseErrors';
import { openStorage, type StorageServices } from '../../database/openStorage';
import { getSettings } from '../../database/settings';
import { Emitter } from '../../domain/Emitter';
import type { ReopenOptions, StorageState } from './StorageContext';

/** Owns the connection, the settings row and the query cache, which open and close together. */
export class StorageController {
  readonly stateEvents = new Emitter();
  readonly writeEvents = new Emitter();
  readonly teardownEvents = new Emitter();
  readonly queryClient = new QueryClient({
    // No gcTime: an unobserved result would keep patient text in memory, and could seed a form with stale values.
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
    queryCache: new QueryCache({
      onError: (error) => {
        if (isCorruptionError(error))
          this.tearDownScreens({ status: 'failed', failure: 'damaged', openCount: this.openCount });
      },
    }),
  });

  private state: StorageState = { status: 'opening' };
  private database: Database | null = null;
  private openCount = 0;
  private lastTransition: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: StorageServices) {
    // gcTime spares a query that is still reloading, and a form reopened meanwhile would start from its old result.
    this.queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'observerRemoved' && query.getObserversCount() === 0) void query.cancel({ revert: true });
    });
  }

  readonly getState = (): StorageState => this.state;

  readonly reopenStorage = (whileClosed?: () => Promise<void>, options?: ReopenOptions): Promise<void> =>
    this.enqueueTransition(async () => {
      try {
        await this.closeConnection(options);
        await whileClosed?.();
      } finally {
        await this.openConnection();
      }
    });

  closeStorage(): Promise<void> {
    return this.enqueueTransition(() => this.closeConnection());
  }

  readonly refreshData = async (): Promise<void> => {
    if (this.state.status !== 'ready') return;
    // A failed read must not skip the queries, whose screens report their own failures.
    const { database, settings: previousSettings } = this.state;
    const settings = await getSettings(database).catch(() => previousSettings);
    if (this.state.status === 'ready' && JSON.stringify(settings) !== JSON.stringify(this.state.settings)) {
      this.setState({ ...this.state, settings });
    }
    // Invalidation alone would let a first load that began before the write finish with the old rows.
    await this.queryClient.cancelQueries();
    void this.queryClient.invalidateQueries();
  };

  private enqueueTransition(transition: () => Promise<void>): Promise<void> {
    const result = this.lastTransition.then(transition, transition);
    this.lastTransition = result;
    return result;
  }

  private async openConnection(): Promise<void> {
    const result = await openStorage(this.services);
    if (result.status === 'ready') this.database = result.database;
    this.setState({ ...result, openCount: ++this.openCount });
  }

  private async closeConnection({ progressMessage, beforeClose }: ReopenOptions = {}): Promise<void> {
    this.tearDownScreens({ status: 'opening', progressMessage });
    this.queryClient.clear();
    const { database } = this;
    this.database = null;
    if (!database) return;
    try {
      await beforeClose?.(database);
    } finally {
      await closeDatabase(database);
    }
  }

  private tearDownScreens(state: StorageState): void {
    this.teardownEvents.emit();
    this.setState(state);
  }

  private setState(state: StorageState): void {
    this.state = state;
    this.stateEvents.emit();
  }
}
