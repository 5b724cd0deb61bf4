import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusTag } from '../../components/StatusTag';
import { Text } from '../../components/Text';
import { describeRemainingDays } from '../../domain/progressText';
import { isHigherStatus, STATUS_LABELS } from '../../domain/residencyStatus';
import { STATE_NAMES } from '../../domain/states';
import { formatForecastChange, type TripForecast } from '../../domain/tripForecast';
import { spacing, statusTones, useTheme } from '../../theme';

interface ForecastCardProps {
  forecast: TripForecast;
  showsYear: boolean;
}

export function ForecastCard({ forecast, showsYear }: ForecastCardProps): ReactElement {
  const { state, year, dayCount, addedDayCount, thresholdDays, status, previousStatus } = forecast;
  const { tones } = useTheme();
  const tone = statusTones[status];
  const changeText = formatForecastChange(forecast);

  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        <Text variant="rowTitle" style={styles.title}>
          {showsYear ? `${changeText} in ${year}` : changeText}
        </Text>
        <StatusTag status={status} />
      </View>
      <ProgressBar
        value={dayCount}
        tentativeValue={Math.max(addedDayCount, 0)}
        maximum={thresholdDays}
        tone={tone}
      />
      <View style={styles.row}>
        <Text variant="caption">{describeRemainingDays(forecast)}</Text>
        <Text variant="caption">
          {dayCount} / {thresholdDays}
        </Text>
      </View>
      {isHigherStatus(status, previousStatus) && (
        <Text variant="secondary" color={tones[tone].text}>
          {`This trip takes ${STATE_NAMES[state]} from ${STATUS_LABELS[previousStatus]} to ${STATUS_LABELS[status]}.`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
