import { formatDateRangeWithYear } from '../../domain/dateFormat';
import { type DateRange, sumDays } from '../../domain/dateRange';
import { buildFillTrips } from '../../domain/gapFill';
import { STATE_NAMES, type StateCode } from '../../domain/states';
import { formatCount } from '../../domain/text';
import type { AbroadPeriod } from '../../domain/travelLog';
import type { Action } from '../../hooks/useAction';
import { useShowToast } from '../../hooks/useToast';
import { useTraveler } from '../../hooks/useTraveler';

interface CalendarActions {
  fillRanges(ranges: readonly DateRange[], state: StateCode): Promise<void>;
  addAbroadPeriod(range: DateRange): Promise<void>;
  removeAbroadPeriod(period: AbroadPeriod): Promise<void>;
}

/** Once its write is stored, each action calls `onSaved` and offers Undo. */
export function useCalendarActions(onSaved: () => void): CalendarActions {
  const { actions } = useTraveler();
  const showToast = useShowToast();

  function reportSaved(message: string, undoWrite: Action): void {
    onSaved();
    showToast({ message, action: { label: 'Undo', onPress: undoWrite } });
  }

  return {
    async fillRanges(ranges, state) {
      const trips = await actions.createTrips(buildFillTrips(ranges, state));
      reportSaved(`Logged ${formatCount(sumDays(ranges), 'day')} in ${STATE_NAMES[state]}`, () =>
        actions.deleteTrips(trips),
      );
    },
    async addAbroadPeriod(range) {
      const [period] = await actions.addAbroadPeriods([range]);
      reportSaved(`Logged ${formatDateRangeWithYear(range)} outside the US`, () =>
        actions.removeAbroadPeriod(period.id),
      );
    },
    async removeAbroadPeriod(period) {
      await actions.removeAbroadPeriod(period.id);
      reportSaved('Stay abroad removed', () => actions.addAbroadPeriods([period]));
    },
  };
}
