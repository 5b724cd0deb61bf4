import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { getYear } from '../../domain/calendarDate';
import type { TravelLog } from '../../domain/travelLog';
import {
  findOverlappingTrips,
  forecastTrip,
  formatOverlapWarning,
} from '../../domain/tripForecast';
import { validateDateRange } from '../../domain/tripValidation';
import { splitAtWeekends } from '../../domain/weekdayTrips';
import { useToday } from '../../hooks/useToday';
import { ForecastCard } from './ForecastCard';
import type { TripForm } from './useTripForm';

interface TripEffectProps {
  control: TripForm['control'];
  travelLog: TravelLog;
  editedTripId?: string;
  isWeekdaysOnly: boolean;
}

/** The overlap warning and the forecast, once the form has a state and valid dates. */
export function TripEffect({
  control,
  travelLog,
  editedTripId,
  isWeekdaysOnly,
}: TripEffectProps): ReactElement {
  const today = useToday();
  const [state, startDate, endDate] = useWatch({
    control,
    name: ['state', 'startDate', 'endDate'],
  });
  const { overlappingTrips, forecasts } = useMemo(() => {
    const stay = state && { state, startDate, endDate };
    if (!stay || Object.keys(validateDateRange(stay, today)).length > 0) {
      return { overlappingTrips: [], forecasts: [] };
    }
    const stays = isWeekdaysOnly ? splitAtWeekends(stay) : [stay];
    return {
      overlappingTrips: findOverlappingTrips(travelLog.trips, stays, editedTripId),
      forecasts: forecastTrip(travelLog, stays, today, editedTripId),
    };
  }, [travelLog, editedTripId, isWeekdaysOnly, state, startDate, endDate, today]);
  const showsYear = forecasts.some(({ year }) => year !== getYear(today));

  return (
    <>
      {overlappingTrips.length > 0 && (
        <Banner tone="info" icon={Layers} message={formatOverlapWarning(overlappingTrips)} />
      )}
      {forecasts.map(forecast => (
        <ForecastCard
          key={`${forecast.year}:${forecast.state}`}
          forecast={forecast}
          showsYear={showsYear}
        />
      ))}
    </>
  );
}
