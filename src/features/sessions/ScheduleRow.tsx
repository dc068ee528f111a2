import { isSameYear } from 'date-fns/isSameYear';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { setCalendarDate, setTimeOfDay, toCalendarDate } from '../../domain/calendarDate';
import { getInitialStatus } from '../../domain/session';
import { useServices } from '../../services/ServicesContext';
import { Chip } from '../../ui/Chip';
import { useFormatter } from '../../ui/FormatterProvider';
import { useDatePicker } from '../../ui/overlay/useDatePicker';
import { useTextInputBinding } from '../forms/useTextInputBinding';
import { ChipRow } from './ChipRow';
import { NumberChip } from './NumberChip';
import type { SessionForm } from './sessionForm';

export function ScheduleRow({ form, isNew }: { form: SessionForm; isNew: boolean }): ReactNode {
  const { clock } = useServices();
  const formatter = useFormatter();
  const pickDate = useDatePicker();
  const startsAt = useWatch({ control: form.control, name: 'startsAt' });
  const duration = useTextInputBinding(form.control, 'duration', { isMultiline: false });

  function changeStart(newStartsAt: number): void {
    const now = clock.getTime();
    // A new session's status follows its start until the user picks another status.
    if (isNew && form.getValues('status') === getInitialStatus(startsAt, now))
      form.setValue('status', getInitialStatus(newStartsAt, now));
    form.setValue('startsAt', newStartsAt);
  }

  async function chooseDate(): Promise<void> {
    const date = await pickDate({ title: 'Date', mode: 'date', initialValue: new Date(startsAt) });
    if (date) changeStart(setCalendarDate(startsAt, toCalendarDate(date)));
  }

  async function chooseTime(): Promise<void> {
    const time = await pickDate({ title: 'Time', mode: 'time', initialValue: new Date(startsAt) });
    if (time) changeStart(setTimeOfDay(startsAt, time));
  }

  const dateText = formatter.formatDate(
    startsAt,
    isSameYear(startsAt, clock.getTime()) ? 'weekdayMonthDay' : 'medium',
  );
  const timeText = formatter.formatTime(startsAt);
  return (
    <ChipRow icon={Clock} error={duration.error}>
      <Chip label={dateText} accessibilityLabel={`Date, ${dateText}`} onPress={chooseDate} />
      <Chip label={timeText} accessibilityLabel={`Time, ${timeText}`} onPress={chooseTime} />
      <NumberChip
        aria-label="Duration in minutes"
        unit="min"
        hasError={duration.error !== undefined}
        {...duration.inputProps}
      />
    </ChipRow>
  );
}
