import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Schemas, User } from '../api/types';
import { createTaskQueue, ignoreError } from '../stores/taskQueue';
import { createAccountStorage } from './accountStorage';
import type { Services } from './services';
import type { RevocationReason } from './tokenManager';
import { readTokens, writeTokens } from './tokenStorage';
import { loadUserSession, type UserSession } from './userSession';

const SIGNED_OUT_NOTIFICATION = {
  id: 'signed-out',
  title: 'Location tracking has stopped',
  body: 'You were signed out of Stayline. Sign in again to keep tracking your days.',
};

export type AuthState =
  | { status: 'restoring' }
  | { status: 'storageError' }
  | { status: 'signedOut'; reason?: RevocationReason; email?: string }
  | { status: 'signedIn'; session: UserSession };

type Transition = (state: AuthState) => Promise<AuthState>;

export interface AuthController {
  store: StoreApi<AuthState>;
  getSession(): UserSession | null;
  /** Opens the stored sign-in. Does nothing once that has succeeded. */
  restoreSession(): Promise<void>;
  signUp(request: Schemas['SignUpRequest']): Promise<void>;
  signIn(request: Schemas['LoginRequest']): Promise<void>;
  /** Clears the device, unsynced changes included. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Stores a profile that the server returned. */
  saveUser(user: User): Promise<void>;
}

export function createAuthController(services: Services): AuthController {
  const { api, secureStorage, notifications } = services;
  const accountStorage = createAccountStorage(services);
  const store = createStore<AuthState>(() => ({ status: 'restoring' }));
  const runExclusive = createTaskQueue();

  function getSession(): UserSession | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.session : null;
  }

  /** A transition uses only the device, so any error is a storage error. */
  async function applyTransition(getNextState: Transition): Promise<void> {
    try {
      store.setState(await getNextState(store.getState()), true);
    } catch {
      await getSession()?.stop();
      store.setState({ status: 'storageError' }, true);
    }
  }

  function runTransition(getNextState: Transition): Promise<void> {
    return runExclusive(() => applyTransition(getNextState));
  }

  async function openSession(user: User): Promise<AuthState> {
    const session = await loadUserSession(services, user, reason => endSession(user, reason));
    session.traveler?.resume();
    return { status: 'signedIn', session };
  }

  /** Keeps the user's records and queue for their next sign-in. */
  async function expireSession({ user, traveler }: UserSession): Promise<AuthState> {
    await secureStorage.clearSecret().catch(ignoreError);
    if (traveler?.tracker.store.getState().enabledAtMs) {
      await notifications.showNotification(SIGNED_OUT_NOTIFICATION).catch(ignoreError);
    }
    return { status: 'signedOut', reason: 'expired', email: user.email };
  }

  function endSession(user: User, reason?: RevocationReason): Promise<void> {
    return runTransition(async state => {
      if (state.status !== 'signedIn' || state.session.user.id !== user.id) {
        return state;
      }
      await state.session.stop();
      if (reason === 'expired') {
        return expireSession(state.session);
      }
      await accountStorage.clearDevice(user.id);
      return { status: 'signedOut', reason };
    });
  }

  async function readStoredState(): Promise<AuthState> {
    const user = await accountStorage.readCurrentUser();
    if (!user) {
      // On iOS a keychain item survives a reinstall.
      await accountStorage.clearTokensAndExports();
      return { status: 'signedOut' };
    }
    // An unreadable keychain is not a sign-out: each request reads it again.
    const tokens = await readTokens(secureStorage, user.id).catch(ignoreError);
    return tokens === null
      ? { status: 'signedOut', reason: 'expired', email: user.email }
      : openSession(user);
  }

  function completeSignIn({ user, ...tokens }: Schemas['SignInResponse']): Promise<void> {
    return runExclusive(async () => {
      // Two open sessions would overwrite each other's tokens and queued operations.
      const previousSession = getSession();
      if (previousSession) {
        await previousSession.stop();
        store.setState({ status: 'signedOut' }, true);
      }
      await writeTokens(secureStorage, { userId: user.id, ...tokens });
      await accountStorage.writeCurrentUser(user);
      await applyTransition(() => openSession(user));
    });
  }

  return {
    store,
    getSession,
    restoreSession: () =>
      runTransition(async state =>
        state.status === 'restoring' || state.status === 'storageError' ? readStoredState() : state,
      ),
    signUp: async request => completeSignIn(await api.auth.signUp(request)),
    signIn: async request => completeSignIn(await api.auth.signIn(request)),
    async signOut() {
      const session = getSession();
      if (!session) {
        return;
      }
      const tokens = await readTokens(secureStorage, session.user.id).catch(() => null);
      await endSession(session.user);
      if (tokens) {
        api.auth.signOut({ refreshToken: tokens.refreshToken }).catch(ignoreError);
      }
    },
    async deleteAccount() {
      const session = getSession();
      if (session) {
        await session.api.account.deleteAccount();
        await endSession(session.user, 'accountDeleted');
      }
    },
    saveUser: user =>
      runTransition(async state => {
        if (state.status !== 'signedIn' || state.session.user.id !== user.id) {
          return state;
        }
        // The stored profile is a cache that each launch refreshes.
        await accountStorage.writeCurrentUser(user).catch(ignoreError);
        if (user.role === state.session.user.role) {
          return { status: 'signedIn', session: { ...state.session, user } };
        }
        await state.session.traveler?.tracker.disableTrackingOnDevice();
        await state.session.stop();
        return openSession(user);
      }),
  };
}
