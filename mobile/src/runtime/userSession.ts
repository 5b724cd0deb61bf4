import type { AuthorizedApi } from '../api/apiClient';
import type { User } from '../api/types';
import type { Services } from './services';
import { createTokenManager, type RevocationReason } from './tokenManager';
import { loadTravelerSession, type TravelerSession } from './travelerSession';

/** One sign-in of one user. */
export interface UserSession {
  user: User;
  api: AuthorizedApi;
  /** null for a professional, whose device stores no travel records. */
  traveler: TravelerSession | null;
  stop(): Promise<void>;
}

/** Reads only local storage, so a launch waits for no request. */
export async function loadUserSession(
  services: Services,
  user: User,
  onRevoked: (reason: RevocationReason) => void,
): Promise<UserSession> {
  const tokenManager = createTokenManager(services, user.id, onRevoked);
  const api = services.api.createAuthorizedApi(tokenManager.runWithAccessToken);
  const traveler =
    user.role === 'traveler' ? await loadTravelerSession(services, api, user.id) : null;
  return {
    user,
    api,
    traveler,
    async stop() {
      await Promise.all([tokenManager.stop(), traveler?.stop()]);
    },
  };
}
