import type { TestAccount } from './accounts';
import { callApi, type Schemas } from './api';

export function seedInvite(professional: TestAccount, email: string) {
  return callApi<Schemas['InviteResponse']>('POST', '/invites', {
    account: professional,
    body: { email },
  });
}

export async function seedLink(professional: TestAccount, traveler: TestAccount) {
  const { code } = await seedInvite(professional, traveler.email);
  return callApi<Schemas['LinkResponse']>('POST', '/invites/accept', {
    account: traveler,
    body: { code },
  });
}

export async function listServerLinks(account: TestAccount) {
  return (await callApi<Schemas['LinkList']>('GET', '/links', { account })).links;
}

export async function removeServerLink(traveler: TestAccount) {
  const [link] = await listServerLinks(traveler);
  await callApi('DELETE', `/links/${link.id}`, { account: traveler });
}
