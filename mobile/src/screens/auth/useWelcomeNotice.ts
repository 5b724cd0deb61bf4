import Check from 'lucide-react-native/icons/check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ComponentProps } from 'react';
import type { Banner } from '../../components/Banner';
import { isInviteLink } from '../../domain/appLinks';
import { useAuthState, usePendingLink } from '../../hooks/useRuntime';

const NOTICES = {
  invite: {
    tone: 'info',
    icon: Ticket,
    title: 'You have an invite',
    message:
      'Create an account or sign in with the address it was sent to. Nothing is shared until you accept.',
  },
  expired: {
    tone: 'warning',
    icon: LockKeyhole,
    title: 'Your sign-in has expired',
    message: 'Sign in again. Anything not yet synced is safe on this phone.',
  },
  accountDeleted: {
    tone: 'info',
    icon: Check,
    title: 'Your account was deleted',
    message: 'Its data is gone from Stayline and from this phone.',
  },
} as const;

/** Returns the banner that says why the user is on Welcome, unless it is a plain first visit. */
export function useWelcomeNotice(): ComponentProps<typeof Banner> | null {
  const authState = useAuthState();
  const pendingLink = usePendingLink();
  if (pendingLink && isInviteLink(pendingLink)) {
    return NOTICES.invite;
  }
  return authState.status === 'signedOut' && authState.reason ? NOTICES[authState.reason] : null;
}
