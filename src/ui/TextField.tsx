import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, useFieldFrameStyle, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';
import { SPACING } from './theme/tokens';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'aria-label'> {
  /** A unit or button inside the frame. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFieldFrameStyle({ hasError: error !== undefined, isFocused });
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={frameStyle}>
        <TextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 14, paddingVertical: SPACING.md },
  multilineInput: { minHeight: 120, paddingTop: SPACING.md },
  trailing: { marginRight: SPACING.md },
});
