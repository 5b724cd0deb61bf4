import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTransitionStyle } from '../../hooks/useTransitionStyle';
import { createStyleHook, opacities, radii, type Tone, useTheme } from '../../theme';

interface ProgressBarProps {
  value: number;
  /** The part of `value` that is drawn lighter, such as planned days. */
  tentativeValue?: number;
  maximum: number;
  tone: Tone;
  size?: 'regular' | 'large';
}

/** Decorative: its figures always stand beside it as text. */
export function ProgressBar({
  value,
  tentativeValue = 0,
  maximum,
  tone,
  size = 'regular',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const fillStyle = [
    styles.fill,
    useTransitionStyle('width'),
    { backgroundColor: useTheme().tones[tone].fill },
  ];
  const getWidth = (part: number): `${number}%` => `${(part / Math.max(value, maximum)) * 100}%`;
  return (
    <View aria-hidden style={[styles.track, styles[size]]}>
      <Animated.View style={[fillStyle, styles.tentativeFill, { width: getWidth(value) }]} />
      <Animated.View style={[fillStyle, { width: getWidth(value - tentativeValue) }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { backgroundColor: colors.border, borderRadius: radii.pill, overflow: 'hidden' },
  regular: { height: 6 },
  large: { height: 12 },
  fill: { position: 'absolute', height: '100%' },
  tentativeFill: { opacity: opacities.planned },
}));
