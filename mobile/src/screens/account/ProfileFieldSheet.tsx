import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { BottomSheet } from '../../components/BottomSheet';
import { ReconnectBanner } from '../../components/ReconnectBanner';
import { SubmitButton } from '../../components/SubmitButton';
import { EMAIL_FIELD, FormTextField, NAME_FIELD } from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline, useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useToast';

const PROFILE_FIELDS = {
  displayName: { title: 'Change name', inputProps: NAME_FIELD, successMessage: 'Name changed' },
  email: {
    title: 'Correct your email',
    inputProps: { ...EMAIL_FIELD, hint: "You'll sign in with this address from now on." },
    successMessage: 'Email changed. We sent a code to the new address.',
  },
};

interface ProfileFieldSheetProps {
  fieldName: keyof typeof PROFILE_FIELDS;
  onClose(): void;
}

export function ProfileFieldSheet({ fieldName, onClose }: ProfileFieldSheetProps): ReactElement {
  const { auth } = useRuntime();
  const { api, user } = useSession();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const { title, inputProps, successMessage } = PROFILE_FIELDS[fieldName];
  const form = useForm({ defaultValues: { [fieldName]: user[fieldName] } });
  const submitForm = useFormSubmit(form, async changes => {
    const updatedUser = await api.account.updateAccount(changes);
    await auth.saveUser(updatedUser);
    onClose();
    if (updatedUser[fieldName] !== user[fieldName]) {
      showToast({ message: successMessage });
    }
  });

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <SubmitButton
          label="Save"
          formState={form.formState}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }>
      <ReconnectBanner message="Reconnect to save this change." />
      <FormTextField
        {...inputProps}
        control={form.control}
        name={fieldName}
        enterKeyHint="done"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
