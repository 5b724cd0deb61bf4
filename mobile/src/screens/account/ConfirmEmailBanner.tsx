import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useSession } from '../../hooks/useSession';
import type { StackNavigation } from '../routes';

interface ConfirmEmailBannerProps {
  /** Says what a confirmed address makes possible. */
  message: string;
}

/** Renders nothing once the address is confirmed. */
export function ConfirmEmailBanner({ message }: ConfirmEmailBannerProps): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const { user } = useSession();
  if (user.emailVerifiedAt !== null) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={MailWarning}
      title="Confirm your email"
      message={message}
      action={{
        label: 'Confirm',
        accessibilityLabel: 'Confirm email',
        onPress: () => navigation.navigate('ConfirmEmail'),
      }}
    />
  );
}
