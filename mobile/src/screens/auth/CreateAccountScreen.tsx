import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { Schemas } from '../../api/types';
import { FormScreen } from '../../components/FormScreen';
import {
  EMAIL_FIELD,
  FormTextField,
  NAME_FIELD,
  NEW_PASSWORD_FIELD,
} from '../../components/TextField';
import { getTimeZone } from '../../domain/clock';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import type { StackScreenProps } from '../routes';
import { RoleChoice } from './RoleChoice';
import { SwitchFormLink } from './SwitchFormLink';

export function CreateAccountScreen({
  navigation,
  route,
}: StackScreenProps<'CreateAccount'>): ReactElement {
  const { auth } = useRuntime();
  const form = useForm<Schemas['SignUpRequest']>({
    defaultValues: {
      role: 'traveler',
      displayName: '',
      email: route.params?.email ?? '',
      password: '',
    },
  });
  const { control } = form;
  const roleField = useController({ control, name: 'role' }).field;
  const submitForm = useFormSubmit(form, values =>
    auth.signUp({ ...values, timeZone: getTimeZone() }),
  );

  return (
    <FormScreen
      title="Create account"
      onBack={navigation.goBack}
      formState={form.formState}
      submitAction={{ label: 'Create account', onPress: submitForm }}
      secondaryAction={
        <SwitchFormLink
          question="Already have one?"
          label="Sign in"
          onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
        />
      }>
      <RoleChoice value={roleField.value} onChange={roleField.onChange} />
      <FormTextField
        {...NAME_FIELD}
        control={control}
        name="displayName"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD}
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={control}
        name="password"
        label="Password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
