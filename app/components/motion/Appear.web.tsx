import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type * as onPhones from './Appear';
import { useReducedMotion } from './reducedMotion';

/** The browser plays the motion by itself, with no render for each frame. */
export const Appear = ({ how, style, ...props }: ComponentProps<typeof onPhones.Appear>) => (
  <View {...props} style={[style, !useReducedMotion() && motions[how]]} />
);

const from = (transform: string, animationTimingFunction: string): object => ({
  animationKeyframes: { from: { transform } },
  animationDuration: '180ms',
  animationTimingFunction,
});
const motions = StyleSheet.create({
  rise: from('translateY(80px)', 'cubic-bezier(0.33, 1, 0.68, 1)'),
  pop: from('scale(0.6)', 'cubic-bezier(0.33, 2, 0.67, 1)'),
});
