import type { Page } from '@playwright/test';
import { openTripsTab, setClockToSeptember } from '../support';

export const MANHATTAN_TRIP = {
  state: 'NY',
  city: 'Manhattan',
  startDate: '2026-09-08',
  endDate: '2026-09-17',
  incomeCents: 900_000,
  notes: 'Quarter-end close with the client team',
} as const;

/** Opens Trips on September 24, 2026. New York has 150 days, three below Approaching. */
export async function openSampleHistory(page: Page) {
  await setClockToSeptember(page);
  return openTripsTab(page, [
    MANHATTAN_TRIP,
    { state: 'NY', city: 'Manhattan', startDate: '2026-10-04', endDate: '2026-10-29' },
    {
      state: 'CA',
      city: 'Rancho Santa Margarita and San Juan Capistrano',
      startDate: '2026-09-20',
      endDate: '2026-09-23',
    },
    {
      state: 'FL',
      city: 'Miami',
      startDate: '2026-09-03',
      endDate: '2026-09-07',
      purpose: 'personal',
    },
    { state: 'NY', startDate: '2026-05-13', endDate: '2026-09-03', incomeCents: 10_260_000 },
  ]);
}
