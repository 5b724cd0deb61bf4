// Trips can be planned one year ahead, and an audit can reach several years back.
const YEAR_OFFSETS = [1, 0, -1, -2, -3, -4, -5, -6];

/** Returns the years that a professional can choose for all clients, newest first. */
export function listClientYears(currentYear: number): number[] {
  return YEAR_OFFSETS.map(offset => currentYear + offset);
}
