import type { ReactElement } from 'react';
import { OFFLINE_MESSAGE } from '../components/OfflineBanner';
import { SessionProvider } from '../components/SessionProvider';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAuthState, useIsOnline } from '../hooks/useRuntime';
import { SplashScreen } from '../screens/launch/SplashScreen';
import { StorageErrorScreen } from '../screens/launch/StorageErrorScreen';
import { RoleNavigator } from './RoleNavigator';

export function RootNavigator(): ReactElement {
  const authState = useAuthState();
  // Every mounted screen has an OfflineBanner, so each banner would repeat the announcement.
  useAnnouncement(useIsOnline() ? undefined : OFFLINE_MESSAGE);

  switch (authState.status) {
    case 'restoring':
      return <SplashScreen />;
    case 'storageError':
      return <StorageErrorScreen />;
    case 'signedOut':
      return <RoleNavigator userRole={null} />;
    case 'signedIn': {
      const { id, role } = authState.session.user;
      return (
        <SessionProvider key={`${id}:${role}`} session={authState.session}>
          <RoleNavigator userRole={role} />
        </SessionProvider>
      );
    }
  }
}
