import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, type RectProps, Text as SvgText } from 'react-native-svg';
import { getDayOfMonth, getMonth } from '../../domain/calendarDate';
import { groupItems } from '../../domain/collections';
import { MONTH_NAMES } from '../../domain/dateFormat';
import type { HeatMapCell, HeatMapCellType } from '../../domain/stateBreakdown';
import { formatCount } from '../../domain/text';
import { opacities, spacing, type Tone, typography, useTheme } from '../../theme';
import { Text } from '../Text';

// In viewBox units, which are about 1 dp on a 390 dp screen.
const CELL_SHAPE = { width: 7.5, height: 12, rx: 2.5 };
const COLUMN_WIDTH = 9.5;
const ROW_HEIGHT = 14;
const LABEL_WIDTH = 28;
const LABEL_BASELINE = 11;
const CELL_INSET = 1;
const MAP_WIDTH = LABEL_WIDTH + 31 * COLUMN_WIDTH;
const MAP_HEIGHT = MONTH_NAMES.length * ROW_HEIGHT;

const LEGEND_ENTRIES: readonly { type: HeatMapCellType; label: string }[] = [
  { type: 'inState', label: 'here' },
  { type: 'planned', label: 'planned' },
  { type: 'elsewhere', label: 'elsewhere' },
  { type: 'unlogged', label: 'not logged' },
];

function describeMonths(cells: readonly HeatMapCell[]): string {
  const countedCells = cells.filter(({ type }) => type === 'inState' || type === 'planned');
  const monthTexts = Array.from(
    groupItems(countedCells, ({ date }) => MONTH_NAMES[getMonth(date) - 1]),
    ([monthName, monthCells]) => `${formatCount(monthCells.length, 'day')} in ${monthName}`,
  );
  return `Days by month: ${monthTexts.join(', ') || 'none'}`;
}

interface HeatMapProps {
  cells: readonly HeatMapCell[];
  tone: Tone;
}

export function HeatMap({ cells, tone }: HeatMapProps): ReactElement {
  const { colors, tones } = useTheme();
  const paintByType: Record<HeatMapCellType, RectProps> = {
    inState: { fill: tones[tone].fill },
    planned: { fill: tones[tone].fill, fillOpacity: opacities.planned },
    elsewhere: { fill: colors.border },
    unlogged: { fill: 'none', stroke: colors.borderStrong, strokeWidth: 0.75 },
    future: { fill: colors.surfaceMuted },
  };
  const legendEntries = LEGEND_ENTRIES.filter(({ type }) => cells.some(cell => cell.type === type));

  return (
    <>
      <View accessible role="img" aria-label={describeMonths(cells)} style={styles.map}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}>
          {MONTH_NAMES.map((monthName, index) => (
            <SvgText
              key={monthName}
              y={index * ROW_HEIGHT + LABEL_BASELINE}
              fill={colors.textSecondary}
              fontFamily={typography.micro.fontFamily}
              fontSize={typography.micro.fontSize}>
              {monthName.slice(0, 3)}
            </SvgText>
          ))}
          {cells.map(({ date, type }) => (
            <Rect
              key={date}
              x={LABEL_WIDTH + (getDayOfMonth(date) - 1) * COLUMN_WIDTH + CELL_INSET}
              y={(getMonth(date) - 1) * ROW_HEIGHT + CELL_INSET}
              {...CELL_SHAPE}
              {...paintByType[type]}
            />
          ))}
        </Svg>
      </View>
      <View aria-hidden style={styles.legend}>
        {legendEntries.map(({ type, label }) => (
          <View key={type} style={styles.legendEntry}>
            <Svg width={COLUMN_WIDTH} height={ROW_HEIGHT}>
              <Rect x={CELL_INSET} y={CELL_INSET} {...CELL_SHAPE} {...paintByType[type]} />
            </Svg>
            <Text variant="micro">{label}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: MAP_WIDTH / MAP_HEIGHT },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
