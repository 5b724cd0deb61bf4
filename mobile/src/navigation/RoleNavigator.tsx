import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import type { Role } from '../api/types';
import { usePendingLink, useRuntime } from '../hooks/useRuntime';
import { useTheme } from '../theme';
import { getLinkAction } from './linking';
import { ProfessionalStack, SignedOutStack, TravelerStack } from './StackNavigators';

interface RoleNavigatorProps {
  /** null while signed out. */
  userRole: Role | null;
}

export function RoleNavigator({ userRole }: RoleNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { deviceStore } = useRuntime();
  const pendingLink = usePendingLink();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  // The container's own `linking` prop would drop a link that arrives before sign-in.
  useEffect(() => {
    if (isReady && userRole && pendingLink) {
      deviceStore.setState({ pendingLink: null });
      const action = userRole === 'traveler' && getLinkAction(pendingLink);
      if (action) {
        navigationRef.dispatch(action);
      }
    }
  }, [isReady, userRole, pendingLink, deviceStore, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      onReady={() => setIsReady(true)}>
      {userRole === null && <SignedOutStack />}
      {userRole === 'traveler' && <TravelerStack />}
      {userRole === 'professional' && <ProfessionalStack />}
    </NavigationContainer>
  );
}
