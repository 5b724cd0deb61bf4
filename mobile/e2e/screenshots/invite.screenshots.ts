import type { Page } from '@playwright/test';
import {
  createLinkedAccounts,
  createProfessional,
  getButton,
  getHeading,
  openInviteTab,
  seedInvite,
  sendInvite,
  simulateClientLimit,
  test,
  updateDevice,
} from '../support';
import { captureState } from './captureState';

async function openPendingInvites(page: Page) {
  const accounts = await createLinkedAccounts();
  await seedInvite(
    accounts.professional,
    'alexandria.montgomery-featherstone@consulting.example.com',
  );
  await seedInvite(accounts.professional, 'blake@example.com');
  await openInviteTab(page, accounts.professional);
  await page.getByText('blake@example.com').waitFor();
  return accounts;
}

test('invite with an unconfirmed address', async ({ page }) => {
  await openInviteTab(page, await createProfessional({ isEmailConfirmed: false }));
  await getHeading(page, 'No pending invites').waitFor();

  await captureState(page, 'invite-unconfirmed');
});

test('invite with none pending', async ({ page }) => {
  await openInviteTab(page, await createProfessional());
  await getHeading(page, 'No pending invites').waitFor();

  await captureState(page, 'invite-none-pending');
});

test('invite sent', async ({ page }) => {
  await openPendingInvites(page);
  await sendInvite(page, 'quinn@example.com');
  await page.getByText('Invite sent to').waitFor();

  await captureState(page, 'invite-sent');
});

test('invite to an invited address', async ({ page }) => {
  await openPendingInvites(page);
  await sendInvite(page, 'blake@example.com');
  await page.getByRole('alert').waitFor();

  await captureState(page, 'invite-already-invited');
});

test('invite to a client', async ({ page }) => {
  const { traveler } = await openPendingInvites(page);
  await sendInvite(page, traveler.email);
  await page.getByRole('alert').waitFor();

  await captureState(page, 'invite-already-client');
});

test('invite at the client limit', async ({ page }) => {
  await openPendingInvites(page);
  await simulateClientLimit(page);
  await sendInvite(page, 'quinn@example.com');
  await page.getByRole('alert').waitFor();

  await captureState(page, 'invite-limit-reached');
});

test('invite revocation', async ({ page }) => {
  await openPendingInvites(page);
  await getButton(page, 'Revoke invite to blake@example.com').click();
  await getButton(page, 'Revoke invite').waitFor();

  await captureState(page, 'invite-revoke');
});

test('invite offline', async ({ page }) => {
  await openPendingInvites(page);
  await updateDevice(page, { isOnline: false });
  await page.getByText('Reconnect to send').waitFor();

  await captureState(page, 'invite-offline');
});
