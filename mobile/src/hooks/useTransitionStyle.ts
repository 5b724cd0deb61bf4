import { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';
import { durations } from '../theme';

/** Animates changes of one style property on an Animated.View, unless motion is reduced. */
export function useTransitionStyle(
  property: 'width' | 'left' | 'backgroundColor',
  durationMs: number = durations.slow,
): CSSTransitionProperties {
  return {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? 0 : durationMs,
    transitionTimingFunction: 'ease-out',
  };
}
