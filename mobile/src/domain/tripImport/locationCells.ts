import { STATE_CODES, STATE_NAMES, type StateCode } from '../states';
import type { TripFields } from '../trip';
import { isBlankCell, normalizeName } from './cellText';
import { InvalidRowError, quoteCell } from './errors';

const US_NAME_PATTERN = /^(the)?(usa?|america|unitedstates(ofamerica)?(usa?)?)$/;
const MISSPELLED_US_PATTERN = /^u|stat|meric/;
// Outside a state column, these can also mean Los Angeles and Washington, DC.
const AMBIGUOUS_LOCATIONS = ['la', 'washington'];

function listStateSpellings(code: StateCode): string[] {
  const name = STATE_NAMES[code];
  return [code, name, `US-${code}`, `${name} (${code})`, `${code} - ${name}`, `${name} State`];
}

const STATE_CODES_BY_NAME = new Map<string, StateCode>([['washingtondc', 'DC']]);
for (const code of STATE_CODES) {
  for (const spelling of listStateSpellings(code)) {
    STATE_CODES_BY_NAME.set(normalizeName(spelling), code);
  }
}

export function findState(cell: string): StateCode | undefined {
  return STATE_CODES_BY_NAME.get(normalizeName(cell));
}

export function parseStateCell(cell: string): StateCode {
  const state = findState(cell);
  if (!state) {
    const cause =
      cell === '' ? 'The state is empty' : `${quoteCell(cell)} isn't one of the 50 states or DC`;
    throw new InvalidRowError(
      `${cause}. Use a state's name or two-letter code. For days abroad, fill in a Country column.`,
    );
  }
  return state;
}

/** Reads "Texas" or "Austin, TX". A list of states such as "NY, NJ" is an error. */
export function parseLocationCell(cell: string): Pick<TripFields, 'state' | 'city'> {
  const commaIndex = cell.lastIndexOf(',');
  const city = cell.slice(0, Math.max(commaIndex, 0)).trim();
  const state = findState(cell.slice(commaIndex + 1));
  const isStateList = findState(city) && findState(cell) !== state;
  if (!state || isStateList || AMBIGUOUS_LOCATIONS.includes(normalizeName(cell))) {
    throw new InvalidRowError(
      `The location ${quoteCell(cell)} doesn't name exactly one state. Write it like Austin, TX, or add a State column.`,
    );
  }
  return { state, city: city || null };
}

/** Throws for a likely misspelling of the US, which would silently remove days from a state. */
export function isForeignCountry(countryCell: string, stateCell: string): boolean {
  const countryName = normalizeName(countryCell);
  if (isBlankCell(countryCell) || US_NAME_PATTERN.test(countryName)) {
    return false;
  }
  if (MISSPELLED_US_PATTERN.test(countryName) && findState(stateCell)) {
    throw new InvalidRowError(
      `${quoteCell(stateCell)} is in the US, but the country is ${quoteCell(countryCell)}. Write United States, or leave the state empty for days abroad.`,
    );
  }
  return true;
}
