import { type ReactElement, useMemo, useState } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import type { CalendarDay } from '../../domain/calendarMonth';
import { listGaps } from '../../domain/gaps';
import type { TravelLog } from '../../domain/travelLog';
import type { Stay, Trip } from '../../domain/trip';
import { AbroadSection } from './AbroadSection';
import { DaySheet } from './DaySheet';
import { GapSection } from './GapSection';
import { MonthCard } from './MonthCard';

const NO_DETECTED_STAYS: readonly Stay[] = [];

interface TravelCalendarProps {
  travelLog: TravelLog;
  year: number;
  today: CalendarDate;
  onYearChange(year: number): void;
  /** The date's sheet closes with this call, so it may open another sheet. */
  onOpenTrip(trip: Trip): void;
}

/** A read-only calendar with its gaps and days abroad, as the content of a scrolling Screen. */
export function TravelCalendar({
  travelLog,
  year,
  today,
  onYearChange,
  onOpenTrip,
}: TravelCalendarProps): ReactElement {
  const [openDay, setOpenDay] = useState<CalendarDay | null>(null);
  const gaps = useMemo(
    () => listGaps(travelLog, NO_DETECTED_STAYS, year, today),
    [travelLog, year, today],
  );
  const calendarProps = { travelLog, detectedStays: NO_DETECTED_STAYS, gaps, year, today };

  function openTrip(trip: Trip): void {
    setOpenDay(null);
    onOpenTrip(trip);
  }

  return (
    <>
      <MonthCard {...calendarProps} onYearChange={onYearChange} onOpenDay={setOpenDay} />
      <GapSection {...calendarProps} />
      <AbroadSection abroadPeriods={travelLog.abroadPeriods} year={year} today={today} />
      {openDay && (
        <DaySheet
          day={openDay}
          today={today}
          onOpenTrip={openTrip}
          onClose={() => setOpenDay(null)}
        />
      )}
    </>
  );
}
