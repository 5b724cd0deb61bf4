import type { AbroadPeriodsApi } from './abroadPeriods';
import type { AccountApi } from './account';
import type { AuthApi } from './auth';
import type { ClientsApi } from './clients';
import type { ExportsApi } from './exports';
import type { InvitesApi } from './invites';
import type { LinksApi } from './links';
import type { LocationDaysApi } from './locationDays';
import type { SettingsApi } from './settings';
import type { TripsApi } from './trips';

/** Calls `sendRequest` with an access token, and once more with a new one after a 401. */
export type RunWithAccessToken = <Result>(
  sendRequest: (accessToken: string) => Promise<Result>,
) => Promise<Result>;

export interface AuthorizedApi {
  account: AccountApi;
  trips: TripsApi;
  settings: SettingsApi;
  locationDays: LocationDaysApi;
  abroadPeriods: AbroadPeriodsApi;
  invites: InvitesApi;
  links: LinksApi;
  clients: ClientsApi;
  exports: ExportsApi;
}

export interface ApiClient {
  auth: AuthApi;
  /** Each sign-in gets its own instance, so one user's request never carries another's token. */
  createAuthorizedApi(runWithAccessToken: RunWithAccessToken): AuthorizedApi;
}
