import type { Page } from '@playwright/test';
import { listDates } from '../../src/domain/dateRange';
import type { Stay } from '../../src/domain/trip';
import { createTraveler, type TestAccount } from './accounts';
import { getButton } from './locators';
import { seedLocationDays, seedSettings, seedTrips } from './records';

/**
 * The row of a state on a traveler's or a client's Dashboard. Its accessible name reads
 * "New York, 5 of 183 days, Safe, 178 days to threshold".
 */
export function getStateRow(page: Page, stateName: string) {
  return page.getByRole('button', { name: new RegExp(`^${stateName}, \\d+ of \\d+ days?,`) });
}

export function getThresholdCard(page: Page) {
  return page.getByRole('button', {
    name: /^(closest to threshold|threshold reached|home state),/,
  });
}

export async function selectYear(page: Page, year: number) {
  await getButton(page, /^Year:/).click();
  await page.getByRole('radio', { name: String(year) }).click();
}

/**
 * On September 24, 2026: New York has 132 days so far and 26 planned, Florida (the home state) 111,
 * California 16 and Colorado 9, and 3 days are not logged. In 2025 New York has 188 days.
 */
export async function createConsultant() {
  const account = await createTraveler();
  await seedSettings(account, { homeState: 'FL' });
  await seedTrips(account, [
    { state: 'FL', startDate: '2025-01-01', endDate: '2025-04-30', purpose: 'personal' },
    { state: 'NY', startDate: '2025-05-01', endDate: '2025-11-04', incomeCents: 11_280_000 },
    { state: 'FL', startDate: '2025-11-20', endDate: '2026-03-07', purpose: 'personal' },
    { state: 'NY', startDate: '2026-03-07', endDate: '2026-04-16', incomeCents: 3_590_000 },
    { state: 'FL', startDate: '2026-04-16', endDate: '2026-05-30', purpose: 'mixed' },
    { state: 'NY', startDate: '2026-05-31', endDate: '2026-07-17', purpose: 'personal' },
    { state: 'CO', startDate: '2026-07-17', endDate: '2026-07-25', purpose: 'personal' },
    { state: 'NY', startDate: '2026-07-26', endDate: '2026-09-06', incomeCents: 3_770_000 },
    { state: 'CA', startDate: '2026-09-06', endDate: '2026-09-21', incomeCents: 1_440_000 },
    { state: 'NY', startDate: '2026-10-04', endDate: '2026-10-29', incomeCents: 2_280_000 },
  ]);
  return account;
}

/** Stores an unconfirmed detected day for each date of `stay`. */
export async function seedDetectedStay(account: TestAccount, stay: Stay) {
  await seedLocationDays(
    account,
    listDates(stay).map(date => ({ date, state: stay.state })),
  );
}

/** Matches the request that downloads the traveler's trips. */
export const TRIP_PULL_URL = /\/trips\?since=/;
