import { useQuery } from '@tanstack/react-query';
import type { Invite, Link } from '../../api/types';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSession } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useToast';

interface SharingLists {
  /** Empty until the traveler's address is confirmed. */
  invites: Invite[];
  links: Link[];
}

export interface Sharing {
  /** undefined until the first successful load. */
  lists?: SharingLists;
  hasLoadError: boolean;
  refreshLists(): Promise<unknown>;
  acceptInvite(code: string): Promise<void>;
  declineInvite(code: string): Promise<void>;
  removeLink(link: Link): Promise<void>;
}

/** A traveler's pending invites and active links, reloaded whenever the screen gains focus. */
export function useSharing(): Sharing {
  const { api } = useSession();
  const showToast = useShowToast();
  const { data, isError, refetch } = useQuery({
    queryKey: ['sharing'],
    async queryFn(): Promise<SharingLists> {
      const [{ invites }, { links }] = await Promise.all([
        api.invites.listInvites(),
        api.links.listLinks(),
      ]);
      return { invites, links };
    },
  });
  useRefetchOnFocus(refetch);

  const refreshLists = (): Promise<unknown> => refetch();

  // A refused request also reloads the lists, because it usually means that they are stale.
  return {
    lists: data,
    hasLoadError: isError,
    refreshLists,
    async acceptInvite(code) {
      const { professional } = await api.invites.acceptInvite({ code }).finally(refreshLists);
      showToast({ message: `Now sharing with ${professional.displayName}` });
    },
    async declineInvite(code) {
      await api.invites.declineInvite({ code }).finally(refreshLists);
      showToast({ message: 'Invite declined. Nothing was shared.' });
    },
    async removeLink({ id, professional }) {
      await api.links.removeLink(id).finally(refreshLists);
      showToast({ message: `No longer sharing with ${professional.displayName}` });
    },
  };
}
