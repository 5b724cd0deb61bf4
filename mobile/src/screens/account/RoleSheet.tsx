import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ReconnectBanner } from '../../components/ReconnectBanner';
import { ROLE_LABELS } from '../../domain/roles';
import { formatCount } from '../../domain/text';
import { useIsOnline, useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useToast';
import { useUnsyncedChangeCount } from '../../hooks/useTraveler';
import type { StackNavigation } from '../routes';
import { UnsyncedChangesBanner } from './UnsyncedChangesBanner';

const CHANGES_BY_CURRENT_ROLE = {
  traveler: {
    newRole: 'professional',
    description:
      "You'll follow clients instead of your own days. Tracking and reminders stop. Your trips return if you switch back.",
    linkedUserNoun: 'tax professional',
    linksTab: 'Share',
  },
  professional: {
    newRole: 'traveler',
    description:
      "You'll track your own days, and any trips you logged before return. Your pending invites are revoked.",
    linkedUserNoun: 'client',
    linksTab: 'Clients',
  },
} as const;

export function RoleSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { auth } = useRuntime();
  const { api, user } = useSession();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const hasUnsyncedChanges = useUnsyncedChangeCount() > 0;
  // The server also refuses an account that has links, so a failed query blocks nothing.
  const { data: linkCount = 0, isFetching } = useQuery({
    queryKey: ['activeLinkCount'],
    queryFn: api.links.listLinks,
    select: ({ links }) => links.filter(link => link.status === 'active').length,
    gcTime: 0,
  });
  const { newRole, description, linkedUserNoun, linksTab } = CHANGES_BY_CURRENT_ROLE[user.role];
  const newRoleName = ROLE_LABELS[newRole].toLowerCase();

  async function changeRole(): Promise<void> {
    await auth.saveUser(await api.account.updateAccount({ role: newRole }));
    showToast({ message: `You now use Stayline as a ${newRoleName}` });
  }

  function openLinks(): void {
    onClose();
    navigation.popTo('Tabs', { screen: linksTab });
  }

  return (
    <ConfirmSheet
      title={`Switch to ${newRoleName}?`}
      message={description}
      confirmLabel="Switch role"
      isConfirmDisabled={!isOnline || isFetching || linkCount > 0 || hasUnsyncedChanges}
      onConfirm={changeRole}
      onClose={onClose}>
      {linkCount > 0 && (
        <Banner
          tone="warning"
          icon={LockKeyhole}
          title={`Linked to ${formatCount(linkCount, linkedUserNoun)}`}
          message="Remove every link before you switch."
          action={{ label: `Open ${linksTab}`, onPress: openLinks }}
        />
      )}
      {hasUnsyncedChanges ? (
        <UnsyncedChangesBanner onNavigate={onClose} />
      ) : (
        <ReconnectBanner message="Reconnect to change your role." />
      )}
    </ConfirmSheet>
  );
}
