import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { FormScreen } from '../../components/FormScreen';
import {
  CURRENT_PASSWORD_FIELD,
  FormTextField,
  NEW_PASSWORD_FIELD,
} from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../routes';
import { SuccessScreen } from './SuccessScreen';

const TITLE = 'Change password';

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactElement {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const [isChanged, setIsChanged] = useState(false);
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const submitForm = useFormSubmit(form, async passwords => {
    await api.account.changePassword(passwords);
    setIsChanged(true);
  });

  if (isChanged) {
    return (
      <SuccessScreen
        title={TITLE}
        heading="Password changed"
        message="You're still signed in here. Your other devices need the new password."
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <FormScreen
      title={TITLE}
      offlineHint="Reconnect to change your password."
      formState={form.formState}
      submitAction={{ label: 'Save password', isDisabled: !isOnline, onPress: submitForm }}
      onBack={navigation.goBack}>
      <FormTextField
        {...CURRENT_PASSWORD_FIELD}
        control={form.control}
        name="currentPassword"
        label="Current password"
        hint="Forgot it? Sign out, then reset it by email."
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        name="newPassword"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty}
        message="What you typed will be lost, and your password stays the same."
      />
    </FormScreen>
  );
}
