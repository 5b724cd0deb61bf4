import { createAbroadPeriodsApi } from './abroadPeriods';
import { createAccountApi } from './account';
import type { ApiClient } from './apiClient';
import { createAuthApi } from './auth';
import { createClientsApi } from './clients';
import { createExportsApi } from './exports';
import { createInvitesApi } from './invites';
import { createLinksApi } from './links';
import { createLocationDaysApi } from './locationDays';
import { createRequestSender, type SendRequest } from './request';
import { createSettingsApi } from './settings';
import { createTripsApi } from './trips';

export function createHttpApiClient(apiUrl: string): ApiClient {
  const sendPublicRequest = createRequestSender(apiUrl);
  return {
    auth: createAuthApi(sendPublicRequest),
    createAuthorizedApi(runWithAccessToken) {
      const sendRequest: SendRequest = config =>
        runWithAccessToken(accessToken =>
          sendPublicRequest({ ...config, headers: { Authorization: `Bearer ${accessToken}` } }),
        );
      return {
        account: createAccountApi(sendRequest),
        trips: createTripsApi(sendRequest),
        settings: createSettingsApi(sendRequest),
        locationDays: createLocationDaysApi(sendRequest),
        abroadPeriods: createAbroadPeriodsApi(sendRequest),
        invites: createInvitesApi(sendRequest),
        links: createLinksApi(sendRequest),
        clients: createClientsApi(sendRequest),
        exports: createExportsApi(sendRequest),
      };
    },
  };
}
