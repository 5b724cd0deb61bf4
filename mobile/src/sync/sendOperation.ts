import type { AuthorizedApi } from '../api/apiClient';
import { indexThresholds } from '../domain/settings';
import type { Operation } from '../stores/operations';
import type { ServerUpdate } from '../stores/serverRecords';

/** Resolves to the records as the server stored them. Every request is safe to repeat. */
export async function sendOperation(
  api: AuthorizedApi,
  operation: Operation,
): Promise<ServerUpdate> {
  switch (operation.type) {
    case 'createTrip':
      return { trips: [await api.trips.createTrip({ ...operation.fields, id: operation.tripId })] };
    case 'updateTrip': {
      const { tripId, fields, baseRevision } = operation;
      return { trips: [await api.trips.updateTrip(tripId, { ...fields, baseRevision })] };
    }
    case 'deleteTrip':
      return { trips: [await api.trips.deleteTrip(operation.tripId, operation.baseRevision)] };
    case 'updateSettings':
      return { settings: await api.settings.updateSettings(operation.settings) };
    case 'updateThresholds': {
      const { thresholds } = await api.settings.updateThresholds({
        thresholds: operation.thresholds,
      });
      return { thresholds: indexThresholds(thresholds) };
    }
    case 'saveLocationDays':
      return api.locationDays.saveLocationDays({ locationDays: operation.locationDays });
    case 'saveAbroadPeriod':
      return { abroadPeriods: [await api.abroadPeriods.saveAbroadPeriod(operation.period)] };
    case 'deleteAbroadPeriod':
      await api.abroadPeriods.deleteAbroadPeriod(operation.periodId);
      return { removedAbroadPeriodIds: [operation.periodId] };
  }
}
