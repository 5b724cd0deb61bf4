import { useMemo } from 'react';
import { type ConfirmationPlan, planStayConfirmation } from '../../domain/stayConfirmation';
import type { Stay } from '../../domain/trip';
import { useRecords } from '../../hooks/useTraveler';
import { hasSyncFailure, type LocalTrip } from '../../stores/localTrips';

/** Never extends a trip whose sync failed: that edit would replace the change awaiting a decision. */
export function planLocalConfirmation(
  stays: readonly Stay[],
  trips: readonly LocalTrip[],
): ConfirmationPlan<LocalTrip> {
  const extensibleTrips = trips.filter(trip => !hasSyncFailure(trip));
  return planStayConfirmation(stays, extensibleTrips);
}

export function useConfirmationPlan(stays: readonly Stay[]): ConfirmationPlan<LocalTrip> {
  const { trips } = useRecords();
  return useMemo(() => planLocalConfirmation(stays, trips), [stays, trips]);
}
