import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/FormScreen';
import { CodeSentCard, ResendCodeButton } from '../../components/MailedCode';
import { CODE_FIELD, FormTextField } from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline, useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../routes';
import { ProfileFieldSheet } from './ProfileFieldSheet';
import { SuccessScreen } from './SuccessScreen';

const TITLE = 'Confirm email';
const SUCCESS_MESSAGES_BY_ROLE = {
  traveler: 'Invites sent to you now appear in Share, and your reminders include day counts.',
  professional: 'You can now invite clients.',
};

export function ConfirmEmailScreen({ navigation }: StackScreenProps<'ConfirmEmail'>): ReactElement {
  const { auth } = useRuntime();
  const { api, user } = useSession();
  const isOnline = useIsOnline();
  const [isEmailSheetOpen, setIsEmailSheetOpen] = useState(false);
  const form = useForm({ defaultValues: { code: '' } });
  const submitForm = useFormSubmit(form, async confirmation => {
    await api.account.confirmEmail(confirmation);
    await auth.saveUser(await api.account.getAccount());
  });

  async function resendCode(): Promise<void> {
    await api.account.sendConfirmationCode();
    form.reset();
  }

  if (user.emailVerifiedAt !== null) {
    return (
      <SuccessScreen
        title={TITLE}
        heading="Email confirmed"
        message={SUCCESS_MESSAGES_BY_ROLE[user.role]}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <FormScreen
      title={TITLE}
      offlineHint="Reconnect to confirm your email."
      formState={form.formState}
      submitAction={{ label: 'Confirm email', isDisabled: !isOnline, onPress: submitForm }}
      onBack={navigation.goBack}>
      <CodeSentCard
        email={user.email}
        message="We sent a code to this address."
        onChangeEmail={() => setIsEmailSheetOpen(true)}
      />
      <FormTextField
        {...CODE_FIELD}
        control={form.control}
        name="code"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton onResend={resendCode} />
      {isEmailSheetOpen && (
        <ProfileFieldSheet fieldName="email" onClose={() => setIsEmailSheetOpen(false)} />
      )}
    </FormScreen>
  );
}
