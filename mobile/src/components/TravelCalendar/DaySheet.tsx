import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import type { CalendarDay } from '../../domain/calendarMonth';
import { formatWeekdayDate } from '../../domain/dateFormat';
import type { AbroadPeriod } from '../../domain/travelLog';
import type { Stay, Trip } from '../../domain/trip';
import type { Action } from '../../hooks/useAction';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Text } from '../Text';
import { TripRow } from '../TripList';
import { ExpandableList } from './ExpandableList';
import { AbroadRow, DetectedStayRow } from './RangeRows';

/** The sheet is read-only without the optional callbacks. */
interface DaySheetProps {
  day: CalendarDay;
  today: CalendarDate;
  onOpenTrip(trip: Trip): void;
  onAddTrip?(date: CalendarDate): void;
  onAddStay?(stay: Stay): void;
  onRemoveAbroad?: Action<[period: AbroadPeriod]>;
  onClose(): void;
}

export function DaySheet({
  day,
  today,
  onOpenTrip,
  onAddTrip,
  onAddStay,
  onRemoveAbroad,
  onClose,
}: DaySheetProps): ReactElement {
  const rows = [
    ...day.trips.map(trip => (
      <TripRow
        key={trip.id}
        trip={trip}
        today={today}
        status={day.states.find(({ state }) => state === trip.state)?.status}
        onPress={() => onOpenTrip(trip)}
      />
    )),
    ...day.abroadPeriods.map(period => (
      <AbroadRow key={period.id} period={period} today={today} onRemove={onRemoveAbroad} />
    )),
    ...day.detectedStays.map(stay => (
      <DetectedStayRow key={stay.state} stay={stay} today={today} onAdd={onAddStay} />
    )),
  ];
  const addButton = onAddTrip && (
    <Button
      label={day.trips.length > 0 ? 'Add another trip' : 'Add a trip on this day'}
      icon={Plus}
      onPress={() => onAddTrip(day.date)}
    />
  );

  return (
    <BottomSheet title={formatWeekdayDate(day.date)} onClose={onClose} footer={addButton}>
      <ExpandableList rows={rows} />
      {day.states.length > 1 && (
        <Text variant="secondary">This day counts once for each of these states.</Text>
      )}
    </BottomSheet>
  );
}
