import { TRIP_PURPOSES, type TripPurpose } from '../trip';
import { isBlankCell, normalizeName } from './cellText';
import { InvalidRowError, quoteCell } from './errors';

const PURPOSE_NAMES: Record<TripPurpose, readonly string[]> = {
  business: ['business', 'businesstrip', 'work', 'worktrip', 'working', 'conference'],
  personal: ['personal', 'personaltrip', 'vacation', 'holiday', 'leisure', 'pleasure', 'family'],
  mixed: ['mixed', 'both', 'businesspersonal', 'businessandpersonal', 'workpersonal'],
};

export function parsePurposeCell(cell: string): TripPurpose {
  if (isBlankCell(cell)) {
    return 'personal';
  }
  const name = normalizeName(cell);
  const purpose = TRIP_PURPOSES.find(candidate => PURPOSE_NAMES[candidate].includes(name));
  if (!purpose) {
    throw new InvalidRowError(
      `The purpose ${quoteCell(cell)} isn't one that Stayline knows. Use Business, Personal or Mixed.`,
    );
  }
  return purpose;
}
