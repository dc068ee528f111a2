import { endOfDay } from 'date-fns/endOfDay';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { useServices } from '../services/ServicesContext';
import { IconButton } from './Button';
import { Field, useFieldFrameStyle, type FieldProps } from './Field';
import { useFormatter } from './FormatterProvider';
import { Icon } from './Icon';
import { useDatePicker } from './overlay/useDatePicker';
import { Text } from './Text';
import { SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  maximumDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  onClear,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { clock } = useServices();
  const formatter = useFormatter();
  const pickDate = useDatePicker();
  const frameStyle = useFieldFrameStyle({ hasError: fieldProps.error !== undefined });
  const text = value === null ? 'Optional' : formatter.formatDate(parseCalendarDate(value), 'medium');
  const canClear = onClear !== undefined && value !== null;

  async function chooseDate(): Promise<void> {
    const date = await pickDate({
      title: fieldProps.label,
      mode: 'date',
      initialValue: value === null ? new Date(clock.getTime()) : parseCalendarDate(value),
      maximumDate: maximumDate === undefined ? undefined : endOfDay(parseCalendarDate(maximumDate)),
    });
    if (date) onChange(toCalendarDate(date));
  }

  return (
    <Field {...fieldProps}>
      <View style={frameStyle}>
        <Touchable
          aria-label={`${fieldProps.label}, ${text}`}
          onPress={chooseDate}
          style={[styles.button, !canClear && styles.padded]}
        >
          <Text color={value === null ? 'textSecondary' : 'text'} style={styles.text}>
            {text}
          </Text>
          {!canClear && <Icon glyph={Calendar} size={18} />}
        </Touchable>
        {canClear && (
          <IconButton
            label={`Clear ${fieldProps.label.toLowerCase()}`}
            icon={X}
            color="textSecondary"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: SPACING.md,
  },
  padded: { paddingRight: 14 },
  text: { flex: 1 },
});
