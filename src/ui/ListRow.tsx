import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeContext';
import { SPACING } from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

/** Aligns a divider with the title of a row that starts with an `IconTile`. */
export const ICON_ROW_INSET = 60;

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string;
  /** Text or a badge at the end of the row. With large text it moves below the title. */
  value?: ReactNode;
  titleColor?: ColorName;
  isEmphasized?: boolean;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, titleColor, isEmphasized, leading, trailing, onPress, ...touchableProps } =
    props;
  const { isLargeText } = useTheme();
  const valueNode =
    typeof value === 'string' ? (
      <Text color="textSecondary" numberOfLines={2} style={!isLargeText && styles.inlineValue}>
        {value}
      </Text>
    ) : (
      value
    );
  const content = (
    <>
      {leading}
      <Column isFlexible style={styles.texts}>
        <Text
          weight={isEmphasized ? 'semibold' : 'regular'}
          color={titleColor}
          numberOfLines={isLargeText ? undefined : 3}
          style={styles.text}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary" style={styles.text}>
            {subtitle}
          </Text>
        )}
        {isLargeText && valueNode}
      </Column>
      {!isLargeText && valueNode}
      {trailing === undefined && onPress ? <Icon glyph={ChevronRight} size={18} /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { alignItems: 'flex-start' },
  text: { alignSelf: 'stretch' },
  inlineValue: { maxWidth: '50%', textAlign: 'right' },
});
