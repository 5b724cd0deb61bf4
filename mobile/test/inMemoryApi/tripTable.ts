import { ApiError } from '../../src/api/apiError';
import { MAX_BATCH_SIZE } from '../../src/api/trips';
import type { Schemas, ServerTrip } from '../../src/api/types';
import { hasSameFields, pickTripFields, type TripFields } from '../../src/domain/trip';
import { validateTrip } from '../../src/domain/tripValidation';
import { checkBatchSize, checkFields, getValidationDate } from './validation';

function parseFields(body: Omit<Schemas['TripCreate'], 'id'>): TripFields {
  const fields = pickTripFields({
    city: null,
    incomeCents: null,
    notes: null,
    source: 'manual',
    ...body,
  });
  checkFields(validateTrip(fields, getValidationDate()));
  return fields;
}

function createConflictError(currentTrip: ServerTrip) {
  return new ApiError(409, {
    code: 'trip_conflict',
    message: 'This trip was changed on another device.',
    currentTrip,
  });
}

/** One owner's trips, with the server's rules for revisions, replays and conflicts. */
export class TripTable {
  private readonly tripsById = new Map<string, ServerTrip>();
  private lastRevision = 0;

  constructor(private readonly ownerId: string) {}

  listLiveTrips() {
    return [...this.tripsById.values()].filter(trip => !trip.deleted);
  }

  listChangedTrips(since: number) {
    const changedTrips = [...this.tripsById.values()]
      .filter(trip => trip.revision > since)
      .sort((first, second) => first.revision - second.revision);
    const trips = changedTrips.slice(0, MAX_BATCH_SIZE);
    return {
      trips,
      cursor: trips.at(-1)?.revision ?? since,
      hasMore: changedTrips.length > trips.length,
    };
  }

  createTrips(bodies: Schemas['TripCreate'][]) {
    checkBatchSize('trips', bodies);
    const newTrips = bodies.map(body => ({ id: body.id, ...parseFields(body) }));
    for (const trip of newTrips) {
      const storedTrip = this.tripsById.get(trip.id);
      if (storedTrip && (storedTrip.deleted || !hasSameFields(storedTrip, trip))) {
        throw createConflictError(storedTrip);
      }
    }
    return newTrips.map(
      trip => this.tripsById.get(trip.id) ?? this.writeTrip(trip.id, trip, false),
    );
  }

  updateTrip(tripId: string, update: Schemas['TripUpdate']) {
    const storedTrip = this.getTrip(tripId);
    const fields = parseFields({ ...update, source: update.source ?? storedTrip.source });
    return this.overwriteTrip(storedTrip, fields, false, update.baseRevision);
  }

  deleteTrip(tripId: string, baseRevision: number) {
    const storedTrip = this.getTrip(tripId);
    return this.overwriteTrip(storedTrip, pickTripFields(storedTrip), true, baseRevision);
  }

  private getTrip(tripId: string) {
    const trip = this.tripsById.get(tripId);
    if (!trip) {
      throw new ApiError(404, { code: 'trip_not_found', message: 'This trip no longer exists.' });
    }
    return trip;
  }

  private overwriteTrip(
    storedTrip: ServerTrip,
    fields: TripFields,
    deleted: boolean,
    baseRevision: number,
  ) {
    if (storedTrip.deleted === deleted && hasSameFields(storedTrip, fields)) {
      return storedTrip;
    }
    if (baseRevision !== storedTrip.revision) {
      throw createConflictError(storedTrip);
    }
    return this.writeTrip(storedTrip.id, fields, deleted);
  }

  private writeTrip(id: string, fields: TripFields, deleted: boolean) {
    const updatedAt = new Date().toISOString();
    const createdAt = this.tripsById.get(id)?.createdAt ?? updatedAt;
    const revision = ++this.lastRevision;
    const trip = { ...fields, id, ownerId: this.ownerId, deleted, revision, createdAt, updatedAt };
    this.tripsById.set(id, trip);
    return trip;
  }
}
