import type { Page } from '@playwright/test';
import { generateTripsCsv } from '../../test/tripsCsv';
import {
  acceptInviteCode,
  createProfessional,
  createTraveler,
  generateEmail,
  getDeviceYear,
  getExportButton,
  getRecordsRow,
  importTrips,
  openLink,
  openShareTab,
  openTab,
  rejectNextTrip,
  restartApp,
  seedInvite,
  seedLink,
  seedTrips,
  test,
  TRIP_PULL_URL,
  updateDevice,
} from '../support';
import { captureState } from './captureState';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh, CPA, of Featherstonehaugh & Partners';

const CODE_ERRORS = [
  [404, 'invite_not_found', "We couldn't find an invite with that code. Check it and try again."],
  [410, 'invite_expired', 'This invite has expired. Ask your tax professional for a new one.'],
  [410, 'invite_revoked', 'This invite was canceled. Ask your tax professional for a new one.'],
  [410, 'invite_used', 'This invite was already used. Ask your tax professional for a new one.'],
  [
    409,
    'client_limit_reached',
    "This tax professional can't add more clients right now. Let them know, then try again.",
  ],
  [429, 'rate_limited', 'Too many wrong codes. Try again in 15 minutes.'],
] as const;

async function openLinkedShareTab(page: Page, linkedName: string, invitingName: string) {
  const traveler = await createTraveler({ isEmailConfirmed: true });
  await seedLink(await createProfessional({ displayName: linkedName }), traveler);
  const professional = await createProfessional({
    displayName: invitingName,
    email: generateEmail('tax'),
  });
  const invite = await seedInvite(professional, traveler.email);
  await openShareTab(page, traveler);
  await page.getByText('Active', { exact: true }).waitFor();
  return invite;
}

test('no professional, and the address not confirmed', async ({ page }) => {
  await openShareTab(page, await createTraveler());
  await page.getByText('Only you can see your trips').waitFor();

  await captureState(page, 'share-no-professional');
});

test('pending invite and a link', async ({ page }) => {
  await openLinkedShareTab(page, 'Alex Morgan, CPA', 'Jordan Lee');
  await captureState(page, 'share-invite-and-link');

  await page.getByRole('button', { name: 'Remove link to' }).click();
  await page.getByRole('button', { name: 'Keep sharing' }).waitFor();
  await captureState(page, 'share-remove-link');
});

test('offline with long names', async ({ page }) => {
  await openLinkedShareTab(page, LONG_NAME, LONG_NAME);
  await updateDevice(page, { isOnline: false });
  await captureState(page, 'share-offline-long-names');

  await restartApp(page);
  await openTab(page, 'Share');
  await captureState(page, 'share-offline');
});

test('load error', async ({ page }) => {
  await page.route(/\/links$/, route => route.abort());
  await openShareTab(page, await createTraveler({ isEmailConfirmed: true }));
  await page.getByRole('button', { name: 'Retry' }).waitFor();

  await captureState(page, 'share-load-error');
});

test('invite code from a link', async ({ page }) => {
  const { code } = await openLinkedShareTab(page, 'Alex Morgan, CPA', 'Jordan Lee');
  await openLink(page, `app://invite/${code}`);
  await page.getByText('If you accept').waitFor();

  await captureState(page, 'invite-code');
});

test('invite code sent to another address', async ({ page }) => {
  const { code } = await seedInvite(await createProfessional(), generateEmail());
  await openShareTab(page, await createTraveler());
  await acceptInviteCode(page, code);
  await page.getByRole('alert').waitFor();

  await captureState(page, 'invite-code-another-address');
});

for (const [status, code, message] of CODE_ERRORS) {
  test(`invite code error ${code}`, async ({ page }) => {
    await page.route(/\/invites\/accept$/, route =>
      route.fulfill({ status, json: { code, message } }),
    );
    await openShareTab(page, await createTraveler());
    await acceptInviteCode(page, 'K7MP2XQD');
    await page.getByText(message).waitFor();

    await captureState(page, `invite-code-${code.replaceAll('_', '-')}`);
  });
}

test('year picker and a failed export', async ({ page }) => {
  const traveler = await createTraveler({ isEmailConfirmed: true });
  const years = [0, 1, 1, 2].map(offset => getDeviceYear() - offset);
  await seedTrips(
    traveler,
    years.map(year => ({ startDate: `${year}-01-02`, endDate: `${year}-01-06` })),
  );
  await page.route(/\/export\//, route => route.abort());
  await openShareTab(page, traveler);
  await getRecordsRow(page, 'Residency report').click();
  await page.getByText('2 trips', { exact: true }).waitFor();
  await captureState(page, 'share-year-picker');

  await getExportButton(page).click();
  await page.getByRole('alert').waitFor();
  await captureState(page, 'share-export-failed');
});

test('export before the first sync', async ({ page }) => {
  await page.route(TRIP_PULL_URL, route => route.abort());
  await openShareTab(page, await createTraveler());
  await getRecordsRow(page, 'Export CSV').click();
  await getExportButton(page).waitFor();

  await captureState(page, 'share-export-before-first-sync');
});

test('report with a failed change', async ({ page }) => {
  await rejectNextTrip(page);
  await openShareTab(page, await createTraveler());
  await importTrips(page, generateTripsCsv(1));
  await getRecordsRow(page, 'Residency report').click();
  await page.getByText('would be incomplete').waitFor();

  await captureState(page, 'share-report-failed-change');
});
