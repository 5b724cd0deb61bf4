import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useSession } from '../../hooks/useSession';
import { ExportCsvSheet } from '../share/ExportCsvSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportClientsSheet } from './ExportClientsSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | 'export' | null>(null);
  const ExportSheet = useSession().traveler ? ExportCsvSheet : ExportClientsSheet;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section label="Account">
      <List>
        <ListRow
          icon={LogOut}
          title="Sign out"
          trailing={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          title="Delete my account and data"
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </List>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteAccountSheet onExport={() => setOpenSheet('export')} onClose={closeSheet} />
      )}
      {openSheet === 'export' && <ExportSheet onClose={() => setOpenSheet('delete')} />}
    </Section>
  );
}
