import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatDateRange } from '../../domain/dateFormat';
import { countDays, type DateRange } from '../../domain/dateRange';
import { describeAdjacentStates, type Gap } from '../../domain/gaps';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import type { AbroadPeriod } from '../../domain/travelLog';
import type { Stay } from '../../domain/trip';
import type { Action } from '../../hooks/useAction';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

const MIN_TEXT_WIDTH = 112;

interface RangeRowProps {
  icon: LucideIcon;
  range: DateRange;
  today: CalendarDate;
  description: string;
  /** Moves below the text when large text needs the width. */
  action?: ButtonProps;
}

function RangeRow({ icon, range, today, description, action }: RangeRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isToday = range.startDate === today && range.endDate === today;
  const title = isToday ? 'Today' : formatDateRange(range);
  return (
    <View style={styles.row}>
      <Icon icon={icon} />
      <View style={styles.body}>
        <View accessible style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary">{description}</Text>
        </View>
        {action && (
          <Button
            variant="tonal"
            size="small"
            accessibilityLabel={`${action.label}: ${title}, ${description}`}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

interface GapRowProps {
  gap: Gap;
  today: CalendarDate;
  onFill?(gap: Gap): void;
}

export function GapRow({ gap, today, onFill }: GapRowProps): ReactElement {
  return (
    <RangeRow
      icon={CalendarX}
      range={gap}
      today={today}
      description={
        describeAdjacentStates(gap) ?? `${formatCount(countDays(gap), 'day')} not logged`
      }
      action={onFill && { label: 'Fill in', onPress: () => onFill(gap) }}
    />
  );
}

interface DetectedStayRowProps {
  stay: Stay;
  today: CalendarDate;
  onAdd?(stay: Stay): void;
}

export function DetectedStayRow({ stay, today, onAdd }: DetectedStayRowProps): ReactElement {
  return (
    <RangeRow
      icon={MapPin}
      range={stay}
      today={today}
      description={`Detected in ${STATE_NAMES[stay.state]}`}
      action={onAdd && { label: 'Add as trip', onPress: () => onAdd(stay) }}
    />
  );
}

interface AbroadRowProps {
  period: AbroadPeriod;
  today: CalendarDate;
  onRemove?: Action<[period: AbroadPeriod]>;
}

export function AbroadRow({ period, today, onRemove }: AbroadRowProps): ReactElement {
  const dayNoun = period.startDate > today ? 'planned day' : 'day';
  return (
    <RangeRow
      icon={Globe}
      range={period}
      today={today}
      description={`${formatCount(countDays(period), dayNoun)} outside the US`}
      action={
        onRemove && { label: 'Remove', variant: 'secondary', onPress: () => onRemove(period) }
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    padding: spacing.md,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
