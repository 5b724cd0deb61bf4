import {
  createTraveler,
  exhaustResetRequests,
  exhaustSignInAttempts,
  expect,
  expireMailedCode,
  getButton,
  getField,
  getSelectedTab,
  openApp,
  requestResetCode,
  resendCode,
  submitResetCode,
  submitSignIn,
  submitSignUp,
  test,
  type TestAccount,
  waitForMailedCode,
  WRONG_CODE,
  WRONG_PASSWORD,
} from './support';

// A 320 x 568 phone, less the 253 dp that its keyboard covers.
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 315 };

let traveler: TestAccount;

test.beforeEach(async ({ page }) => {
  traveler = await createTraveler();
  await openApp(page);
});

test.describe('sign-in', () => {
  test('reports a wrong password', async ({ page }) => {
    await submitSignIn(page, { ...traveler, password: WRONG_PASSWORD });

    await expect(page.getByRole('alert')).toContainText("That email and password don't match.");
  });

  test('says how long to wait after too many wrong passwords', async ({ page }) => {
    await exhaustSignInAttempts(traveler.email);

    await submitSignIn(page, traveler);

    await expect(page.getByRole('alert')).toHaveText(
      /^Too many wrong passwords. Try again in \d+ minutes?.$/,
    );
  });

  test('succeeds on Retry after the server was unreachable', async ({ page }) => {
    await page.route('**/auth/login', route => route.abort(), { times: 1 });
    await submitSignIn(page, traveler);

    await getButton(page, 'Retry').click();

    await expect(getSelectedTab(page)).toHaveAccessibleName('Dashboard');
  });
});

test('keeps the typed address on a switch from Sign in to Create account', async ({ page }) => {
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill('rivera@example.com');

  await page.getByRole('link', { name: 'Create account' }).click();
  await getField(page, 'Name').waitFor();

  await expect(getField(page, 'Email')).toHaveValue('rivera@example.com');
});

test('reports an address that already has an account', async ({ page }) => {
  await submitSignUp(page, traveler);

  await expect(page.getByRole('alert')).toContainText('This email already has an account.');
});

test.describe('above the keyboard of a small phone', () => {
  test.use({ viewport: VIEWPORT_ABOVE_KEYBOARD });

  test('shows both sign-in fields in full', async ({ page }) => {
    await getButton(page, 'Sign in').click();

    await expect(getField(page, 'Email')).toBeInViewport({ ratio: 1 });
    await expect(getField(page, 'Password')).toBeInViewport({ ratio: 1 });
  });

  test("scrolls to an error below the form's fields", async ({ page }) => {
    await page.route('**/auth/signup', route => route.abort());

    await submitSignUp(page, traveler);

    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Retry')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('password reset', () => {
  test('signs in after the mailed code and a new password', async ({ page }) => {
    await requestResetCode(page, traveler.email);

    await submitResetCode(page, await waitForMailedCode(traveler.email, 'reset'));

    await expect(getSelectedTab(page)).toHaveAccessibleName('Dashboard');
  });

  test('reports a wrong code', async ({ page }) => {
    await requestResetCode(page, traveler.email);

    await submitResetCode(page, WRONG_CODE);

    await expect(page.getByRole('alert')).toContainText("That code isn't right.");
  });

  test('accepts a new code after the first has expired', async ({ page }) => {
    await requestResetCode(page, traveler.email);
    await submitResetCode(page, await expireMailedCode(traveler, 'reset'));
    await page.getByText('That code has expired.').waitFor();

    await resendCode(page);
    await submitResetCode(page, await waitForMailedCode(traveler.email, 'reset', 2));

    await expect(getSelectedTab(page)).toHaveAccessibleName('Dashboard');
  });

  test('opens Sign in when only the sign-in after the reset fails', async ({ page }) => {
    await page.route('**/auth/login', route => route.abort());
    await requestResetCode(page, traveler.email);

    await submitResetCode(page, await waitForMailedCode(traveler.email, 'reset'));

    await expect(page.getByText('Password changed. Sign in with the new one.')).toBeVisible();
    await expect(getField(page, 'Email')).toHaveValue(traveler.email);
  });

  test('says how long to wait after too many codes', async ({ page }) => {
    await exhaustResetRequests(traveler.email);

    await requestResetCode(page, traveler.email);

    await expect(page.getByRole('alert')).toHaveText(/^Too many codes .* Try again in \d+ \w+.$/);
  });
});
