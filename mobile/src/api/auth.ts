import type { SendRequest } from './request';
import type { Schemas } from './types';

export interface AuthApi {
  signUp(body: Schemas['SignUpRequest']): Promise<Schemas['SignInResponse']>;
  signIn(body: Schemas['LoginRequest']): Promise<Schemas['SignInResponse']>;
  refreshTokens(body: Schemas['RefreshRequest']): Promise<Schemas['TokenPair']>;
  signOut(body: Schemas['LogoutRequest']): Promise<void>;
  requestPasswordReset(body: Schemas['PasswordResetRequest']): Promise<void>;
  confirmPasswordReset(body: Schemas['PasswordResetConfirmation']): Promise<void>;
}

export function createAuthApi(sendRequest: SendRequest): AuthApi {
  return {
    signUp: data => sendRequest({ method: 'POST', url: '/auth/signup', data }),
    signIn: data => sendRequest({ method: 'POST', url: '/auth/login', data }),
    refreshTokens: data => sendRequest({ method: 'POST', url: '/auth/refresh', data }),
    signOut: data => sendRequest({ method: 'POST', url: '/auth/logout', data }),
    requestPasswordReset: data =>
      sendRequest({ method: 'POST', url: '/auth/password-reset', data }),
    confirmPasswordReset: data =>
      sendRequest({ method: 'POST', url: '/auth/password-reset/confirm', data }),
  };
}
