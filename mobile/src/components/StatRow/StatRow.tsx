import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone, useTheme } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

export interface Stat {
  value: string;
  label: string;
  tone?: Tone;
}

interface StatRowProps {
  stats: readonly Stat[];
  /** Lets a line hold more than three stats. */
  isDense?: boolean;
}

export function StatRow({ stats, isDense = false }: StatRowProps): ReactElement {
  const { tones } = useTheme();
  const hasPairs = !isDense && stats.length % 2 === 0;
  return (
    <Card style={styles.row}>
      {stats.map(({ value, label, tone }) => (
        <View
          key={label}
          accessible
          style={[styles.stat, hasPairs && styles.pairedStat, isDense && styles.denseStat]}>
          <Text variant="figure" color={tone && tones[tone].text}>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  stat: { flexGrow: 1, minWidth: '28%', gap: spacing.xxs },
  pairedStat: { flexGrow: 0, minWidth: '47%' },
  denseStat: { minWidth: 0 },
});
