import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { ReconnectBanner } from '../../components/ReconnectBanner';
import { useIsOnline, useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';

const TEXTS_BY_ROLE = {
  traveler: {
    message:
      "Your account and all your trips, detected days, settings and links to tax professionals are deleted. This can't be undone.",
    exportTitle: 'Export my trips first',
    exportDescription: 'An audit can come years later.',
  },
  professional: {
    message:
      "Your account, your invites and your access to every client are deleted. Clients keep their own trips. This can't be undone.",
    exportTitle: 'Export my clients first',
    exportDescription: "Each client's days per state.",
  },
};

interface DeleteAccountSheetProps {
  onExport(): void;
  onClose(): void;
}

export function DeleteAccountSheet({ onExport, onClose }: DeleteAccountSheetProps): ReactElement {
  const { auth } = useRuntime();
  const isOnline = useIsOnline();
  const { message, exportTitle, exportDescription } = TEXTS_BY_ROLE[useSession().user.role];

  return (
    <ConfirmSheet
      title="Delete your account?"
      message={message}
      confirmLabel="Delete everything"
      cancelLabel="Keep my account"
      isDestructive
      isConfirmDisabled={!isOnline}
      onConfirm={auth.deleteAccount}
      onClose={onClose}>
      <ReconnectBanner message="Reconnect to delete your account." />
      <List>
        <ListRow
          icon={Download}
          title={exportTitle}
          description={exportDescription}
          onPress={onExport}
        />
      </List>
    </ConfirmSheet>
  );
}
