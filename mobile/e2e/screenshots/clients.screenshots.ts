import type { Page } from '@playwright/test';
import type { DevLogin } from '../../dev/panel/devApi';
import { MAX_CLIENT_COUNT } from '../../src/domain/clientList';
import { buildClientSummary } from '../../test/clientBuilders';
import {
  callApi,
  CLIENT_LIST_URL,
  createProfessional,
  getButton,
  getClientRows,
  getDeviceYear,
  getHeading,
  openApp,
  selectYear,
  test,
  updateDevice,
} from '../support';
import { captureState } from './captureState';

const FIRST_NAMES =
  'Avery Blake Casey Dana Drew Eli Jamie Jordan Kai Morgan Noor Quinn Riley Sam'.split(' ');
const LAST_NAMES =
  'Abbott Chen Diaz Evans Fischer Haddad Ito Kim Lopez Nguyen Okafor Patel Rivera Shah Walsh'.split(
    ' ',
  );

function buildFullClientList() {
  const urgentClients = [
    buildClientSummary({ tripCount: 31, reachedCount: 1, approachingCount: 1 }),
    buildClientSummary({
      displayName: 'Alexandria Montgomery-Featherstone de la Cruz',
      tripCount: 118,
      reachedCount: 1,
      homeState: 'FL',
      homeStateDayCount: 141,
    }),
    buildClientSummary({ email: 'tbrooks@example.com', tripCount: 9, approachingCount: 1 }),
  ];
  const otherClients = Array.from({ length: MAX_CLIENT_COUNT - urgentClients.length }, (_, index) =>
    buildClientSummary({
      displayName: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
      tripCount: (index * 7 + 12) % 67,
      approachingCount: index < 2 ? 1 : 0,
    }),
  );
  return [...urgentClients, ...otherClients];
}

async function openSeededClients(page: Page) {
  const logins = await callApi<DevLogin[]>('GET', '/dev/logins');
  await openApp(
    page,
    logins.find(login => login.role === 'professional'),
  );
  await selectYear(page, getDeviceYear() - 1);
  await getClientRows(page).first().waitFor();
}

test('clients loading', async ({ page }) => {
  await page.route(CLIENT_LIST_URL, () => {});
  await openApp(page, await createProfessional());
  await page.getByRole('progressbar', { name: 'Loading your clients' }).waitFor();

  await captureState(page, 'clients-loading');
});

test('clients before the first invite', async ({ page }) => {
  await openApp(page, await createProfessional());
  await getHeading(page, 'Invite your first client').waitFor();

  await captureState(page, 'clients-empty');
});

test('clients of last year', async ({ page }) => {
  await openSeededClients(page);

  await captureState(page, 'clients');
});

test('clients at the limit of 200', async ({ page }) => {
  const json = { clients: buildFullClientList() };
  await page.route(CLIENT_LIST_URL, route => route.fulfill({ json }));
  await openApp(page, await createProfessional());
  await getClientRows(page).first().waitFor();

  await captureState(page, 'clients-200');
});

test('clients with no search match', async ({ page }) => {
  await openSeededClients(page);
  await page.getByRole('searchbox').fill('Zimmerman');
  await getHeading(page, 'No clients match').waitFor();

  await captureState(page, 'clients-no-match');
});

test('clients that failed to load', async ({ page }) => {
  await page.route(CLIENT_LIST_URL, route => route.abort());
  await openApp(page, await createProfessional());
  await getButton(page, 'Retry').waitFor();

  await captureState(page, 'clients-error');
});

test('clients offline', async ({ page }) => {
  await openSeededClients(page);
  await updateDevice(page, { isOnline: false });
  await page.getByText('Reconnect to open').waitFor();

  await captureState(page, 'clients-offline');
});
