import type { CalendarDate } from './calendarDate';
import { formatAmount, parseCents } from './money';
import type { TripFields } from './trip';
import { type TripDraft, validateTrip } from './tripValidation';

const NEGATIVE_AMOUNT_PATTERN = /^\$?\s*[-−]\s*\$?\s*[\d.]/;

/** A trip as it is typed in the editor. */
export interface TripFormValues extends Omit<TripDraft, 'city' | 'incomeCents' | 'notes'> {
  city: string;
  income: string;
  notes: string;
}

type TripFormResult =
  | { fields: TripFields; errors?: undefined }
  | { fields?: undefined; errors: Partial<Record<keyof TripFormValues, string>> };

export function buildTripFormValues(
  fields: Partial<TripFields>,
  today: CalendarDate,
): TripFormValues {
  const { startDate = today, endDate = startDate, incomeCents = null } = fields;
  return {
    state: fields.state ?? null,
    city: fields.city ?? '',
    startDate,
    endDate,
    purpose: fields.purpose ?? 'business',
    income: incomeCents === null ? '' : formatAmount(incomeCents),
    notes: fields.notes ?? '',
    source: fields.source ?? 'manual',
  };
}

function getIncomeFormatError(incomeText: string): string {
  return NEGATIVE_AMOUNT_PATTERN.test(incomeText)
    ? "Income can't be negative. Enter 0 or more."
    : 'Enter dollars and cents, like 1,234.50.';
}

export function parseTripForm(
  { income, ...values }: TripFormValues,
  today: CalendarDate,
): TripFormResult {
  const incomeText = income.trim();
  const draft = {
    ...values,
    city: values.city.trim() || null,
    incomeCents: parseCents(incomeText),
    notes: values.notes.trim() || null,
  };
  const { incomeCents: incomeRangeError, ...errors } = validateTrip(draft, today);
  const isIncomeMalformed = incomeText !== '' && draft.incomeCents === null;
  const incomeError = isIncomeMalformed ? getIncomeFormatError(incomeText) : incomeRangeError;
  if (incomeError) {
    return { errors: { ...errors, income: incomeError } };
  }
  const { state } = draft;
  return state && Object.keys(errors).length === 0 ? { fields: { ...draft, state } } : { errors };
}
