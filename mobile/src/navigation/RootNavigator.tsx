import type { ReactElement } from 'react';
import { SessionProvider } from '../components/SessionProvider';
import { useAuthState } from '../hooks/useRuntime';
import { SplashScreen } from '../screens/launch/SplashScreen';
import { StorageErrorScreen } from '../screens/launch/StorageErrorScreen';
import { RoleNavigator } from './RoleNavigator';

export function RootNavigator(): ReactElement {
  const authState = useAuthState();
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
