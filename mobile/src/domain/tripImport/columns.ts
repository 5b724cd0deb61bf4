import { normalizeName } from './cellText';

export type ColumnName =
  | 'startDate'
  | 'endDate'
  | 'date'
  | 'duration'
  | 'state'
  | 'location'
  | 'country'
  | 'city'
  | 'purpose'
  | 'income'
  | 'notes';

export type ColumnIndexes = Map<ColumnName, number>;

const MAX_HEADING_LENGTH = 60;
const DEPARTURE_NAMES = ['departure', 'depart', 'departed', 'leave', 'left'];

function listDateHeadings(names: readonly string[]): string[] {
  return names.flatMap(name => [`${name}date`, `date${name}`, `dateof${name}`, `${name}day`, name]);
}

// Headings are in order of preference. A departure ends a trip beside "Arrival" and starts one
// beside "Return", so the end column is assigned first.
const COLUMN_HEADINGS: readonly [ColumnName, string[]][] = [
  [
    'endDate',
    listDateHeadings([
      ...['end', 'ended', 'finish', 'return', 'returned', 'checkout', 'until', 'through', 'thru'],
      ...DEPARTURE_NAMES,
      ...['exit', 'to', 'out', 'last'],
    ]),
  ],
  [
    'startDate',
    listDateHeadings([
      ...['start', 'started', 'begin', 'arrival', 'arrive', 'arrived', 'checkin'],
      ...DEPARTURE_NAMES,
      ...['entry', 'from', 'in', 'first'],
    ]),
  ],
  ['date', ['date', 'dates', 'traveldate', 'tripdate', 'day']],
  ['duration', ['days', 'nights', 'duration', 'numberofdays', 'ofdays', 'totaldays', 'daycount']],
  ['state', ['state', 'statecode', 'statename', 'usstate', 'stateregion', 'stateprovince', 'st']],
  ['location', ['citystate', 'location', 'destination', 'place', 'where', 'jurisdiction']],
  ['country', ['country', 'countrycode', 'countryname', 'countryregion']],
  ['city', ['city', 'town', 'citytown', 'cityname']],
  ['purpose', ['purpose', 'trippurpose', 'purposeoftrip', 'triptype', 'type', 'category']],
  ['income', ['income', 'incomeusd', 'incomeearned', 'earnings', 'earned', 'wages', 'pay']],
  ['notes', ['notes', 'note', 'comments', 'comment', 'description', 'memo', 'details', 'remarks']],
];

/** Drops a hint in parentheses, as in "Income (USD)". */
export function normalizeHeading(cell: string): string {
  return cell.length > MAX_HEADING_LENGTH ? '' : normalizeName(cell.replace(/\(.*\)/, ''));
}

/** Reads `cells` as a header, and returns the index of each column that it names. */
export function findColumns(cells: readonly string[]): ColumnIndexes {
  const unassignedIndexes = new Map(cells.map((cell, index) => [normalizeHeading(cell), index]));
  const columns: ColumnIndexes = new Map();
  for (const [columnName, headings] of COLUMN_HEADINGS) {
    for (const heading of headings) {
      const index = unassignedIndexes.get(heading);
      if (index !== undefined) {
        columns.set(columnName, index);
        unassignedIndexes.delete(heading);
        break;
      }
    }
  }
  return columns;
}
