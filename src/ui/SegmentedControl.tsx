import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme/ThemeContext';
import { RADIUS, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Wraps onto further lines when the labels do not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.segmentFace, isSelected && styles.selectedFace]}>
              <Text
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
                maxScale={1.6}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SEGMENT_INSET,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, maxWidth: '100%', paddingVertical: SEGMENT_INSET },
  segmentFace: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.field - SEGMENT_INSET,
  },
  selectedFace: { backgroundColor: colors.selectedSegment, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.12)' },
}));
