import { Emitter } from '../../domain/Emitter';

/** The most typing that a killed process can lose. Leaving the foreground writes at once. */
const WRITE_INTERVAL_MS = 500;

export type DraftStatus = 'unchanged' | 'pending' | 'saved' | 'failed';

interface DraftWriterOptions<Values> {
  baseValues: Values;
  values: Values;
  /** Stores every field instead of the changed ones, for a subject with no row to supply the rest. */
  storesAllFields: boolean;
  /** Null deletes the draft. */
  storeDraft: (draft: Partial<Values> | null) => Promise<void>;
}

function isEqualValue(first: unknown, second: unknown): boolean {
  return first === second || (typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second));
}

/** Keeps the stored draft equal to the difference between a form's values and its saved values. */
export class DraftWriter<Values extends object> {
  readonly statusEvents = new Emitter();
  private status: DraftStatus;
  private baseValues: Values;
  private values: Values;
  private isWriteDue = false;
  private isExposed = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: DraftWriterOptions<Values>) {
    this.baseValues = options.baseValues;
    this.values = options.values;
    this.status = this.hasChanges() ? 'saved' : 'unchanged';
  }

  readonly getStatus = (): DraftStatus => this.status;

  updateValues(values: Values): void {
    this.values = values;
    this.isWriteDue = true;
    if (this.status !== 'failed' || !this.hasChanges()) this.setStatus('pending');
    this.scheduleWrite();
  }

  /** Writes now. Resolves false when the draft could not be stored. */
  async flushDraft(): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.isWriteDue && !(await this.writeDraft(this.createDraft()))) return false;
    if (!this.isWriteDue) this.setStatus('saved');
    return true;
  }

  /** Writes every field, even without changes, so that another screen can read an unsaved subject. */
  exposeDraft(): Promise<boolean> {
    this.isExposed = this.options.storesAllFields;
    this.isWriteDue ||= this.isExposed;
    return this.flushDraft();
  }

  /** The last write. It deletes a draft that `exposeDraft` stored without changes. */
  async closeDraft(): Promise<void> {
    this.isWriteDue ||= this.isExposed && !this.hasChanges();
    this.isExposed = false;
    await this.flushDraft();
  }

  /** Treats `baseValues` as saved. Whatever was typed after them stays a draft. */
  async resetBaseValues(baseValues: Values): Promise<void> {
    this.baseValues = baseValues;
    this.isExposed = false;
    this.isWriteDue = true;
    await this.flushDraft();
  }

  discardChanges(): Promise<void> {
    return this.resetBaseValues(this.values);
  }

  private listChangedEntries(): [string, unknown][] {
    return Object.entries(this.values).filter(
      ([name, value]) => !isEqualValue(value, this.baseValues[name as keyof Values]),
    );
  }

  private hasChanges(): boolean {
    return this.listChangedEntries().length > 0;
  }

  // Storing only changed fields keeps a restored draft from undoing edits made elsewhere, such as attendance.
  private createDraft(): Partial<Values> | null {
    if (!this.hasChanges() && !this.isExposed) return null;
    return this.options.storesAllFields
      ? this.values
      : (Object.fromEntries(this.listChangedEntries()) as Partial<Values>);
  }

  // The status becomes 'saved' only after an idle interval, so that it does not flicker during typing.
  private scheduleWrite(): void {
    this.timer ??= setTimeout(async () => {
      this.timer = undefined;
      if (!this.isWriteDue) return this.setStatus('saved');
      if (!(await this.writeDraft(this.createDraft()))) return;
      this.setStatus('pending');
      this.scheduleWrite();
    }, WRITE_INTERVAL_MS);
  }

  private async writeDraft(draft: Partial<Values> | null): Promise<boolean> {
    this.isWriteDue = false;
    try {
      await this.options.storeDraft(draft);
      return true;
    } catch {
      this.isWriteDue = true;
      this.setStatus('failed');
      return false;
    }
  }

  private setStatus(statusWithChanges: DraftStatus): void {
    this.status = this.hasChanges() ? statusWithChanges : 'unchanged';
    this.statusEvents.emit();
  }
}
