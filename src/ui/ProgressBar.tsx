import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme/ThemeContext';
import { RADIUS } from './theme/tokens';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
