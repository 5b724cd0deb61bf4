import BellRing from 'lucide-react-native/icons/bell-ring';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import type { Client } from './clientCache';
import { RemoveClientSheet } from './RemoveClientSheet';

export function ClientProfileSection({ client }: { client: Client }): ReactElement {
  const { homeState, warnMarginDays } = client.travelLog;
  const [isRemoveSheetOpen, setIsRemoveSheetOpen] = useState(false);

  return (
    <Section label="Client">
      <List>
        <ListRow icon={Mail} title="Email" description={client.email} />
        <ListRow
          icon={House}
          title="Home state"
          value={homeState ? STATE_NAMES[homeState] : 'Not set'}
        />
        <ListRow
          icon={BellRing}
          title="Warning margin"
          value={formatCount(warnMarginDays, 'day')}
        />
        <ListRow
          icon={UserMinus}
          title="Remove client"
          isDestructive
          onPress={() => setIsRemoveSheetOpen(true)}
        />
      </List>
      {isRemoveSheetOpen && (
        <RemoveClientSheet client={client} onClose={() => setIsRemoveSheetOpen(false)} />
      )}
    </Section>
  );
}
