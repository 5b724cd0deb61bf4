import { createTraveler, foregroundApp, getButton, openApp, openSettings, test } from '../support';
import { captureState } from './captureState';

test('splash', async ({ page }) => {
  await page.addInitScript(() => {
    // This request never completes, so the app keeps restoring the account.
    Object.assign(indexedDB, { open: () => ({}) });
  });
  await openApp(page);
  await page.getByRole('progressbar', { name: 'Opening Stayline' }).waitFor();

  await captureState(page, 'launch-splash');
});

test('storage error', async ({ page }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('I/O error');
    };
  });
  await openApp(page);
  await getButton(page, 'Retry').waitFor();

  await captureState(page, 'launch-storage-error');
});

test('crash', async ({ page }) => {
  const traveler = await createTraveler();
  await openSettings(page, traveler);
  const userWithoutName = { id: traveler.id, role: 'traveler' };
  await page.route('**/account', route => route.fulfill({ json: userWithoutName }));
  await foregroundApp(page);
  await getButton(page, 'Restart').waitFor();

  await captureState(page, 'launch-crash');
});
