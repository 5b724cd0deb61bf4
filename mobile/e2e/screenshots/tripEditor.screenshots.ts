import {
  deleteServerTrip,
  fillTrip,
  foregroundApp,
  getButton,
  getTripRow,
  openNewTrip,
  openTab,
  pickDate,
  pressSaveTrip,
  seedDetectedStay,
  test,
} from '../support';
import { captureState } from './captureState';
import { MANHATTAN_TRIP, openSampleHistory } from './sampleHistory';

test('new trip and its pickers', async ({ page }) => {
  await openSampleHistory(page);
  await openNewTrip(page);
  await captureState(page, 'trip-editor-new');

  await getButton(page, /^State:/).click();
  await page.getByRole('searchbox').waitFor();
  // The dropdown library accepts no label for its Modal. Only react-native-web renders a Modal as
  // an ARIA dialog, which needs a name; a phone's screen reader announces the sheet's heading.
  await captureState(page, 'trip-editor-state-picker', { disabledAxeRules: ['aria-dialog-name'] });

  await getButton(page, 'Close').click();
  await getButton(page, /^Start date:/).click();
  await page.getByRole('group', { name: 'Date picker' }).waitFor();
  await captureState(page, 'trip-editor-date-picker');
});

test('trip with validation errors', async ({ page }) => {
  await openSampleHistory(page);
  await openNewTrip(page);
  await getButton(page, /^End date:/).click();
  await pickDate(page, '2026-09-20');
  await page.getByRole('textbox', { name: 'Income' }).fill('12.345');
  await page
    .getByRole('textbox', { name: 'Notes' })
    .fill('Met the client team on site. '.repeat(18));
  await pressSaveTrip(page);
  await page.getByText('Choose a state.').waitFor();

  await captureState(page, 'trip-editor-errors');
});

test('overlapping trip that raises the status', async ({ page }) => {
  await openSampleHistory(page);
  await openNewTrip(page);
  await fillTrip(page, { state: 'NY', startDate: '2026-10-28', endDate: '2026-11-05' });
  await captureState(page, 'trip-editor-overlap');

  await page.getByRole('button', { name: 'Close editor' }).click();
  await page.getByRole('heading', { name: 'Discard changes?' }).waitFor();
  await captureState(page, 'trip-editor-discard');
});

test('trip that crosses New Year', async ({ page }) => {
  await openSampleHistory(page);
  await openNewTrip(page);
  await fillTrip(page, { state: 'DC', startDate: '2026-12-20', endDate: '2027-01-08' });

  await captureState(page, 'trip-editor-new-year');
});

test('trip on weekdays only', async ({ page }) => {
  await openSampleHistory(page);
  await openNewTrip(page);
  await fillTrip(page, { state: 'CT', startDate: '2026-08-01', endDate: '2026-08-31' });
  await page.getByRole('switch', { name: 'Weekdays only' }).click();
  await page.getByText('Adds 21 days to Connecticut').waitFor();

  await captureState(page, 'trip-editor-weekdays');
});

test('trip prefilled from detected days', async ({ page }) => {
  const account = await openSampleHistory(page);
  await seedDetectedStay(account, { state: 'CO', startDate: '2026-09-23', endDate: '2026-09-24' });
  await foregroundApp(page);
  await openTab(page, 'Dashboard');
  await getButton(page, /Add as trip/).click();
  await page.getByText('Adds 2 days to Colorado').waitFor();

  await captureState(page, 'trip-editor-prefilled');
});

test('existing trip', async ({ page }) => {
  const account = await openSampleHistory(page);
  await getTripRow(page, MANHATTAN_TRIP).click();
  await page.getByRole('heading', { name: 'Edit trip' }).waitFor();
  await captureState(page, 'trip-editor-edit');

  await getButton(page, 'Delete').click();
  await page.getByRole('heading', { name: 'Delete this trip?' }).waitFor();
  await captureState(page, 'trip-editor-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await deleteServerTrip(account);
  await foregroundApp(page);
  await page.getByText('This trip no longer exists').waitFor();
  await captureState(page, 'trip-editor-missing');
});
