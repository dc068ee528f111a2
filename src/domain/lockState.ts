export type AppStatus = 'active' | 'inactive' | 'background';
export type AuthenticationResult = 'succeeded' | 'failed' | 'cancelled' | 'noPasscode';

/** Both clocks are needed: the wall clock can be changed, and the monotonic clock stops during sleep. */
export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

export type LockState = { appStatus: AppStatus } & (
  | { phase: 'promptPending' }
  | { phase: 'prompting' }
  | { phase: 'locked'; lastResult: Exclude<AuthenticationResult, 'succeeded'> | null }
  | { phase: 'unlocked'; backgroundSince: ClockReading | null }
);

export type LockEvent =
  | { type: 'appStatusChanged'; appStatus: AppStatus; reading: ClockReading; timeoutMs: number }
  | { type: 'unlockRequested' }
  | { type: 'promptOpened' }
  | { type: 'promptClosed'; result: AuthenticationResult; reading: ClockReading }
  | { type: 'lockRequested' };

const CLOCK_DRIFT_TOLERANCE_MS = 2_000;

export function createInitialLockState(appStatus: AppStatus): LockState {
  return { appStatus, phase: 'promptPending' };
}

export function shouldOpenPrompt(state: LockState): boolean {
  return state.phase === 'promptPending' && state.appStatus === 'active';
}

function hasTimedOut(start: ClockReading, end: ClockReading, timeoutMs: number): boolean {
  const wallElapsedMs = end.wallTimeMs - start.wallTimeMs;
  const monotonicElapsedMs = end.monotonicTimeMs - start.monotonicTimeMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMs;
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'appStatusChanged': {
      const { appStatus, reading, timeoutMs } = event;
      if (state.phase !== 'unlocked') return { ...state, appStatus };
      if (state.backgroundSince && hasTimedOut(state.backgroundSince, reading, timeoutMs)) {
        return { appStatus, phase: 'promptPending' };
      }
      if (appStatus === 'active') return { appStatus, phase: 'unlocked', backgroundSince: null };
      const backgroundSince = state.backgroundSince ?? (appStatus === 'background' ? reading : null);
      return { appStatus, phase: 'unlocked', backgroundSince };
    }
    case 'unlockRequested':
      // Allowed while prompting, because an interrupted Android prompt may never resolve.
      return state.phase === 'unlocked' ? state : { appStatus: state.appStatus, phase: 'promptPending' };
    case 'promptOpened':
      return state.phase === 'promptPending' ? { appStatus: state.appStatus, phase: 'prompting' } : state;
    case 'promptClosed': {
      const { appStatus } = state;
      if (state.phase !== 'prompting') return state;
      if (event.result !== 'succeeded') return { appStatus, phase: 'locked', lastResult: event.result };
      // The result can arrive before the app is active again; the timeout then counts from the result.
      return {
        appStatus,
        phase: 'unlocked',
        backgroundSince: appStatus === 'background' ? event.reading : null,
      };
    }
    case 'lockRequested':
      // No automatic prompt: face recognition would undo the lock at once.
      return { appStatus: state.appStatus, phase: 'locked', lastResult: null };
  }
}
