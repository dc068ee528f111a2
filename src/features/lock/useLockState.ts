import { useEffect, useEffectEvent, useReducer, useRef, type Dispatch } from 'react';
import {
  createInitialLockState,
  reduceLockState,
  shouldOpenPrompt,
  type ClockReading,
  type LockEvent,
  type LockState,
} from '../../domain/lockState';
import type { Clock } from '../../services/Clock';
import { useServices } from '../../services/ServicesContext';
import { useAppStatusChange } from '../../services/useAppStatusChange';

function readClocks(clock: Clock): ClockReading {
  return { wallTimeMs: clock.getTime(), monotonicTimeMs: clock.getMonotonicTime() };
}

/** Connects the lock state machine to the app's lifecycle and the system prompt. */
export function useLockState(autoLockSec: number): [LockState, Dispatch<LockEvent>] {
  const { appLifecycle, authentication, clock } = useServices();
  const [state, dispatch] = useReducer(reduceLockState, appLifecycle.getStatus(), createInitialLockState);
  const promptCountRef = useRef(0);

  function reportAppStatus(appStatus: LockState['appStatus']): void {
    dispatch({
      type: 'appStatusChanged',
      appStatus,
      reading: readClocks(clock),
      timeoutMs: autoLockSec * 1000,
    });
  }
  useAppStatusChange(reportAppStatus);
  // The app can become active between the first render and the subscription.
  const reportCurrentStatus = useEffectEvent(() => reportAppStatus(appLifecycle.getStatus()));
  useEffect(() => reportCurrentStatus(), []);

  const isPromptDue = shouldOpenPrompt(state);
  useEffect(() => {
    if (!isPromptDue) return;
    const promptNumber = ++promptCountRef.current;
    dispatch({ type: 'promptOpened' });
    void authentication.authenticate('Unlock your notes').then((result) => {
      // A retry cancels the earlier prompt, whose result must not close the new one.
      if (promptNumber === promptCountRef.current)
        dispatch({ type: 'promptClosed', result, reading: readClocks(clock) });
    });
  }, [isPromptDue, authentication, clock]);

  return [state, dispatch];
}
