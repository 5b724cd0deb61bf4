import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ReconnectBanner } from '../../components/ReconnectBanner';
import { useIsOnline } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useToast';
import type { StackNavigation } from '../routes';
import { type Client, evictClient } from './clientCache';

interface RemoveClientSheetProps {
  client: Client;
  onClose(): void;
}

export function RemoveClientSheet({ client, onClose }: RemoveClientSheetProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const queryClient = useQueryClient();
  const { api } = useSession();
  const isOnline = useIsOnline();
  const showToast = useShowToast();

  async function removeClient(): Promise<void> {
    await api.links.removeLink(client.linkId);
    onClose();
    navigation.popTo('Tabs');
    evictClient(queryClient, client.id);
    showToast({ message: `${client.displayName} was removed` });
  }

  return (
    <ConfirmSheet
      title="Remove this client?"
      message={`${client.displayName} keeps all their records, and you lose access right away. To see their trips again, send a new invite.`}
      confirmLabel="Remove client"
      cancelLabel="Keep client"
      isDestructive
      isConfirmDisabled={!isOnline}
      onConfirm={removeClient}
      onClose={onClose}>
      <ReconnectBanner message="Reconnect to remove this client." />
    </ConfirmSheet>
  );
}
