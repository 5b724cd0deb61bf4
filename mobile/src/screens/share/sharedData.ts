/** What a linked professional can read, in the words of every consent text. */
export const SHARED_DATA_DESCRIPTION = 'your trips, income, notes and day counts';
