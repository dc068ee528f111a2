import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeContext';
import { createTextStyle, type FontWeight, type TextVariant } from './theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, for times and figures in a column. */
  isTabular?: boolean;
  /** Limits growth for text in a control of fixed size, such as a tab. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  weight = 'regular',
  color = 'text',
  isCentered,
  isTabular,
  maxScale = Infinity,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  return (
    <NativeText
      // The theme has applied the system text size.
      allowFontScaling={false}
      style={[
        createTextStyle(variant, weight, Math.min(fontScale, maxScale)),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
