import { buildTrip, buildTripOfLength } from '../test/builders';
import {
  acceptInviteCode,
  callApi,
  CLIENT_LIST_URL,
  createLinkedAccounts,
  createProfessional,
  createTraveler,
  expect,
  foregroundApp,
  getButton,
  getDeviceYear,
  getHeading,
  getStateRow,
  getTripRow,
  listServerLinks,
  openClient,
  openClientInSeptember,
  openInviteTab,
  openTab,
  removeServerLink,
  seedLink,
  seedTrips,
  selectClientView,
  sendInvite,
  test,
  waitForMailedCode,
} from './support';

test('acceptance 8: an invited traveler who enters the code becomes a read-only client', async ({
  page,
  openSecondDevice,
}) => {
  const traveler = await createTraveler();
  const [trip] = await seedTrips(traveler, [
    buildTripOfLength('NY', 5, `${getDeviceYear()}-03-03`),
  ]);
  await openInviteTab(page, await createProfessional());
  const travelerPage = await openSecondDevice(traveler);

  await sendInvite(page, traveler.email);
  await openTab(travelerPage, 'Share');
  await acceptInviteCode(travelerPage, await waitForMailedCode(traveler.email, 'invite'));
  await getButton(travelerPage, /^Remove link to/).waitFor();
  await openTab(page, 'Clients');
  await openClient(page, traveler);
  await selectClientView(page, 'Trips');
  await getTripRow(page, trip).click();

  const tripDetails = page.getByRole('dialog', { name: 'Trip details' });
  await expect(tripDetails).toContainText('Mar 3 – 7');
  await expect(tripDetails.getByRole('button')).toHaveAccessibleName('Close');
  await expect(tripDetails.getByRole('textbox')).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: /^(Add|Edit|Save|Delete)/, includeHidden: true }),
  ).toHaveCount(0);
});

test('acceptance 9: the client view disappears on refresh after the traveler removes the link', async ({
  page,
  openSecondDevice,
}) => {
  const accounts = await createLinkedAccounts([buildTrip()]);
  await openClientInSeptember(page, accounts);
  await getStateRow(page, 'New York').waitFor();
  const travelerPage = await openSecondDevice(accounts.traveler);

  await openTab(travelerPage, 'Share');
  await getButton(travelerPage, /^Remove link to/).click();
  await getButton(travelerPage, 'Remove link').click();
  await travelerPage.getByText('No longer sharing').waitFor();
  await foregroundApp(page);

  await expect(getHeading(page, 'Link removed')).toBeVisible();
  await expect(page.getByText('New York')).toHaveCount(0);
  await getButton(page, 'Back to Clients').click();
  await expect(getHeading(page, 'Invite your first client')).toBeVisible();
});

for (const buttonName of ['Export CSV', 'Report', /^New York, 5 of/]) {
  test(`hides an unlinked client's data on a press of ${buttonName}`, async ({ page }) => {
    const accounts = await createLinkedAccounts([buildTrip()]);
    await openClientInSeptember(page, accounts);
    await removeServerLink(accounts.traveler);
    await page.route(CLIENT_LIST_URL, route => route.abort());

    await getButton(page, buttonName).click();

    await expect(getHeading(page, 'Link removed')).toBeVisible();
    await expect(page.getByText(/183|1 trip/)).toHaveCount(0);
  });
}

test('ends the link when the professional removes a client', async ({ page }) => {
  const accounts = await createLinkedAccounts();
  await openClientInSeptember(page, accounts);

  await getButton(page, 'Remove client').click();
  await getButton(page.getByRole('dialog'), 'Remove client').click();

  await expect(getHeading(page, 'Invite your first client')).toBeVisible();
  expect(await listServerLinks(accounts.traveler)).toEqual([]);
});

test('removes a client who has just deleted their account', async ({ page }) => {
  const accounts = await createLinkedAccounts();
  await openClientInSeptember(page, accounts);
  await getButton(page, 'Remove client').click();
  await callApi('DELETE', '/account', { account: accounts.traveler });

  await getButton(page.getByRole('dialog'), 'Remove client').click();

  await expect(page.getByText('Taylor Brooks was removed')).toBeVisible();
});

test('opens a removed client again after a new link', async ({ page }) => {
  const { professional, traveler } = await createLinkedAccounts([buildTrip()]);
  await openClientInSeptember(page, { professional, traveler });
  await removeServerLink(traveler);
  await foregroundApp(page);
  await getHeading(page, 'Link removed').waitFor();

  await seedLink(professional, traveler);
  await getButton(page, 'Back to Clients').click();
  await openClient(page, traveler);

  await expect(getStateRow(page, 'New York')).toBeVisible();
});
