import { useMemo, useState } from 'react';
import { getLocationDayKey } from '../../domain/locationDay';
import type { Stay } from '../../domain/trip';

export interface StaySelection {
  selectedStays: Stay[];
  isAllSelected: boolean;
  toggleStay(stay: Stay): void;
  toggleAll(): void;
}

/** The first day identifies a stay, which grows at its end while tracking runs. */
export function getStayKey({ state, startDate }: Stay): string {
  return getLocationDayKey({ state, date: startDate });
}

/** Every stay starts selected. */
export function useStaySelection(stays: readonly Stay[]): StaySelection {
  const [deselectedKeys, setDeselectedKeys] = useState<ReadonlySet<string>>(new Set());
  const selectedStays = useMemo(
    () => stays.filter(stay => !deselectedKeys.has(getStayKey(stay))),
    [stays, deselectedKeys],
  );
  const isAllSelected = selectedStays.length === stays.length;

  return {
    selectedStays,
    isAllSelected,
    toggleStay(stay) {
      const keys = new Set(deselectedKeys);
      if (!keys.delete(getStayKey(stay))) {
        keys.add(getStayKey(stay));
      }
      setDeselectedKeys(keys);
    },
    toggleAll: () => setDeselectedKeys(new Set(isAllSelected ? stays.map(getStayKey) : [])),
  };
}
