import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Card } from '../Card';
import { List } from '../List';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  /** What is loading, such as "Loading your trips". */
  accessibilityLabel: string;
  rowCount?: number;
  hasSummaryCard?: boolean;
}

export function Skeleton({
  accessibilityLabel,
  rowCount = 4,
  hasSummaryCard = false,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const lines = (
    <>
      <View style={[styles.line, styles.shortLine]} />
      <View style={styles.line} />
    </>
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION]}>
      {hasSummaryCard && (
        <Card>
          <View style={styles.badge} />
          {lines}
        </Card>
      )}
      <List>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.badge} />
            <View style={styles.lines}>{lines}</View>
          </View>
        ))}
      </List>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radii.badge,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: spacing.md, borderRadius: radii.pill, backgroundColor: colors.border },
  shortLine: { width: '55%' },
}));
