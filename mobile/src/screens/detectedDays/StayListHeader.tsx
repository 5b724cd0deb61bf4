import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeAlerts } from '../../alerts/alertNotifications';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/SectionHeading';
import type { CalendarDate } from '../../domain/calendarDate';
import { findStatusRises } from '../../domain/statusAlerts';
import { formatCount } from '../../domain/text';
import type { Stay } from '../../domain/trip';
import { useRecords } from '../../hooks/useTraveler';
import { spacing } from '../../theme';
import type { StaySelection } from './useStaySelection';

interface StayListHeaderProps {
  stays: readonly Stay[];
  selection: StaySelection;
  today: CalendarDate;
}

export function StayListHeader({ stays, selection, today }: StayListHeaderProps): ReactElement {
  const records = useRecords();
  // Independent of the selection, so that the rows do not move while they are being toggled.
  const rises = useMemo(() => findStatusRises(records, stays, today), [records, stays, today]);
  const warnings = rises.filter(rise => !rise.isHomeState);
  const warningTone = warnings.some(({ status }) => status === 'reached') ? 'danger' : 'warning';

  return (
    <View style={styles.header}>
      {rises.length > 0 && (
        <Banner
          tone={warnings.length > 0 ? warningTone : 'success'}
          icon={warnings.length > 0 ? TriangleAlert : House}
          title="If you confirm all of them"
          message={describeAlerts(rises)}
        />
      )}
      <SectionHeading
        title={formatCount(stays.length, 'stay')}
        trailing={
          <Button
            label={selection.isAllSelected ? 'Select none' : 'Select all'}
            variant="link"
            size="small"
            onPress={selection.toggleAll}
            style={styles.selectButton}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  selectButton: { paddingHorizontal: 0 },
});
