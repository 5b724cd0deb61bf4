import { useEffect, useState } from 'react';
import type { CalendarDate } from '../domain/calendarDate';
import { getToday } from '../domain/clock';
import { useRuntime } from './useRuntime';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Today in the phone's current time zone. It updates at midnight and on foreground. */
export function useToday(): CalendarDate {
  const { lifecycle } = useRuntime().services;
  const [today, setToday] = useState(getToday);

  useEffect(() => lifecycle.subscribeToForeground(() => setToday(getToday())), [lifecycle]);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Midnight falls on a whole minute in every zone, also after the zone has changed.
    function updateEachMinute(): void {
      setToday(getToday());
      timer = setTimeout(
        updateEachMinute,
        MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE),
      );
    }
    updateEachMinute();
    return () => clearTimeout(timer);
  }, []);

  return today;
}
