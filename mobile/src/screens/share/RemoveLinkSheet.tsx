import type { ReactElement } from 'react';
import type { Link } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ReconnectBanner } from '../../components/ReconnectBanner';
import { useIsOnline } from '../../hooks/useRuntime';
import { SHARED_DATA_DESCRIPTION } from './sharedData';

interface RemoveLinkSheetProps {
  link: Link;
  onRemove(link: Link): Promise<void>;
  onClose(): void;
}

export function RemoveLinkSheet({ link, onRemove, onClose }: RemoveLinkSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { displayName, email } = link.professional;

  return (
    <ConfirmSheet
      title="Remove this link?"
      message={`${displayName} (${email}) will stop seeing ${SHARED_DATA_DESCRIPTION} right away. They keep any files they already exported. To share again, you'll need a new invite.`}
      confirmLabel="Remove link"
      cancelLabel="Keep sharing"
      isDestructive
      isConfirmDisabled={!isOnline}
      onConfirm={() => onRemove(link).then(onClose)}
      onClose={onClose}>
      <ReconnectBanner message="Reconnect to remove this link." />
    </ConfirmSheet>
  );
}
