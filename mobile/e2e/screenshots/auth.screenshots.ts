import {
  callApi,
  createTraveler,
  exhaustResetRequests,
  exhaustSignInAttempts,
  expect,
  expireMailedCode,
  foregroundApp,
  generateEmail,
  getButton,
  getField,
  getWelcomeHeading,
  NEW_PASSWORD,
  openApp,
  openLink,
  requestResetCode,
  resendCode,
  restartApp,
  signIn,
  submitResetCode,
  submitSignIn,
  submitSignUp,
  test,
  type TestAccount,
  waitForMailedCode,
  WRONG_CODE,
  WRONG_PASSWORD,
} from '../support';
import { captureState } from './captureState';

let traveler: TestAccount;

test.beforeEach(async ({ page }) => {
  traveler = await createTraveler();
  await openApp(page);
});

test('welcome', async ({ page }) => {
  await getWelcomeHeading(page).waitFor();
  await captureState(page, 'welcome');

  await openLink(page, 'app://invite/K7QM4XPD');
  await page.getByText('You have an invite').waitFor();
  await captureState(page, 'welcome-invite');
});

test('welcome after the sign-in expired', async ({ page }) => {
  await signIn(page, traveler);
  const body = { currentPassword: traveler.password, newPassword: NEW_PASSWORD };
  await callApi('PUT', '/account/password', { account: traveler, body });
  await foregroundApp(page);
  await page.getByText('Your sign-in has expired').waitFor();

  await captureState(page, 'welcome-expired');
});

test('sign-in refused', async ({ page }) => {
  await submitSignIn(page, { email: 'taylor', password: '' });
  await page.getByText('Enter your password.').waitFor();
  await captureState(page, 'sign-in-field-errors');

  await restartApp(page);
  await submitSignIn(page, { email: generateEmail(), password: WRONG_PASSWORD });
  await page.getByText("don't match").waitFor();
  await captureState(page, 'sign-in-wrong-password');

  await restartApp(page);
  await exhaustSignInAttempts(traveler.email);
  await submitSignIn(page, traveler);
  await page.getByText('Too many wrong passwords.').waitFor();
  await captureState(page, 'sign-in-too-many-attempts');
});

test('sign-in busy', async ({ page }) => {
  await page.route('**/auth/login', () => {});
  await submitSignIn(page, traveler);
  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');

  await captureState(page, 'sign-in-busy');
});

test('create account refused', async ({ page }) => {
  await submitSignUp(page, { email: 'rivera@example.com', password: 'short' });
  await page.getByText('Use at least 8 characters.').waitFor();
  await captureState(page, 'create-account-field-error');

  await restartApp(page);
  await submitSignUp(page, traveler);
  await page.getByText('This email already has an account.').waitFor();
  await captureState(page, 'create-account-address-taken');

  await page.route('**/auth/signup', route => route.abort());
  await getButton(page, 'Create account').click();
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'create-account-unreachable');
});

test('reset password', async ({ page }) => {
  await requestResetCode(page, traveler.email);
  await getField(page, 'Code').waitFor();
  await captureState(page, 'reset-password-code-sent');

  await submitResetCode(page, WRONG_CODE);
  await page.getByText("That code isn't right.").waitFor();
  await captureState(page, 'reset-password-wrong-code');

  await submitResetCode(page, await expireMailedCode(traveler, 'reset'));
  await page.getByText('That code has expired.').waitFor();
  await captureState(page, 'reset-password-expired-code');

  await resendCode(page);
  await captureState(page, 'reset-password-resent');

  await submitResetCode(page, await waitForMailedCode(traveler.email, 'reset', 2));
  await page.getByText('Password changed').waitFor();
  await captureState(page, 'reset-password-done');
});

test('too many reset codes', async ({ page }) => {
  await exhaustResetRequests(traveler.email);
  await requestResetCode(page, traveler.email);
  await page.getByText('Too many codes').waitFor();

  await captureState(page, 'reset-password-too-many-codes');
});
