import type { ApiClient } from '../../src/api/apiClient';
import type { InMemoryServer } from './inMemoryServer';
import { checkRole, rejectAsUnreachable, ROUTE_HANDLERS } from './routeHandlers';

export interface ApiCall {
  name: string;
  args: unknown[];
}

/** Stands between a device and the server, where a test can delay or lose either message. */
export type Transport = (call: ApiCall, handleCall: () => unknown) => Promise<unknown>;

type Handler = (...args: any[]) => unknown;

function mapValues(object: object, mapValue: (value: any, key: string) => unknown): any {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

/** Keeps the device and the server from sharing objects, as a real connection does. */
function copyAsJson(value: unknown) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

export function createInMemoryApiClient(
  server: InMemoryServer,
  transport: Transport = async (_call, handleCall) => handleCall(),
): ApiClient {
  function sendCall(name: string, args: unknown[], handleCall: Handler) {
    return transport({ name, args }, () => copyAsJson(handleCall(...copyAsJson(args))));
  }

  function authorizeHandler(handler: Handler, resource: string, accessToken: string): Handler {
    return (...args) => {
      const account = server.authenticateRequest(accessToken);
      checkRole(account, resource);
      return handler(account, ...args);
    };
  }

  const authHandlers: Record<string, Handler> = {
    signUp: body => server.signUp(body),
    signIn: body => server.signIn(body),
    refreshTokens: body => server.refreshTokens(body),
    signOut: body => server.signOut(body),
    requestPasswordReset: rejectAsUnreachable,
    confirmPasswordReset: rejectAsUnreachable,
  };

  return {
    auth: mapValues(
      authHandlers,
      (handler, name) => (body: unknown) => sendCall(name, [body], handler),
    ),
    createAuthorizedApi: runWithAccessToken =>
      mapValues(ROUTE_HANDLERS, (handlers, resource) =>
        mapValues(
          handlers,
          (handler, name) =>
            (...args: unknown[]) =>
              runWithAccessToken(accessToken =>
                sendCall(name, args, authorizeHandler(handler, resource, accessToken)),
              ),
        ),
      ),
  };
}
