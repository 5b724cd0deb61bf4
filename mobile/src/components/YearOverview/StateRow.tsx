import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeDetectedIncrease, describeRemainingDays } from '../../domain/progressText';
import { STATUS_LABELS } from '../../domain/residencyStatus';
import type { StateProgress } from '../../domain/stateProgress';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing, statusTones, useTheme } from '../../theme';
import { Badge } from '../Badge';
import { DetectedIncreaseNote } from '../DetectedIncreaseNote';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface StateRowProps {
  progress: StateProgress;
  onPress(): void;
}

export function StateRow({ progress, onPress }: StateRowProps): ReactElement {
  const { tones } = useTheme();
  const isCompact = useIsCompact();
  const { state, status, dayCount, plannedDayCount, thresholdDays, detectedIncrease } = progress;
  const tone = statusTones[status];
  const tags = progress.isHomeState ? [STATUS_LABELS[status], 'Home'] : [STATUS_LABELS[status]];
  const labelParts = [
    STATE_NAMES[state],
    `${dayCount} of ${formatCount(thresholdDays, 'day')}`,
    ...tags,
    describeRemainingDays(progress),
    plannedDayCount > 0 && `includes ${formatCount(plannedDayCount, 'planned day')}`,
    detectedIncrease && describeDetectedIncrease(detectedIncrease),
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.summary}>
        {!isCompact && <Badge content={state} tone={tone} />}
        <View style={styles.body}>
          <View style={styles.line}>
            <Text variant="rowTitle">{STATE_NAMES[state]}</Text>
            <Text variant="heading">
              {dayCount}
              <Text variant="caption">{` / ${thresholdDays}`}</Text>
            </Text>
          </View>
          <ProgressBar
            value={dayCount}
            tentativeValue={plannedDayCount}
            maximum={thresholdDays}
            tone={tone}
          />
          <View style={styles.line}>
            <Text variant="tag" color={tones[tone].text}>
              {tags.join(' · ')}
            </Text>
            <Text variant="secondary">{describeRemainingDays(progress)}</Text>
          </View>
        </View>
      </View>
      {detectedIncrease && <DetectedIncreaseNote increase={detectedIncrease} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
