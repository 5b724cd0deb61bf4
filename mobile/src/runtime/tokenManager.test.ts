import {
  buildApiError,
  createLatch,
  delayNextResponse,
  failNextRequest,
  loseNextResponse,
} from '../../test/faultInjection';
import { addTrip, OTHER_TRAVELER } from '../../test/syncScenarios';
import { startSignedUpDevice, type TestDevice, waitUntilIdle } from '../../test/testDevice';
import { createUnreachableError } from '../api/apiError';

async function startDeviceWithExpiredToken() {
  const device = await startSignedUpDevice();
  device.server.expireAccessTokens();
  return device;
}

function fetchAccount(device: TestDevice) {
  return device.runtime.auth.getSession().api.account.getAccount();
}

async function expectWorkingSession(device: TestDevice) {
  expect(await fetchAccount(device)).toEqual(device.serverAccount.user);
}

test('keeps the tokens in the keychain and out of key-value storage', async () => {
  const { phone } = await startSignedUpDevice();

  const { accessToken, refreshToken } = JSON.parse(phone.secret);
  const storedText = [...phone.storedItems].join();
  expect(storedText).not.toContain(accessToken);
  expect(storedText).not.toContain(refreshToken);
});

test('refreshes an expired access token and repeats the request', async () => {
  const device = await startDeviceWithExpiredToken();

  await addTrip(device);

  expect(device.serverTrips).toHaveLength(1);
});

test('shares one refresh among concurrent requests', async () => {
  const device = await startDeviceWithExpiredToken();

  await Promise.all([fetchAccount(device), fetchAccount(device), device.syncRecords()]);

  expect(device.listCalls('refreshTokens')).toHaveLength(1);
});

test('does not refresh again for a late 401 of the previous token', async () => {
  const device = await startDeviceWithExpiredToken();
  const deliverResponse = delayNextResponse(device, 'getAccount');
  const lateRequest = fetchAccount(device);
  await device.syncRecords();

  await deliverResponse();
  await lateRequest;

  expect(device.listCalls('refreshTokens')).toHaveLength(1);
});

test('repeats a lost refresh with the same idempotency key after a restart', async () => {
  const device = await startDeviceWithExpiredToken();
  loseNextResponse(device, 'refreshTokens');
  await device.syncRecords();

  await device.restartApp();

  const [firstCall, secondCall] = device.listCalls('refreshTokens');
  expect(secondCall).toEqual(firstCall);
  await expectWorkingSession(device);
});

test('uses a new idempotency key for the next refresh', async () => {
  const device = await startDeviceWithExpiredToken();
  await fetchAccount(device);

  device.server.expireAccessTokens();
  await fetchAccount(device);

  const keys = device.listCalls('refreshTokens').map(({ args }) => args[0].idempotencyKey);
  expect(new Set(keys).size).toBe(2);
});

test('sends no refresh until its idempotency key is in the keychain', async () => {
  const device = await startDeviceWithExpiredToken();
  const { secureStorage } = device.phone.services;
  jest.spyOn(secureStorage, 'writeSecret').mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(fetchAccount(device)).rejects.toThrow('Keychain is locked');

  expect(device.listCalls('refreshTokens')).toEqual([]);
  await expectWorkingSession(device);
});

test('recovers when the keychain cannot store the new pair', async () => {
  const device = await startDeviceWithExpiredToken();
  const deliverResponse = delayNextResponse(device, 'refreshTokens');
  await device.syncRecords();
  const { secureStorage } = device.phone.services;
  jest.spyOn(secureStorage, 'writeSecret').mockRejectedValueOnce(new Error('Keychain is full'));

  await deliverResponse();

  await expectWorkingSession(device);
});

test('stays signed in while the keychain is unreadable, and syncs afterwards', async () => {
  const device = await startSignedUpDevice();
  const readSecret = jest.spyOn(device.phone.services.secureStorage, 'readSecret');
  readSecret.mockRejectedValue(new Error('Keychain is locked'));
  await device.restartApp();
  await addTrip(device);

  readSecret.mockRestore();
  await device.syncRecords();

  expect(device.serverTrips).toHaveLength(1);
});

test.each([
  ['a timeout', createUnreachableError()],
  ["a proxy's 401", createUnreachableError(401)],
  ['status 429', buildApiError(429)],
  ['status 500', buildApiError(500)],
])('stays signed in, with the save pending, when the refresh gets %s', async (_name, error) => {
  const device = await startDeviceWithExpiredToken();
  failNextRequest(device, 'refreshTokens', error);

  await addTrip(device);

  expect(device.records.trips).toMatchObject([{ sync: { status: 'pending' } }]);
  await expectWorkingSession(device);
});

test("keeps a late refresh from replacing the next user's tokens", async () => {
  const device = await startDeviceWithExpiredToken();
  const deliverResponse = delayNextResponse(device, 'refreshTokens');
  await addTrip(device);
  await device.runtime.auth.signOut();
  await device.runtime.auth.signUp(OTHER_TRAVELER);
  const { secret } = device.phone;

  await deliverResponse();

  expect(device.phone.secret).toBe(secret);
  expect(device.listCalls('createTrip')).toHaveLength(1);
});

test('leaves no tokens when the user signs out during a keychain write', async () => {
  const device = await startDeviceWithExpiredToken();
  const { secureStorage } = device.phone.services;
  const { writeSecret } = secureStorage;
  const { released, release } = createLatch();
  secureStorage.writeSecret = secret => released.then(() => writeSecret(secret));
  await device.syncRecords();

  device.runtime.auth.signOut();
  await waitUntilIdle();
  await release();

  expect(device.phone.secret).toBeNull();
});
