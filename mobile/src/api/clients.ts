import type { SendRequest } from './request';
import type { ClientDetail, Schemas } from './types';

export interface ClientsApi {
  listClients(year: number): Promise<Schemas['ClientList']>;
  getClient(clientId: string): Promise<ClientDetail>;
  listClientTrips(clientId: string): Promise<Schemas['TripList']>;
}

export function createClientsApi(sendRequest: SendRequest): ClientsApi {
  return {
    listClients: year => sendRequest({ url: '/clients', params: { year } }),
    getClient: clientId => sendRequest({ url: `/clients/${clientId}` }),
    listClientTrips: clientId => sendRequest({ url: `/clients/${clientId}/trips` }),
  };
}
