import type { SendRequest } from './request';
import type { Schemas, User } from './types';

export interface AccountApi {
  getAccount(): Promise<User>;
  updateAccount(changes: Schemas['AccountUpdate']): Promise<User>;
  deleteAccount(): Promise<void>;
  changePassword(body: Schemas['PasswordChange']): Promise<void>;
  sendConfirmationCode(): Promise<void>;
  confirmEmail(body: Schemas['EmailConfirmation']): Promise<void>;
}

export function createAccountApi(sendRequest: SendRequest): AccountApi {
  return {
    getAccount: () => sendRequest({ url: '/account' }),
    updateAccount: data => sendRequest({ method: 'PATCH', url: '/account', data }),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
    changePassword: data => sendRequest({ method: 'PUT', url: '/account/password', data }),
    sendConfirmationCode: () => sendRequest({ method: 'POST', url: '/auth/email-verification' }),
    confirmEmail: data =>
      sendRequest({ method: 'POST', url: '/auth/email-verification/confirm', data }),
  };
}
