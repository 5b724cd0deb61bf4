import { type ResolverResult, useForm, type UseFormReturn } from 'react-hook-form';
import { getToday } from '../../domain/clock';
import type { TripFields } from '../../domain/trip';
import { buildTripFormValues, parseTripForm, type TripFormValues } from '../../domain/tripForm';

export type TripForm = UseFormReturn<TripFormValues, unknown, TripFields>;

function resolveTripForm(values: TripFormValues): ResolverResult<TripFormValues, TripFields> {
  const { fields, errors } = parseTripForm(values, getToday());
  if (fields) {
    return { values: fields, errors: {} };
  }
  const errorEntries = Object.entries(errors).map(([name, message]) => [
    name,
    { type: 'validate', message },
  ]);
  return { values: {}, errors: Object.fromEntries(errorEntries) };
}

export function useTripForm(initialFields: Partial<TripFields>): TripForm {
  return useForm({
    defaultValues: buildTripFormValues(initialFields, getToday()),
    resolver: resolveTripForm,
    mode: 'onTouched',
    // The first invalid field may be a picker, which takes no focus. useScrollToError shows it.
    shouldFocusError: false,
  });
}
