import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useIsOnline, useRuntime } from '../../hooks/useRuntime';
import { SessionContext } from '../../hooks/useSession';
import type { UserSession } from '../../runtime/userSession';

interface SessionProviderProps {
  session: UserSession;
  children: ReactNode;
}

/** Invites, links and clients live only in this in-memory cache, which ends with the sign-in. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnWindowFocus: false, retry: false },
    },
  });
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  const { lifecycle } = useRuntime().services;
  const isOnline = useIsOnline();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(
    () => lifecycle.subscribeToForeground(() => queryClient.invalidateQueries()),
    [lifecycle, queryClient],
  );
  useEffect(() => {
    if (isOnline) {
      queryClient.invalidateQueries();
    }
  }, [isOnline, queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
