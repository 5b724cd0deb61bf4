import {
  createProfessional,
  createTraveler,
  editRowValue,
  expect,
  expireMailedCode,
  foregroundApp,
  generateEmail,
  getButton,
  getDeviceToday,
  getHeading,
  getSelectedTab,
  getStateRow,
  openAccount,
  openApp,
  openConfirmEmail,
  openSettings,
  openTab,
  resendCode,
  seedLink,
  seedTrips,
  submitConfirmationCode,
  submitPasswordChange,
  test,
  waitForMailedCode,
  WRONG_CODE,
  WRONG_PASSWORD,
} from './support';

test('changes the name', async ({ page }) => {
  await openAccount(page, await createTraveler());

  await editRowValue(page, 'Name', ' Taylor Okafor ');

  await expect(getButton(page, 'Name, Taylor Okafor')).toBeVisible();
});

test.describe('email confirmation', () => {
  test('confirms a corrected address with the code sent to it', async ({ page }) => {
    const correctedEmail = generateEmail();
    await openAccount(page, await createTraveler());

    await editRowValue(page, 'Email', correctedEmail);
    await getButton(page, 'Confirm email').click();
    await submitConfirmationCode(page, await waitForMailedCode(correctedEmail, 'confirmation'));
    await getButton(page, 'Done').click();

    await expect(page.getByText('Confirmed email')).toBeVisible();
  });

  test("refuses a correction to another account's address", async ({ page }) => {
    const otherTraveler = await createTraveler();
    await openAccount(page, await createTraveler());

    await editRowValue(page, 'Email', otherTraveler.email);

    await expect(page.getByRole('alert')).toContainText('This email already has an account.');
  });

  test('reports a wrong code', async ({ page }) => {
    await openConfirmEmail(page, await createTraveler());

    await submitConfirmationCode(page, WRONG_CODE);

    await expect(page.getByRole('alert')).toContainText("That code isn't right.");
  });

  test('accepts a new code after the first has expired', async ({ page }) => {
    const traveler = await createTraveler();
    await openConfirmEmail(page, traveler);
    await submitConfirmationCode(page, await expireMailedCode(traveler, 'confirmation'));
    await page.getByText('That code has expired.').waitFor();

    await resendCode(page);
    await submitConfirmationCode(page, await waitForMailedCode(traveler.email, 'confirmation', 2));

    await expect(getHeading(page, 'Email confirmed')).toBeVisible();
  });
});

test.describe('password change', () => {
  test('signs out the other device and not this one', async ({ page, openSecondDevice }) => {
    const traveler = await createTraveler();
    const secondPage = await openSecondDevice(traveler);
    await openAccount(page, traveler);

    await submitPasswordChange(page, traveler.password);
    await getButton(page, 'Done').click();
    await foregroundApp(secondPage);
    await editRowValue(page, 'Name', 'Taylor Okafor');

    await expect(secondPage.getByText('Your sign-in has expired')).toBeVisible();
    await expect(getButton(page, 'Name, Taylor Okafor')).toBeVisible();
  });

  test('reports a wrong current password', async ({ page }) => {
    await openAccount(page, await createTraveler());

    await submitPasswordChange(page, WRONG_PASSWORD);

    await expect(page.getByRole('alert')).toContainText("That isn't your current password.");
  });
});

test.describe('role change', () => {
  test('keeps the trips through a switch to professional and back', async ({ page }) => {
    const traveler = await createTraveler();
    await seedTrips(traveler, [
      { state: 'NY', startDate: getDeviceToday(), endDate: getDeviceToday() },
    ]);
    await openApp(page, traveler);

    for (const expectedTab of ['Clients', 'Dashboard']) {
      await openTab(page, 'Settings');
      await getButton(page, /^Account:/).click();
      await getButton(page, /^Role,/).click();
      await getButton(page, 'Switch role').click();
      await expect(getSelectedTab(page)).toHaveAccessibleName(expectedTab);
    }

    await expect(getStateRow(page, 'New York')).toBeVisible();
  });

  test('is locked by an active link', async ({ page }) => {
    const traveler = await createTraveler();
    await seedLink(await createProfessional(), traveler);
    await openAccount(page, traveler);

    await getButton(page, /^Role,/).click();

    await expect(page.getByRole('dialog')).toContainText('Linked to 1 tax professional');
    await expect(getButton(page, 'Switch role')).toBeDisabled();
  });

  test('is locked by an unsynced change', async ({ page }) => {
    await openSettings(page, await createTraveler());
    await page.route('**/settings', route => route.abort());
    await page.getByRole('radio', { name: 'Friday' }).click();
    await getButton(page, /^Account:/).click();

    await Promise.all([page.waitForResponse('**/links'), getButton(page, /^Role,/).click()]);

    await expect(page.getByRole('dialog')).toContainText('1 change not synced');
    await expect(getButton(page, 'Switch role')).toBeDisabled();
  });
});
