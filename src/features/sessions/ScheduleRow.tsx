import { isSameYear } from 'date-fns/isSameYear';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { setCalendarDate, setTimeOfDay, toCalendarDate } from '../../domain/calendarDate';
import { getInitialStatus } from '../../domain/session';
import { useServices } from '../../services/ServicesContext';
import { Chip } from '../../ui/Chip';
import { FieldError } from '../../ui/Field';
import { useFormatter } from '../../ui/FormatterProvider';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { useDatePicker } from '../../ui/overlay/useDatePicker';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { createThemedStyles } from '../../ui/theme/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { createTextStyle } from '../../ui/theme/typography';
import { useTextInputBinding } from '../forms/useTextInputBinding';
import type { SessionForm } from './sessionForm';

export function ScheduleRow({ form, isNew }: { form: SessionForm; isNew: boolean }): ReactNode {
  const styles = useStyles();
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
    <Column style={styles.container}>
      <Row gap="md">
        <Icon glyph={Clock} />
        <Row isWrapping isFlexible style={styles.controls}>
          <Chip label={dateText} accessibilityLabel={`Date, ${dateText}`} onPress={chooseDate} />
          <Chip label={timeText} accessibilityLabel={`Time, ${timeText}`} onPress={chooseTime} />
          <Row style={styles.duration}>
            <View style={[styles.durationFace, duration.error !== undefined && styles.invalidFace]} />
            <Text aria-hidden variant="secondary" weight="medium" style={styles.unit}>
              min
            </Text>
            <TextInput
              aria-label="Duration in minutes"
              inputMode="numeric"
              maxLength={3}
              selectTextOnFocus
              style={styles.durationInput}
              {...duration.inputProps}
            />
          </Row>
        </Row>
      </Row>
      {duration.error !== undefined && <FieldError message={duration.error} />}
    </Column>
  );
}

// The input covers the whole chip, unit included, so that its touch target has the minimum size.
const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  container: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
  controls: { columnGap: 6, rowGap: 0 },
  duration: { minHeight: Math.max(MIN_TOUCH_SIZE, 20 * fontScale + 24) },
  durationFace: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: 10,
    backgroundColor: colors.surfaceMuted,
  },
  invalidFace: { backgroundColor: colors.dangerSubtle },
  unit: { position: 'absolute', right: 10 },
  durationInput: {
    ...createTextStyle('secondary', 'medium', fontScale),
    lineHeight: undefined,
    alignSelf: 'stretch',
    width: 56 * fontScale + 16,
    paddingRight: 28 * fontScale + 10,
    textAlign: 'right',
  },
}));
