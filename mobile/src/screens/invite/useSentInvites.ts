import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Invite } from '../../api/types';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSession } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useToast';

interface SentInvites {
  query: UseQueryResult<Invite[]>;
  createInvite(email: string): Promise<void>;
  resendInvite(invite: Invite): Promise<void>;
  revokeInvite(invite: Invite): Promise<void>;
}

export function useSentInvites(): SentInvites {
  const { api } = useSession();
  const showToast = useShowToast();
  const query = useQuery({
    queryKey: ['sentInvites'],
    queryFn: async () => (await api.invites.listInvites()).invites,
  });
  useRefetchOnFocus(query.refetch);

  async function completeRequest(request: Promise<unknown>, message: string): Promise<void> {
    // A refusal also reloads the list: it usually means that the list is out of date.
    await request.finally(query.refetch);
    showToast({ message });
  }

  return {
    query,
    createInvite: email =>
      completeRequest(api.invites.createInvite({ email }), `Invite sent to ${email}`),
    resendInvite: ({ id, email }) =>
      completeRequest(api.invites.resendInvite(id), `Invite sent again to ${email}`),
    revokeInvite: ({ id }) => completeRequest(api.invites.revokeInvite(id), 'Invite revoked'),
  };
}
