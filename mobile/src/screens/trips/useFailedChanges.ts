import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useTraveler } from '../../hooks/useTraveler';
import { type FailedChange, listFailedChanges } from './failedChanges';

export function useFailedChanges(): FailedChange[] {
  const recordState = useStore(useTraveler().recordStore);
  return useMemo(() => listFailedChanges(recordState), [recordState]);
}
