import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ClientsApi } from '../../api/clients';
import type { ClientSummary } from '../../api/types';
import { sortByUrgency } from '../../domain/clientList';
import { isSupportedTimeZone } from '../../domain/clock';
import { indexThresholds } from '../../domain/settings';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSession } from '../../hooks/useSession';
import {
  type Client,
  CLIENT_KEY,
  CLIENT_LIST_KEY,
  evictClients,
  evictIfNotFound,
} from './clientCache';

async function fetchClient(api: ClientsApi, clientId: string): Promise<Client> {
  const [detail, { trips }] = await Promise.all([
    api.getClient(clientId),
    api.listClientTrips(clientId),
  ]);
  const { timeZone, abroadPeriods, thresholds, warnMarginDays, homeState, ...identity } = detail;
  return {
    ...identity,
    timeZone: isSupportedTimeZone(timeZone) ? timeZone : undefined,
    travelLog: {
      trips,
      abroadPeriods,
      thresholds: indexThresholds(thresholds),
      warnMarginDays,
      homeState,
    },
  };
}

/** The linked clients with their counts for `year`, most urgent first. */
export function useClientListQuery(year: number): UseQueryResult<ClientSummary[]> {
  const { api } = useSession();
  const query = useQuery({
    queryKey: [CLIENT_LIST_KEY, year],
    async queryFn({ client: queryClient }) {
      const { clients } = await api.clients.listClients(year);
      const linkedIds = new Set(clients.map(client => client.id));
      evictClients(queryClient, clientId => !linkedIds.has(clientId));
      return sortByUrgency(clients);
    },
  });
  useRefetchOnFocus(query.refetch);
  return query;
}

/** The data is null once the link is removed. It is discarded when its last screen closes. */
export function useClientQuery(clientId: string): UseQueryResult<Client | null> {
  const { api } = useSession();
  const query = useQuery({
    queryKey: [CLIENT_KEY, clientId],
    queryFn: ({ client: queryClient }) =>
      evictIfNotFound(queryClient, clientId, fetchClient(api.clients, clientId)),
    gcTime: 0,
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
