import { startSecondDevice, type TestDevice } from '../../test/testDevice';
import {
  advanceClock,
  HOBOKEN,
  HOUR_MS,
  installFakeClock,
  listLocationDayKeys,
  MANHATTAN,
  moveDevice,
  setTimeZone,
  startTrackingDevice,
  TORONTO,
} from '../../test/tracking';
import * as geocoder from './geocoder';

// The first decimal of each test coordinate, so that a rounded copy matches too.
const COORDINATE_PATTERN = /40\.[78]|43\.[67]|-7[349]\.\d|latitude|longitude/i;

installFakeClock('2026-03-03T13:12:00Z');

async function moveWhileGeocoderFails(device: TestDevice, position = {}) {
  const findStateCode = jest.spyOn(geocoder, 'findStateCode').mockImplementation(() => {
    throw new Error('Out of memory');
  });
  await moveDevice(device, position);
  findStateCode.mockRestore();
}

function readStoredText({ phone }: TestDevice) {
  return [...phone.storedItems].join();
}

describe('location days', () => {
  test('stores one unconfirmed day per date and state', async () => {
    const device = await startTrackingDevice();

    for (const position of [HOBOKEN, MANHATTAN, HOBOKEN]) {
      await moveDevice(device, position);
    }

    expect(device.records.locationDays).toMatchObject([
      { date: '2026-03-03', state: 'NJ', confirmed: false },
      { date: '2026-03-03', state: 'NY', confirmed: false },
    ]);
    expect(device.records.trips).toEqual([]);
  });

  test('keeps a dismissed day dismissed when another position arrives on it', async () => {
    const device = await startTrackingDevice();
    await moveDevice(device);
    await device.traveler.actions.confirmLocationDays([
      { state: 'NY', startDate: '2026-03-03', endDate: '2026-03-03' },
    ]);

    await moveDevice(device);

    expect(device.records.locationDays).toMatchObject([{ confirmed: true }]);
  });

  test('uploads a day detected offline after reconnecting', async () => {
    const device = await startTrackingDevice();
    device.phone.setOnline(false);
    await moveDevice(device);

    device.phone.setOnline(true);
    await advanceClock(0);

    expect(listLocationDayKeys(await startSecondDevice(device))).toEqual(['2026-03-03:NY']);
  });

  test('dates Manhattan at 02:30 UTC on January 1 in the old year', async () => {
    const device = await startTrackingDevice();

    await moveDevice(device, { timestampMs: Date.parse('2026-01-01T02:30:00Z') });

    expect(listLocationDayKeys(device)).toEqual(['2025-12-31:NY']);
  });

  test('dates a position in the zone that the phone has moved to', async () => {
    const device = await startTrackingDevice();
    const timestampMs = Date.parse('2026-03-03T06:30:00Z');
    await moveDevice(device, { timestampMs });

    setTimeZone('America/Denver');
    await moveDevice(device, { latitude: 39.7392, longitude: -104.9903, timestampMs });

    expect(listLocationDayKeys(device)).toEqual(['2026-03-03:NY', '2026-03-02:CO']);
  });

  test.each([
    [130, ['2026-03-03:NY']],
    [131, []],
  ])('at %d m/s records %j', async (speedMetersPerSecond, expectedKeys) => {
    const device = await startTrackingDevice();

    await moveDevice(device, { speedMetersPerSecond });

    expect(listLocationDayKeys(device)).toEqual(expectedKeys);
  });

  test('ignores a position outside the US', async () => {
    const device = await startTrackingDevice();

    await moveDevice(device, TORONTO);

    expect(listLocationDayKeys(device)).toEqual([]);
  });
});

describe('held positions', () => {
  test.each<[string, (device: TestDevice) => Promise<void>]>([
    ['at the next check', () => advanceClock(4 * HOUR_MS)],
    ['with the next position', device => moveDevice(device, TORONTO)],
    ['after a restart', device => device.restartApp()],
  ])('retries a position that failed to geocode %s', async (_trigger, triggerRetry) => {
    const device = await startTrackingDevice();
    await moveWhileGeocoderFails(device);
    const keysBeforeRetry = listLocationDayKeys(device);

    await triggerRetry(device);

    expect(keysBeforeRetry).toEqual([]);
    expect(listLocationDayKeys(device)).toEqual(['2026-03-03:NY']);
  });

  test('keeps the date of a held position when the zone changes before the retry', async () => {
    const device = await startTrackingDevice();
    await moveWhileGeocoderFails(device, { timestampMs: Date.parse('2026-03-03T02:30:00Z') });

    setTimeZone('Europe/Paris');
    await device.foregroundApp();

    expect(listLocationDayKeys(device)).toEqual(['2026-03-02:NY']);
  });

  test('retries a position that arrived while storage was full', async () => {
    const device = await startTrackingDevice();
    const setItems = jest
      .spyOn(device.phone.services.storage, 'setItems')
      .mockRejectedValue(new Error('Disk full'));
    await moveDevice(device);

    setItems.mockRestore();
    await device.foregroundApp();

    expect(listLocationDayKeys(device)).toEqual(['2026-03-03:NY']);
  });

  test('holds repeated reports of one position once', async () => {
    const device = await startTrackingDevice();

    await moveWhileGeocoderFails(device);
    await moveWhileGeocoderFails(device, { timestampMs: Date.now() + HOUR_MS });

    expect(readStoredText(device).match(/latitude/g)).toHaveLength(1);
  });
});

describe('privacy', () => {
  async function recordEveryKindOfPosition(device: TestDevice) {
    await moveDevice(device, MANHATTAN);
    await moveDevice(device, TORONTO);
    await moveDevice(device, { speedMetersPerSecond: 240 });
    await moveWhileGeocoderFails(device, HOBOKEN);
    await device.traveler.syncWorker.syncNow();
    await device.restartApp();
  }

  test('uploads dates and states, and no coordinate in any request', async () => {
    const device = await startTrackingDevice();

    await recordEveryKindOfPosition(device);

    const uploads = device.listCalls('saveLocationDays');
    expect(uploads.flatMap(({ args }) => args)).toEqual(
      ['NY', 'NJ'].map(state => ({
        locationDays: [{ id: expect.any(String), date: '2026-03-03', state, confirmed: false }],
      })),
    );
    expect(JSON.stringify(device.apiCalls)).not.toMatch(COORDINATE_PATTERN);
  });

  test('logs nothing', async () => {
    const logMessage = jest.fn();
    for (const level of ['debug', 'log', 'info', 'warn', 'error'] as const) {
      jest.spyOn(console, level).mockImplementation(logMessage);
    }

    await recordEveryKindOfPosition(await startTrackingDevice());

    expect(logMessage).not.toHaveBeenCalled();
  });

  test('keeps no coordinate on the device once it is geocoded', async () => {
    const device = await startTrackingDevice();

    await recordEveryKindOfPosition(device);

    expect(readStoredText(device)).not.toMatch(COORDINATE_PATTERN);
  });
});
