import type { LocalTrip } from '../stores/localTrips';
import { useShowToast } from './useToast';
import { useTraveler } from './useTraveler';

/** Returns the function that deletes a trip and offers Undo in a toast. */
export function useDeleteTrip(): (seenTrip: LocalTrip) => Promise<void> {
  const { actions } = useTraveler();
  const showToast = useShowToast();
  return async seenTrip => {
    await actions.deleteTrips([seenTrip]);
    showToast({
      message: 'Trip deleted',
      action: { label: 'Undo', onPress: () => actions.restoreTrip(seenTrip) },
    });
  };
}
