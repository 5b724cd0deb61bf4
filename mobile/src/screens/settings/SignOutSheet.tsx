import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatCount } from '../../domain/text';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useUnsyncedChangeCount } from '../../hooks/useTraveler';
import { UnsyncedChangesBanner } from '../account/UnsyncedChangesBanner';

const MESSAGES_BY_ROLE = {
  traveler:
    'Your trips stay in your account and are removed from this phone. Tracking and warnings stop here.',
  professional: 'Your clients stay linked to your account. Sign in again to see them.',
};

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { auth } = useRuntime();
  const { user } = useSession();
  const changeCount = useUnsyncedChangeCount();
  const hasUnsyncedChanges = changeCount > 0;

  return (
    <ConfirmSheet
      title="Sign out?"
      message={
        hasUnsyncedChanges
          ? `You will lose ${formatCount(changeCount, 'change')} saved only on this phone.`
          : MESSAGES_BY_ROLE[user.role]
      }
      confirmLabel={hasUnsyncedChanges ? 'Sign out anyway' : 'Sign out'}
      isDestructive={hasUnsyncedChanges}
      onConfirm={auth.signOut}
      onClose={onClose}>
      {hasUnsyncedChanges && <UnsyncedChangesBanner onNavigate={onClose} />}
    </ConfirmSheet>
  );
}
