import type { ApiClient, AuthorizedApi } from '../../src/api/apiClient';
import { createUnreachableError } from '../../src/api/apiError';
import { getLocationDayKey, type LocationDay } from '../../src/domain/locationDay';
import { getThresholdDays, indexThresholds, mergeSettings } from '../../src/domain/settings';
import { STATE_CODES } from '../../src/domain/states';
import type { AccountRecord } from './accountRecord';
import type { InMemoryServer } from './inMemoryServer';

export interface ApiCall {
  name: string;
  args: unknown[];
}

/** Stands between a device and the server, where a test can delay or lose either message. */
export type Transport = (call: ApiCall, handleCall: () => unknown) => Promise<unknown>;

/** Routes that need mail or a second role are tested only against the real server. */
function rejectAsUnreachable(): never {
  throw createUnreachableError();
}

function listThresholds({ thresholds }: AccountRecord) {
  return {
    thresholds: STATE_CODES.map(state => ({ state, days: getThresholdDays(thresholds, state) })),
  };
}

function upsertLocationDay({ locationDays }: AccountRecord, day: LocationDay) {
  const storedDay = locationDays.get(getLocationDayKey(day)) ?? day;
  const newDay = { ...storedDay, confirmed: storedDay.confirmed || day.confirmed };
  locationDays.set(getLocationDayKey(day), newDay);
  return newDay;
}

type Handlers<Api> = {
  [Name in keyof Api]: Api[Name] extends (...args: infer Args) => Promise<infer Result>
    ? (account: AccountRecord, ...args: Args) => Result
    : never;
};

const HANDLERS: { [Resource in keyof AuthorizedApi]: Handlers<AuthorizedApi[Resource]> } = {
  account: {
    getAccount: account => account.user,
    updateAccount: (account, changes) => Object.assign(account.user, changes),
    deleteAccount(account) {
      account.isDeleted = true;
    },
    changePassword: rejectAsUnreachable,
    sendConfirmationCode: rejectAsUnreachable,
    confirmEmail: rejectAsUnreachable,
  },
  trips: {
    listChangedTrips: ({ trips }, since) => trips.listChangedTrips(since),
    createTrip: ({ trips }, trip) => trips.createTrips([trip])[0],
    createTrips: ({ trips }, batch) => ({ trips: trips.createTrips(batch.trips) }),
    updateTrip: ({ trips }, tripId, update) => trips.updateTrip(tripId, update),
    deleteTrip: ({ trips }, tripId, baseRevision) => trips.deleteTrip(tripId, baseRevision),
  },
  settings: {
    getSettings: account => account.settings,
    updateSettings(account, changes) {
      account.settings = mergeSettings(account.settings, changes);
      return account.settings;
    },
    getThresholds: listThresholds,
    updateThresholds(account, changes) {
      Object.assign(account.thresholds, indexThresholds(changes.thresholds));
      return listThresholds(account);
    },
  },
  locationDays: {
    listLocationDays: account => ({ locationDays: [...account.locationDays.values()] }),
    saveLocationDays: (account, batch) => ({
      locationDays: batch.locationDays.map(day => upsertLocationDay(account, day)),
    }),
  },
  abroadPeriods: {
    listAbroadPeriods: account => ({ abroadPeriods: [...account.abroadPeriods.values()] }),
    saveAbroadPeriod(account, period) {
      account.abroadPeriods.set(period.id, period);
      return period;
    },
    deleteAbroadPeriod(account, periodId) {
      account.abroadPeriods.delete(periodId);
    },
  },
  invites: {
    listInvites: () => ({ invites: [] }),
    createInvite: rejectAsUnreachable,
    resendInvite: rejectAsUnreachable,
    revokeInvite: rejectAsUnreachable,
    acceptInvite: rejectAsUnreachable,
    declineInvite: rejectAsUnreachable,
  },
  links: { listLinks: () => ({ links: [] }), removeLink: rejectAsUnreachable },
  clients: {
    listClients: () => ({ clients: [] }),
    getClient: rejectAsUnreachable,
    listClientTrips: rejectAsUnreachable,
  },
  exports: {
    downloadClientCsv: rejectAsUnreachable,
    downloadAllClientsCsv: rejectAsUnreachable,
    downloadReport: rejectAsUnreachable,
  },
};

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

/** Keeps the device and the server from sharing objects, as a real connection does. */
function copyAsJson(value) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

export function createInMemoryApiClient(
  server: InMemoryServer,
  transport: Transport = async (_call, handleCall) => handleCall(),
): ApiClient {
  function sendCall(name, args, handleCall) {
    return transport({ name, args }, () => copyAsJson(handleCall(...copyAsJson(args))));
  }

  const authHandlers = {
    signUp: body => server.signUp(body),
    signIn: body => server.signIn(body),
    refreshTokens: body => server.refreshTokens(body),
    signOut: body => server.signOut(body),
    requestPasswordReset: rejectAsUnreachable,
    confirmPasswordReset: rejectAsUnreachable,
  };

  return {
    auth: mapValues(authHandlers, (handler, name) => body => sendCall(name, [body], handler)),
    createAuthorizedApi(runWithAccessToken) {
      const authorizeHandler =
        (handler, name) =>
        (...args) =>
          runWithAccessToken(accessToken =>
            sendCall(name, args, (...sentArgs) =>
              handler(server.authenticateRequest(accessToken), ...sentArgs),
            ),
          );
      return mapValues(HANDLERS, handlers => mapValues(handlers, authorizeHandler));
    },
  };
}
