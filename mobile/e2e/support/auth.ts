import { expect, type Page } from '@playwright/test';
import type { Credentials } from '../../dev/previewControls';
import type { TestAccount } from './accounts';
import { callApi } from './api';
import { getButton, getField } from './locators';
import { waitForMailedCode } from './mail';

export const WRONG_CODE = 'K7QM4XPD';
export const WRONG_PASSWORD = 'not the password';
export const NEW_PASSWORD = 'a newer password';

const MAX_WRONG_PASSWORDS = 10;
const MAX_WRONG_CODES = 5;
const MAX_CODE_MAILS = 5;

export function getWelcomeHeading(page: Page) {
  return page.getByRole('heading', { name: 'Know your days' });
}

/** Starts on Welcome. */
export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Starts on Welcome, and submits with the return key. */
export async function submitSignUp(page: Page, { email, password }: Credentials) {
  await getButton(page, 'Create account').click();
  await getField(page, 'Name').fill('Sam Rivera');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getField(page, 'Password').press('Enter');
}

/** Starts on Welcome. */
export async function requestResetCode(page: Page, email: string) {
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
}

export async function submitResetCode(page: Page, code: string) {
  await getField(page, 'Code').fill(code);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();
}

export async function submitConfirmationCode(page: Page, code: string) {
  await getField(page, 'Code').fill(code);
  await getButton(page, 'Confirm email').click();
}

export async function resendCode(page: Page) {
  await getButton(page, 'Send a new code').click();
  await page.getByText('New code sent.').waitFor();
}

export async function exhaustSignInAttempts(email: string) {
  const body = { email, password: WRONG_PASSWORD };
  for (let attempt = 0; attempt < MAX_WRONG_PASSWORDS; attempt += 1) {
    await expect(callApi('POST', '/auth/login', { body })).rejects.toThrow('invalid_credentials');
  }
}

export async function exhaustResetRequests(email: string) {
  for (let attempt = 0; attempt < MAX_CODE_MAILS; attempt += 1) {
    await callApi('POST', '/auth/password-reset', { body: { email } });
  }
}

/** Returns the mailed code after using up its attempts, so that it counts as expired. */
export async function expireMailedCode(account: TestAccount, kind: 'confirmation' | 'reset') {
  const code = await waitForMailedCode(account.email, kind);
  const { path, body } = {
    confirmation: { path: '/auth/email-verification/confirm', body: { code: WRONG_CODE } },
    reset: {
      path: '/auth/password-reset/confirm',
      body: { email: account.email, code: WRONG_CODE, password: NEW_PASSWORD },
    },
  }[kind];
  for (let attempt = 0; attempt < MAX_WRONG_CODES; attempt += 1) {
    await expect(callApi('POST', path, { account, body })).rejects.toThrow('invalid_code');
  }
  return code;
}
