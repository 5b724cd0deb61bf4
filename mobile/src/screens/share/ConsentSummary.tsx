import Eye from 'lucide-react-native/icons/eye';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import type { Invite } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SHARED_DATA_DESCRIPTION } from './sharedData';

interface ConsentSummaryProps {
  /** undefined when the code matches none of the traveler's listed invites. */
  professional?: Invite['professional'];
}

export function ConsentSummary({ professional }: ConsentSummaryProps): ReactElement {
  return (
    <Section label="If you accept">
      <List>
        {professional ? (
          <ListRow
            leading={<Avatar name={professional.displayName} tone="info" />}
            title={professional.displayName}
            caption={professional.email}
          />
        ) : (
          <ListRow
            leading={<Badge content={UserRound} tone="info" shape="circle" />}
            title="The sender of this code"
            description="Only accept a code from a tax professional you know."
          />
        )}
        <ListRow
          icon={Eye}
          title="Can see and export"
          description={`All of ${SHARED_DATA_DESCRIPTION}, for every year.`}
        />
        <ListRow
          icon={PencilOff}
          title="Can't change anything"
          description="You can remove the link at any time."
        />
        <ListRow
          icon={MapPinOff}
          title="Can't track your location"
          description="Detected days stay private until you add them as trips."
        />
      </List>
    </Section>
  );
}
