import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { hasErrorCode } from '../../api/apiError';
import type { Invite } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { EMAIL_FIELD, FormTextField } from '../../components/TextField';
import { INVITE_LIFETIME_DAYS } from '../../domain/inviteFormat';
import { useFormSubmit } from '../../hooks/useFormSubmit';

interface InviteFormProps {
  pendingInvites: readonly Invite[];
  isDisabled: boolean;
  onCreate(email: string): Promise<void>;
  onResend(invite: Invite): Promise<void>;
}

export function InviteForm({
  pendingInvites,
  isDisabled,
  onCreate,
  onResend,
}: InviteFormProps): ReactElement {
  const form = useForm({ defaultValues: { email: '' } });
  const { formState, reset } = form;
  const submitForm = useFormSubmit(form, async ({ email }) => {
    try {
      await onCreate(email.trim());
    } catch (error) {
      if (!hasErrorCode(error, 'already_invited', 'already_client')) {
        throw error;
      }
      form.setError('email', { type: error.code, message: error.message });
    }
  });
  const duplicateInvite =
    formState.errors.email?.type === 'already_invited' &&
    pendingInvites.find(({ email }) => email === form.getValues('email').trim().toLowerCase());

  useEffect(() => {
    if (formState.isSubmitSuccessful) {
      reset();
    }
  }, [formState.isSubmitSuccessful, reset]);

  return (
    <Card>
      <FormTextField
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        label="Client email"
        placeholder="name@example.com"
        // Autofill would offer the professional's own address.
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={isDisabled ? undefined : submitForm}
      />
      {duplicateInvite ? (
        <Button
          label="Send invite again"
          icon={Send}
          isDisabled={isDisabled}
          onPress={() => onResend(duplicateInvite).then(() => reset())}
        />
      ) : (
        <SubmitButton
          label="Send invite"
          icon={Send}
          formState={formState}
          isDisabled={isDisabled}
          onPress={submitForm}
        />
      )}
      <Text variant="secondary" align="center">
        They get a code and a link, good for {INVITE_LIFETIME_DAYS} days.
      </Text>
    </Card>
  );
}
