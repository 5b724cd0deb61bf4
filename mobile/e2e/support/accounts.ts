import { randomBytes } from 'node:crypto';
import { callApi, type Schemas } from './api';
import { DEVICE_TIME_ZONE } from './dates';
import { waitForMailedCode } from './mail';

export interface TestAccount {
  id: string;
  email: string;
  password: string;
  displayName: string;
  accessToken: string;
}

interface AccountOptions extends Partial<Omit<Schemas['SignUpRequest'], 'role'>> {
  isEmailConfirmed?: boolean;
}

function generateHex(byteCount: number) {
  return randomBytes(byteCount).toString('hex');
}

export function generateEmail(prefix = 'user') {
  return `${prefix}.${generateHex(4)}@example.com`;
}

/** Sign-ups are limited per client address, so each gets its own from the documentation range. */
function generateClientAddress() {
  return `2001:db8:${generateHex(2)}:${generateHex(2)}::1`;
}

async function confirmEmail(account: TestAccount) {
  const code = await waitForMailedCode(account.email, 'confirmation');
  await callApi('POST', '/auth/email-verification/confirm', { account, body: { code } });
}

async function createAccount(
  role: Schemas['Role'],
  { isEmailConfirmed, ...fields }: AccountOptions,
): Promise<TestAccount> {
  const body = {
    email: generateEmail(),
    password: 'correct horse battery',
    timeZone: DEVICE_TIME_ZONE,
    role,
    ...fields,
  };
  const { user, accessToken } = await callApi<Schemas['SignInResponse']>('POST', '/auth/signup', {
    body,
    headers: { 'X-Forwarded-For': generateClientAddress() },
  });
  const account = { ...user, password: body.password, accessToken };
  if (isEmailConfirmed) {
    await confirmEmail(account);
  }
  return account;
}

export function createTraveler(options: AccountOptions = {}) {
  return createAccount('traveler', { displayName: 'Taylor Brooks', ...options });
}

/** The address is confirmed by default, because an unconfirmed one cannot send invites. */
export function createProfessional(options: AccountOptions = {}) {
  return createAccount('professional', {
    displayName: 'Dana Whitfield, CPA',
    isEmailConfirmed: true,
    ...options,
  });
}
