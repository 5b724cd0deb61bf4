import { useStore } from 'zustand';
import { useTraveler } from '../../hooks/useTraveler';
import type { TrackingState } from '../../tracking/trackingStore';

export function useTrackingState(): TrackingState {
  return useStore(useTraveler().tracker.store);
}
