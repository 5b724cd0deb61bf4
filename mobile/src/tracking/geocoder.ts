import { feature } from 'topojson-client';
import whichPolygon from 'which-polygon';
import type { StateCode } from '../domain/states';
import { loadStateBoundaries, type StateProperties } from './stateBoundaries';

type StateQuery = whichPolygon.Query<StateProperties>;

// Built on first use, so that launch does not parse the boundaries.
let queryState: StateQuery | undefined;

function buildStateQuery(): StateQuery {
  const topology = loadStateBoundaries();
  return whichPolygon(feature(topology, topology.objects.states));
}

/** Returns null outside the 50 states and DC, which includes the US territories. */
export function findStateCode(latitude: number, longitude: number): StateCode | null {
  queryState ??= buildStateQuery();
  return queryState([longitude, latitude])?.stateCode ?? null;
}
