import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';

const FADE_DURATION_MS = 140;

/** Changes only opacity, which is also the effect that both platforms use for reduced motion. */
export function FadeIn({ style, ...props }: ViewProps): ReactNode {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]} {...props} />;
}
