import { act, screen, userEvent } from '@testing-library/react-native';
import { buildTripOfLength } from '../../../test/builders';
import { buildClientDetail, buildClientSummary } from '../../../test/clientBuilders';
import { renderApp } from '../../../test/renderApp';
import { startSignedUpDevice, type TestDevice, waitUntilIdle } from '../../../test/testDevice';
import type { ClientDetail } from '../../api/types';
import { getToday } from '../../domain/clock';

const STATE_ROW_NAME = /^New York, 1 of 183 days/;

async function startDeviceWithClient(overrides: Partial<ClientDetail> = {}) {
  const device = await startSignedUpDevice({ role: 'professional' });
  const client = buildClientDetail(overrides);
  const responsesByCall: Record<string, unknown> = {
    listClients: { clients: [buildClientSummary({ id: client.id })] },
    getClient: client,
    listClientTrips: { trips: [buildTripOfLength('NY', 1, getToday())] },
  };
  device.transport = async ({ name }, handleCall) => responsesByCall[name] ?? handleCall();
  return { device, responsesByCall };
}

async function openClient(device: TestDevice) {
  await renderApp(device);
  await userEvent.press(await screen.findByRole('button', { name: /^Taylor Brooks/ }));
  await screen.findByRole('radio', { name: 'Dashboard' });
}

/** Presses Export CSV. The server responds when `completeDownload` is called. */
async function startCsvExport() {
  const { device, responsesByCall } = await startDeviceWithClient();
  let resolveDownload: (content: string) => void;
  responsesByCall.downloadClientCsv = new Promise(resolve => (resolveDownload = resolve));
  await openClient(device);
  await userEvent.press(screen.getByRole('button', { name: 'Export CSV' }));

  async function completeDownload() {
    resolveDownload('');
    await act(waitUntilIdle);
  }

  return { phone: device.phone, completeDownload };
}

test("writes nothing to the phone's storage while a client is read", async () => {
  const { device } = await startDeviceWithClient();
  const setItems = jest.spyOn(device.phone.services.storage, 'setItems');
  const writeSecret = jest.spyOn(device.phone.services.secureStorage, 'writeSecret');

  await openClient(device);

  expect(setItems).not.toHaveBeenCalled();
  expect(writeSecret).not.toHaveBeenCalled();
});

test("hides a client whom the refreshed list lacks, before the client's own response", async () => {
  const { device, responsesByCall } = await startDeviceWithClient();
  await openClient(device);
  responsesByCall.listClients = { clients: [] };
  responsesByCall.getClient = new Promise(() => {});

  await act(async () => device.phone.foregroundEvents.emit());

  expect(await screen.findByRole('heading', { name: 'Link removed' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: STATE_ROW_NAME })).not.toBeOnTheScreen();
});

test('opens a client whose time zone the phone does not know', async () => {
  const { device } = await startDeviceWithClient({ timeZone: 'America/Unknown_City' });

  await openClient(device);

  expect(screen.getByRole('button', { name: STATE_ROW_NAME })).toBeOnTheScreen();
});

test('shares a download that completes while the client is open', async () => {
  const { phone, completeDownload } = await startCsvExport();

  await completeDownload();

  expect(phone.sharedFiles).toHaveLength(1);
});

test('discards a download that completes after the client was closed', async () => {
  const { phone, completeDownload } = await startCsvExport();
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  await completeDownload();

  expect(phone.sharedFiles).toEqual([]);
});
