import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { useTextInputBinding } from './useTextInputBinding';

interface FormTextFieldProps<Values extends FieldValues, Fields> extends TextFieldProps {
  control: Control<Values, unknown, Fields>;
  name: FieldPathByValue<Values, string>;
  /** Makes the return key a Next key. */
  onNext?: () => void;
}

export function FormTextField<Values extends FieldValues, Fields>({
  control,
  name,
  onNext,
  ...props
}: FormTextFieldProps<Values, Fields>): ReactNode {
  const { inputProps, error } = useTextInputBinding(control, name, { isMultiline: props.multiline === true });
  const nextProps =
    onNext && ({ returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext } as const);
  return <TextField {...inputProps} {...nextProps} error={error} {...props} />;
}
