import { expect } from '@playwright/test';
import { nanoid } from 'nanoid';
import { buildSignUpRequest, testContract } from './contractTest';

const INVALID_TOKEN = { status: 401, code: 'invalid_token' };
const ACCOUNT_DELETED = { status: 401, code: 'account_deleted' };
const WRONG_ROLE = { status: 403, code: 'wrong_role' };

testContract('sign-up returns tokens and an unconfirmed user', async ({ auth }) => {
  const request = buildSignUpRequest();

  expect(await auth.signUp(request)).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: {
      id: expect.any(String),
      email: request.email,
      displayName: request.displayName,
      role: 'traveler',
      emailVerifiedAt: null,
      createdAt: expect.any(String),
    },
  });
});

testContract('sign-up refuses an address that has an account', async ({ auth, user }) => {
  await expect(auth.signUp(buildSignUpRequest(user.email))).rejects.toMatchObject({
    status: 409,
    code: 'email_taken',
    fields: { email: expect.any(String) },
  });
});

testContract('sign-in ignores the case of the address', async ({ auth, credentials, user }) => {
  const response = await auth.signIn({ ...credentials, email: user.email.toUpperCase() });

  expect(response.user).toEqual(user);
});

testContract('sign-in refuses a wrong password', async ({ auth, credentials }) => {
  const response = auth.signIn({ ...credentials, password: 'wrong password' });

  await expect(response).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
});

testContract('an unknown access token is refused', async ({ authorizeApi }) => {
  await expect(authorizeApi('unknown').account.getAccount()).rejects.toMatchObject(INVALID_TOKEN);
});

testContract('a refresh returns a new pair', async ({ auth, authorizeApi, refreshToken, user }) => {
  const tokens = await auth.refreshTokens({ refreshToken });

  expect(tokens.refreshToken).not.toBe(refreshToken);
  expect(await authorizeApi(tokens.accessToken).account.getAccount()).toEqual(user);
});

testContract('a reused refresh token revokes its session', async ({ auth, api, refreshToken }) => {
  await auth.refreshTokens({ refreshToken, idempotencyKey: nanoid() });

  const response = auth.refreshTokens({ refreshToken, idempotencyKey: nanoid() });

  await expect(response).rejects.toMatchObject(INVALID_TOKEN);
  await expect(api.account.getAccount()).rejects.toMatchObject(INVALID_TOKEN);
});

for (const [index, name] of ['first', 'second'].entries()) {
  testContract(`the ${name} pair of a retried refresh works`, async ({ auth, refreshToken }) => {
    const request = { refreshToken, idempotencyKey: nanoid() };
    const pairs = [await auth.refreshTokens(request), await auth.refreshTokens(request)];

    const tokens = await auth.refreshTokens({ refreshToken: pairs[index].refreshToken });

    expect(tokens.accessToken).toEqual(expect.any(String));
  });
}

testContract('a retry is refused once its successor was used', async ({ auth, refreshToken }) => {
  const request = { refreshToken, idempotencyKey: nanoid() };
  const successor = await auth.refreshTokens(request);
  await auth.refreshTokens({ refreshToken: successor.refreshToken });

  await expect(auth.refreshTokens(request)).rejects.toMatchObject(INVALID_TOKEN);
});

testContract('sign-out revokes both tokens', async ({ auth, api, refreshToken }) => {
  await auth.signOut({ refreshToken });

  await expect(api.account.getAccount()).rejects.toMatchObject(INVALID_TOKEN);
  await expect(auth.refreshTokens({ refreshToken })).rejects.toMatchObject(INVALID_TOKEN);
});

testContract('sign-out keeps other sessions', async ({ auth, api, credentials, user }) => {
  const { refreshToken } = await auth.signIn(credentials);

  await auth.signOut({ refreshToken });

  expect(await api.account.getAccount()).toEqual(user);
});

testContract('both tokens report a deleted account', async ({ auth, api, refreshToken }) => {
  await api.account.deleteAccount();

  await expect(api.trips.listChangedTrips(0)).rejects.toMatchObject(ACCOUNT_DELETED);
  await expect(auth.refreshTokens({ refreshToken })).rejects.toMatchObject(ACCOUNT_DELETED);
});

testContract('an account update changes only the given fields', async ({ api, user }) => {
  const updatedUser = await api.account.updateAccount({ displayName: 'Casey Park' });

  expect(updatedUser).toEqual({ ...user, displayName: 'Casey Park' });
});

testContract('a professional has no travel records', async ({ api }) => {
  await api.account.updateAccount({ role: 'professional' });

  await expect(api.trips.listChangedTrips(0)).rejects.toMatchObject(WRONG_ROLE);
  await expect(api.locationDays.listLocationDays()).rejects.toMatchObject(WRONG_ROLE);
  await expect(api.abroadPeriods.listAbroadPeriods()).rejects.toMatchObject(WRONG_ROLE);
});
