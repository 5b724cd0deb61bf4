import {
  acceptInviteCode,
  callApi,
  createProfessional,
  createTraveler,
  expect,
  generateEmail,
  launchWithLink,
  openLink,
  openShareTab,
  type Schemas,
  seedInvite,
  test,
  type TestAccount,
} from './support';

async function listLinks(account: TestAccount) {
  return (await callApi<Schemas['LinkList']>('GET', '/links', { account })).links;
}

async function createInvitedTraveler({ isEmailConfirmed }: { isEmailConfirmed: boolean }) {
  const professional = await createProfessional();
  const traveler = await createTraveler({ isEmailConfirmed });
  return { professional, traveler, invite: await seedInvite(professional, traveler.email) };
}

test('keeps an invite link through sign-up, and links only on Accept', async ({ page }) => {
  const professional = await createProfessional();
  const { code, email } = await seedInvite(professional, generateEmail());
  await launchWithLink(page, `app://invite/${code}`);

  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Name').fill('Sam Rivera');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('textbox', { name: 'Code' })).toHaveValue(code);
  expect(await listLinks(professional)).toEqual([]);

  await page.getByRole('button', { name: 'Accept', exact: true }).click();

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  expect(await listLinks(professional)).toMatchObject([{ traveler: { email } }]);
});

test('names the sender of a link that arrives while the code screen is open', async ({ page }) => {
  const { professional, traveler, invite } = await createInvitedTraveler({
    isEmailConfirmed: true,
  });
  await openShareTab(page, traveler);
  await page.getByRole('button', { name: 'Enter invite code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('ABC');

  await openLink(page, `app://invite/${invite.code}`);

  await expect(page.getByRole('textbox', { name: 'Code' })).toHaveValue(invite.code);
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

test('links on Accept of a pending invite', async ({ page }) => {
  const { traveler } = await createInvitedTraveler({ isEmailConfirmed: true });
  await openShareTab(page, traveler);

  await page.getByRole('button', { name: 'Accept invite' }).click();

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Pending invite' })).toBeHidden();
});

test('shares nothing on Decline of a pending invite', async ({ page }) => {
  const { traveler } = await createInvitedTraveler({ isEmailConfirmed: true });
  await openShareTab(page, traveler);

  await page.getByRole('button', { name: 'Decline invite' }).click();

  await expect(page.getByRole('heading', { name: 'Pending invite' })).toBeHidden();
  expect(await listLinks(traveler)).toEqual([]);
});

test('explains and removes a listed invite that has been revoked', async ({ page }) => {
  const { professional, traveler, invite } = await createInvitedTraveler({
    isEmailConfirmed: true,
  });
  await openShareTab(page, traveler);
  const acceptButton = page.getByRole('button', { name: 'Accept invite' });
  await acceptButton.waitFor();
  await callApi('DELETE', `/invites/${invite.id}`, { account: professional });

  await acceptButton.click();

  await expect(page.getByRole('alert')).toContainText('This invite was canceled');
  await expect(acceptButton).toBeHidden();
});
