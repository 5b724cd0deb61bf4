import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ROLE_LABELS } from '../../domain/roles';
import { useIsOnline } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../routes';
import { ConfirmEmailBanner } from './ConfirmEmailBanner';
import { ProfileFieldSheet } from './ProfileFieldSheet';
import { RoleSheet } from './RoleSheet';

export function AccountScreen({ navigation }: StackScreenProps<'Account'>): ReactElement {
  const { user } = useSession();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'displayName' | 'email' | 'role' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const emailRowProps =
    user.emailVerifiedAt === null
      ? { title: 'Email', isDisabled: !isOnline, onPress: () => setOpenSheet('email') }
      : { title: 'Confirmed email' };

  return (
    <Screen
      title="Account"
      offlineHint="Reconnect to change your account."
      onBack={navigation.goBack}>
      <ConfirmEmailBanner message="If it has a typo, you can still correct it." />
      <Section label="Profile">
        <List>
          <ListRow
            icon={UserRound}
            title="Name"
            description={user.displayName}
            isDisabled={!isOnline}
            onPress={() => setOpenSheet('displayName')}
          />
          <ListRow
            icon={ArrowLeftRight}
            title="Role"
            description={ROLE_LABELS[user.role]}
            onPress={() => setOpenSheet('role')}
          />
        </List>
      </Section>
      <Section label="Sign-in">
        <List>
          <ListRow icon={Mail} description={user.email} {...emailRowProps} />
          <ListRow
            icon={KeyRound}
            title="Change password"
            description="Signs your other devices out"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </List>
      </Section>
      {openSheet === 'role' && <RoleSheet onClose={closeSheet} />}
      {(openSheet === 'displayName' || openSheet === 'email') && (
        <ProfileFieldSheet fieldName={openSheet} onClose={closeSheet} />
      )}
    </Screen>
  );
}
