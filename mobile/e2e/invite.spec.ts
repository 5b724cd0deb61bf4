import type { Page } from '@playwright/test';
import { formatInviteCode } from '../src/domain/inviteFormat';
import {
  callApi,
  createLinkedAccounts,
  createProfessional,
  createTraveler,
  expect,
  generateEmail,
  getButton,
  getField,
  getHeading,
  openInviteTab,
  seedInvite,
  sendInvite,
  simulateClientLimit,
  test,
  updateDevice,
  waitForMailedCode,
} from './support';

async function openPendingInvite(page: Page) {
  const professional = await createProfessional();
  const traveler = await createTraveler();
  const { code } = await seedInvite(professional, traveler.email);
  await openInviteTab(page, professional);
  await page.getByText(traveler.email).waitFor();
  return {
    email: traveler.email,
    code,
    acceptInvite: () => callApi('POST', '/invites/accept', { account: traveler, body: { code } }),
  };
}

test('lists a new invite with its mailed code and its expiry', async ({ page }) => {
  const email = generateEmail();
  await openInviteTab(page, await createProfessional());

  await sendInvite(page, email);

  const code = formatInviteCode(await waitForMailedCode(email, 'invite'));
  await expect(page.getByText(code)).toHaveText(/Expires in \d+ days$/);
});

test('clears the form for the next address after an invite', async ({ page }) => {
  await openInviteTab(page, await createProfessional());
  await sendInvite(page, generateEmail());
  await expect(getField(page, 'Client email')).toHaveValue('');

  await getField(page, 'Client email').pressSequentially('blake');

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('mails the same code on Send again', async ({ page }) => {
  const { email, code } = await openPendingInvite(page);

  await getButton(page, `Send again to ${email}`).click();

  expect(await waitForMailedCode(email, 'invite', 2)).toBe(code);
});

test('offers to resend the invite of an address that is already invited', async ({ page }) => {
  const { email, code } = await openPendingInvite(page);
  await sendInvite(page, email.toUpperCase());

  await getButton(page, 'Send invite again').click();

  expect(await waitForMailedCode(email, 'invite', 2)).toBe(code);
});

test('invalidates the code of a revoked invite', async ({ page }) => {
  const { email, acceptInvite } = await openPendingInvite(page);

  await getButton(page, `Revoke invite to ${email}`).click();
  await getButton(page, 'Revoke invite').click();

  await expect(getHeading(page, 'No pending invites')).toBeVisible();
  await expect(acceptInvite()).rejects.toThrow('invite_revoked');
});

test('explains a failed revocation of an invite that was just accepted', async ({ page }) => {
  const { email, acceptInvite } = await openPendingInvite(page);
  await acceptInvite();

  await getButton(page, `Revoke invite to ${email}`).click();
  await getButton(page, 'Revoke invite').click();

  await expect(page.getByRole('alert')).toContainText('no longer pending');
  await expect(getHeading(page, 'No pending invites')).toBeVisible();
});

test('refuses the address of a linked client', async ({ page }) => {
  const { professional, traveler } = await createLinkedAccounts();
  await openInviteTab(page, professional);

  await sendInvite(page, traveler.email);

  await expect(page.getByRole('alert')).toContainText('already your client');
});

test('keeps the typed address when the client limit is reached', async ({ page }) => {
  await simulateClientLimit(page);
  await openInviteTab(page, await createProfessional());

  await sendInvite(page, 'quinn@example.com');

  await expect(page.getByRole('alert')).toContainText('limit of 200 clients');
  await expect(getField(page, 'Client email')).toHaveValue('quinn@example.com');
});

test('asks for a confirmed address before the first invite', async ({ page }) => {
  await openInviteTab(page, await createProfessional({ isEmailConfirmed: false }));

  await expect(getButton(page, 'Send invite')).toBeDisabled();
  await expect(getButton(page, 'Confirm email')).toBeVisible();
});

test('disables invites while offline, and says why', async ({ page }) => {
  const { email } = await openPendingInvite(page);

  await updateDevice(page, { isOnline: false });

  await expect(page.getByText('Reconnect to send or revoke invites.')).toBeVisible();
  await expect(getButton(page, 'Send invite')).toBeDisabled();
  await expect(getButton(page, `Revoke invite to ${email}`)).toBeDisabled();
});
