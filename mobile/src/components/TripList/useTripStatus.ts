import { useMemo } from 'react';
import { type CalendarDate, getYear } from '../../domain/calendarDate';
import { listYears } from '../../domain/dateRange';
import type { ResidencyStatus } from '../../domain/residencyStatus';
import { summarizeStates } from '../../domain/stateSummary';
import type { TravelLog } from '../../domain/travelLog';
import type { Stay } from '../../domain/trip';

/** Returns a lookup of a trip's state status in `selectedYear` or, if null, in its start year. */
export function useTripStatus(
  travelLog: TravelLog,
  selectedYear: number | null,
  today: CalendarDate,
): (trip: Stay) => ResidencyStatus | undefined {
  const summariesByYear = useMemo(() => {
    const years = selectedYear === null ? listYears(travelLog.trips) : [selectedYear];
    return new Map(years.map(year => [year, summarizeStates(travelLog, year, today)]));
  }, [travelLog, selectedYear, today]);

  return trip =>
    summariesByYear
      .get(selectedYear ?? getYear(trip.startDate))
      ?.find(summary => summary.state === trip.state)?.status;
}
