import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK, listWeekDates } from '../../domain/agenda';
import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../../domain/calendarDate';
import { IconButton } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterProvider';
import { Icon } from '../../ui/Icon';
import { useDatePicker } from '../../ui/overlay/useDatePicker';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { DayButton } from './DayButton';

const SWIPE_START_DISTANCE = 12;
const SWIPE_COMMIT_DISTANCE = 40;

interface WeekStripProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  countSessions: (date: CalendarDate) => number;
  onSelect: (date: CalendarDate) => void;
}

export function WeekStrip({ selectedDate, today, countSessions, onSelect }: WeekStripProps): ReactNode {
  const formatter = useFormatter();
  const pickDate = useDatePicker();
  const monthName = formatter.formatDate(parseCalendarDate(selectedDate), 'longMonthYear');
  const previousWeekDate = addCalendarDays(selectedDate, -DAYS_PER_WEEK);
  const nextWeekDate = addCalendarDays(selectedDate, DAYS_PER_WEEK);

  const swipeResponder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_START_DISTANCE, Math.abs(dy)),
        onPanResponderRelease: (_event, { dx }) => {
          if (Math.abs(dx) > SWIPE_COMMIT_DISTANCE) onSelect(dx < 0 ? nextWeekDate : previousWeekDate);
        },
      }),
    [onSelect, nextWeekDate, previousWeekDate],
  );

  async function chooseDate(): Promise<void> {
    const initialValue = parseCalendarDate(selectedDate);
    const date = await pickDate({ title: 'Go to date', mode: 'date', initialValue });
    if (date) onSelect(toCalendarDate(date));
  }

  return (
    <>
      <View style={styles.navigation}>
        <Touchable aria-label={`${monthName}, go to date`} onPress={chooseDate} style={styles.month}>
          <Text weight="semibold" maxScale={1.3} numberOfLines={1}>
            {monthName}
          </Text>
          <Icon glyph={ChevronDown} size={16} />
        </Touchable>
        <IconButton label="Previous week" icon={ChevronLeft} onPress={() => onSelect(previousWeekDate)} />
        <IconButton label="Next week" icon={ChevronRight} onPress={() => onSelect(nextWeekDate)} />
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.days} {...swipeResponder.panHandlers}>
        {listWeekDates(selectedDate, formatter.locale.firstWeekday).map((date) => (
          <DayButton
            key={date}
            date={date}
            sessionCount={countSessions(date)}
            isSelected={date === selectedDate}
            isToday={date === today}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  navigation: {
    flexDirection: 'row',
    marginTop: -SPACING.xs,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
  },
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // Seven touch targets are wider than the gutters allow on a small phone, so they overflow evenly.
  days: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
    userSelect: 'none',
  },
});
