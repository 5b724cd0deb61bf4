import { test } from '@playwright/test';
import { createTraveler, generateEmail } from '../../e2e/support/accounts';
import { getApiUrl } from '../../e2e/support/api';
import type { ApiClient, AuthorizedApi } from '../../src/api/apiClient';
import { createHttpApiClient } from '../../src/api/httpApiClient';
import type { Schemas } from '../../src/api/types';
import { createInMemoryApiClient } from '../inMemoryApi/inMemoryApiClient';
import { InMemoryServer } from '../inMemoryApi/inMemoryServer';

export const INVALID_FIELDS = { status: 422, code: 'invalid_fields' };

/** A new traveler who has just signed in. */
interface ContractContext {
  user: Schemas['UserResponse'];
  refreshToken: string;
  credentials: Schemas['LoginRequest'];
  auth: ApiClient['auth'];
  api: AuthorizedApi;
  authorizeApi(accessToken: string): AuthorizedApi;
}

/** Each function registers the traveler, and returns a client of that server. */
const CLIENT_FACTORIES = {
  async 'in-memory server'(request: Schemas['SignUpRequest']) {
    const client = createInMemoryApiClient(new InMemoryServer());
    await client.auth.signUp(request);
    return client;
  },
  async 'real server'(request: Schemas['SignUpRequest']) {
    await createTraveler(request);
    return createHttpApiClient(getApiUrl(''));
  },
};

export function buildSignUpRequest(email = generateEmail()): Schemas['SignUpRequest'] {
  return {
    email,
    password: 'contract password',
    displayName: 'Casey Nguyen',
    role: 'traveler',
    timeZone: 'America/Denver',
  };
}

/** Declares the same test for both servers, so that the in-memory one cannot drift. */
export function testContract(title: string, runTest: (context: ContractContext) => Promise<void>) {
  for (const [serverName, createClient] of Object.entries(CLIENT_FACTORIES)) {
    test(`${title} (${serverName})`, async () => {
      const request = buildSignUpRequest();
      const credentials = { email: request.email, password: request.password };
      const { auth, createAuthorizedApi } = await createClient(request);
      const signIn = await auth.signIn(credentials);
      const authorizeApi = (accessToken: string) =>
        createAuthorizedApi(sendRequest => sendRequest(accessToken));
      const api = authorizeApi(signIn.accessToken);

      await runTest({ ...signIn, credentials, auth, api, authorizeApi });
    });
  }
}
