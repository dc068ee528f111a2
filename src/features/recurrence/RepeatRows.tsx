import { addMonths } from 'date-fns/addMonths';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { parseCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import {
  getLatestRepeatDate,
  INTERVAL_LABELS,
  listRepeatStarts,
  parseRecurrence,
  REPEAT_INTERVALS_WEEKS,
  type IntervalWeeks,
} from '../../domain/recurrence';
import { Divider } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useFormatter } from '../../ui/FormatterProvider';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useDatePicker } from '../../ui/overlay/useDatePicker';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useTextInputBinding } from '../forms/useTextInputBinding';
import { ChipRow } from '../sessions/ChipRow';
import { NumberChip } from '../sessions/NumberChip';
import type { SessionForm } from '../sessions/sessionForm';

const NO_REPEAT_LABEL = 'Never';
const SUGGESTED_MONTH_COUNT = 3;

function RepeatEndRow({ form, repeatWeeks }: { form: SessionForm; repeatWeeks: IntervalWeeks }): ReactNode {
  const formatter = useFormatter();
  const dialogs = useDialogs();
  const pickDate = useDatePicker();
  const [startsAt, repeatCount, repeatUntil] = useWatch({
    control: form.control,
    name: ['startsAt', 'repeatCount', 'repeatUntil'],
  });
  const count = useTextInputBinding(form.control, 'repeatCount', { isMultiline: false });
  const endType = repeatUntil === null ? 'count' : 'date';

  async function chooseDate(): Promise<void> {
    const date = await pickDate({
      title: 'Repeat until',
      mode: 'date',
      initialValue: repeatUntil ? parseCalendarDate(repeatUntil) : addMonths(startsAt, SUGGESTED_MONTH_COUNT),
      maximumDate: getLatestRepeatDate(startsAt),
    });
    if (date) form.setValue('repeatUntil', toCalendarDate(date));
  }

  async function chooseEndType(): Promise<void> {
    const chosenType = await dialogs.askOption({
      title: 'Ends',
      options: [
        { value: 'count', label: 'After a number of sessions' },
        { value: 'date', label: 'On a date' },
      ],
      selectedValue: endType,
    });
    if (chosenType === 'count') form.setValue('repeatUntil', null);
    if (chosenType === 'date') await chooseDate();
  }

  // Parsed on every render, so that the summary and the error follow the first session's date too.
  const result = parseRecurrence(startsAt, { repeatWeeks, repeatCount, repeatUntil });
  const error = 'error' in result ? result.error : undefined;
  const starts =
    'recurrence' in result && result.recurrence ? listRepeatStarts(startsAt, result.recurrence) : [];
  const lastDateText = formatter.formatDate(starts.at(-1) ?? startsAt, 'medium');
  const untilText = repeatUntil && formatter.formatDate(parseCalendarDate(repeatUntil), 'medium');
  return (
    <ChipRow
      icon={CalendarRange}
      error={error}
      hint={`${starts.length + 1} sessions, the last on ${lastDateText}`}
    >
      <Chip
        label={endType === 'count' ? 'Ends after' : 'Ends on'}
        trailingIcon={ChevronDown}
        onPress={chooseEndType}
      />
      {untilText === null ? (
        <NumberChip
          aria-label="Number of sessions"
          unit="sessions"
          hasError={error !== undefined}
          {...count.inputProps}
        />
      ) : (
        <Chip label={untilText} accessibilityLabel={`Repeat until, ${untilText}`} onPress={chooseDate} />
      )}
    </ChipRow>
  );
}

/** The repeat controls of a new session. */
export function RepeatRows({ form }: { form: SessionForm }): ReactNode {
  const dialogs = useDialogs();
  const repeatWeeks = useWatch({ control: form.control, name: 'repeatWeeks' });

  async function chooseInterval(): Promise<void> {
    const interval = await dialogs.askOption<IntervalWeeks | 'never'>({
      title: 'Repeat',
      options: [
        { value: 'never', label: NO_REPEAT_LABEL },
        ...REPEAT_INTERVALS_WEEKS.map((value) => ({ value, label: INTERVAL_LABELS[value] })),
      ],
      selectedValue: repeatWeeks ?? 'never',
    });
    if (interval !== null) form.setValue('repeatWeeks', interval === 'never' ? null : interval);
  }

  return (
    <>
      <ListRow
        leading={<Icon glyph={Repeat} />}
        title="Repeat"
        value={repeatWeeks === null ? NO_REPEAT_LABEL : INTERVAL_LABELS[repeatWeeks]}
        onPress={chooseInterval}
      />
      {repeatWeeks !== null && (
        <>
          <Divider />
          <RepeatEndRow form={form} repeatWeeks={repeatWeeks} />
        </>
      )}
    </>
  );
}
