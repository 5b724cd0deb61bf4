import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { AbroadSection, DaySheet, GapSection, MonthCard } from '../../components/TravelCalendar';
import { type CalendarDate, getDefaultDate } from '../../domain/calendarDate';
import type { CalendarDay } from '../../domain/calendarMonth';
import { type Gap, listGaps } from '../../domain/gaps';
import type { TripExtension } from '../../domain/stayConfirmation';
import type { Stay } from '../../domain/trip';
import { useDetectedStays } from '../../hooks/useDetectedStays';
import { useToday } from '../../hooks/useToday';
import { useRecords } from '../../hooks/useTraveler';
import type { LocalTrip } from '../../stores/localTrips';
import { ExtendTripSheet } from '../detectedDays/ExtendTripSheet';
import { planLocalConfirmation } from '../detectedDays/useConfirmationPlan';
import { useStayActions } from '../detectedDays/useStayActions';
import type { StackNavigation, StackParams } from '../routes';
import { FillAllRow } from './FillAllRow';
import { FillAllSheet } from './FillAllSheet';
import { FillGapSheet } from './FillGapSheet';
import { FirstSyncNotice } from './FirstSyncNotice';
import { useCalendarActions } from './useCalendarActions';

type OpenSheet =
  | { type: 'day'; day: CalendarDay }
  | { type: 'fillGap'; gap: Gap }
  | { type: 'fillAll' }
  | { type: 'extendTrip'; extension: TripExtension<LocalTrip> };

interface CalendarViewProps {
  year: number;
  onYearChange(year: number): void;
}

/** The traveler's own calendar, as the content of a scrolling Screen. */
export function CalendarView({ year, onYearChange }: CalendarViewProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const records = useRecords();
  const today = useToday();
  const detectedStays = useDetectedStays();
  const stayActions = useStayActions();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { removeAbroadPeriod } = useCalendarActions(closeSheet);
  // Before the first sync, a date with no local record may be logged on the server.
  const gaps = useMemo(
    () => (records.hasCompletedFirstSync ? listGaps(records, detectedStays, year, today) : []),
    [records, detectedStays, year, today],
  );
  const calendarProps = { travelLog: records, detectedStays, gaps, year, today };

  function openTripEditor(params: StackParams['TripEditor']): void {
    closeSheet();
    navigation.navigate('TripEditor', params);
  }

  function addTrip(date: CalendarDate): void {
    openTripEditor({ initialFields: { startDate: date, endDate: date } });
  }

  function addDetectedStay(stay: Stay): void {
    const extension = planLocalConfirmation([stay], records.trips).extensions.at(0);
    if (extension) {
      setOpenSheet({ type: 'extendTrip', extension });
    } else {
      closeSheet();
      stayActions.openEditor(stay);
    }
  }

  function openPartialFill(gap: Gap): void {
    closeSheet();
    navigation.navigate('PartialFill', { gap });
  }

  function openAbroadEditor(): void {
    navigation.navigate('AbroadEditor', { initialDate: getDefaultDate(year, today) });
  }

  return (
    <>
      {!records.hasCompletedFirstSync && <FirstSyncNotice />}
      <MonthCard
        {...calendarProps}
        onYearChange={onYearChange}
        onOpenDay={day => setOpenSheet({ type: 'day', day })}
        onAddTrip={addTrip}
      />
      {records.hasCompletedFirstSync && (
        <GapSection
          {...calendarProps}
          onFillGap={gap => setOpenSheet({ type: 'fillGap', gap })}
          onAddStay={addDetectedStay}>
          {gaps.length > 0 && (
            <FillAllRow gaps={gaps} onPress={() => setOpenSheet({ type: 'fillAll' })} />
          )}
        </GapSection>
      )}
      <AbroadSection
        abroadPeriods={records.abroadPeriods}
        year={year}
        today={today}
        onRemove={removeAbroadPeriod}
      />
      <Button label="Add days abroad" variant="secondary" icon={Globe} onPress={openAbroadEditor} />

      {openSheet?.type === 'day' && (
        <DaySheet
          day={openSheet.day}
          today={today}
          onOpenTrip={trip => openTripEditor({ tripId: trip.id })}
          onAddTrip={addTrip}
          onAddStay={addDetectedStay}
          onRemoveAbroad={removeAbroadPeriod}
          onClose={closeSheet}
        />
      )}
      {openSheet?.type === 'fillGap' && (
        <FillGapSheet
          gap={openSheet.gap}
          onChooseDates={() => openPartialFill(openSheet.gap)}
          onClose={closeSheet}
        />
      )}
      {openSheet?.type === 'fillAll' && (
        <FillAllSheet gaps={gaps} year={year} today={today} onClose={closeSheet} />
      )}
      {openSheet?.type === 'extendTrip' && (
        <ExtendTripSheet extension={openSheet.extension} onClose={closeSheet} />
      )}
    </>
  );
}
