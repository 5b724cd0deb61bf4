import Check from 'lucide-react-native/icons/check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { isInviteLink } from '../../domain/appLinks';
import { useAuthState, usePendingLink } from '../../hooks/useRuntime';

/** Says why the user is on Welcome, when it is not their first visit. */
export function WelcomeNotice(): ReactElement | null {
  const authState = useAuthState();
  const pendingLink = usePendingLink();
  const reason = authState.status === 'signedOut' ? authState.reason : undefined;

  if (pendingLink && isInviteLink(pendingLink)) {
    return (
      <Banner
        tone="info"
        icon={Ticket}
        title="You have an invite"
        message="Create an account or sign in with the address it was sent to. Nothing is shared until you accept."
      />
    );
  }
  if (reason === 'expired') {
    return (
      <Banner
        tone="warning"
        icon={LockKeyhole}
        title="Your sign-in has expired"
        message="Sign in again. Anything not yet synced is safe on this phone."
      />
    );
  }
  if (reason === 'accountDeleted') {
    return (
      <Banner
        tone="info"
        icon={Check}
        title="Your account was deleted"
        message="Its data is gone from Stayline and from this phone."
      />
    );
  }
  return null;
}
