import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from '../../ui/TextInput';

/**
 * Connects a text input to a form field. The text is echoed synchronously and unchanged, because iOS ends dictation
 * when JavaScript writes different text. A fixed `defaultValue` is no alternative: iOS puts it back over the typed
 * text whenever the text style changes, as it does with dark mode.
 */
export function useTextInputBinding<Values extends FieldValues, Fields>(
  control: Control<Values, unknown, Fields>,
  name: FieldPathByValue<Values, string>,
  { isMultiline }: { isMultiline: boolean },
): { inputProps: Omit<TextInputProps, 'aria-label'>; error: string | undefined } {
  const { field, fieldState } = useController({ control, name });
  const multilineProps: Omit<TextInputProps, 'aria-label'> = {
    multiline: true,
    scrollEnabled: false,
    // Dictation can commit its last words without a change event.
    onEndEditing: ({ nativeEvent: { text } }) => {
      if (text !== field.value) field.onChange(text);
    },
  };
  return {
    inputProps: {
      ...(isMultiline && multilineProps),
      ref: field.ref,
      value: field.value,
      onChangeText: field.onChange,
    },
    error: fieldState.error?.message,
  };
}
