import {
  createProfessional,
  createTraveler,
  editRowValue,
  expect,
  expireMailedCode,
  foregroundApp,
  generateEmail,
  getButton,
  getHeading,
  openAccount,
  openConfirmEmail,
  openSettings,
  resendCode,
  seedLink,
  submitConfirmationCode,
  submitPasswordChange,
  test,
  updateDevice,
  waitForMailedCode,
  WRONG_CODE,
  WRONG_PASSWORD,
} from '../support';
import { captureState } from './captureState';

test('account', async ({ page }) => {
  await openAccount(page, await createTraveler());
  await captureState(page, 'account-unconfirmed');

  await editRowValue(page, 'Email', 'taylor@example');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'account-correct-email');
});

test('account offline, with a long name', async ({ page }) => {
  const professional = await createProfessional({
    displayName: 'Alexandria Montgomery-Featherstonehaugh, CPA, Whitfield & Partners LLP',
    email: generateEmail('alexandria.montgomery.featherstonehaugh'),
  });
  await openSettings(page, professional);
  await captureState(page, 'settings-professional-long-name');

  await getButton(page, /^Account:/).click();
  await updateDevice(page, { isOnline: false });
  await captureState(page, 'account-offline');
});

test('confirm email', async ({ page }) => {
  const traveler = await createTraveler();
  await openConfirmEmail(page, traveler);
  await captureState(page, 'confirm-email-code-sent');

  await submitConfirmationCode(page, WRONG_CODE);
  await page.getByText("That code isn't right.").waitFor();
  await captureState(page, 'confirm-email-wrong-code');

  await submitConfirmationCode(page, await expireMailedCode(traveler, 'confirmation'));
  await page.getByText('That code has expired.').waitFor();
  await captureState(page, 'confirm-email-expired-code');

  await resendCode(page);
  await captureState(page, 'confirm-email-resent');

  await submitConfirmationCode(page, await waitForMailedCode(traveler.email, 'confirmation', 2));
  await getHeading(page, 'Email confirmed').waitFor();
  await captureState(page, 'confirm-email-done');
});

test('change password', async ({ page }) => {
  await openAccount(page, await createTraveler());
  await submitPasswordChange(page, WRONG_PASSWORD);
  await page.getByRole('alert').waitFor();

  await captureState(page, 'change-password-wrong-password');
});

test('change role', async ({ page }) => {
  const professional = await createProfessional();
  await openAccount(page, professional);
  await getButton(page, /^Role,/).click();
  await expect(getButton(page, 'Switch role')).toBeEnabled();
  await captureState(page, 'role-change');

  await seedLink(professional, await createTraveler());
  await foregroundApp(page);
  await page.getByText('Linked to 1 client').waitFor();
  await captureState(page, 'role-locked-by-links');
});
