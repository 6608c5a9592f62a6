import { useRef, useState } from 'react';
import { Animated, PanResponder, View, type ViewStyle } from 'react-native';
import type { DragPanelProps } from './DragPanel';
import { swipeOf } from './swipe';

const GRIP = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

/** A browser has no second thread to animate on, so Reanimated would only add to the download. */
export function DragPanel({ grip, onSwipe, style, onLayout, children }: DragPanelProps) {
  const [pulled] = useState(() => new Animated.Value(0));
  const latestOnSwipe = useRef(onSwipe);
  latestOnSwipe.current = onSwipe;
  const [drag] = useState(() =>
    PanResponder.create({
      // A button would move with the mouse, and take the end of the drag for a click.
      onStartShouldSetPanResponder: ({ target }) => !(target instanceof Element && target.closest('button')),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dy }) => pulled.setValue(Math.max(0, dy)),
      onPanResponderEnd(_event, { dy, vy }) {
        Animated.timing(pulled, { toValue: 0, duration: 150, useNativeDriver: false }).start();
        const direction = swipeOf(dy, vy * 1000);
        if (direction) latestOnSwipe.current(direction);
      },
    }),
  );

  return (
    <Animated.View style={[style, { transform: [{ translateY: pulled }] }]} onLayout={onLayout}>
      <View {...drag.panHandlers} style={GRIP}>
        {grip}
      </View>
      {children}
    </Animated.View>
  );
}
