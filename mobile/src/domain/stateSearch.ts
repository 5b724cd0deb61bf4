import { STATE_CODES, STATE_NAMES, type StateCode } from './states';

/** Returns every state once: `priorityStates` in their order, then the others by name. */
export function listStatesWithPriority(priorityStates: readonly StateCode[]): StateCode[] {
  return [...new Set([...priorityStates, ...STATE_CODES])];
}

/** Matches the state's code, or the start of any word of its name, in any case. */
export function matchesStateQuery(state: StateCode, query: string): boolean {
  const searchText = ` ${state} ${STATE_NAMES[state]}`.toLowerCase();
  return searchText.includes(` ${query.trim().toLowerCase()}`);
}
