import type { QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/apiError';
import type { ClientDetail, ClientSummary } from '../../api/types';
import type { TravelLog } from '../../domain/travelLog';

/** Followed by a year in a query key. The data is a `ClientSummary[]`. */
export const CLIENT_LIST_KEY = 'clientList';
/** Followed by a client id in a query key. The data is a `Client`, or null without a link. */
export const CLIENT_KEY = 'client';

export interface Client extends Pick<ClientDetail, 'id' | 'linkId' | 'displayName' | 'email'> {
  /** undefined when this device does not know the client's time zone. */
  timeZone?: string;
  travelLog: TravelLog;
}

/** Drops all cached data of each client whose id satisfies `isUnlinked`. */
export function evictClients(
  queryClient: QueryClient,
  isUnlinked: (clientId: string) => boolean,
): void {
  queryClient.setQueriesData<ClientSummary[]>({ queryKey: [CLIENT_LIST_KEY] }, clients =>
    clients?.filter(client => !isUnlinked(client.id)),
  );
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: [CLIENT_KEY] })) {
    const [, clientId] = queryKey;
    if (isUnlinked(String(clientId))) {
      // A response that is still in transit would otherwise restore the data.
      queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, null);
    }
  }
}

export function evictClient(queryClient: QueryClient, clientId: string): void {
  evictClients(queryClient, id => id === clientId);
  queryClient.invalidateQueries({ queryKey: [CLIENT_LIST_KEY] });
}

/** Settles as `request` does, except that `client_not_found` evicts the client and gives null. */
export async function evictIfNotFound<Result>(
  queryClient: QueryClient,
  clientId: string,
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (!hasErrorCode(error, 'client_not_found')) {
      throw error;
    }
    evictClient(queryClient, clientId);
    return null;
  }
}
