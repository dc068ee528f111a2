import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../services/DatePickerProps';
import { Button } from '../ui/Button';
import { useFormatter } from '../ui/FormatterProvider';
import { Sheet } from '../ui/overlay/Sheet';
import { useTheme } from '../ui/theme/ThemeContext';

// On Android, a maximumDate without a minimumDate blocks dates before 1970.
const MINIMUM_DATE = new Date(1900, 0, 1);

function AndroidDatePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const { locale } = useFormatter();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate: MINIMUM_DATE,
      maximumDate,
      is24Hour: locale.uses24HourClock,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    // The dialog is a separate window, which would stay above the lock screen.
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title={title} onDismiss={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={MINIMUM_DATE}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
