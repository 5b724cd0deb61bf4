import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Sheet from 'lucide-react-native/icons/sheet';
import { type ReactElement, useState } from 'react';
import type { Link } from '../../api/types';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { pluralizeNoun } from '../../domain/text';
import { useIsOnline } from '../../hooks/useRuntime';
import { ConfirmEmailBanner } from '../account/ConfirmEmailBanner';
import type { TabScreenProps } from '../routes';
import { ExportCsvSheet } from './ExportCsvSheet';
import { InviteCard } from './InviteCard';
import { ProfessionalsSection } from './ProfessionalsSection';
import { RemoveLinkSheet } from './RemoveLinkSheet';
import { ReportSheet } from './ReportSheet';
import { useSharing } from './useSharing';

type OpenSheet = { type: 'csv' | 'report' } | { type: 'removeLink'; link: Link };

export function ShareScreen({ navigation }: TabScreenProps<'Share'>): ReactElement {
  const isOnline = useIsOnline();
  const sharing = useSharing();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const invites = sharing.lists?.invites ?? [];
  const closeSheet = (): void => setOpenSheet(null);

  function reviewFailedChanges(): void {
    closeSheet();
    navigation.navigate('FailedChanges');
  }

  return (
    <Screen
      title="Share"
      subtitle="Read-only, and only with your consent"
      onRefresh={sharing.refreshLists}>
      <ConfirmEmailBanner message="Then invites sent to you appear here." />
      {invites.length > 0 && (
        <Section label={pluralizeNoun(invites.length, 'Pending invite')}>
          {invites.map(invite => (
            <InviteCard
              key={invite.id}
              invite={invite}
              onAccept={() => sharing.acceptInvite(invite.code)}
              onDecline={() => sharing.declineInvite(invite.code)}
            />
          ))}
        </Section>
      )}
      <ProfessionalsSection
        sharing={sharing}
        onRemoveLink={link => setOpenSheet({ type: 'removeLink', link })}
        onEnterCode={() => navigation.navigate('InviteCode')}
      />
      <Section label="Your records">
        <List>
          <ListRow
            icon={Sheet}
            title="Export CSV"
            description="Trips and totals for one year"
            onPress={() => setOpenSheet({ type: 'csv' })}
          />
          <ListRow
            icon={FileText}
            title="Residency report"
            description={isOnline ? 'A day-by-day PDF for your files' : 'Needs a connection'}
            isDisabled={!isOnline}
            onPress={() => setOpenSheet({ type: 'report' })}
          />
          <ListRow
            icon={FileUp}
            title="Import trips"
            description="From a CSV spreadsheet"
            onPress={() => navigation.navigate('Import')}
          />
        </List>
      </Section>
      {openSheet?.type === 'csv' && <ExportCsvSheet onClose={closeSheet} />}
      {openSheet?.type === 'report' && (
        <ReportSheet onReviewFailedChanges={reviewFailedChanges} onClose={closeSheet} />
      )}
      {openSheet?.type === 'removeLink' && (
        <RemoveLinkSheet link={openSheet.link} onRemove={sharing.removeLink} onClose={closeSheet} />
      )}
    </Screen>
  );
}
