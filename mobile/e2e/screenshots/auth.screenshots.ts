import { openApp, test } from '../support';
import { captureState } from './captureState';

test('welcome', async ({ page }) => {
  await openApp(page);

  await captureState(page, 'welcome');
});

test('create account with a field error', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Name').fill('Sam Rivera');
  await page.getByLabel('Email').fill('rivera@example.com');
  await page.getByLabel('Password', { exact: true }).fill('short');
  await page.getByRole('button', { name: 'Create account' }).click();

  await captureState(page, 'create-account-field-error');
});
