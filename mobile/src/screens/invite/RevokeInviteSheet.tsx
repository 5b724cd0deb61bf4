import type { ReactElement } from 'react';
import type { Invite } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ReconnectBanner } from '../../components/ReconnectBanner';
import { useIsOnline } from '../../hooks/useRuntime';

interface RevokeInviteSheetProps {
  invite: Invite;
  onRevoke(invite: Invite): Promise<void>;
  onClose(): void;
}

export function RevokeInviteSheet({
  invite,
  onRevoke,
  onClose,
}: RevokeInviteSheetProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ConfirmSheet
      title="Revoke this invite?"
      message={`The code and link sent to ${invite.email} will stop working. You can invite them again later.`}
      confirmLabel="Revoke invite"
      cancelLabel="Keep invite"
      isDestructive
      isConfirmDisabled={!isOnline}
      onConfirm={() => onRevoke(invite).then(onClose)}
      onClose={onClose}>
      <ReconnectBanner message="Reconnect to revoke this invite." />
    </ConfirmSheet>
  );
}
