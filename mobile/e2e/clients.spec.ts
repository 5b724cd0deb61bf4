import { buildTripOfLength } from '../test/builders';
import {
  CLIENT_LIST_URL,
  createLinkedAccounts,
  createProfessional,
  expect,
  foregroundApp,
  getButton,
  getClientRow,
  getClientRows,
  getHeading,
  getStateRow,
  openApp,
  openAppInSeptember,
  openTab,
  seedClient,
  seedSettings,
  selectYear,
  test,
} from './support';

test('lists the most urgent clients first, and none without trips as Safe', async ({ page }) => {
  const professional = await createProfessional();
  await seedClient(professional, 'Avery Kim', [buildTripOfLength('NY', 5)]);
  await seedClient(professional, 'Blake Ito');
  await seedClient(professional, 'Casey Nguyen', [buildTripOfLength('NY', 160)]);
  await seedClient(professional, 'Drew Okafor', [buildTripOfLength('NY', 183)]);

  await openAppInSeptember(page, professional);

  await expect(getClientRows(page)).toHaveText([
    /Drew Okafor.*1 Reached/,
    /Casey Nguyen.*1 Approaching/,
    /Blake Ito.*No trips/,
    /Avery Kim.*Safe/,
  ]);
});

test('names a home state past its threshold without making the client urgent', async ({ page }) => {
  const { professional, traveler } = await createLinkedAccounts([buildTripOfLength('FL', 200)]);
  await seedSettings(traveler, { homeState: 'FL' });

  await openAppInSeptember(page, professional);

  await expect(getClientRows(page)).toHaveAccessibleName(
    'Taylor Brooks, 1 trip, Safe, home state Florida, 200 days',
  );
});

test('opens a client in the year chosen for the list', async ({ page }) => {
  const { professional } = await createLinkedAccounts([buildTripOfLength('NY', 190, '2025-01-01')]);
  await openAppInSeptember(page, professional);

  await selectYear(page, 2025);
  await getButton(page, 'Taylor Brooks, 1 trip, 1 Reached').click();

  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(/190 of 183 days, Reached/);
});

test('narrows the list as a search is typed', async ({ page }) => {
  const { professional } = await createLinkedAccounts();
  await seedClient(professional, 'José Núñez');
  await openApp(page, professional);

  await page.getByRole('searchbox', { name: 'Search clients' }).pressSequentially('nunez j');

  await expect(getClientRows(page)).toHaveText([/José Núñez/]);
});

test('shows the addresses of only the clients who have the same name', async ({ page }) => {
  const { professional } = await createLinkedAccounts();
  const firstClient = await seedClient(professional, 'José Núñez');
  const secondClient = await seedClient(professional, 'Jose Nunez');

  await openApp(page, professional);

  await expect(page.getByText(firstClient.email)).toBeVisible();
  await expect(page.getByText(secondClient.email)).toBeVisible();
  await expect(getClientRow(page, 'Taylor Brooks')).not.toContainText('@');
});

test('shows a newly linked client when the tab regains focus', async ({ page }) => {
  const professional = await createProfessional();
  await openApp(page, professional);
  await getButton(page, 'Invite a client').click();
  await seedClient(professional, 'Avery Kim');

  await openTab(page, 'Clients');

  await expect(getClientRow(page, 'Avery Kim')).toBeVisible();
});

test('loads the list on Retry after a failure', async ({ page }) => {
  const { professional } = await createLinkedAccounts();
  await page.route(CLIENT_LIST_URL, route => route.abort());
  await openApp(page, professional);
  await getHeading(page, "Couldn't load your clients").waitFor();
  await page.unroute(CLIENT_LIST_URL);

  await getButton(page, 'Retry').click();

  await expect(getClientRow(page, 'Taylor Brooks')).toBeVisible();
});

test('keeps the list and marks it as out of date when a refresh fails', async ({ page }) => {
  await openApp(page, (await createLinkedAccounts()).professional);
  await getClientRow(page, 'Taylor Brooks').waitFor();
  await page.route(CLIENT_LIST_URL, route => route.abort());

  await foregroundApp(page);

  await expect(page.getByText('this may be out of date')).toBeVisible();
  await expect(getClientRow(page, 'Taylor Brooks')).toBeVisible();
});
