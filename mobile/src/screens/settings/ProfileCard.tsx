import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { ROLE_LABELS } from '../../domain/roles';
import { useSession } from '../../hooks/useSession';
import type { StackNavigation } from '../routes';

export function ProfileCard(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { displayName, role, email } = useSession().user;
  return (
    <List>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        description={ROLE_LABELS[role]}
        caption={email}
        accessibilityLabel={`Account: ${displayName}, ${ROLE_LABELS[role]}, ${email}`}
        onPress={() => navigation.navigate('Account')}
      />
    </List>
  );
}
