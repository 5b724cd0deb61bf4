import { parseCents } from '../money';
import { isBlankCell } from './cellText';
import { InvalidRowError, quoteCell } from './errors';

const CURRENCY_PATTERN = /usd|(?:us)?\$/gi;
const GROUP_SEPARATOR_PATTERN = /[\s'’](?=\d{3}\b)/g;
const DECIMAL_COMMA_PATTERN = /,\d{1,2}$/;
const DECIMAL_POINT_PATTERN = /\.\d{1,2}$/;

function normalizeAmount(cell: string): string {
  return cell.replace(CURRENCY_PATTERN, '').replace(GROUP_SEPARATOR_PATTERN, '').trim();
}

function swapSeparators(amount: string): string {
  return amount.replace(/[.,]/g, separator => (separator === '.' ? ',' : '.'));
}

export function hasDecimalComma(cell: string): boolean {
  return DECIMAL_COMMA_PATTERN.test(normalizeAmount(cell));
}

/** "5.755" means thousands only when `fileHasDecimalComma`; otherwise it is an error. */
export function parseIncomeCell(cell: string, fileHasDecimalComma: boolean): number | null {
  const amount = normalizeAmount(cell);
  if (isBlankCell(amount)) {
    return null;
  }
  const isDecimalComma = fileHasDecimalComma && !DECIMAL_POINT_PATTERN.test(amount);
  const cents = parseCents(isDecimalComma ? swapSeparators(amount) : amount);
  if (cents === null) {
    throw new InvalidRowError(
      `The income ${quoteCell(cell)} isn't a clear dollar amount of $0 or more. Write it like 5755.00, or leave it empty.`,
    );
  }
  return cents;
}
