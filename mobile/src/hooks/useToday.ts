import { useEffect, useState } from 'react';
import type { CalendarDate } from '../domain/calendarDate';
import { getToday } from '../domain/clock';
import { useRuntime } from './useRuntime';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Today in `timeZone`, by default the phone's. It updates at midnight and on foreground. */
export function useToday(timeZone?: string): CalendarDate {
  const { lifecycle } = useRuntime().services;
  const [today, setToday] = useState(() => getToday(timeZone));

  useEffect(
    () => lifecycle.subscribeToForeground(() => setToday(getToday(timeZone))),
    [lifecycle, timeZone],
  );
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Midnight falls on a whole minute in every zone, also after the zone has changed.
    function updateEachMinute(): void {
      setToday(getToday(timeZone));
      timer = setTimeout(
        updateEachMinute,
        MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE),
      );
    }
    updateEachMinute();
    return () => clearTimeout(timer);
  }, [timeZone]);

  return today;
}
