import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { formatDateRangeWithYear } from '../../domain/dateFormat';
import { countDays, type DateRange } from '../../domain/dateRange';
import { STATE_NAMES } from '../../domain/states';
import type { TripExtension } from '../../domain/stayConfirmation';
import { formatCount } from '../../domain/text';
import { useShowToast } from '../../hooks/useToast';
import type { LocalTrip } from '../../stores/localTrips';
import { useStayActions } from './useStayActions';

function RangeRow({ title, range }: { title: string; range: DateRange }): ReactElement {
  return (
    <ListRow
      title={title}
      caption={formatDateRangeWithYear(range)}
      value={formatCount(countDays(range), 'day')}
    />
  );
}

interface ExtendTripSheetProps {
  /** An extension by one stay. */
  extension: TripExtension<LocalTrip>;
  onClose(): void;
}

export function ExtendTripSheet({ extension, onClose }: ExtendTripSheetProps): ReactElement {
  const { extendTrip, openEditor } = useStayActions();
  const showToast = useShowToast();
  const { trip, range, stays } = extension;

  async function saveExtension(): Promise<void> {
    await extendTrip(extension);
    onClose();
    showToast({ message: 'Trip extended' });
  }

  function addSeparateTrip(): void {
    onClose();
    openEditor(stays[0]);
  }

  return (
    <BottomSheet
      title={`Extend your ${STATE_NAMES[trip.state]} trip?`}
      onClose={onClose}
      footer={
        <>
          <Button label="Extend trip" onPress={saveExtension} />
          <Button label="Add a separate trip" variant="secondary" onPress={addSeparateTrip} />
        </>
      }>
      <List>
        <RangeRow title="Logged now" range={trip} />
        <RangeRow title="After extending" range={range} />
      </List>
    </BottomSheet>
  );
}
