import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';
import { createThemedStyles } from './theme/ThemeContext';
import { RADIUS, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** A switch with a small label, for a toolbar. The label is part of the touch target. */
export function InlineSwitch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.inline}
    >
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

export function SwitchRow({
  label,
  isOn,
  onChange,
  ...rowProps
}: SwitchProps & Pick<ListRowProps, 'subtitle' | 'leading' | 'disabled'>): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={label}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: {
    width: 50,
    height: 30,
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.round,
    backgroundColor: colors.switchThumb,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)',
  },
}));
