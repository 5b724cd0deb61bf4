const MAX_QUOTED_LENGTH = 40;

/** Excludes one row from the import. `message` is shown to the user. */
export class InvalidRowError extends Error {}

/** Refuses the whole file. `message` is shown to the user. */
export class InvalidFileError extends Error {
  readonly rowNumber: number;

  constructor(message: string, rowNumber = 1) {
    super(message);
    this.rowNumber = rowNumber;
  }
}

/** Formats a cell for a message: in quotation marks, on one line, and truncated. */
export function quoteCell(cell: string): string {
  const characters = Array.from(cell.trim().slice(0, MAX_QUOTED_LENGTH * 3));
  const excerpt = characters.slice(0, MAX_QUOTED_LENGTH).join('').replace(/\s+/g, ' ');
  return `“${excerpt}${characters.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}
