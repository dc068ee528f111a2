import type { Clock } from '../src/services/Clock';

/** Runs on `baseClock`, plus whatever time has been skipped or set. */
export class FakeClock implements Clock {
  private wallOffsetMs = 0;
  private monotonicOffsetMs = 0;

  constructor(private readonly baseClock: Clock) {}

  getTime(): number {
    return this.baseClock.getTime() + this.wallOffsetMs;
  }

  getMonotonicTime(): number {
    return this.baseClock.getMonotonicTime() + this.monotonicOffsetMs;
  }

  advanceTime(durationMs: number): void {
    this.wallOffsetMs += durationMs;
    this.monotonicOffsetMs += durationMs;
  }

  /** Changes the wall clock alone, as a user does in the phone's settings. */
  setTime(time: number): void {
    this.wallOffsetMs = time - this.baseClock.getTime();
  }
}
