import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from './reducedMotion';

/** Its content rises or pops into place as it mounts, unless the user has asked for less motion. */
export function Appear({ how, style, ...props }: ViewProps & { how: 'rise' | 'pop' }) {
  const [progress] = useState(() => new Animated.Value(useReducedMotion.getState() ? 1 : 0));
  useEffect(() => {
    const easing = Easing.out(how === 'pop' ? Easing.back(3) : Easing.cubic);
    Animated.timing(progress, {
      toValue: 1,
      duration: 180,
      easing,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [how, progress]);

  const from = (start: number, end: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [start, end] });
  const transform = how === 'pop' ? [{ scale: from(0.6, 1) }] : [{ translateY: from(80, 0) }];
  return <Animated.View {...props} style={[style, { transform }]} />;
}
