// The apostrophe is in the set so that removing the guard never changes the original text.
const FORMULA_PREFIX_PATTERN = /^[=+\-@'\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function addFormulaGuard(text: string): string {
  return FORMULA_PREFIX_PATTERN.test(text) ? `'${text}` : text;
}

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_PREFIX_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}
