import { subDays } from 'date-fns/subDays';
import { listCalendarChanges } from '../../database/calendarChanges';
import { listLinkedEvents, listOrphanedEventIds } from '../../database/calendarLinks';
import type { Database } from '../../database/Database';
import { isDiskFullError } from '../../database/databaseErrors';
import { getSettings } from '../../database/settings';
import { Emitter } from '../../domain/Emitter';
import { CalendarError, type CalendarFailure } from '../../services/CalendarService';
import type { Services } from '../../services/Services';
import { CalendarEventWriter } from './CalendarEventWriter';

// A phone drops old events of an account from its own store, which must not count as a deletion.
const VERIFIED_PAST_DAY_COUNT = 7;
const VERIFICATION_BATCH_SIZE = 50;

export type SyncFailure = CalendarFailure | 'diskFull';

export interface SyncStatus {
  isRunning: boolean;
  /** The failure of the last finished run. It stays while the next run is in progress. */
  failure: SyncFailure | null;
  /** Null unless events are being written. */
  progress: { completedCount: number; totalCount: number } | null;
}

type SyncStep = () => Promise<void>;

const startedReconcilers = new WeakMap<Database, CalendarReconciler>();

/** Stops the reconciler of `database`, if it has one, and waits for the step in progress. */
export async function stopCalendarSync(database: Database): Promise<void> {
  await startedReconcilers.get(database)?.stop();
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof CalendarError) return error.failure;
  return isDiskFullError(error) ? 'diskFull' : 'unknown';
}

/** Makes the phone's calendar match the sessions, in the background and one step at a time. */
export class CalendarReconciler {
  readonly statusEvents = new Emitter();
  private status: SyncStatus = { isRunning: false, failure: null, progress: null };
  private readonly writer: CalendarEventWriter;
  private activeRun: Promise<void> | null = null;
  private isStarted = false;
  private isRunRequested = false;
  private isVerificationDue = false;
  private hasChangedSwitches = false;

  constructor(
    private readonly database: Database,
    private readonly services: Pick<Services, 'calendar' | 'clock'>,
    private readonly refreshData: () => Promise<void>,
  ) {
    this.writer = new CalendarEventWriter(database, services.calendar, () => {
      this.hasChangedSwitches = true;
    });
  }

  readonly getStatus = (): SyncStatus => this.status;

  start(): void {
    this.isStarted = true;
    startedReconcilers.set(this.database, this);
  }

  async stop(): Promise<void> {
    this.isStarted = false;
    await this.activeRun;
  }

  /** Writes what has changed. A run in progress starts over, with the new rows. Never rejects. */
  syncChanges(): Promise<void> {
    this.isRunRequested = true;
    this.updateStatus({ isRunning: true });
    return (this.activeRun ??= Promise.resolve().then(() => this.runWhileRequested()));
  }

  /** Also looks for events that were deleted outside the app. */
  syncAndVerify(): Promise<void> {
    this.isVerificationDue = true;
    return this.syncChanges();
  }

  /** Clears the failure first, so that a repeated failure is reported again. */
  retrySync(): Promise<void> {
    this.updateStatus({ isRunning: true, failure: null });
    return this.syncAndVerify();
  }

  private get isInterrupted(): boolean {
    return this.isRunRequested || !this.isStarted;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested && this.isStarted) {
      this.isRunRequested = false;
      const failure = await this.runOnce().catch(classifyFailure);
      if (!this.isInterrupted) this.updateStatus({ isRunning: false, failure, progress: null });
    }
    this.activeRun = null;
  }

  private async runOnce(): Promise<SyncFailure | null> {
    const { calendarSync, calendarId } = await getSettings(this.database);
    const failure = await this.runSteps(await this.listSteps(calendarId));
    this.updateStatus({ progress: null });
    await this.publishSwitchChanges();
    if (this.isVerificationDue && calendarSync && calendarId !== null) await this.verifyEvents(calendarId);
    return failure;
  }

  /** Removals come first: they need no target calendar, and a stale event is worse than a late one. */
  private async listSteps(calendarId: string | null): Promise<SyncStep[]> {
    const orphanedEventIds = await listOrphanedEventIds(this.database);
    const changes = await listCalendarChanges(this.database, this.services.clock.getTime());
    let calendarCheck: Promise<void> | undefined;
    return [
      ...orphanedEventIds.map((eventId) => () => this.writer.removeOrphanedEvent(eventId)),
      ...changes
        .filter((change) => change.expectedState === null)
        .map((change) => () => this.writer.applyChange(change)),
      ...changes
        .filter((change) => change.expectedState !== null)
        .map((change) => async () => {
          await (calendarCheck ??= this.assertCalendarExists(calendarId));
          await this.writer.applyChange(change);
        }),
    ];
  }

  /** Continues past a failure that may concern one event only, and throws any other. */
  private async runSteps(steps: SyncStep[]): Promise<SyncFailure | null> {
    let failure: SyncFailure | null = null;
    for (const [completedCount, runStep] of steps.entries()) {
      if (this.isInterrupted) break;
      this.updateStatus({ progress: { completedCount, totalCount: steps.length } });
      try {
        await runStep();
      } catch (error) {
        if (!(error instanceof CalendarError && error.failure === 'unknown')) throw error;
        failure = error.failure;
      }
    }
    return failure;
  }

  private async verifyEvents(calendarId: string): Promise<void> {
    await this.assertCalendarExists(calendarId);
    const now = this.services.clock.getTime();
    const links = await listLinkedEvents(this.database, subDays(now, VERIFIED_PAST_DAY_COUNT).getTime(), now);
    for (let index = 0; index < links.length && !this.isInterrupted; index += VERIFICATION_BATCH_SIZE) {
      await this.writer.verifyEvents(calendarId, links.slice(index, index + VERIFICATION_BATCH_SIZE));
      await this.publishSwitchChanges();
    }
    if (!this.isInterrupted) this.isVerificationDue = false;
  }

  /** Without this check, an account that is signed out would look as if each event had been deleted. */
  private async assertCalendarExists(calendarId: string | null): Promise<void> {
    const calendars = await this.services.calendar.listCalendars();
    if (!calendars.some(({ id }) => id === calendarId)) throw new CalendarError('calendarMissing');
  }

  private async publishSwitchChanges(): Promise<void> {
    if (!this.hasChangedSwitches) return;
    this.hasChangedSwitches = false;
    await this.refreshData();
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...changes };
    this.statusEvents.emit();
  }
}
