import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useTheme } from './theme/ThemeContext';
import { createTextStyle } from './theme/typography';

export type TextInputHandle = NativeTextInput;

/** Always controlled: see `useTextInputBinding` for why `defaultValue` loses text. */
export interface TextInputProps extends Omit<NativeTextInputProps, 'defaultValue'> {
  'aria-label': string;
  ref?: Ref<TextInputHandle>;
}

/** An input without a frame, in the theme's type and colors. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors, fontScale, isDark } = useTheme();
  const { lineHeight, ...fontStyle } = createTextStyle(
    props.multiline ? 'notes' : 'body',
    'regular',
    fontScale,
  );
  return (
    <NativeTextInput
      allowFontScaling={false}
      // Autofill would offer patient details to the password manager.
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[
        fontStyle,
        styles.input,
        { color: colors.text },
        // On iOS a line height shifts the text of a single-line input off center.
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives inputs a default padding.
  input: { padding: 0, minWidth: 0, position: 'relative' },
});
