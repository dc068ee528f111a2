import {
  createInitialLockState,
  reduceLockState,
  shouldOpenPrompt,
  type AppStatus,
  type AuthenticationResult,
  type LockEvent,
  type LockState,
} from './lockState';

const UNLOCKED: LockState = { appStatus: 'active', phase: 'unlocked', backgroundSince: null };
const PROMPTING: LockState = { appStatus: 'active', phase: 'prompting' };

function changeStatus(appStatus: AppStatus, wallSec: number, monotonicSec = wallSec): LockEvent {
  return {
    type: 'appStatusChanged',
    appStatus,
    reading: { wallTimeMs: wallSec * 1000, monotonicTimeMs: monotonicSec * 1000 },
    timeoutMs: 60_000,
  };
}

function closePrompt(result: AuthenticationResult, timeSec = 0): LockEvent {
  return {
    type: 'promptClosed',
    result,
    reading: { wallTimeMs: timeSec * 1000, monotonicTimeMs: timeSec * 1000 },
  };
}

function applyEvents(state: LockState, ...events: LockEvent[]) {
  return events.reduce(reduceLockState, state);
}

describe('prompting', () => {
  it('starts locked with a prompt due', () => {
    expect(shouldOpenPrompt(createInitialLockState('active'))).toBe(true);
  });

  it.each(['inactive', 'background'] as const)('opens no prompt while %s', (appStatus) => {
    expect(shouldOpenPrompt(createInitialLockState(appStatus))).toBe(false);
  });

  it.each(['failed', 'cancelled', 'noPasscode'] as const)(
    'stays locked without another prompt after "%s"',
    (result) => {
      const state = applyEvents(
        PROMPTING,
        changeStatus('inactive', 0),
        closePrompt(result),
        changeStatus('active', 1),
      );

      expect(state).toEqual({ appStatus: 'active', phase: 'locked', lastResult: result });
    },
  );

  it('prompts again on request', () => {
    expect(shouldOpenPrompt(applyEvents(PROMPTING, closePrompt('failed'), { type: 'unlockRequested' }))).toBe(
      true,
    );
  });

  it('does not prompt after "Lock now"', () => {
    expect(applyEvents(UNLOCKED, { type: 'lockRequested' }).phase).toBe('locked');
  });

  it('ignores a success that no open prompt produced', () => {
    expect(applyEvents(UNLOCKED, { type: 'lockRequested' }, closePrompt('succeeded')).phase).toBe('locked');
  });

  it.each([
    ['before', [changeStatus('background', 0), closePrompt('succeeded', 90), changeStatus('active', 90)]],
    ['after', [changeStatus('background', 0), changeStatus('active', 90), closePrompt('succeeded', 90)]],
  ])('unlocks when a slow passcode result arrives %s the active event', (_order, events) => {
    expect(applyEvents(PROMPTING, ...events)).toEqual(UNLOCKED);
  });

  it('locks again when the app stays in the background after a success', () => {
    const state = applyEvents(
      PROMPTING,
      changeStatus('background', 0),
      closePrompt('succeeded', 1),
      changeStatus('active', 600),
    );

    expect(state.phase).toBe('promptPending');
  });
});

describe('auto-lock', () => {
  it.each([
    { situation: '59 s', wallSec: 59, monotonicSec: 59, expectedPhase: 'unlocked' },
    { situation: '60 s', wallSec: 60, monotonicSec: 60, expectedPhase: 'promptPending' },
    { situation: 'an hour of device sleep', wallSec: 3600, monotonicSec: 5, expectedPhase: 'promptPending' },
    {
      situation: 'a clock set back to hide 10 minutes',
      wallSec: 5,
      monotonicSec: 600,
      expectedPhase: 'promptPending',
    },
    {
      situation: 'a clock set back after device sleep',
      wallSec: 5,
      monotonicSec: 30,
      expectedPhase: 'promptPending',
    },
    { situation: 'a 1 s clock correction', wallSec: 9, monotonicSec: 10, expectedPhase: 'unlocked' },
  ])('is $expectedPhase after $situation', ({ wallSec, monotonicSec, expectedPhase }) => {
    const state = applyEvents(
      UNLOCKED,
      changeStatus('background', 0),
      changeStatus('active', wallSec, monotonicSec),
    );

    expect(state.phase).toBe(expectedPhase);
  });

  it('counts from the first background event', () => {
    const state = applyEvents(
      UNLOCKED,
      changeStatus('background', 0),
      changeStatus('inactive', 40),
      changeStatus('background', 41),
      changeStatus('active', 70),
    );

    expect(state.phase).toBe('promptPending');
  });

  it('does not count time that is only inactive', () => {
    expect(applyEvents(UNLOCKED, changeStatus('inactive', 0), changeStatus('active', 600)).phase).toBe(
      'unlocked',
    );
  });
});
