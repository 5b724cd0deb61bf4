import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { canSkipWeekends } from '../../domain/weekdayTrips';
import type { TripForm } from './useTripForm';

export interface WeekdaysOption {
  isAvailable: boolean;
  /** Always false while the option is unavailable, so a hidden toggle omits no date. */
  isOn: boolean;
  setIsOn(isOn: boolean): void;
}

/** The "Weekdays only" option, which saves a new trip as one trip per week. */
export function useWeekdaysOption(
  control: TripForm['control'],
  isNewTrip: boolean,
): WeekdaysOption {
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const [isOn, setIsOn] = useState(false);
  const isAvailable = isNewTrip && canSkipWeekends({ startDate, endDate });
  return { isAvailable, isOn: isAvailable && isOn, setIsOn };
}
