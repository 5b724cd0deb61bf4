import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import type { Link } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useRuntime';
import { LinkRow } from './LinkRow';
import type { Sharing } from './useSharing';

interface ProfessionalsSectionProps {
  sharing: Sharing;
  onRemoveLink(link: Link): void;
  onEnterCode(): void;
}

export function ProfessionalsSection({
  sharing: { lists, hasLoadError, refreshLists },
  onRemoveLink,
  onEnterCode,
}: ProfessionalsSectionProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <Section label="Your tax professionals">
      {isOnline && hasLoadError && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          message="Couldn't load your invites and tax professionals."
          action={{ label: 'Retry', onPress: refreshLists }}
        />
      )}
      {isOnline && !hasLoadError && !lists && (
        <Skeleton accessibilityLabel="Loading your tax professionals" rowCount={1} />
      )}
      <List>
        {!isOnline && !lists && (
          <ListRow
            leading={<Badge content={CloudOff} tone="neutral" shape="circle" />}
            title="No connection"
            description="Reconnect to see your invites and who can see your trips."
          />
        )}
        {lists?.links.length === 0 && (
          <ListRow
            leading={<Badge content={LockKeyhole} tone="success" shape="circle" />}
            title="Only you can see your trips"
            description="To share them, ask your CPA or tax preparer for a Stayline invite."
          />
        )}
        {lists?.links.map(link => (
          <LinkRow key={link.id} link={link} onRemove={() => onRemoveLink(link)} />
        ))}
        <ListRow
          icon={Ticket}
          title="Enter invite code"
          description={isOnline ? undefined : 'Needs a connection'}
          isDisabled={!isOnline}
          onPress={onEnterCode}
        />
      </List>
    </Section>
  );
}
