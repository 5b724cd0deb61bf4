import type { GeometryCollection, Topology } from 'topojson-specification';
import type { StateCode } from '../domain/states';

export type StateProperties = { stateCode: StateCode };

/** Each geometry is the part of one state that lies in one tile of a grid. */
export type StateTopology = Topology<{ states: GeometryCollection<StateProperties> }>;

/**
 * Parses the US Census Bureau's TIGER/Line legal boundaries, which include state waters. Each call
 * parses them again. They are bundled as a JSON string, which takes less Hermes bytecode than an
 * object literal. `npm run generate:boundaries` rebuilds them.
 */
export function loadStateBoundaries(): StateTopology;
