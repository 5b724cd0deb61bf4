import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';

interface SubmitButtonProps<Values extends FieldValues> extends ButtonProps {
  formState: FormState<Values>;
}

/** A form's main button, under the error that belongs to no single field. */
export function SubmitButton<Values extends FieldValues>({
  formState,
  label,
  ...buttonProps
}: SubmitButtonProps<Values>): ReactElement {
  const error = formState.errors.root;
  return (
    <>
      {error?.message !== undefined && (
        <Banner tone="danger" icon={CircleAlert} message={error.message} />
      )}
      <Button
        label={error?.type === 'unreachable' ? 'Retry' : label}
        isBusy={formState.isSubmitting}
        {...buttonProps}
      />
    </>
  );
}
