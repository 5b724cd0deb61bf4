import { buildClientSummary } from '../../test/clientBuilders';
import { countClientsByStatus, getClientStatus, searchClients, sortByUrgency } from './clientList';

const REACHED_CLIENT = buildClientSummary({ reachedCount: 1, approachingCount: 2 });
const APPROACHING_CLIENT = buildClientSummary({ approachingCount: 1 });
const SAFE_CLIENT = buildClientSummary();
const CLIENT_WITHOUT_TRIPS = buildClientSummary({ tripCount: 0 });

test('gives a client the status of their most urgent state', () => {
  expect(getClientStatus(REACHED_CLIENT)).toBe('reached');
});

test('does not report a client without trips as safe', () => {
  expect(getClientStatus(CLIENT_WITHOUT_TRIPS)).toBe('noTrips');
});

test('counts each client under one status', () => {
  const clients = [REACHED_CLIENT, SAFE_CLIENT, SAFE_CLIENT, CLIENT_WITHOUT_TRIPS];

  expect(countClientsByStatus(clients)).toEqual({
    reached: 1,
    approaching: 0,
    noTrips: 1,
    safe: 2,
  });
});

test('sorts a client without trips between the approaching and the safe ones', () => {
  const clients = [SAFE_CLIENT, APPROACHING_CLIENT, CLIENT_WITHOUT_TRIPS, REACHED_CLIENT];

  expect(sortByUrgency(clients)).toEqual([
    REACHED_CLIENT,
    APPROACHING_CLIENT,
    CLIENT_WITHOUT_TRIPS,
    SAFE_CLIENT,
  ]);
});

test.each(['JOSE', 'o’neil', 'oneil, josé', ' books@ '])('finds a client by "%s"', searchText => {
  const client = buildClientSummary({ displayName: "José O'Neil", email: 'books@example.com' });

  expect(searchClients([SAFE_CLIENT, client], searchText)).toEqual([client]);
});

test('keeps every client for a blank search', () => {
  expect(searchClients([SAFE_CLIENT, REACHED_CLIENT], ' ')).toHaveLength(2);
});
