import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from '../../ui/TextInput';

/**
 * Connects a text input to a form field. A multiline input is uncontrolled, because iOS ends dictation whenever
 * JavaScript writes text to it. It reads the field once, so remount it to show a value set by code.
 */
export function useTextInputBinding<Values extends FieldValues, Fields>(
  control: Control<Values, unknown, Fields>,
  name: FieldPathByValue<Values, string>,
  { isMultiline }: { isMultiline: boolean },
): { inputProps: Omit<TextInputProps, 'aria-label'>; error: string | undefined } {
  const { field, fieldState } = useController({ control, name });
  const [initialText] = useState<string>(field.value);
  const textProps: Omit<TextInputProps, 'aria-label'> = isMultiline
    ? {
        multiline: true,
        scrollEnabled: false,
        defaultValue: initialText,
        // Dictation can commit its last words without a change event.
        onEndEditing: ({ nativeEvent: { text } }) => {
          if (text !== field.value) field.onChange(text);
        },
      }
    : { value: field.value };
  return {
    inputProps: { ...textProps, ref: field.ref, onChangeText: field.onChange },
    error: fieldState.error?.message,
  };
}
