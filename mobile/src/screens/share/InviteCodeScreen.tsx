import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { hasErrorCode } from '../../api/apiError';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/FormScreen';
import { CODE_FIELD, FormTextField } from '../../components/TextField';
import { CODE_LENGTH, normalizeCode } from '../../domain/accountValidation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../routes';
import { ConsentSummary } from './ConsentSummary';
import { useSharing } from './useSharing';

const FIELD_ERROR_CODES = [
  'invite_not_found',
  'invite_email_mismatch',
  'invite_expired',
  'invite_revoked',
  'invite_used',
];

export function InviteCodeScreen({
  navigation,
  route: { params },
}: StackScreenProps<'InviteCode'>): ReactElement {
  const { user } = useSession();
  const isOnline = useIsOnline();
  const { lists, acceptInvite } = useSharing();
  const form = useForm({ defaultValues: { code: params?.code ?? '' } });
  const { control, formState, reset } = form;
  const enteredCode = normalizeCode(useWatch({ control, name: 'code' }));
  const matchingInvite = lists?.invites.find(invite => invite.code === enteredCode);

  // A link that arrives while this screen is open replaces `params`.
  useEffect(() => reset({ code: params?.code ?? '' }), [params, reset]);

  const submitForm = useFormSubmit(form, async ({ code }) => {
    try {
      await acceptInvite(normalizeCode(code));
      navigation.popTo('Tabs', { screen: 'Share' });
    } catch (error) {
      if (!hasErrorCode(error, ...FIELD_ERROR_CODES)) {
        throw error;
      }
      form.setError('code', { type: error.code, message: error.message }, { shouldFocus: true });
    }
  });

  function submitCode(): Promise<void> {
    // An error scrolls to the field by focusing it, which does nothing if it still has focus.
    Keyboard.dismiss();
    return submitForm();
  }

  return (
    <FormScreen
      title="Invite code"
      offlineHint="Reconnect to accept an invite."
      formState={formState}
      submitAction={{ label: 'Accept', isDisabled: !isOnline, onPress: submitCode }}
      onBack={navigation.goBack}>
      <FormTextField
        {...CODE_FIELD}
        control={control}
        name="code"
        hint={`The ${CODE_LENGTH} characters in your tax professional's invite.`}
        enterKeyHint="done"
      />
      {formState.errors.code?.type === 'invite_email_mismatch' && (
        <Banner
          tone="info"
          icon={Mail}
          message={`You're signed in as ${user.email}. Ask for an invite to this address, or sign in with the other one.`}
        />
      )}
      <ConsentSummary professional={matchingInvite?.professional} />
    </FormScreen>
  );
}
