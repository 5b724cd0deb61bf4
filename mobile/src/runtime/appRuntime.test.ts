import { delayNextResponse } from '../../test/faultInjection';
import { addTrip, startDeviceWithTrip, startOfflineDevice } from '../../test/syncScenarios';
import { startSignedUpDevice, type TestDevice, waitUntilIdle } from '../../test/testDevice';

function failReadsAtKey({ phone }: TestDevice, keyPart: string) {
  const { getItems } = phone.services.storage;
  return jest.spyOn(phone.services.storage, 'getItems').mockImplementation(async keys => {
    if (keys.some(key => key.includes(keyPart))) {
      throw new Error(`Injected getItems failure at keyPart ${keyPart}`);
    }
    return getItems(keys);
  });
}

test('a launch shows the stored records while no request is answered', async () => {
  const device = await startDeviceWithTrip();
  device.transport = () => new Promise(() => {});

  await device.restartApp();

  expect(device.records).toMatchObject({
    trips: [{ city: 'Albany' }],
    hasCompletedFirstSync: true,
  });
});

test('a launch after a reinstall removes the tokens that the keychain kept', async () => {
  const device = await startDeviceWithTrip();
  device.phone.storedItems.clear();

  await device.restartApp();

  expect(device.authState).toEqual({ status: 'signedOut' });
  expect(device.phone.secret).toBeNull();
});

test.each([':currentUser', ':queueCommit', ':operation:', ':trip:', ':cursor', ':tracking'])(
  'a launch that cannot read %s writes nothing',
  async keyPart => {
    const device = await startDeviceWithTrip();
    await addTrip(device, { incomeCents: -1 });
    const { secret } = device.phone;
    const storedItems = new Map(device.phone.storedItems);
    failReadsAtKey(device, keyPart);

    await device.restartApp();

    expect(device.authState).toEqual({ status: 'storageError' });
    expect(device.phone.storedItems).toEqual(storedItems);
    expect(device.phone.secret).toBe(secret);
  },
);

test('a return to the foreground opens storage that was unreadable at launch', async () => {
  const device = await startOfflineDevice();
  await addTrip(device);
  const readFailure = failReadsAtKey(device, ':operation:');
  await device.restartApp();
  await device.goOnline();
  readFailure.mockRestore();

  await device.foregroundApp();

  expect(device.serverTrips).toHaveLength(1);
});

test('a role change on another device closes the records and stops tracking', async () => {
  const device = await startSignedUpDevice();
  await device.traveler.tracker.enableTracking().then(waitUntilIdle);
  device.serverAccount.user.role = 'professional';

  await device.foregroundApp();

  expect(device.runtime.auth.getSession().traveler).toBeNull();
  expect(device.phone.positionListener).toBeNull();
});

test('a late profile response does not revert a newer profile', async () => {
  const device = await startSignedUpDevice();
  const deliverResponse = delayNextResponse(device, 'getAccount');
  await device.restartApp();
  const { auth } = device.runtime;
  await auth.saveUser(await auth.getSession().api.account.updateAccount({ role: 'professional' }));

  await deliverResponse();

  expect(auth.getSession().user.role).toBe('professional');
});
