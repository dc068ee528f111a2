import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';
import type { DatePickerProps } from '../../src/services/DatePickerProps';
import { Button } from '../../src/ui/Button';
import { Sheet } from '../../src/ui/overlay/Sheet';
import { useTheme } from '../../src/ui/theme/ThemeContext';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(initialValue, inputFormat));
  return (
    <Sheet title={title} onDismiss={onCancel}>
      <input
        type={mode}
        aria-label={mode === 'date' ? 'Picked date' : 'Picked time'}
        value={text}
        max={maximumDate && format(maximumDate, inputFormat)}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: 14,
          border: `1px solid ${colors.border}`,
          borderRadius: 12,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: '18px Inter_400Regular',
        }}
      />
      <Button
        label="Done"
        isDisabled={text === ''}
        onPress={() => onConfirm(parse(text, inputFormat, initialValue))}
      />
    </Sheet>
  );
}
