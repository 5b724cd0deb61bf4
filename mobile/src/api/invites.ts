import type { SendRequest } from './request';
import type { Invite, Link, Schemas } from './types';

export interface InvitesApi {
  listInvites(): Promise<Schemas['InviteList']>;
  createInvite(body: Schemas['CreateInviteRequest']): Promise<Invite>;
  resendInvite(inviteId: string): Promise<Invite>;
  revokeInvite(inviteId: string): Promise<void>;
  acceptInvite(body: Schemas['InviteCodeRequest']): Promise<Link>;
  declineInvite(body: Schemas['InviteCodeRequest']): Promise<void>;
}

export function createInvitesApi(sendRequest: SendRequest): InvitesApi {
  return {
    listInvites: () => sendRequest({ url: '/invites' }),
    createInvite: data => sendRequest({ method: 'POST', url: '/invites', data }),
    resendInvite: inviteId => sendRequest({ method: 'POST', url: `/invites/${inviteId}/resend` }),
    revokeInvite: inviteId => sendRequest({ method: 'DELETE', url: `/invites/${inviteId}` }),
    acceptInvite: data => sendRequest({ method: 'POST', url: '/invites/accept', data }),
    declineInvite: data => sendRequest({ method: 'POST', url: '/invites/decline', data }),
  };
}
