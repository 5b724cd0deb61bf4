import { expect } from '@playwright/test';
import { MAX_BATCH_SIZE } from '../../src/api/trips';
import type { ServerTrip } from '../../src/api/types';
import { buildTrip, buildTripFields } from '../builders';
import { INVALID_FIELDS, testContract } from './contractTest';

const NOT_FOUND = { status: 404, code: 'trip_not_found' };
const INVALID_VALUES = {
  startDate: '1969-12-31',
  endDate: '2026-03-02',
  incomeCents: -1,
  city: 'x'.repeat(101),
  notes: '😀'.repeat(501),
};

function buildUpdate({ revision }: Pick<ServerTrip, 'revision'>, city = 'Albany') {
  return { ...buildTripFields({ city }), baseRevision: revision };
}

function buildConflict(currentTrip: ServerTrip) {
  return { status: 409, code: 'trip_conflict', currentTrip };
}

function buildTrips(tripCount: number) {
  return Array.from({ length: tripCount }, () => buildTrip());
}

testContract('a create stores every field unchanged', async ({ api, user }) => {
  const trip = buildTrip({
    city: ' São Paulo ',
    notes: '😀'.repeat(500),
    incomeCents: 10_000_000_000,
    source: 'location',
  });

  expect(await api.trips.createTrip(trip)).toEqual({
    ...trip,
    ownerId: user.id,
    deleted: false,
    revision: 1,
    createdAt: expect.any(String),
    updatedAt: expect.any(String),
  });
});

for (const [fieldName, value] of Object.entries(INVALID_VALUES)) {
  testContract(`a create names an invalid ${fieldName}`, async ({ api }) => {
    await expect(api.trips.createTrip(buildTrip({ [fieldName]: value }))).rejects.toMatchObject({
      ...INVALID_FIELDS,
      fields: { [fieldName]: expect.any(String) },
    });
  });
}

testContract('a replayed create returns the stored trip', async ({ api }) => {
  const trip = buildTrip();
  const storedTrip = await api.trips.createTrip(trip);

  expect(await api.trips.createTrip(trip)).toEqual(storedTrip);
});

testContract('a replayed create conflicts with a later edit', async ({ api }) => {
  const trip = buildTrip();
  const editedTrip = await api.trips.updateTrip(
    trip.id,
    buildUpdate(await api.trips.createTrip(trip)),
  );

  await expect(api.trips.createTrip(trip)).rejects.toMatchObject(buildConflict(editedTrip));
});

testContract('a replayed create does not restore a deleted trip', async ({ api }) => {
  const trip = buildTrip();
  const { revision } = await api.trips.createTrip(trip);
  const tombstone = await api.trips.deleteTrip(trip.id, revision);

  await expect(api.trips.createTrip(trip)).rejects.toMatchObject(buildConflict(tombstone));
});

testContract('a batch returns new and replayed trips in its order', async ({ api }) => {
  const trips = buildTrips(3);
  const storedTrip = await api.trips.createTrip(trips[1]);

  const response = await api.trips.createTrips({ trips });

  expect(response.trips).toMatchObject([trips[0], storedTrip, trips[2]]);
});

testContract('a batch with an invalid trip stores nothing', async ({ api }) => {
  const trips = [buildTrip(), buildTrip({ incomeCents: -1 })];

  await expect(api.trips.createTrips({ trips })).rejects.toMatchObject(INVALID_FIELDS);
  expect((await api.trips.listChangedTrips(0)).trips).toEqual([]);
});

testContract('a batch with a conflict stores nothing', async ({ api }) => {
  const storedTrip = await api.trips.createTrip(buildTrip());
  const trips = [buildTrip(), buildTrip({ id: storedTrip.id, state: 'CA' })];

  await expect(api.trips.createTrips({ trips })).rejects.toMatchObject(buildConflict(storedTrip));
  expect((await api.trips.listChangedTrips(0)).trips).toEqual([storedTrip]);
});

testContract('a batch over the size limit is refused', async ({ api }) => {
  const trips = buildTrips(MAX_BATCH_SIZE + 1);

  await expect(api.trips.createTrips({ trips })).rejects.toMatchObject(INVALID_FIELDS);
});

