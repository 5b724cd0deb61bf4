import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  buildHeadline,
  describeDayCount,
  describeDetectedIncrease,
  describeUnloggedDayRisk,
} from '../../domain/progressText';
import { STATUS_LABELS } from '../../domain/residencyStatus';
import { hasUnloggedDayRisk, type StateProgress } from '../../domain/stateProgress';
import { spacing, statusTones } from '../../theme';
import { Card } from '../Card';
import { DetectedIncreaseNote } from '../DetectedIncreaseNote';
import { InlineNote } from '../InlineNote';
import { ProgressBar } from '../ProgressBar';
import { StatusTag } from '../StatusTag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MIN_TEXT_WIDTH = 130;

interface ThresholdCardProps {
  label: string;
  progress: StateProgress;
  unloggedDayCount: number;
  isClientView: boolean;
  onPress?(): void;
}

export function ThresholdCard({
  label,
  progress,
  unloggedDayCount,
  isClientView,
  onPress,
}: ThresholdCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const wrappingStyle = [styles.flexible, { flexBasis: MIN_TEXT_WIDTH * fontScale }];
  const { status, dayCount, plannedDayCount, thresholdDays, detectedIncrease } = progress;
  const { figure, title, description } = buildHeadline(progress, isClientView ? 'their' : 'your');
  const unloggedWarning = hasUnloggedDayRisk(progress, unloggedDayCount)
    ? describeUnloggedDayRisk(progress, unloggedDayCount)
    : null;

  const card = (
    <Card>
      <View style={styles.line}>
        <Text variant="caption" style={wrappingStyle}>
          {label}
        </Text>
        <StatusTag status={status} />
      </View>
      <View accessible={!onPress} style={styles.headline}>
        <Text variant="display">{figure}</Text>
        <View style={wrappingStyle}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary">{description}</Text>
        </View>
      </View>
      <View style={styles.progress}>
        <ProgressBar
          size="large"
          value={dayCount}
          tentativeValue={plannedDayCount}
          maximum={thresholdDays}
          tone={statusTones[status]}
        />
        <View style={styles.line}>
          <Text variant="caption">{describeDayCount(progress)}</Text>
          <Text variant="caption">{`${dayCount} / ${thresholdDays}`}</Text>
        </View>
      </View>
      {detectedIncrease && <DetectedIncreaseNote increase={detectedIncrease} />}
      {unloggedWarning !== null && (
        <InlineNote tone="warning" icon={CalendarX} message={unloggedWarning} />
      )}
    </Card>
  );

  if (!onPress) {
    return card;
  }
  const labelParts = [
    label,
    STATUS_LABELS[status],
    `${figure} ${title} ${description}`,
    describeDayCount(progress),
    detectedIncrease && describeDetectedIncrease(detectedIncrease),
    unloggedWarning,
  ];
  return (
    <Touchable accessibilityLabel={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  flexible: { flexGrow: 1, flexShrink: 1 },
  progress: { gap: spacing.sm },
});
