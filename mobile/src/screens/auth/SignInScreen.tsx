import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD, FormTextField } from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import type { StackScreenProps } from '../routes';
import { SwitchFormLink } from './SwitchFormLink';

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>): ReactElement {
  const { auth } = useRuntime();
  const form = useForm({ defaultValues: { email: route.params?.email ?? '', password: '' } });
  const submitForm = useFormSubmit(form, auth.signIn);

  return (
    <FormScreen
      title="Sign in"
      onBack={navigation.goBack}
      formState={form.formState}
      submitAction={{ label: 'Sign in', onPress: submitForm }}
      secondaryAction={
        <SwitchFormLink
          question="New to Stayline?"
          label="Create account"
          onPress={() => navigation.replace('CreateAccount', { email: form.getValues('email') })}
        />
      }>
      <FormTextField
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD}
        control={form.control}
        name="password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Forgot your password?"
        variant="link"
        size="small"
        style={styles.resetLink}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'center' },
});
