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

export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { tones } = useTheme();
  return (
    <Card style={styles.row}>
      {stats.map(({ value, label, tone }) => (
        <View key={label} accessible style={styles.stat}>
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
});
