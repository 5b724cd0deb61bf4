import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { type Action, useAction } from '../../hooks/useAction';
import { useTransitionStyle } from '../../hooks/useTransitionStyle';
import { createStyleHook, durations, radii, sizes } from '../../theme';
import { Touchable } from '../Touchable';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const THUMB_MARGIN = 3;
const THUMB_ON_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: Action<[isOn: boolean]>;
}

export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle('left', durations.fast);
  const { runAction, isRunning } = useAction(onChange);
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-busy={isRunning}
      accessibilityLabel={accessibilityLabel}
      onPress={() => runAction(!isOn)}
      style={styles.target}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, transitionStyle, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_MARGIN,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  thumbOn: { left: THUMB_ON_OFFSET },
}));
