import type { Page } from '@playwright/test';
import {
  CLIENT_EXPORT_URL,
  CLIENT_TRIPS_URL,
  createConsultant,
  createLinkedAccounts,
  createProfessional,
  foregroundApp,
  getButton,
  getClientRows,
  getHeading,
  getStateRow,
  openApp,
  openClientInSeptember,
  removeServerLink,
  seedClient,
  seedLink,
  selectClientView,
  test,
  updateDevice,
} from '../support';
import { captureState } from './captureState';

async function openConsultant(page: Page) {
  const professional = await createProfessional();
  const traveler = await createConsultant();
  await seedLink(professional, traveler);
  await openClientInSeptember(page, { professional, traveler });
  return traveler;
}

test('client loading', async ({ page }) => {
  await page.route(CLIENT_TRIPS_URL, () => {});
  await openApp(page, (await createLinkedAccounts()).professional);
  await getClientRows(page).click();
  await page.getByRole('progressbar', { name: 'Loading this client' }).waitFor();

  await captureState(page, 'client-loading');
});

test('client with a long name and no trips', async ({ page }) => {
  const professional = await createProfessional();
  const traveler = await seedClient(professional, 'Alexandria Montgomery-Featherstone de la Cruz');
  await openClientInSeptember(page, { professional, traveler });

  await captureState(page, 'client-no-trips');
});

for (const view of ['Dashboard', 'Trips', 'Calendar'] as const) {
  test(`client ${view}`, async ({ page }) => {
    await openConsultant(page);
    await selectClientView(page, view);
    await page.getByRole('radio', { name: view, checked: true }).waitFor();

    await captureState(page, `client-${view.toLowerCase()}`);
  });
}

test('client state detail', async ({ page }) => {
  await openConsultant(page);
  await getStateRow(page, 'New York').click();
  await getHeading(page, 'Their year in New York').waitFor();

  await captureState(page, 'client-state-detail');
});

test('client trip detail', async ({ page }) => {
  await openConsultant(page);
  await selectClientView(page, 'Trips');
  await getButton(page, /^California, Sep/).click();
  await getHeading(page, 'Trip details').waitFor();

  await captureState(page, 'client-trip-detail');
});

test('client removal', async ({ page }) => {
  await openConsultant(page);
  await getButton(page, 'Remove client').click();
  await getButton(page, 'Keep client').waitFor();

  await captureState(page, 'client-remove');
});

test('client whose link was removed', async ({ page }) => {
  await removeServerLink(await openConsultant(page));
  await foregroundApp(page);
  await getHeading(page, 'Link removed').waitFor();

  await captureState(page, 'client-link-removed');
});

test('client export busy', async ({ page }) => {
  await openConsultant(page);
  await page.route(CLIENT_EXPORT_URL, () => {});
  await getButton(page, 'Export CSV').click();
  await page.getByRole('button', { name: 'Report', disabled: true }).waitFor();

  await captureState(page, 'client-export-busy');
});

test('client export failed', async ({ page }) => {
  await openConsultant(page);
  await page.route(CLIENT_EXPORT_URL, route => route.abort());
  await getButton(page, 'Report').click();
  await page.getByRole('alert').waitFor();

  await captureState(page, 'client-export-failed');
});

test('client offline', async ({ page }) => {
  await openConsultant(page);
  await updateDevice(page, { isOnline: false });
  await page.getByText('Reconnect to export.').waitFor();

  await captureState(page, 'client-offline');
});
