import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const RISE = 12;
const STAGGER_MS = 45;
const LAST_STAGGERED = 6;

/** Fades and rises into place, later for a higher `order`. With reduced motion it is simply there. */
export function Entrance({ order = 0, children }: PropsWithChildren<{ order?: number }>) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    const arrive = withTiming(1, { duration: 240, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(Math.min(order, LAST_STAGGERED) * STAGGER_MS, arrive));
  }, [order, progress]);

  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE }],
  }));

  return <Animated.View style={[{ flexShrink: 1 }, style]}>{children}</Animated.View>;
}
