import type { Page } from '@playwright/test';
import {
  acceptInviteCode,
  callApi,
  createProfessional,
  createTraveler,
  expect,
  generateEmail,
  getButton,
  getField,
  launchWithLink,
  listServerLinks,
  NEW_PASSWORD,
  openLink,
  openShareTab,
  seedInvite,
  submitSignUp,
  test,
  WRONG_CODE,
} from './support';

async function createInvitedTraveler({ isEmailConfirmed }: { isEmailConfirmed: boolean }) {
  const professional = await createProfessional();
  const traveler = await createTraveler({ isEmailConfirmed });
  return { professional, traveler, invite: await seedInvite(professional, traveler.email) };
}

async function signUpFromInviteLink(page: Page) {
  const professional = await createProfessional();
  const invite = await seedInvite(professional, generateEmail());
  await launchWithLink(page, `app://invite/${invite.code}`);
  await submitSignUp(page, { email: invite.email, password: NEW_PASSWORD });
  return { professional, invite };
}

test('keeps the code of an invite link through sign-up, without linking', async ({ page }) => {
  const { professional, invite } = await signUpFromInviteLink(page);

  await expect(getField(page, 'Code')).toHaveValue(invite.code);
  expect(await listServerLinks(professional)).toEqual([]);
});

test('links on Accept after a sign-up from an invite link', async ({ page }) => {
  const { professional, invite } = await signUpFromInviteLink(page);

  await getButton(page, 'Accept').click();

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  expect(await listServerLinks(professional)).toMatchObject([
    { traveler: { email: invite.email } },
  ]);
});

test('names the sender of a link that arrives while the code screen is open', async ({ page }) => {
  const { professional, traveler, invite } = await createInvitedTraveler({
    isEmailConfirmed: true,
  });
  await openShareTab(page, traveler);
  await getButton(page, 'Enter invite code').click();
  await getField(page, 'Code').fill('ABC');

  await openLink(page, `app://invite/${invite.code}`);

  await expect(getField(page, 'Code')).toHaveValue(invite.code);
  await expect(page.getByText(professional.email).filter({ visible: true })).toHaveCount(1);
});

test('accepts a code typed in lower case with a space', async ({ page }) => {
  const { professional, traveler, invite } = await createInvitedTraveler({
    isEmailConfirmed: false,
  });
  await openShareTab(page, traveler);

  await acceptInviteCode(page, `${invite.code.slice(0, 4)} ${invite.code.slice(4)}`.toLowerCase());

  await expect(page.getByText(`Now sharing with ${professional.displayName}`)).toBeVisible();
});

test('refuses a code that was sent to another address', async ({ page }) => {
  const { code } = await seedInvite(await createProfessional(), generateEmail());
  await openShareTab(page, await createTraveler());

  await acceptInviteCode(page, code);

  await expect(page.getByRole('alert')).toHaveText('This invite was sent to another address');
});

test("scrolls back to the code's error on a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openShareTab(page, await createTraveler());

  await acceptInviteCode(page, WRONG_CODE);

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('links on Accept of a pending invite', async ({ page }) => {
  const { traveler } = await createInvitedTraveler({ isEmailConfirmed: true });
  await openShareTab(page, traveler);
  await page.getByRole('heading', { name: 'Pending invite' }).waitFor();

  await getButton(page, /^Accept invite/).click();

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Pending invite' })).toBeHidden();
});

test('shares nothing on Decline of a pending invite', async ({ page }) => {
  const { traveler } = await createInvitedTraveler({ isEmailConfirmed: true });
  await openShareTab(page, traveler);
  await page.getByRole('heading', { name: 'Pending invite' }).waitFor();

  await getButton(page, /^Decline invite/).click();

  await expect(page.getByRole('heading', { name: 'Pending invite' })).toBeHidden();
  expect(await listServerLinks(traveler)).toEqual([]);
});

test('explains and removes a listed invite that has been revoked', async ({ page }) => {
  const { professional, traveler, invite } = await createInvitedTraveler({
    isEmailConfirmed: true,
  });
  await openShareTab(page, traveler);
  const acceptButton = getButton(page, /^Accept invite/);
  await acceptButton.waitFor();
  await callApi('DELETE', `/invites/${invite.id}`, { account: professional });

  await acceptButton.click();

  await expect(page.getByRole('alert')).toContainText('This invite was canceled');
  await expect(acceptButton).toBeHidden();
});
