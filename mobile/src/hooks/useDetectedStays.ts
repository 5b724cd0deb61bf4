import { useMemo } from 'react';
import { findDetectedStays } from '../domain/detectedStays';
import type { Stay } from '../domain/trip';
import { useRecords } from './useTraveler';

/** The unconfirmed stays that no trip covers, of every year, latest first. */
export function useDetectedStays(): Stay[] {
  const { locationDays, trips } = useRecords();
  return useMemo(() => findDetectedStays(locationDays, trips), [locationDays, trips]);
}
