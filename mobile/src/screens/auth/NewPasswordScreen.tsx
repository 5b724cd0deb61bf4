import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/FormScreen';
import { CodeSentCard, ResendCodeButton } from '../../components/MailedCode';
import { CODE_FIELD, FormTextField, NEW_PASSWORD_FIELD } from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../routes';

export function NewPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'NewPassword'>): ReactElement {
  const { email } = route.params;
  const { auth, services } = useRuntime();
  const showToast = useShowToast();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const submitForm = useFormSubmit(form, async ({ code, password }) => {
    await services.api.auth.confirmPasswordReset({ email, code, password });
    await signInWithNewPassword(password);
  });

  async function signInWithNewPassword(password: string): Promise<void> {
    try {
      await auth.signIn({ email, password });
      showToast({ message: 'Password changed' });
    } catch {
      // The reset has consumed the code, so submitting this form again would fail.
      navigation.reset({ routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { email } }] });
      showToast({ message: 'Password changed. Sign in with the new one.' });
    }
  }

  async function resendCode(): Promise<void> {
    await services.api.auth.requestPasswordReset({ email });
    form.resetField('code');
  }

  return (
    <FormScreen
      title="New password"
      formState={form.formState}
      submitAction={{ label: 'Save and sign in', onPress: submitForm }}
      onBack={navigation.goBack}>
      <CodeSentCard
        email={email}
        message="If this address has an account, we sent it a code."
        onChangeEmail={navigation.goBack}
      />
      <FormTextField
        {...CODE_FIELD}
        control={form.control}
        name="code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        name="password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton onResend={resendCode} />
    </FormScreen>
  );
}
