import type { Page } from '@playwright/test';
import {
  createProfessional,
  createTraveler,
  expect,
  generateEmail,
  NAMED_POSITIONS,
  postponeReminder,
  seedInvite,
  test,
} from './support';

const INVITE_LINK = 'app://invite/ABCD2345';

test.use({ viewport: { width: 1440, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

function getAppFrame(page: Page) {
  return page.getByTitle('Stayline app').contentFrame();
}

function getFrameDeviceState(page: Page) {
  return getAppFrame(page)
    .locator('body')
    .evaluate(() => window.previewControls.getDeviceState());
}

function getChip(page: Page, groupName: string, name: string) {
  return page.getByRole('group', { name: groupName }).getByRole('button', { name });
}

test('shows the app without the panel at phone width', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'test logins' })).toBeHidden();
});

test('switches from one test login to another with one click', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign in as Sam Rivera' }).click();
  await expect(getAppFrame(page).getByRole('tab', { name: 'Dashboard' })).toBeVisible();

  await page.getByRole('button', { name: 'Sign in as Alex Morgan' }).click();

  await expect(getAppFrame(page).getByRole('tab', { name: 'Clients' })).toBeVisible();
});

test("fails the app's requests in airplane mode", async ({ page }) => {
  await getChip(page, 'Connection', 'Airplane mode').click();

  await page.getByRole('button', { name: 'Sign in as Sam Rivera' }).click();

  await expect(page.getByRole('region', { name: 'test logins' }).getByRole('alert')).toBeVisible();
});

test('sends the weekly reminder to the mailbox', async ({ page }) => {
  const email = generateEmail();
  await postponeReminder(await createTraveler({ email }));

  await page.getByLabel('Weekly reminder to').fill(email);
  await page.getByRole('button', { name: 'Send now' }).click();

  await expect(page.getByRole('button', { name: `Time to log your trips ${email}` })).toBeVisible();
});

test('leaves a focused field alone when its default arrives late', async ({ page }) => {
  await page.route('**/dev/logins', route => route.abort());
  await page.reload();
  const addressField = page.getByLabel('Weekly reminder to');
  await addressField.focus();

  await page.unroute('**/dev/logins');
  await page.getByRole('region', { name: 'test logins' }).getByText('Sam Rivera').waitFor();

  await expect(addressField).toHaveValue('');
});

test("opens a mail's button in the app", async ({ page }) => {
  const { email } = await seedInvite(await createProfessional(), generateEmail());
  await page.getByRole('button', { name: email }).click();

  await page.getByTitle('Mail body').contentFrame().getByRole('link', { name: 'Review' }).click();

  await expect(getAppFrame(page).getByText('You have an invite')).toBeVisible();
});

test('opens a typed link in the app', async ({ page }) => {
  await page.getByLabel('Link').fill(INVITE_LINK);
  await page.getByRole('button', { name: 'Open link' }).click();

  await expect(getAppFrame(page).getByText('You have an invite')).toBeVisible();
});

test('does not open the launch link again after a restart', async ({ page }) => {
  await page.goto(`/?link=${INVITE_LINK}`);
  await expect(getAppFrame(page).getByText('You have an invite')).toBeVisible();

  await Promise.all([
    page.waitForEvent('framenavigated'),
    page.getByRole('button', { name: 'Restart app' }).click(),
  ]);

  await expect(getAppFrame(page).getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(getAppFrame(page).getByText('You have an invite')).toBeHidden();
});

test('sets a named position', async ({ page }) => {
  await getChip(page, 'Place', 'Miami').click();

  expect((await getFrameDeviceState(page)).position).toEqual(NAMED_POSITIONS.Miami);
});

test('sets typed coordinates with their date', async ({ page }) => {
  await page.getByLabel('Latitude').fill('48.86');
  await page.getByLabel('Longitude').fill('-113.436');
  await page.getByLabel('Date').fill('2026-03-03');
  await page.getByRole('button', { name: 'Set position' }).click();

  expect((await getFrameDeviceState(page)).position).toEqual({
    latitude: 48.86,
    longitude: -113.436,
    date: '2026-03-03',
  });
});

test('keeps permissions and answers after a reload', async ({ page }) => {
  await getChip(page, 'Answer to a location request', 'Never').click();
  await getChip(page, 'Notification access', 'Allow').click();

  await page.reload();

  await expect(getChip(page, 'Notification access', 'Allow')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  expect(await getFrameDeviceState(page)).toMatchObject({
    locationAnswer: 'denied',
    notificationPermission: 'granted',
  });
});
