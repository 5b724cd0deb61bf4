import { act, screen } from '@testing-library/react-native';
import { buildApiError } from '../../../test/faultInjection';
import { pressButton } from '../../../test/renderApp';
import { renderTripsTab, runTripRowAction } from '../../../test/renderTrips';
import { type TestDevice, waitUntilIdle } from '../../../test/testDevice';

async function renderFailedChanges(
  applyChanges: (actions: TestDevice['traveler']['actions']) => Promise<void>,
) {
  const device = await renderTripsTab();
  device.transport = () => Promise.reject(buildApiError(422));
  await act(async () => {
    await applyChanges(device.traveler.actions);
    await waitUntilIdle();
  });
  await pressButton('Review failed changes');
  return device;
}

test("a row's accessibility action deletes its trip", async () => {
  const device = await renderTripsTab();

  await runTripRowAction('delete');

  expect(device.records.trips).toEqual([]);
});

test('the banner leads to the failed changes of every record type', async () => {
  await renderFailedChanges(async actions => {
    await actions.updateSettings({ warnMarginDays: 5 });
    await actions.updateThresholds([{ state: 'CA', days: 90 }]);
    await actions.addLocationDay({ state: 'CO', date: '2026-03-03' });
    await actions.addAbroadPeriods([{ startDate: '2026-04-01', endDate: '2026-04-09' }]);
  });

  expect(screen.getByText('Warning margin')).toBeOnTheScreen();
  expect(screen.getByText('California: 90 days')).toBeOnTheScreen();
  expect(screen.getByText('1 day in Colorado')).toBeOnTheScreen();
  expect(screen.getByText('Apr 1 – 9, 2026')).toBeOnTheScreen();
});

test('discarding a failed setting restores its previous value', async () => {
  const device = await renderFailedChanges(actions =>
    actions.updateSettings({ warnMarginDays: 5 }),
  );

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(device.records.warnMarginDays).toBe(30);
});
