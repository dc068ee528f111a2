import { useEffect, useEffectEvent, useRef } from 'react';
import type { SessionFormValues } from '../../domain/session';
import type { DraftWriter } from '../forms/DraftWriter';
import type { SessionForm } from './sessionForm';

/**
 * Calendar sync and its setup change the stored switch without restarting the editor.
 * This copies the new value into the form, where it does not count as an unsaved change.
 * `savedValues` is null for an unsaved session.
 */
export function useStoredCalendarSwitch(
  form: SessionForm,
  writer: DraftWriter<SessionFormValues>,
  savedValues: SessionFormValues | null,
): void {
  const storedValue = savedValues?.isCalendarEnabled;
  const previousValueRef = useRef(storedValue);

  const applyStoredValue = useEffectEvent(() => {
    if (!savedValues) return;
    form.setValue('isCalendarEnabled', savedValues.isCalendarEnabled);
    void writer.resetBaseValues(savedValues);
  });

  useEffect(() => {
    if (storedValue !== previousValueRef.current) applyStoredValue();
    previousValueRef.current = storedValue;
  }, [storedValue]);
}
