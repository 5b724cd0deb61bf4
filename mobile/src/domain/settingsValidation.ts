export interface DayCountLimits {
  minimum: number;
  maximum: number;
}

/** Returns the message for `text` that is not a whole number within the limits. */
export function validateDayCount(
  text: string,
  { minimum, maximum }: DayCountLimits,
): string | undefined {
  const dayCount = Number(text);
  return /^\d+$/.test(text.trim()) && dayCount >= minimum && dayCount <= maximum
    ? undefined
    : `Enter a whole number from ${minimum} to ${maximum}.`;
}
