import type { AuthorizedApi } from '../../src/api/apiClient';
import { ApiError, createUnreachableError } from '../../src/api/apiError';
import { getLocationDayKey, type LocationDay } from '../../src/domain/locationDay';
import {
  getThresholdDays,
  indexThresholds,
  mergeSettings,
  THRESHOLD_LIMITS,
  WARN_MARGIN_LIMITS,
} from '../../src/domain/settings';
import { STATE_CODES } from '../../src/domain/states';
import { validateDateRange } from '../../src/domain/tripValidation';
import type { AccountRecord } from './accountRecord';
import { checkBatchSize, checkFields, checkRange, getValidationDate } from './validation';

const TRAVELER_RESOURCES = ['trips', 'locationDays', 'abroadPeriods'];

export function checkRole({ user }: AccountRecord, resource: string) {
  if (user.role !== 'traveler' && TRAVELER_RESOURCES.includes(resource)) {
    const message = "This isn't available for your type of account.";
    throw new ApiError(403, { code: 'wrong_role', message });
  }
}

/** Routes that need mail or a second role are tested only against the real server. */
export function rejectAsUnreachable(): never {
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

export const ROUTE_HANDLERS: {
  [Resource in keyof AuthorizedApi]: Handlers<AuthorizedApi[Resource]>;
} = {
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
      checkRange('warnMarginDays', changes.warnMarginDays, WARN_MARGIN_LIMITS);
      account.settings = mergeSettings(account.settings, changes);
      return account.settings;
    },
    getThresholds: listThresholds,
    updateThresholds(account, changes) {
      changes.thresholds.forEach(({ days }) => checkRange('days', days, THRESHOLD_LIMITS));
      Object.assign(account.thresholds, indexThresholds(changes.thresholds));
      return listThresholds(account);
    },
  },
  locationDays: {
    listLocationDays: account => ({ locationDays: [...account.locationDays.values()] }),
    saveLocationDays(account, { locationDays }) {
      checkBatchSize('locationDays', locationDays);
      return { locationDays: locationDays.map(day => upsertLocationDay(account, day)) };
    },
  },
  abroadPeriods: {
    listAbroadPeriods: account => ({ abroadPeriods: [...account.abroadPeriods.values()] }),
    saveAbroadPeriod(account, period) {
      checkFields(validateDateRange(period, getValidationDate()));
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
