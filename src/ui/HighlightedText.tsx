import type { ReactNode } from 'react';
import type { TextRange } from '../domain/text';
import { Text, type TextProps } from './Text';
import { TONE_COLORS, type Tone } from './theme/colors';
import { useTheme } from './theme/ThemeContext';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** In order and without overlap. */
  ranges: readonly TextRange[];
  tone?: Tone;
}

export function HighlightedText({
  text,
  ranges,
  tone = 'warning',
  ...textProps
}: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Text {...textProps}>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <Text
          key={start}
          variant={textProps.variant}
          weight="semibold"
          color={foreground}
          style={{ backgroundColor: colors[background] }}
        >
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
