import { screen, userEvent } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';
import { startSignedUpDevice, type TestDevice } from '../../../test/testDevice';
import { generateTripsCsv } from '../../../test/tripsCsv';

async function openOfflinePreview(rowCount: number) {
  const text = generateTripsCsv(rowCount);
  const device = await startSignedUpDevice();
  device.phone.setOnline(false);
  device.phone.pickedFile = {
    fileName: 'log.csv',
    sizeBytes: text.length,
    readText: async () => text,
  };
  await renderApp(device);
  await userEvent.press(screen.getByRole('tab', { name: 'Share' }));
  await pressButton(/^Import trips/);
  await pressButton('Choose a file');
  return device;
}

/** The write that reaches `maxItemCount` stores part of its entries and then rejects. */
function limitStorage({ phone }: TestDevice, maxItemCount: number) {
  return jest.spyOn(phone.services.storage, 'setItems').mockImplementation(async entries => {
    for (const [key, value] of entries) {
      if (phone.storedItems.size >= maxItemCount) {
        throw new Error('No space left on device');
      }
      phone.storedItems.set(key, value);
    }
  });
}

test('says how many trips were saved before a write failed', async () => {
  limitStorage(await openOfflinePreview(300), 280);

  await pressButton('Import 300 trips');

  expect(screen.getByText(/^Only 250 trips could be saved/)).toBeOnTheScreen();
});

test('adds no duplicate when an import is retried after a partial write', async () => {
  const device = await openOfflinePreview(300);
  const storageLimit = limitStorage(device, 280);
  await pressButton('Import 300 trips');
  storageLimit.mockRestore();

  await pressButton('Import 50 trips');
  screen.unmount();
  await device.restartApp();

  expect(device.records.trips).toHaveLength(300);
});
