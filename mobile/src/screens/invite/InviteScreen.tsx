import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { RefreshErrorBanner } from '../../components/RefreshErrorBanner';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { ConfirmEmailBanner } from '../account/ConfirmEmailBanner';
import { InviteForm } from './InviteForm';
import { InviteRow } from './InviteRow';
import { RevokeInviteSheet } from './RevokeInviteSheet';
import { useSentInvites } from './useSentInvites';

export function InviteScreen(): ReactElement {
  const { user } = useSession();
  const isOnline = useIsOnline();
  const today = useToday();
  const { query, createInvite, resendInvite, revokeInvite } = useSentInvites();
  const [inviteIdToRevoke, setInviteIdToRevoke] = useState<string | null>(null);
  const invites = query.data ?? [];
  const inviteToRevoke = invites.find(invite => invite.id === inviteIdToRevoke);

  const header = (
    <>
      <ConfirmEmailBanner message="Then you can invite clients." />
      <InviteForm
        pendingInvites={invites}
        isDisabled={!isOnline || user.emailVerifiedAt === null}
        onCreate={createInvite}
        onResend={resendInvite}
      />
      {query.isRefetchError && <RefreshErrorBanner onRetry={query.refetch} />}
      <SectionLabel text={invites.length > 0 ? `Pending · ${invites.length}` : 'Pending'} />
      {query.isPending && <Skeleton accessibilityLabel="Loading your invites" rowCount={2} />}
      {query.isLoadingError && <LoadError subject="your invites" onRetry={query.refetch} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon={MailCheck}
          tone="neutral"
          title="No pending invites"
          message="An invite you send waits here. Once it's accepted, you'll find the client in Clients."
        />
      )}
    </>
  );

  return (
    <Screen
      title="Invite"
      subtitle="Clients choose whether to share"
      offlineHint="Reconnect to send or revoke invites."
      isScrollable={false}>
      <CardList
        header={header}
        items={invites}
        renderRow={invite => (
          <InviteRow
            invite={invite}
            today={today}
            onResend={() => resendInvite(invite)}
            onRevoke={() => setInviteIdToRevoke(invite.id)}
          />
        )}
        onRefresh={query.refetch}
      />
      {inviteToRevoke && (
        <RevokeInviteSheet
          invite={inviteToRevoke}
          onRevoke={revokeInvite}
          onClose={() => setInviteIdToRevoke(null)}
        />
      )}
    </Screen>
  );
}
