const BLANK_PATTERN = /^(|[-–—]+|#?n\/?a|none|null)$/i;

/** Reduces a name to its lower-case letters, so that "N.Y." equals "ny". */
export function normalizeName(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}

/** True for an empty cell, and for a placeholder such as "-" or "N/A". */
export function isBlankCell(cell: string): boolean {
  return BLANK_PATTERN.test(cell);
}
