import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createStyleHook, radii, spacing, useTheme } from '../../theme';

const COLUMN_NAMES = ['Start', 'End', 'State'];

/** An illustration of the smallest spreadsheet that can be imported. */
export function SampleTable({ year }: { year: number }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const shortYear = String(year).slice(2);
  const rows = [
    COLUMN_NAMES,
    [`1/4/${shortYear}`, `3/28/${shortYear}`, 'Florida'],
    [`3/28/${shortYear}`, `4/16/${shortYear}`, 'NY'],
  ];

  return (
    <View
      accessible
      role="img"
      aria-label="An example spreadsheet with the columns Start, End and State"
      style={styles.table}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.divider]}>
          {cells.map(cell => (
            <Text
              key={cell}
              variant="caption"
              color={rowIndex === 0 ? tones.success.text : undefined}
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.cell}>
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  table: {
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  header: { backgroundColor: tones.success.background },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
  cell: { flex: 1 },
}));
