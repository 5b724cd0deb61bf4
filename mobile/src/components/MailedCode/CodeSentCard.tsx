import MailCheck from 'lucide-react-native/icons/mail-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { List } from '../List';
import { ListRow } from '../ListRow';

interface CodeSentCardProps {
  email: string;
  message: string;
  onChangeEmail(): void;
}

export function CodeSentCard({ email, message, onChangeEmail }: CodeSentCardProps): ReactElement {
  const isCompact = useIsCompact();
  const description = `${message} It works for 15 minutes.`;
  return (
    <List>
      <ListRow
        leading={!isCompact && <Badge content={MailCheck} tone="success" />}
        title="Check your email"
        description={description}
        caption={email}
        trailing={<Icon icon={Pencil} />}
        accessibilityLabel={`Check your email. ${description} Change the address ${email}`}
        onPress={onChangeEmail}
      />
    </List>
  );
}
