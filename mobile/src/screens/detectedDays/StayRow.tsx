import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatDateRange } from '../../domain/dateFormat';
import { countDays } from '../../domain/dateRange';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import type { Stay } from '../../domain/trip';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing, useTheme } from '../../theme';
import { describeStay, formatStayDates } from './stayText';

interface StayRowProps {
  stay: Stay;
  /** The trip that confirming `stay` would extend. */
  extendedTrip?: Stay;
  today: CalendarDate;
  isSelected: boolean;
  onToggle(): void;
  onEdit(): void;
}

export function StayRow({
  stay,
  extendedTrip,
  today,
  isSelected,
  onToggle,
  onEdit,
}: StayRowProps): ReactElement {
  const { colors, tones } = useTheme();
  const isCompact = useIsCompact();
  const stayText = describeStay(stay, today);
  const lengthText = formatCount(countDays(stay), 'day');
  const extensionText = extendedTrip && `Extends your ${formatDateRange(extendedTrip)} trip`;

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={[stayText, lengthText, extensionText].filter(Boolean).join(', ')}
        onPress={onToggle}
        style={styles.checkbox}>
        <Icon
          icon={isSelected ? SquareCheck : Square}
          color={isSelected ? colors.primary : undefined}
        />
        {!isCompact && <Badge content={stay.state} tone={isSelected ? 'info' : 'neutral'} />}
        <View style={styles.labels}>
          <Text variant="rowTitle">{STATE_NAMES[stay.state]}</Text>
          <Text variant="caption">{`${formatStayDates(stay, today)} · ${lengthText}`}</Text>
          {extensionText !== undefined && (
            <Text variant="secondary" color={tones.info.text}>
              {extensionText}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Pencil}
        accessibilityLabel={`Edit as a new trip: ${stayText}`}
        variant="plain"
        color={colors.textSecondary}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: spacing.xxs },
});
