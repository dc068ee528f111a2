export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
