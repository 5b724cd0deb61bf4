import { ApiError } from '../../src/api/apiError';
import { MAX_BATCH_SIZE } from '../../src/api/trips';
import { addDays } from '../../src/domain/calendarDate';
import { getToday } from '../../src/domain/clock';

/** The server has a tolerance of one day for time zones. */
export function getValidationDate() {
  return addDays(getToday(), 1);
}

export function checkFields(errors: Record<string, string>) {
  const [message] = Object.values(errors);
  if (message) {
    throw new ApiError(422, { code: 'invalid_fields', message, fields: errors });
  }
}

export function checkRange(
  fieldName: string,
  value: number | undefined,
  { minimum, maximum }: { minimum: number; maximum: number },
) {
  if (value !== undefined && (value < minimum || value > maximum)) {
    checkFields({ [fieldName]: `Enter a number from ${minimum} to ${maximum}.` });
  }
}

export function checkBatchSize(fieldName: string, items: unknown[]) {
  checkRange(fieldName, items.length, { minimum: 0, maximum: MAX_BATCH_SIZE });
}
