import { buildTrip, buildTripOfLength } from '../test/builders';
import {
  CLIENT_EXPORT_URL,
  createLinkedAccounts,
  expect,
  getButton,
  getShareSheet,
  openAppInSeptember,
  openClientInSeptember,
  saveSharedFile,
  seedClient,
  test,
} from './support';

test("exports a client's CSV with its byte order mark", async ({ page }) => {
  const trip = buildTrip({ state: 'CA', city: 'San José', incomeCents: 575_500 });
  await openClientInSeptember(page, await createLinkedAccounts([trip]));

  await getButton(page, 'Export CSV').click();

  const { fileName, bytes, text } = await saveSharedFile(page);
  expect(fileName).toBe('trips_2026.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(text.slice(1).split('\r\n')).toEqual([
    '"start_date","end_date","state","city","purpose","income_usd","notes","days_in_year"',
    '"2026-03-03","2026-03-07","CA","San José","business","5755.00","","5"',
    '',
    '"state","days","threshold","status"',
    '"CA","5","183","safe"',
    '',
  ]);
});

test("exports a client's report for the chosen year", async ({ page }) => {
  await openClientInSeptember(
    page,
    await createLinkedAccounts([buildTripOfLength('NY', 5, '2025-03-03')]),
  );
  await getButton(page, 'Show 2025').click();

  await getButton(page, 'Report').click();

  const { fileName, text } = await saveSharedFile(page);
  expect(fileName).toBe('residency_report_Taylor_Brooks_2025.pdf');
  expect(text).toMatch(/^%PDF-.*Taylor Brooks.*%%EOF\s*$/s);
});

test("exports every client's days per state in one file", async ({ page }) => {
  const { professional, traveler } = await createLinkedAccounts([
    buildTripOfLength('NY', 183),
    buildTripOfLength('TX', 4),
  ]);
  const travelerWithoutTrips = await seedClient(professional, 'Avery Kim');
  await openAppInSeptember(page, professional);

  await getButton(page, /^Export all/).click();

  const { fileName, text } = await saveSharedFile(page);
  expect(fileName).toBe('clients_2026.csv');
  expect(text.split('\r\n')).toEqual([
    '\ufeff"client_name","client_email","home_state","state","days","threshold","status"',
    `"Avery Kim","${travelerWithoutTrips.email}","","","0","",""`,
    `"Taylor Brooks","${traveler.email}","","NY","183","183","reached"`,
    `"Taylor Brooks","${traveler.email}","","TX","4","183","safe"`,
    '',
  ]);
});

test('runs one export at a time', async ({ page }) => {
  await openClientInSeptember(page, await createLinkedAccounts());
  await page.route(CLIENT_EXPORT_URL, () => {});

  await getButton(page, 'Report').click();

  await expect(getButton(page, 'Report')).toHaveAttribute('aria-busy', 'true');
  await expect(getButton(page, 'Export CSV')).toBeDisabled();
});

test('exports on a second press after a failure', async ({ page }) => {
  await openClientInSeptember(page, await createLinkedAccounts());
  await page.route(CLIENT_EXPORT_URL, route => route.abort(), { times: 1 });
  await getButton(page, 'Export CSV').click();
  await page.getByText("Can't reach Stayline").waitFor();

  await getButton(page, 'Export CSV').click();

  await expect(getShareSheet(page)).toBeVisible();
});
