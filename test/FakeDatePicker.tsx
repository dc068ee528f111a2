import { View } from 'react-native';
import type { DatePickerProps } from '../src/services/DatePickerProps';

/** `pickDate` in `actions.ts` calls its `onConfirm`. */
export function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}
