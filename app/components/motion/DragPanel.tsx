import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { swipeOf } from './swipe';

export interface DragPanelProps extends PropsWithChildren, Pick<ViewProps, 'style' | 'onLayout'> {
  /** The part that the finger drags. */
  grip: ReactNode;
  onSwipe(direction: 'up' | 'down'): void;
}

/** A panel that follows a finger down, and springs back unless it was swiped. */
export function DragPanel({ grip, onSwipe, style, onLayout, children }: DragPanelProps) {
  const pulled = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      pulled.set(withTiming(0, { duration: 150 }));
      const direction = swipeOf(translationY, velocityY);
      if (direction) onSwipe(direction);
    });

  return (
    <Animated.View style={[style, follow]} onLayout={onLayout}>
      {/* Android gives a modal's touches only to a gesture root inside it. */}
      <GestureHandlerRootView style={{}}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{grip}</View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}
