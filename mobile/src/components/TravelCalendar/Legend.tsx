import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDay } from '../../domain/calendarMonth';
import { indexItems } from '../../domain/collections';
import { radii, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import {
  type DayMarker,
  DETECTED_MARKER,
  getDayMarker,
  getMarkerStyle,
  PLANNED_MARKER,
} from './dayMarkers';

const SWATCH_SIZE = 10;

function listLegendMarkers(day: CalendarDay): DayMarker[] {
  const marker = getDayMarker(day);
  if (!marker) {
    return [];
  }
  if (day.isPlanned) {
    return [{ ...marker, variant: 'filled' }, PLANNED_MARKER];
  }
  return day.detectedStays.length > 0 ? [marker, DETECTED_MARKER] : [marker];
}

/** Names the markers that `days` use. A screen reader gets the same words from each date. */
export function Legend({ days }: { days: readonly CalendarDay[] }): ReactElement {
  const theme = useTheme();
  const markersByLabel = indexItems(days.flatMap(listLegendMarkers), marker => marker.label);
  return (
    <View aria-hidden style={styles.legend}>
      {Array.from(markersByLabel, ([label, marker]) => (
        <View key={label} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              marker.variant === 'filled'
                ? { backgroundColor: theme.tones[marker.tone].fill }
                : [styles.outline, getMarkerStyle(marker, theme)],
            ]}
          />
          <Text variant="micro">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: radii.pill },
  outline: { borderWidth: 1 },
});
