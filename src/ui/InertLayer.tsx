import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface InertLayerProps extends PropsWithChildren {
  isInert: boolean;
  isInvisible?: boolean;
}

/** Takes its children away from touch and screen readers while they stay mounted with their state. */
export function InertLayer({ isInert, isInvisible, children }: InertLayerProps): ReactNode {
  return (
    // Without collapsable={false}, React Native flattens this view and re-parents the native views on each change.
    <View
      collapsable={false}
      aria-hidden={isInert}
      style={[styles.layer, isInert && styles.inert, isInvisible && styles.invisible]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  inert: { pointerEvents: 'none' },
  // `display: none` would destroy the native views, and with them scroll positions and a running WebView.
  invisible: { opacity: 0 },
});
