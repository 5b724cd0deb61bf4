import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../api/apiError';
import { getErrorMessage } from '../stores/errorMessage';
import { useAction } from './useAction';

/**
 * Returns the handler that validates `form` and calls `onSubmit`, one call at a time. A server
 * error is set on its field, and any other error on the form's root, which SubmitButton shows.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const isFieldName = (name: string): name is FieldPath<Values> => name in form.getValues();

  function showError(error: unknown): void {
    const { fields, code } =
      error instanceof ApiError ? error : { fields: undefined, code: undefined };
    const fieldName = Object.keys(fields ?? {}).find(isFieldName);
    if (fields && fieldName) {
      form.setError(fieldName, { type: code, message: fields[fieldName] }, { shouldFocus: true });
    } else {
      form.setError('root', { type: code, message: getErrorMessage(error) });
    }
  }

  const submitForm = form.handleSubmit(values => onSubmit(values).catch(showError));
  return useAction(() => submitForm()).runAction;
}
