import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WEEKDAY_NAMES } from '../../domain/dateFormat';
import { type Action, useAction } from '../../hooks/useAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStyleHook, radii, sizes, spacing, useTheme } from '../../theme';

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  value: number;
  onChange: Action<[weekday: number]>;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  // Seven touch targets do not fit across a compact screen.
  const hasTwoRows = useIsCompact();
  const { runAction } = useAction(onChange);

  return (
    <View
      role="radiogroup"
      aria-label="Reminder day"
      style={[styles.week, hasTwoRows && styles.twoRowWeek]}>
      {WEEKDAY_NAMES.map((name, weekday) => {
        const isSelected = weekday === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={name}
            onPress={() => runAction(weekday)}
            style={[styles.day, hasTwoRows && styles.wideDay, isSelected && styles.selectedDay]}>
            <Text variant="label" color={isSelected ? colors.onPrimary : colors.textSecondary}>
              {name.slice(0, hasTwoRows ? 3 : 2)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  week: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  twoRowWeek: {
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  day: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  wideDay: { width: '22%' },
  selectedDay: { backgroundColor: colors.primary },
}));
