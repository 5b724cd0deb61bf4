import type { Page } from '@playwright/test';
import {
  addTrip,
  createTraveler,
  deleteServerTrip,
  editTripCity,
  getButton,
  openApp,
  openTab,
  openTripsTab,
  rejectNextTrip,
  swipeTripRow,
  test,
  TRIP_PULL_URL,
  updateServerTrip,
} from '../support';
import { captureState } from './captureState';
import { MANHATTAN_TRIP, openSampleHistory } from './sampleHistory';

const COLORADO_STAY = { state: 'CO', startDate: '2026-09-23', endDate: '2026-09-24' } as const;

async function openConflictSheet(page: Page) {
  await page.getByText('Trip saved').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Compare versions' }).click();
  await page.getByRole('heading', { name: 'Choose a version' }).waitFor();
}

test('trips during the first sync', async ({ page }) => {
  await page.route(TRIP_PULL_URL, () => {});
  await openApp(page, await createTraveler());
  await openTab(page, 'Trips');

  await captureState(page, 'trips-first-sync');
});

test('trips empty', async ({ page }) => {
  await openTripsTab(page);

  await captureState(page, 'trips-empty');
});

test('trips with no match', async ({ page }) => {
  await openSampleHistory(page);
  await getButton(page, /^State filter:/).click();
  await page.getByRole('radio', { name: 'District of Columbia' }).click();

  await captureState(page, 'trips-no-match');
});

test('trips offline, swiped and deleted', async ({ page, context }) => {
  await openSampleHistory(page);
  await context.setOffline(true);
  await addTrip(page, COLORADO_STAY);
  await swipeTripRow(page, MANHATTAN_TRIP);
  await captureState(page, 'trips-swipe');

  await getButton(page, 'Delete').click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureState(page, 'trips-deleted');
});

test('trips failed and conflicting', async ({ page, context }) => {
  const account = await openSampleHistory(page);
  await context.setOffline(true);
  await updateServerTrip(account, { endDate: '2026-09-18' });
  await editTripCity(page, MANHATTAN_TRIP, 'Brooklyn');
  await context.setOffline(false);
  await rejectNextTrip(page);
  await addTrip(page, COLORADO_STAY);
  await page.getByText('sync failed').waitFor();
  await captureState(page, 'trips-failed-rows');

  await openConflictSheet(page);
  await captureState(page, 'trips-conflict');

  await getButton(page, 'Close').click();
  await page.getByRole('button', { name: 'Review failed changes' }).click();
  await captureState(page, 'failed-changes');

  await getButton(page, 'Discard').click();
  await page.getByRole('heading', { name: 'Discard this change?' }).waitFor();
  await captureState(page, 'failed-changes-discard');
});

test('trips in conflict with a deletion', async ({ page, context }) => {
  const account = await openSampleHistory(page);
  await context.setOffline(true);
  await deleteServerTrip(account);
  await editTripCity(page, MANHATTAN_TRIP, 'Brooklyn');
  await context.setOffline(false);
  await openConflictSheet(page);

  await captureState(page, 'trips-conflict-deletion');
});
