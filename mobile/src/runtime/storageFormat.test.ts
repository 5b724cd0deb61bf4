// Phones keep what earlier releases stored. A format change needs a migration and a new fixture,
// and leaves the existing fixture as it is.

import { buildTrip } from '../../test/builders';
import fixture from '../../test/fixtures/deviceStorage/version1.json';
import { signInAgain } from '../../test/syncScenarios';
import { CREDENTIALS, startDevice, type TestDevice } from '../../test/testDevice';

async function openFixture() {
  const device = await startDevice();
  device.phone.setOnline(false);
  device.phone.secret = JSON.stringify(fixture.keychainItem);
  for (const [key, value] of Object.entries(fixture.storedItems)) {
    device.phone.storedItems.set(key, JSON.stringify(value));
  }
  await device.restartApp();
  return device;
}

function findTrip(device: TestDevice, city: string) {
  return [...device.records.tripsById.values()].find(trip => trip.city === city);
}

describe('storage format version 1', () => {
  test('opens signed in', async () => {
    const device = await openFixture();

    expect(device.runtime.auth.getSession().user.displayName).toBe('Casey Nguyen');
    expect(device.records.hasCompletedFirstSync).toBe(true);
  });

  test('keeps every field of a synced trip', async () => {
    const trip = findTrip(await openFixture(), 'Albany');

    expect(trip).toMatchObject({
      state: 'NY',
      startDate: '2026-01-05',
      endDate: '2026-01-09',
      purpose: 'business',
      incomeCents: 123_450,
      notes: 'Café "Nord"\nsecond line 😀',
      source: 'manual',
    });
    expect(trip.sync).toBeUndefined();
  });

  test.each([
    ['a tombstone', 'Eugene', { deleted: true, revision: 6 }],
    ['a queued create', 'Galveston', { source: 'location', sync: { status: 'pending' } }],
    ['a queued edit', 'Boston', { endDate: '2026-02-06', sync: { status: 'pending' } }],
    ['a queued delete', 'Chicago', { deleted: true, sync: { status: 'pending' } }],
    [
      'a failure',
      'Fargo',
      { sync: { status: 'failed', message: expect.stringMatching(/20,000/) } },
    ],
    [
      'a conflict',
      'Denver',
      {
        endDate: '2026-03-08',
        sync: { status: 'conflict', serverTrip: { endDate: '2026-03-07' } },
      },
    ],
  ])('keeps %s', async (_name, city, expectedTrip) => {
    expect(findTrip(await openFixture(), city)).toMatchObject(expectedTrip);
  });

  test('keeps synced and queued settings, thresholds and days abroad', async () => {
    const { records } = await openFixture();

    expect(records).toMatchObject({
      settings: {
        homeState: 'FL',
        warnMarginDays: 20,
        lastAlertByState: { '2025:NY': 'approaching' },
      },
      thresholds: { NY: 184, OR: 200 },
    });
    expect(records.abroadPeriods.map(({ endDate }) => endDate)).toEqual([
      '2026-04-14',
      '2026-05-24',
    ]);
  });

  test('keeps a confirmed day, and turns a held position into a detected day', async () => {
    const { records } = await openFixture();

    expect(records.locationDays).toMatchObject([
      { date: '2026-06-02', state: 'NJ', confirmed: true },
      { date: '2026-06-03', state: 'PA', confirmed: false },
    ]);
  });

  test('resumes tracking', async () => {
    const { traveler, phone } = await openFixture();

    expect(traveler.tracker.store.getState().enabledAtMs).toBe(Date.parse('2026-06-02T16:00:00Z'));
    expect(phone.positionListener).not.toBeNull();
  });

  test('remembers that the notification permission was requested', async () => {
    const { traveler } = await openFixture();

    expect(traveler.alertNotifier.store.getState().permission).toBe('denied');
  });

  test('repeats the unanswered refresh of the keychain item', async () => {
    const device = await openFixture();

    await device.goOnline();

    expect(device.listCalls('refreshTokens')[0].args).toEqual([
      { refreshToken: 'fixture-refresh-token', idempotencyKey: 'fixture-idempotency-key' },
    ]);
  });

  test('uploads every pending operation and pulls from the stored cursor', async () => {
    const device = await openFixture();
    device.server.signUp({ ...CREDENTIALS, displayName: 'Casey Nguyen', role: 'traveler' });
    device.serverAccount.user.id = fixture.keychainItem.userId;
    // These take the revisions 1 to 3, as in the fixture.
    device.serverAccount.trips.createTrips(
      ['Albany', 'Boston', 'Chicago'].map(city =>
        buildTrip({ city, id: findTrip(device, city).id }),
      ),
    );
    await device.goOnline();

    await signInAgain(device);

    const failureCodes = device.operations.map(({ failure }) => failure?.code);
    expect(failureCodes).toEqual(['trip_conflict', 'trip_limit_reached']);
    expect(device.serverTrips.map(({ city }) => city)).toEqual(['Albany', 'Boston', 'Galveston']);
    expect(device.listCalls('listChangedTrips')[0].args).toEqual([7]);
  });
});
