import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getDayOfMonth } from '../../domain/calendarDate';
import type { CalendarDay } from '../../domain/calendarMonth';
import { describeDay, formatDayStates } from '../../domain/calendarText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStyleHook, fonts, radii, sizes, spacing, typography, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getDayMarker, getMarkerStyle } from './dayMarkers';

const ICON_SIZE = 12;
const MAX_TEXT_LENGTH_BESIDE_ICON = 3;
// Seven columns cannot wrap, so large text grows only as far as its cell allows.
const FITTED_TEXT = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.4 };

interface DayCellProps {
  day: CalendarDay;
  onPress?(): void;
}

export function DayCell({ day, onPress }: DayCellProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const cellStyle = useIsCompact() ? styles.compactCell : styles.cell;
  const marker = getDayMarker(day);
  const color = theme.tones[marker?.tone ?? 'neutral'].text;
  const statesText = formatDayStates(day);
  const showsGlobe =
    day.abroadPeriods.length > 0 && statesText.length <= MAX_TEXT_LENGTH_BESIDE_ICON;

  const tile = (
    <View style={[styles.tile, marker && getMarkerStyle(marker, theme)]}>
      <Text variant="label" color={color} {...FITTED_TEXT}>
        {getDayOfMonth(day.date)}
      </Text>
      <View style={styles.states}>
        {statesText !== '' && (
          <Text variant="micro" color={color} style={styles.statesText} {...FITTED_TEXT}>
            {statesText}
          </Text>
        )}
        {showsGlobe && <Icon icon={Globe} color={color} size={ICON_SIZE} />}
        {day.isInGap && onPress && <Icon icon={Plus} color={color} size={ICON_SIZE} />}
      </View>
      {day.isToday && <View style={styles.todayOutline} />}
      {day.states.length > 0 && day.detectedStays.length > 0 && <View style={styles.detectedDot} />}
    </View>
  );

  return onPress ? (
    <Touchable accessibilityLabel={describeDay(day)} onPress={onPress} style={cellStyle}>
      {tile}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={describeDay(day)} style={cellStyle}>
      {tile}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  cell: { flexGrow: 1, padding: spacing.xxs },
  compactCell: { flexGrow: 1, padding: 1 },
  tile: {
    flexGrow: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderColor: colors.surface,
    borderWidth: 1,
    borderRadius: radii.badge,
  },
  states: {
    minHeight: typography.micro.lineHeight,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  statesText: { flexShrink: 1, fontFamily: fonts.monoMedium, letterSpacing: -0.3 },
  todayOutline: {
    position: 'absolute',
    inset: -1,
    borderColor: colors.textPrimary,
    borderWidth: 2,
    borderRadius: radii.badge,
  },
  detectedDot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.info.fill,
  },
}));
