import type { ReactElement } from 'react';
import type { StackScreenProps } from '../routes';
import { ClientFallback } from './ClientFallback';
import { useClientQuery } from './clientQueries';
import { LinkedClientScreen } from './LinkedClientScreen';

export function ClientScreen(screenProps: StackScreenProps<'Client'>): ReactElement {
  const { clientId, displayName } = screenProps.route.params;
  const query = useClientQuery(clientId);
  return query.data ? (
    <LinkedClientScreen
      {...screenProps}
      client={query.data}
      hasRefreshError={query.isRefetchError}
      onRefresh={query.refetch}
    />
  ) : (
    <ClientFallback title={displayName} query={query} />
  );
}
