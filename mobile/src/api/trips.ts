import type { SendRequest } from './request';
import type { Schemas, ServerTrip } from './types';

export const MAX_BATCH_SIZE = 500;

export interface TripsApi {
  /** Returns the trips and tombstones written after the cursor `since`. */
  listChangedTrips(since: number): Promise<Schemas['TripPage']>;
  createTrip(trip: Schemas['TripCreate']): Promise<ServerTrip>;
  createTrips(batch: Schemas['TripBatch']): Promise<Schemas['TripList']>;
  updateTrip(tripId: string, update: Schemas['TripUpdate']): Promise<ServerTrip>;
  deleteTrip(tripId: string, baseRevision: number): Promise<ServerTrip>;
}

export function createTripsApi(sendRequest: SendRequest): TripsApi {
  return {
    listChangedTrips: since => sendRequest({ url: '/trips', params: { since } }),
    createTrip: data => sendRequest({ method: 'POST', url: '/trips', data }),
    createTrips: data => sendRequest({ method: 'POST', url: '/trips/batch', data }),
    updateTrip: (tripId, data) => sendRequest({ method: 'PUT', url: `/trips/${tripId}`, data }),
    deleteTrip: (tripId, baseRevision) =>
      sendRequest({ method: 'DELETE', url: `/trips/${tripId}`, params: { baseRevision } }),
  };
}
