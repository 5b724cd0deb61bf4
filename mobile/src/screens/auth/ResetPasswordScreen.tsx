import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/FormScreen';
import { EMAIL_FIELD, FormTextField } from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import type { StackScreenProps } from '../routes';
import { SwitchFormLink } from './SwitchFormLink';

export function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ResetPassword'>): ReactElement {
  const { api } = useRuntime().services;
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });
  const submitForm = useFormSubmit(form, async request => {
    await api.auth.requestPasswordReset(request);
    openNewPassword(request);
  });

  function openNewPassword({ email }: { email: string }): void {
    navigation.navigate('NewPassword', { email: email.trim() });
  }

  return (
    <FormScreen
      title="Reset password"
      formState={form.formState}
      submitAction={{ label: 'Send code', onPress: submitForm }}
      secondaryAction={
        <SwitchFormLink
          question="Already have a code?"
          label="Enter it"
          onPress={form.handleSubmit(openNewPassword)}
        />
      }
      onBack={navigation.goBack}>
      <FormTextField
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        hint="We'll email you a code to choose a new password."
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
