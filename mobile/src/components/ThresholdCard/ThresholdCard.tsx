import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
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
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { StatusTag } from '../StatusTag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MIN_SENTENCE_WIDTH = 140;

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
  const { status, dayCount, plannedDayCount, thresholdDays, detectedIncrease } = progress;
  const { figure, title, description } = buildHeadline(progress, isClientView ? 'their' : 'your');
  const detectedWarning = detectedIncrease && describeDetectedIncrease(detectedIncrease);
  const unloggedWarning = hasUnloggedDayRisk(progress, unloggedDayCount)
    ? describeUnloggedDayRisk(progress, unloggedDayCount)
    : null;

  const card = (
    <Card>
      <View style={styles.line}>
        <Text variant="caption">{label}</Text>
        <StatusTag status={status} />
      </View>
      <View accessible={!onPress} style={styles.headline}>
        <Text variant="display">{figure}</Text>
        <View style={[styles.sentence, { flexBasis: MIN_SENTENCE_WIDTH * fontScale }]}>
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
      {detectedWarning !== null && (
        <Banner tone="warning" icon={MapPin} message={detectedWarning} />
      )}
      {unloggedWarning !== null && (
        <Banner tone="warning" icon={CalendarX} message={unloggedWarning} />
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
    detectedWarning,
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
  sentence: { flexGrow: 1, flexShrink: 1 },
  progress: { gap: spacing.sm },
});