testContract('an edit replaces the fields and takes a higher revision', async ({ api }) => {
  const trip = await api.trips.createTrip(buildTrip({ notes: 'Audit' }));

  const editedTrip = await api.trips.updateTrip(trip.id, buildUpdate(trip));

  expect(editedTrip).toMatchObject({ city: 'Albany', notes: null, createdAt: trip.createdAt });
  expect(editedTrip.revision).toBeGreaterThan(trip.revision);
});

testContract('a replayed edit returns the stored trip', async ({ api }) => {
  const trip = await api.trips.createTrip(buildTrip());
  const editedTrip = await api.trips.updateTrip(trip.id, buildUpdate(trip));

  expect(await api.trips.updateTrip(trip.id, buildUpdate(trip))).toEqual(editedTrip);
});

testContract('a stale base revision conflicts', async ({ api: { trips } }) => {
  const trip = await trips.createTrip(buildTrip());
  const conflict = buildConflict(await trips.updateTrip(trip.id, buildUpdate(trip, 'Buffalo')));

  await expect(trips.updateTrip(trip.id, buildUpdate(trip))).rejects.toMatchObject(conflict);
  await expect(trips.deleteTrip(trip.id, trip.revision)).rejects.toMatchObject(conflict);
});

testContract('base revision 0 never matches a stored trip', async ({ api }) => {
  const trip = await api.trips.createTrip(buildTrip());

  await expect(api.trips.deleteTrip(trip.id, 0)).rejects.toMatchObject(buildConflict(trip));
});

testContract('a delete and its replay return a tombstone with the fields', async ({ api }) => {
  const { id, revision } = await api.trips.createTrip(buildTrip());

  const tombstone = await api.trips.deleteTrip(id, revision);

  expect(tombstone).toMatchObject({ ...buildTripFields(), deleted: true });
  expect(await api.trips.deleteTrip(id, revision)).toEqual(tombstone);
});

testContract("only a tombstone's own revision restores its trip", async ({ api: { trips } }) => {
  const trip = await trips.createTrip(buildTrip());
  const tombstone = await trips.deleteTrip(trip.id, trip.revision);

  const staleResponse = trips.updateTrip(trip.id, buildUpdate(trip));

  await expect(staleResponse).rejects.toMatchObject(buildConflict(tombstone));
  expect(await trips.updateTrip(trip.id, buildUpdate(tombstone))).toMatchObject({ deleted: false });
});

testContract('an unknown trip is not found', async ({ api }) => {
  const update = buildUpdate({ revision: 1 });

  await expect(api.trips.updateTrip('unknown', update)).rejects.toMatchObject(NOT_FOUND);
  await expect(api.trips.deleteTrip('unknown', 1)).rejects.toMatchObject(NOT_FOUND);
});

testContract('a pull returns what follows the cursor, in revision order', async ({ api }) => {
  const { trips } = await api.trips.createTrips({ trips: buildTrips(2) });
  const { cursor } = await api.trips.listChangedTrips(0);
  const newTrip = await api.trips.createTrip(buildTrip());
  const tombstone = await api.trips.deleteTrip(trips[0].id, trips[0].revision);

  expect(await api.trips.listChangedTrips(cursor)).toEqual({
    trips: [newTrip, tombstone],
    cursor: tombstone.revision,
    hasMore: false,
  });
});

testContract('a pull with no changes keeps the cursor', async ({ api }) => {
  const { revision } = await api.trips.createTrip(buildTrip());

  const page = await api.trips.listChangedTrips(revision);

  expect(page).toEqual({ trips: [], cursor: revision, hasMore: false });
});

testContract('a pull continues on a second page', async ({ api }) => {
  await api.trips.createTrips({ trips: buildTrips(MAX_BATCH_SIZE) });
  const lastTrip = await api.trips.createTrip(buildTrip());

  const firstPage = await api.trips.listChangedTrips(0);
  const secondPage = await api.trips.listChangedTrips(firstPage.cursor);

  expect(firstPage.trips).toHaveLength(MAX_BATCH_SIZE);
  expect(firstPage.hasMore).toBe(true);
  expect(secondPage).toMatchObject({ trips: [lastTrip], hasMore: false });
});
