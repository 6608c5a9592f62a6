import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the user has asked the system for less motion. */
export const useReducedMotion = create(() => false);

const remember = (reduced: boolean) => useReducedMotion.setState(reduced);
void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);
