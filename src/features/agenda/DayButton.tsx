import type { ReactNode } from 'react';
import { View } from 'react-native';
import { parseCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import { formatCount } from '../../domain/text';
import { useFormatter } from '../../ui/FormatterProvider';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 4;
const MAX_TEXT_SCALE = 1.4;

interface DayButtonProps {
  date: CalendarDate;
  sessionCount: number;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

export function DayButton({ date, sessionCount, isSelected, isToday, onPress }: DayButtonProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const day = parseCalendarDate(date);
  const label = `${isToday ? 'Today, ' : ''}${formatter.formatDate(day, 'full')}, ${formatCount(sessionCount, 'session')}`;
  const todayColor = isToday ? 'primary' : undefined;
  const accentColor = isSelected ? 'onPrimary' : todayColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.face, isToday && styles.todayFace, isSelected && styles.selectedFace]}>
        <Text
          variant="caption"
          weight="medium"
          color={accentColor ?? 'textSecondary'}
          maxScale={MAX_TEXT_SCALE}
        >
          {formatter.formatDate(day, 'weekdayInitial')}
        </Text>
        <Text weight="semibold" color={accentColor} isTabular maxScale={MAX_TEXT_SCALE}>
          {day.getDate()}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(sessionCount, MAX_DOT_COUNT) }, (_, dotIndex) => (
            <View key={dotIndex} style={[styles.dot, isSelected && styles.selectedDot]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  face: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: 7,
    paddingBottom: 9,
    borderRadius: RADIUS.button,
  },
  todayFace: { backgroundColor: colors.primarySubtle },
  selectedFace: { backgroundColor: colors.primary },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3, marginTop: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round, backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
